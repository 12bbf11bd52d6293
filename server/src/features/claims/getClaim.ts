import type { Attachment, Claim } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { CLAIM_SUMMARY_SQL } from '../insurance/claimSummarySql';
import { findPayout } from '../payouts/findPayout';
import { lockPlan } from '../plans/lockPlan';

function listAttachments(transaction: DatabaseTransaction, claimId: string): Promise<Attachment[]> {
  return transaction
    .selectFrom('attachments')
    .innerJoin('files', 'files.storageKey', 'attachments.storageKey')
    .select(['files.storageKey', 'mime', 'sizeBytes'])
    .where('claimId', '=', claimId)
    .orderBy('attachments.id')
    .execute();
}

async function listDocumentRequests(
  transaction: DatabaseTransaction,
  claimId: string,
): Promise<Claim['documentRequests']> {
  const rows = await transaction
    .selectFrom('documentRequests')
    .select(['id', 'message', 'requestedAt', 'fulfilledAt'])
    .where('claimId', '=', claimId)
    .orderBy('requestedAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    requestedAt: row.requestedAt.toISOString(),
    fulfilledAt: row.fulfilledAt?.toISOString() ?? null,
  }));
}

export async function getClaim(transaction: DatabaseTransaction, claimId: string): Promise<Claim> {
  const row = await transaction
    .selectFrom('claims')
    .select([CLAIM_SUMMARY_SQL.as('summary'), 'reviewStartedAt', 'closedAt', 'breakdown', 'reason'])
    .where('id', '=', claimId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `claim ${claimId} does not exist`));
  return {
    ...row.summary,
    reviewStartedAt: row.reviewStartedAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    breakdown: row.breakdown,
    reason: row.reason,
    attachments: await listAttachments(transaction, claimId),
    documentRequests: await listDocumentRequests(transaction, claimId),
    payout: await findPayout(transaction, { claimId }),
  };
}

/** Locks the claim's plan, then reads the claim. Every change to a claim holds that one lock. */
export async function getClaimForUpdate(transaction: DatabaseTransaction, claimId: string): Promise<Claim> {
  const row = await transaction.selectFrom('claims').select('planId').where('id', '=', claimId).executeTakeFirst();
  if (row) {
    await lockPlan(transaction, row.planId);
  }
  return getClaim(transaction, claimId);
}
