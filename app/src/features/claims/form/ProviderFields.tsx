import { CLAIM_TYPE_BY_BENEFIT, findBenefit, type BenefitCode } from '@tandem/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, PickerInput, SelectField, useField } from '../../../ui';
import { BENEFIT_ICONS } from '../claimLabels';
import { toSearchText } from '../toSearchText';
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

  function closeSheet(benefitCode: BenefitCode | null): void {
    setIsOpen(false);
    provider.onBlur();
    const benefit = findBenefit(plan, benefitCode);
    if (benefit && type !== 'hsa') {
      form.setValue('type', CLAIM_TYPE_BY_BENEFIT[benefit.code]);
      form.setValue('benefitCode', benefit.code, { shouldValidate: true });
    }
  }

  function chooseProvider({ name, benefitCode }: ProviderSuggestion): void {
    provider.onChange(name);
    closeSheet(benefitCode);
  }

  /** A typed name suggests its last benefit only while the member has chosen none. */
  function keepTypedName(): void {
    const [name, chosenCode] = form.getValues(['providerName', 'benefitCode']);
    const lastClaim = plan.claims.find(
      (claim) => claim.benefitCode !== null && toSearchText(claim.providerName) === toSearchText(name),
    );
    closeSheet(chosenCode ?? lastClaim?.benefitCode ?? null);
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
          onClose={keepTypedName}
        />
      )}
    </>
  );
}
