import { isOpenMandate, type MandateDetail } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { getMandate, listMandates } from '../mandates/getMandate';
import { updateMandateStatus } from './updateMandateStatus';

/** `transaction` is an owner transaction, because the mandate may have contributions to a plan that is now unlinked. */
export async function cancelMandate(
  transaction: DatabaseTransaction,
  memberId: string,
  mandateId: string,
  now: Date,
): Promise<MandateDetail> {
  const mandate = await transaction
    .selectFrom('mandates')
    .select('gatewayMandateId')
    .where('id', '=', mandateId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  if (mandate) {
    await updateMandateStatus(transaction, mandate.gatewayMandateId, 'Cancelled', now);
  }
  return getMandate(transaction, memberId, mandateId);
}

export async function cancelOpenMandate(transaction: DatabaseTransaction, memberId: string, now: Date): Promise<void> {
  const mandate = (await listMandates(transaction, memberId)).find(isOpenMandate);
  if (mandate) {
    await cancelMandate(transaction, memberId, mandate.id, now);
  }
}
