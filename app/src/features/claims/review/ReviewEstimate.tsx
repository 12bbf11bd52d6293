import { itemizeReimbursement, type ClaimType } from '@tandem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { AmountRow, Card, HeroAmount, Switch, Text } from '../../../ui';
import type { EstimateWithRemainder } from '../estimateClaim';

interface ReviewEstimateProps {
  claimType: ClaimType;
  estimate: EstimateWithRemainder;
  shouldClaimRemainder: boolean;
  onChooseRemainder: (isChosen: boolean) => void;
  /** Goes between the total and its breakdown. */
  children: ReactNode;
}

export function ReviewEstimate({
  claimType,
  estimate: { inputs, paidCents, hsaShareCents },
  shouldClaimRemainder,
  onChooseRemainder,
  children,
}: ReviewEstimateProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatShortAmount, formatPercent } = useFormat();
  const { amountCents, eligibleLimitCents, maximumRemainingCents, otherPlanPaidCents = 0 } = inputs;
  const { aboveLimitCents, deductibleCents, aboveMaximumCents } = itemizeReimbursement(inputs);
  const totalCents = paidCents + (shouldClaimRemainder ? hsaShareCents : 0);
  const coverageLabel = t(aboveLimitCents > 0 ? 'claimReview.planCoversUpTo' : 'claimReview.planCovers', {
    percent: formatPercent(inputs.coveragePct),
    limit: formatShortAmount(eligibleLimitCents ?? 0),
  });
  const notes = [
    deductibleCents > 0 && t('claimReview.afterDeductible', { amount: formatShortAmount(deductibleCents) }),
    aboveMaximumCents > 0 && t('claimReview.maximumLeft', { amount: formatShortAmount(maximumRemainingCents ?? 0) }),
    (shouldClaimRemainder || claimType === 'hsa') && t('claimReview.otherPlanFirst'),
  ].filter(Boolean);

  return (
    <>
      <HeroAmount
        captionAbove={t('claimReview.estimate')}
        amount={formatAmount(totalCents)}
        captionBelow={t('claimReview.estimateCaption')}
      />
      {children}
      <Card>
        <AmountRow label={t('claims.youPaid')} value={formatAmount(amountCents)} />
        {otherPlanPaidCents > 0 && (
          <AmountRow label={t('claimReview.otherPlanPaid')} value={formatAmount(otherPlanPaidCents)} />
        )}
        <AmountRow
          label={claimType === 'hsa' ? t('claimReview.fromHsa') : coverageLabel}
          value={formatAmount(paidCents)}
        />
        {hsaShareCents > 0 && (
          <AmountRow
            label={t('claimReview.restFromHsa')}
            value={formatAmount(hsaShareCents)}
            valueColor={shouldClaimRemainder ? 'onSurface' : 'onSurfaceVariant'}
            trailing={
              <Switch label={t('claimReview.restFromHsa')} value={shouldClaimRemainder} onChange={onChooseRemainder} />
            }
          />
        )}
        <AmountRow
          isTotal
          label={t('claimReview.yourCost')}
          value={formatAmount(amountCents - otherPlanPaidCents - totalCents)}
        />
        {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
      </Card>
    </>
  );
}
