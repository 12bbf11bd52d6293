import type { ClaimSummary } from '@tandem/core';
import {
  decideClaimEndpoint,
  requestClaimDocumentsEndpoint,
  startClaimReviewEndpoint,
  type ClaimDecision,
} from '@tandem/core/back-office';
import type { ReactElement } from 'react';
import type { DevApi } from '../../api/createDevApi';
import { ActionButton } from './ActionButton';

const DOCUMENT_REQUEST_MESSAGE = 'Please send the referral from your doctor.';

interface OpenClaimItemProps {
  api: DevApi;
  claim: ClaimSummary & { certificateNo: string };
  onChanged: () => void;
}

export function OpenClaimItem({ api, claim, onChanged }: OpenClaimItemProps): ReactElement {
  const params = { claimId: claim.id };

  async function startReview(): Promise<void> {
    if (claim.status === 'Submitted') {
      await api.callBackOffice(startClaimReviewEndpoint, { params });
    }
  }

  async function decideClaim(decision: ClaimDecision): Promise<void> {
    await startReview();
    await api.callBackOffice(decideClaimEndpoint, { params, body: decision });
    onChanged();
  }

  async function requestDocument(): Promise<void> {
    await startReview();
    const body = { id: crypto.randomUUID(), message: DOCUMENT_REQUEST_MESSAGE };
    await api.callBackOffice(requestClaimDocumentsEndpoint, { params, body });
    onChanged();
  }

  return (
    <li>
      {claim.providerName}, ${(claim.amountCents / 100).toFixed(2)}
      <small>
        {claim.certificateNo} · {claim.benefitCode ?? claim.type} · {claim.status}
      </small>
      {claim.status === 'Submitted' && <ActionButton label="Review" action={() => startReview().then(onChanged)} />}
      <ActionButton label="Pay" action={() => decideClaim({ status: 'Paid' })} />
      <ActionButton
        label="Reject"
        action={() => decideClaim({ status: 'Rejected', rejectionReason: 'receiptUnreadable' })}
      />
      {!claim.hasOpenDocumentRequest && <ActionButton label="Ask for a document" action={requestDocument} />}
    </li>
  );
}
