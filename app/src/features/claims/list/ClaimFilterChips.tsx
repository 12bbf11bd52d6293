import { CLAIM_STATUS_FILTERS, type InsurancePlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, DropdownChip } from '../../../ui';
import type { ClaimFilters } from './claimFilters';

interface ClaimFilterChipsProps {
  plan: InsurancePlan;
  filters: ClaimFilters;
  onChange: (filters: ClaimFilters) => void;
}

export function ClaimFilterChips({ plan, filters, onChange }: ClaimFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const personChip = plan.dependants.length > 0 && (
    <DropdownChip
      label={t('claims.person')}
      options={[
        { value: null, label: t('claims.everyone') },
        { value: 'self', label: plan.holderFirstName },
        ...plan.dependants.map(({ id, firstName }) => ({ value: id, label: firstName })),
      ]}
      value={filters.patient ?? null}
      onChange={(patient) => onChange({ ...filters, patient: patient ?? undefined })}
    />
  );

  return (
    <ChipGroup
      label={t('claims.status')}
      isLabelHidden
      isScrollable
      options={[
        { value: null, label: t('claims.filters.all') },
        ...CLAIM_STATUS_FILTERS.map((value) => ({ value, label: t(`claims.filters.${value}`) })),
      ]}
      value={filters.status ?? null}
      onChange={(status) => onChange({ ...filters, status: status ?? undefined })}
      leading={personChip}
    />
  );
}
