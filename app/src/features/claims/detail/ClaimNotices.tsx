import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';
import { DepositAccountRequest } from './DepositAccountRequest';
import { DocumentRequestCard } from './DocumentRequestCard';
import { DraftNotice } from './DraftNotice';
import { RejectionCard } from './RejectionCard';
import type { ClaimDetail } from './useClaimDetailQuery';
import { ClaimWithdrawalNotice } from './ClaimWithdrawalNotice';

interface ClaimNoticesProps {
  detail: ClaimDetail;
  isJustSubmitted: boolean;
}

/** What happens next, and what the member has to do. */
export function ClaimNotices({ detail, isJustSubmitted }: ClaimNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { claim } = detail;

  if (claim.isDraft && claim.outboxEntry) {
    return <DraftNotice claim={claim} entry={claim.outboxEntry} />;
  }
  return (
    <>
      {isJustSubmitted && claim.status === 'Submitted' && (
        <Banner tone="success" lead={t('claimDetail.submitted')} message={t('claimDetail.submittedMessage')} />
      )}
      {claim.outboxEntry && <ClaimWithdrawalNotice claim={claim} entry={claim.outboxEntry} />}
      <DocumentRequestCard {...detail} />
      <DepositAccountRequest {...detail} />
      {claim.status === 'Rejected' && <RejectionCard {...detail} />}
    </>
  );
}
