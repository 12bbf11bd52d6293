import {
  claimAmountSchema,
  createAmountTextSchema,
  findBenefit,
  findUsualPriceCents,
  type Benefit,
  type InsurancePlan,
} from '@tandem/core';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useFormat } from '../../i18n/useFormat';
import { AmountField, EmptyState, FieldRow, SelectInput } from '../../ui';
import { BENEFIT_ICONS } from '../claims/claimLabels';
import { useMergedPlan } from '../claims/useMergedPlan';
import { CostSharesCard } from './CostSharesCard';
import { PatientChips } from './PatientChips';
import { sortBenefitsByUse } from './sortBenefitsByUse';

interface CostEstimateFormProps {
  plan: InsurancePlan;
  initialPatientId: string | null;
}

export function CostEstimateForm({ plan: serverPlan, initialPatientId }: CostEstimateFormProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatAmountText } = useFormat();
  const plan = useMergedPlan(serverPlan);
  const [patientId, setPatientId] = useState(initialPatientId);
  const [benefit, setBenefit] = useState(() => sortBenefitsByUse(plan, patientId)[0]);
  const priceSchema = v.pipe(createAmountTextSchema(locale), claimAmountSchema);
  const form = useSchemaForm(v.object({ price: priceSchema }), { price: formatUsualPrice(benefit) });
  const price = v.safeParse(priceSchema, useWatch({ control: form.control, name: 'price' }));

  function formatUsualPrice(chosenBenefit: Benefit | undefined): string {
    const priceCents = chosenBenefit && findUsualPriceCents(plan, chosenBenefit, patientId);
    return priceCents === undefined ? '' : formatAmountText(priceCents);
  }

  function chooseBenefit(chosenBenefit: Benefit | undefined): void {
    setBenefit(chosenBenefit);
    // A price that the member typed stays; a suggested one follows the benefit.
    if (!form.getFieldState('price').isDirty) {
      form.reset({ price: formatUsualPrice(chosenBenefit) });
    }
  }

  return (
    <>
      <PatientChips plan={plan} patientId={patientId} onChange={setPatientId} />
      <FieldRow>
        <SelectInput
          label={t('coverage.costEstimate.service')}
          options={plan.benefits.map(({ code }) => ({
            value: code,
            label: t(`claims.shortBenefits.${code}`),
            icon: BENEFIT_ICONS[code],
          }))}
          value={benefit?.code}
          onChange={(code) => chooseBenefit(findBenefit(plan, code))}
        />
        <AmountField control={form.control} name="price" label={t('coverage.costEstimate.price')} />
      </FieldRow>
      {benefit && price.success ? (
        <CostSharesCard plan={plan} visit={{ benefit, patientId, priceCents: price.output }} />
      ) : (
        <EmptyState
          icon={Calculator}
          title={t('coverage.costEstimate.emptyTitle')}
          message={t('coverage.costEstimate.enterPrice')}
        />
      )}
    </>
  );
}
