import { sumAllocationPct, type Fund } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Column, getFundColor, Row, SegmentedBar, Text, useAnnouncement } from '../../ui';
import { getAllocatedPct, getDraftAllocation, type AllocationDraft } from './allocationDraft';

/** Goes above the button that it explains: the allocation is incomplete, has a fraction, or its total is not 100%. */
export function AllocatedBar({ funds, draft }: { funds: Fund[]; draft: AllocationDraft }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const allocation = getDraftAllocation(draft, funds);
  const totalPct = sumAllocationPct(allocation);
  const totalText = t('investments.allocated', { percent: formatPercent(totalPct) });
  const isUnanswered = draft.mode === 'guided' && allocation.length === 0;
  useAnnouncement(isUnanswered ? undefined : totalText);

  if (isUnanswered) {
    return (
      <Text variant="secondary" align="center">
        {t('investments.answerFirst')}
      </Text>
    );
  }

  const isExcessive = totalPct > 100;
  const hasFraction = allocation.some(({ pct }) => !Number.isInteger(pct));
  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="bodyStrong">{totalText}</Text>
        {totalPct !== 100 && (
          <Text variant="secondaryStrong" color={isExcessive ? 'error' : 'warning'}>
            {t(isExcessive ? 'investments.excess' : 'investments.remainder', {
              percent: formatPercent(Math.abs(100 - totalPct)),
            })}
          </Text>
        )}
      </Row>
      {hasFraction && (
        <Text variant="secondary" color="error">
          {t('fieldErrors.percent_invalid')}
        </Text>
      )}
      <SegmentedBar
        label={totalText}
        segments={funds.map((fund, index) => ({
          key: fund.id,
          fraction: getAllocatedPct(allocation, fund) / 100,
          color: getFundColor(index),
        }))}
      />
    </Column>
  );
}
