import { CLAIM_TYPE_BY_BENEFIT, findBenefit } from '@tandem/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, PickerInput, SelectField, useField } from '../../../ui';
import { BENEFIT_ICONS } from '../claimLabels';
import { listBenefitCodes } from './claimChoices';
import type { ClaimFieldProps } from './claimFormSchema';
import { ProviderSheet } from './ProviderSheet';
import type { ProviderSuggestion } from './useProviderSuggestions';

/** The provider, and the benefit when the type of claim has more than one. */
export function ProviderFields({ form, plan }: ClaimFieldProps): ReactElement {
  const { t } = useTranslation();
  const provider = useField({ control: form.control, name: 'providerName' });
  const type = useWatch({ control: form.control, name: 'type' });
  const [isOpen, setIsOpen] = useState(false);
  const benefitCodes = listBenefitCodes(plan, type);
  const hasBenefitChoice = benefitCodes.length > 1;

  function closeSheet(): void {
    setIsOpen(false);
    provider.onBlur();
  }

  function chooseProvider({ name, benefitCode }: ProviderSuggestion): void {
    provider.onChange(name);
    const benefit = findBenefit(plan, benefitCode);
    if (benefit && type !== 'hsa') {
      form.setValue('type', CLAIM_TYPE_BY_BENEFIT[benefit.code]);
      form.setValue('benefitCode', benefit.code, { shouldValidate: true });
    }
    closeSheet();
  }

  return (
    <>
      <FieldRow>
        <PickerInput
          label={t('claimForm.provider')}
          placeholder={t('claimForm.providerPlaceholder')}
          valueText={provider.text.trim() || undefined}
          errorText={provider.errorText}
          icon={hasBenefitChoice ? undefined : ChevronDown}
          isOpen={isOpen}
          onOpen={() => setIsOpen(true)}
        />
        {hasBenefitChoice && (
          <SelectField
            control={form.control}
            name="benefitCode"
            label={t('claimForm.benefit')}
            options={benefitCodes.map((code) => ({
              value: code,
              label: t(`claims.benefits.${code}`),
              icon: BENEFIT_ICONS[code],
            }))}
          />
        )}
      </FieldRow>
      {isOpen && (
        <ProviderSheet
          plan={plan}
          initialName={provider.text}
          onChangeName={provider.onChange}
          onChoose={chooseProvider}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
