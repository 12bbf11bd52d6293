import type { GoalProjection } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Column, Text } from '../../ui';

/** Keeps three significant digits of whole dollars, so that an estimate does not look exact. */
function roundEstimate(amountCents: number): number {
  return Number(Math.round(amountCents / 100).toPrecision(3)) * 100;
}

export function ProjectedRange({ projection }: { projection: GoalProjection }): ReactElement {
  const { t } = useTranslation();
  const { formatShortAmount, formatMonthYear } = useFormat();
  const low = formatShortAmount(roundEstimate(projection.lowCents));
  const high = formatShortAmount(roundEstimate(projection.highCents));

  return (
    <Column accessible gap="xxs">
      <Text variant="sectionTitle" role="none" isTabular>
        {low === high ? low : t('projection.range', { low, high })}
      </Text>
      <Text variant="secondary">{t('projection.rangeCaption', { date: formatMonthYear(projection.targetDate) })}</Text>
      {projection.status === 'unknown' && <Text variant="secondary">{t('projection.salaryUnknown')}</Text>}
    </Column>
  );
}
