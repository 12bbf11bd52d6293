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
import { buildClaimResourceKey } from './mergeOutbox';
import { listUploads, type Receipt } from './receipts/Receipt';

export const CLAIM_QUERY_ENDPOINTS = [getHomeEndpoint, listClaimsEndpoint, getClaimEndpoint];

export function buildSubmitMutation(request: ClaimRequest, receipts: Receipt[]): Mutation<typeof submitClaimEndpoint> {
  return {
    id: request.id,
    resourceKey: buildClaimResourceKey(request.id),
    endpoint: submitClaimEndpoint,
    input: { body: request },
    uploads: listUploads(receipts),
    invalidatedEndpoints: CLAIM_QUERY_ENDPOINTS,
  };
}

export function buildWithdrawMutation(claimId: string): Mutation<typeof withdrawClaimEndpoint> {
  return {
    id: `withdraw-${claimId}`,
    resourceKey: buildClaimResourceKey(claimId),
    endpoint: withdrawClaimEndpoint,
    input: { params: { claimId } },
    invalidatedEndpoints: CLAIM_QUERY_ENDPOINTS,
  };
}

export function buildRemainderMutation(
  claimId: string,
  remainderClaimId: string,
): Mutation<typeof claimRemainderEndpoint> {
  return {
    id: remainderClaimId,
    resourceKey: buildClaimResourceKey(claimId),
    endpoint: claimRemainderEndpoint,
    input: { params: { claimId }, body: { id: remainderClaimId } },
    invalidatedEndpoints: CLAIM_QUERY_ENDPOINTS,
  };
}

export function buildDocumentsMutation(
  claimId: string,
  documentRequestId: string,
  receipts: Receipt[],
): Mutation<typeof addClaimDocumentsEndpoint> {
  return {
    id: documentRequestId,
    resourceKey: buildClaimResourceKey(claimId),
    endpoint: addClaimDocumentsEndpoint,
    input: {
      params: { claimId },
      body: { documentRequestId, attachmentKeys: receipts.map(({ storageKey }) => storageKey) },
    },
    uploads: listUploads(receipts),
    invalidatedEndpoints: CLAIM_QUERY_ENDPOINTS,
  };
}
