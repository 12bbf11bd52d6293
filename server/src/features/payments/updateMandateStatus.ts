import { isOpenMandate, type MandateStatus, type NotificationKind } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { failUnexportedPayments, recordMandateStatus } from '../../payments/gatewayRecords';
import { notifyMember, notifyPlanMember } from '../notifications/notifyMember';

type NewMandateStatus = Exclude<MandateStatus, 'PendingSubmission'>;

const NOTIFICATION_KIND_BY_STATUS: Record<NewMandateStatus, NotificationKind> = {
  Active: 'mandateActivated',
  Cancelled: 'mandateCancelled',
  Failed: 'mandateFailed',
};

async function failUnsentContributions(
  transaction: DatabaseTransaction,
  mandate: { id: string; gatewayMandateId: string },
  now: Date,
): Promise<void> {
  const exportedPaymentIds = await failUnexportedPayments(transaction, mandate.gatewayMandateId);
  const failedContributions = await transaction
    .updateTable('transactions')
    .set({ status: 'Failed' })
    .where('mandateId', '=', mandate.id)
    .where('status', '=', 'Pending')
    .where(sql<boolean>`gateway_payment_id <> ALL (${exportedPaymentIds}::text[])`)
    .returning(['id', 'planId'])
    .execute();
  for (const { id, planId } of failedContributions) {
    await notifyPlanMember(transaction, planId, { kind: 'contributionFailed', subjectId: id }, now);
  }
}

/** `transaction` is an owner transaction. Does nothing to a mandate that is Cancelled or Failed, which are final. */
export async function updateMandateStatus(
  transaction: DatabaseTransaction,
  gatewayMandateId: string,
  status: NewMandateStatus,
  now: Date,
): Promise<void> {
  const mandate = await transaction
    .selectFrom('mandates')
    .select(['id', 'gatewayMandateId', 'memberId', 'status'])
    .where('gatewayMandateId', '=', gatewayMandateId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `mandate ${gatewayMandateId} does not exist`));
  if (!isOpenMandate(mandate) || mandate.status === status) {
    return;
  }
  await transaction.updateTable('mandates').set({ status }).where('id', '=', mandate.id).execute();
  await recordMandateStatus(transaction, gatewayMandateId, status);
  if (status !== 'Active') {
    await failUnsentContributions(transaction, mandate, now);
  }
  if (mandate.memberId !== null) {
    await notifyMember(
      transaction,
      mandate.memberId,
      { kind: NOTIFICATION_KIND_BY_STATUS[status], subjectId: mandate.id },
      now,
    );
  }
}
