import type { ClaimType } from '@tandem/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, ChipGroup } from '../../../ui';
import { usePlanToday } from '../../plans/queries';
import { findOnlyBenefitCode, listClaimableDependants, listClaimTypes } from './claimChoices';
import type { ClaimFieldProps } from './claimFormSchema';

/** The type of claim and the patient. */
export function ClaimTypeFields({ form, plan }: ClaimFieldProps): ReactElement {
  const { t } = useTranslation();
  const selectedType = useWatch({ control: form.control, name: 'type' });
  const dependants = listClaimableDependants(plan, usePlanToday(plan));

  function changeType(type: ClaimType): void {
    if (type === selectedType) {
      return;
    }
    form.setValue('type', type);
    form.setValue('benefitCode', findOnlyBenefitCode(plan, type));
    form.clearErrors('benefitCode');
    if (type === 'hsa') {
      form.setValue('otherPlanPaid', '', { shouldValidate: true });
    }
  }

  return (
    <>
      <ChipGroup
        isScrollable
        label={t('claimForm.type')}
        options={listClaimTypes(plan).map((value) => ({ value, label: t(`claims.types.${value}`) }))}
        value={selectedType}
        onChange={changeType}
      />
      {dependants.length > 0 && (
        <ChipField
          control={form.control}
          name="patientId"
          label={t('claimForm.patient')}
          options={[
            { value: null, label: t('claims.me') },
            ...dependants.map(({ id, firstName }) => ({ value: id, label: firstName })),
          ]}
        />
      )}
    </>
  );
}
