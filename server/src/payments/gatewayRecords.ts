import type { MandateStatus } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/Database';

// These apply events to the production gateway's tables. Another gateway has no row there to update.

export async function recordPaymentStatus(
  transaction: DatabaseTransaction,
  paymentIds: string[],
  status: 'Settled' | 'Failed',
): Promise<void> {
  await transaction
    .updateTable('gatewayPayments')
    .set({ status })
    .where(sql<boolean>`id = ANY (${paymentIds}::text[])`)
    .where('status', '<>', 'Failed')
    .execute();
}

export async function recordMandateStatus(
  transaction: DatabaseTransaction,
  gatewayMandateId: string,
  status: MandateStatus,
): Promise<void> {
  await transaction.updateTable('gatewayMandates').set({ status }).where('id', '=', gatewayMandateId).execute();
}

/** Fails the mandate's payments that are not exported, and returns the ids of those that are. */
export async function failUnexportedPayments(
  transaction: DatabaseTransaction,
  gatewayMandateId: string,
): Promise<string[]> {
  await transaction
    .updateTable('gatewayPayments')
    .set({ status: 'Failed' })
    .where('gatewayMandateId', '=', gatewayMandateId)
    .where('status', '=', 'Pending')
    .execute();
  const exportedPayments = await transaction
    .selectFrom('gatewayPayments')
    .select('id')
    .where('gatewayMandateId', '=', gatewayMandateId)
    .where('status', '<>', 'Failed')
    .execute();
  return exportedPayments.map(({ id }) => id);
}
