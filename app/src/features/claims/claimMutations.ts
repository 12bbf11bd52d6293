import {
  addClaimDocumentsEndpoint,
  claimRemainderEndpoint,
  getClaimEndpoint,
  getHomeEndpoint,
  listClaimsEndpoint,
  submitClaimEndpoint,
  withdrawClaimEndpoint,
  type ClaimRequest,
} from '@tandem/core';
import type { Mutation } from '../../outbox/createOutbox';
import { getClaimResourceKey } from './mergeOutbox';
import { listUploads, type Receipt } from './receipts/Receipt';

/** The reads that a change to a claim invalidates. */
export const CLAIM_ENDPOINTS = [getHomeEndpoint, listClaimsEndpoint, getClaimEndpoint];

export function buildSubmitMutation(request: ClaimRequest, receipts: Receipt[]): Mutation<typeof submitClaimEndpoint> {
  return {
    id: request.id,
    resourceKey: getClaimResourceKey(request.id),
    endpoint: submitClaimEndpoint,
    input: { body: request },
    uploads: listUploads(receipts),
    invalidatedEndpoints: CLAIM_ENDPOINTS,
  };
}

export function buildWithdrawMutation(claimId: string): Mutation<typeof withdrawClaimEndpoint> {
  return {
    id: `withdraw-${claimId}`,
    resourceKey: getClaimResourceKey(claimId),
    endpoint: withdrawClaimEndpoint,
    input: { params: { claimId } },
    invalidatedEndpoints: CLAIM_ENDPOINTS,
  };
}

export function buildRemainderMutation(
  claimId: string,
  remainderClaimId: string,
): Mutation<typeof claimRemainderEndpoint> {
  return {
    id: remainderClaimId,
    resourceKey: getClaimResourceKey(claimId),
    endpoint: claimRemainderEndpoint,
    input: { params: { claimId }, body: { id: remainderClaimId } },
    invalidatedEndpoints: CLAIM_ENDPOINTS,
  };
}

export function buildDocumentsMutation(
  claimId: string,
  documentRequestId: string,
  receipts: Receipt[],
): Mutation<typeof addClaimDocumentsEndpoint> {
  return {
    id: documentRequestId,
    resourceKey: getClaimResourceKey(claimId),
    endpoint: addClaimDocumentsEndpoint,
    input: {
      params: { claimId },
      body: { documentRequestId, attachmentKeys: receipts.map(({ storageKey }) => storageKey) },
    },
    uploads: listUploads(receipts),
    invalidatedEndpoints: CLAIM_ENDPOINTS,
  };
}
