import { listCoveredDependants, type InsurancePlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui';
import { usePlanToday } from '../plans/queries';

interface PatientChipsProps {
  plan: InsurancePlan;
  /** `null` is the plan's holder. */
  patientId: string | null;
  onChange: (patientId: string | null) => void;
}

/** The people covered today. Renders nothing when the holder is alone. */
export function PatientChips({ plan, patientId, onChange }: PatientChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const dependants = listCoveredDependants(plan, usePlanToday(plan));
  if (dependants.length === 0) {
    return null;
  }

  const options = [
    { value: null, label: plan.holderFirstName },
    ...dependants.map(({ id, firstName }) => ({ value: id, label: firstName })),
  ];
  return (
    <ChipGroup
      isLabelHidden
      isScrollable
      label={t('coverage.person')}
      options={options}
      value={patientId}
      onChange={onChange}
    />
  );
}
