import { isOpenClaim, itemizeReimbursement, type ReimbursementInputs } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { AmountRow, Card, SectionHeader, Text } from '../../../ui';
import { estimateOpenClaim } from '../estimateClaim';
import { isRefusedDraft } from '../mergeOutbox';
import type { ClaimDetail } from './useClaimDetailQuery';

interface BreakdownLine {
  label: string;
  /** Negative for a deduction. */
  amountCents: number;
}

/** Leads from the billed amount to what the plan paid or, for an open claim, should pay. The lines add up. */
export function ClaimBreakdown({ plan, claim, record }: ClaimDetail): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatShortAmount, formatSignedAmount, formatPercent } = useFormat();
  const estimate = isOpenClaim(claim) && !isRefusedDraft(claim) ? estimateOpenClaim(plan, claim) : undefined;
  const paidCents = estimate?.paidCents ?? claim.paidCents;
  const isPaidInFullByHsa = claim.type === 'hsa' && paidCents === claim.amountCents;
  if (paidCents === null || isPaidInFullByHsa) {
    return null;
  }

  function listLines(inputs: ReimbursementInputs, totalCents: number): BreakdownLine[] {
    const items = itemizeReimbursement(inputs);
    const limit = formatShortAmount(inputs.eligibleLimitCents ?? 0);
    const percent = formatPercent(100 - inputs.coveragePct);
    const otherPlanPaid = formatShortAmount(claim.otherPlanPaidCents);
    return [
      { label: t('claimDetail.aboveLimit', { limit }), amountCents: -items.aboveLimitCents },
      { label: t('claimDetail.deductible'), amountCents: -items.deductibleCents },
      { label: t('claimDetail.memberShare', { percent }), amountCents: -items.memberShareCents },
      { label: t('claimDetail.aboveMaximum'), amountCents: -items.aboveMaximumCents },
      { label: t('claimDetail.otherPlan', { amount: otherPlanPaid }), amountCents: -items.otherPlanReductionCents },
      { label: t('claimDetail.adjustment'), amountCents: totalCents - items.paidCents },
    ];
  }

  const inputs = estimate?.inputs ?? record?.breakdown;
  const lines = inputs
    ? listLines(inputs, paidCents)
    : [{ label: t('claimDetail.notReimbursed'), amountCents: paidCents - claim.amountCents }];
  const amount = formatAmount(paidCents);
  const paidLabel = t(claim.type === 'hsa' ? 'claimDetail.hsaPaid' : 'claimDetail.planPaid');

  return (
    <>
      <SectionHeader title={t(estimate ? 'claimDetail.estimateTitle' : 'claimDetail.breakdownTitle', { amount })} />
      <Card>
        <AmountRow
          label={t(claim.source === 'card' ? 'claimDetail.billed' : 'claims.youPaid')}
          value={formatAmount(claim.amountCents)}
        />
        {lines
          .filter(({ amountCents }) => amountCents !== 0)
          .map(({ label, amountCents }) => (
            <AmountRow key={label} label={label} value={formatSignedAmount(amountCents)} />
          ))}
        <AmountRow isTotal label={estimate ? t('claimDetail.estimate') : paidLabel} value={amount} />
        {record?.reason && <Text variant="secondary">{t('claimDetail.reviewerNote', { note: record.reason })}</Text>}
      </Card>
    </>
  );
}
