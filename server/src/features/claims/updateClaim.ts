import type { Claim } from '@tandem/core';
import type { Updateable } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { Claims } from '../../db/schema';
import { getClaim } from './getClaim';

export type ClaimUpdate = Updateable<Claims>;

export async function updateClaim(
  transaction: DatabaseTransaction,
  claimId: string,
  update: ClaimUpdate,
): Promise<Claim> {
  await transaction.updateTable('claims').set(update).where('id', '=', claimId).execute();
  return getClaim(transaction, claimId);
}
