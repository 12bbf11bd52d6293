import type { MandateDetail } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';

/** Newest first. Only the newest can be open. */
export async function listMandates(transaction: DatabaseTransaction, memberId: string): Promise<MandateDetail[]> {
  const rows = await transaction
    .selectFrom('mandates')
    .select(['id', 'status', 'activatesOn', 'institution', 'transit', 'accountLast4', 'agreement', 'acceptedAt'])
    .where('memberId', '=', memberId)
    .orderBy('sequenceNo', 'desc')
    .execute();
  return rows.map(({ institution, transit, accountLast4, acceptedAt, ...mandate }) => ({
    ...mandate,
    bankAccount: { institution, transit, accountLast4 },
    acceptedAt: acceptedAt.toISOString(),
  }));
}

export async function getMandate(
  transaction: DatabaseTransaction,
  memberId: string,
  mandateId: string,
): Promise<MandateDetail> {
  const mandate = (await listMandates(transaction, memberId)).find(({ id }) => id === mandateId);
  if (!mandate) {
    throw new ApiError('not_found', `mandate ${mandateId} does not exist`);
  }
  return mandate;
}
