import {
  buildFilePath,
  buildReceiptKey,
  getToday,
  signInEndpoint,
  submitClaimEndpoint,
  type ClaimRequest,
} from '@tandem/core';
import {
  decideClaimEndpoint,
  requestClaimDocumentsEndpoint,
  startClaimReviewEndpoint,
  type ClaimDecision,
} from '@tandem/core/back-office';
import { decodeBase64 } from '../device/base64';
import { createReceiptPhoto } from '../device/sampleReceipts';
import { createEndpointCaller, type Credentials, type DevApi } from './createDevApi';

/** Submits a claim with one photo, by default today's $95 physiotherapy visit, and returns its id. */
export async function createClaim(
  api: DevApi,
  { email, password, planId }: Credentials & { planId: string },
  overrides: Partial<ClaimRequest> = {},
): Promise<string> {
  const { accessToken, memberId } = await api.callBackOffice(signInEndpoint, { body: { email, password } });
  const storageKey = buildReceiptKey(memberId, crypto.randomUUID());
  const { mime, base64 } = createReceiptPhoto();
  // A failed upload makes the submission reject with attachment_missing.
  await fetch(api.url + buildFilePath(storageKey), {
    method: 'PUT',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': mime },
    body: decodeBase64(base64),
  });
  const callAsMember = createEndpointCaller(api.url, accessToken);
  const claim = await callAsMember(submitClaimEndpoint, {
    body: {
      id: crypto.randomUUID(),
      planId,
      type: 'health',
      benefitCode: 'physiotherapy',
      patientId: null,
      serviceDate: getToday('QC', new Date()),
      providerName: 'Clinique Rivière',
      amountCents: 9500,
      attachmentKeys: [storageKey],
      ...overrides,
    },
  });
  return claim.id;
}

export async function decideClaim(api: DevApi, claimId: string, decision: ClaimDecision): Promise<void> {
  await api.callBackOffice(startClaimReviewEndpoint, { params: { claimId } });
  await api.callBackOffice(decideClaimEndpoint, { params: { claimId }, body: decision });
}

export async function requestDocuments(api: DevApi, claimId: string, message: string): Promise<void> {
  await api.callBackOffice(startClaimReviewEndpoint, { params: { claimId } });
  await api.callBackOffice(requestClaimDocumentsEndpoint, {
    params: { claimId },
    body: { id: crypto.randomUUID(), message },
  });
}
