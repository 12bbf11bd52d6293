import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { Card, Timeline, type TimelineStep } from '../../../ui';
import type { ClaimDetail } from './useClaimDetailQuery';

export function ClaimTimeline({ claim, record }: ClaimDetail): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatShortDate } = useFormat();
  const reviewDate = record?.reviewStartedAt ? formatShortDate(record.reviewStartedAt) : undefined;
  const closingDate = record?.closedAt ? formatShortDate(record.closedAt) : undefined;
  const submitted: TimelineStep = {
    title: t(`claimDetail.sources.${claim.source}`),
    state: 'done',
    detail: formatDateTime(claim.submittedAt),
  };
  const review: TimelineStep = { title: t('claims.statuses.InReview'), state: 'done', detail: reviewDate };
  const decision: TimelineStep = {
    title: t('claimDetail.decision'),
    state: 'upcoming',
    description: claim.shouldClaimRemainder ? t('claimDetail.remainderFollows') : undefined,
  };
  const closing = { title: t(`claims.statuses.${claim.status}`), detail: closingDate };

  function buildPaidStep(): TimelineStep {
    const payout = record?.payout;
    if (claim.source === 'card') {
      return { ...closing, state: 'done', title: t('claimDetail.paidToProvider') };
    }
    if (!payout) {
      return { ...closing, state: 'done' };
    }
    if (payout.accountLast4 === null || payout.status === 'Failed') {
      return { ...closing, state: 'current', description: t('claimDetail.awaitingAccount') };
    }
    return {
      ...closing,
      state: 'done',
      title: t('claimDetail.paidTo', { last4: payout.accountLast4 }),
      description: payout.status === 'Settled' ? undefined : t('claimDetail.depositOnItsWay'),
    };
  }

  function buildSteps(): TimelineStep[] {
    switch (claim.status) {
      case 'Submitted':
        return [submitted, { ...review, state: 'upcoming' }, decision];
      case 'InReview':
        return [submitted, { ...review, state: 'current' }, decision];
      case 'Paid':
        return claim.source === 'member' ? [submitted, review, buildPaidStep()] : [submitted, buildPaidStep()];
      case 'Rejected':
        return [submitted, review, { ...closing, state: 'failed' }];
      case 'Withdrawn':
        return [submitted, { ...closing, state: 'cancelled' }];
    }
  }

  return (
    <Card>
      <Timeline steps={buildSteps()} />
    </Card>
  );
}
