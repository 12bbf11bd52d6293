import type { Claim, ClaimSummary, Expense } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { toSearchText } from '../../db/toSearchText';
import { ApiError } from '../../http/ApiError';
import { hashRequest } from '../../security/hashRequest';
import { getClaim } from './getClaim';

type NewClaim = Expense &
  Pick<ClaimSummary, 'id' | 'planId' | 'source' | 'providerName'> & {
    externalId?: string;
    originalClaimId?: string;
    shouldClaimRemainder?: boolean;
  };

/** Returns the claim that an identical earlier `request` created. `request` must contain its client-generated id. */
export async function findRepeatedClaim(
  transaction: DatabaseTransaction,
  planId: string,
  request: object,
): Promise<Claim | undefined> {
  const row = await transaction
    .selectFrom('claims')
    .select('id')
    .where('planId', '=', planId)
    .where('requestHash', '=', hashRequest(request))
    .executeTakeFirst();
  return row && getClaim(transaction, row.id);
}

/** Inserts a Submitted claim. Call `findRepeatedClaim` first: here an id that exists is a conflict. */
export async function insertClaim(
  transaction: DatabaseTransaction,
  claim: NewClaim,
  request: object,
  now: Date,
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('claims')
    .values({
      ...claim,
      providerSearchText: toSearchText(claim.providerName),
      requestHash: hashRequest(request),
      submittedAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows === 0n) {
    throw new ApiError('id_conflict', `claim ${claim.externalId ?? claim.id} exists with other content`);
  }
}
