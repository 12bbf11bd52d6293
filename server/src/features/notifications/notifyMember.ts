import type { NotificationKind } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { enqueueEmail } from '../../email/sendEmailJob';
import { getRecipient } from './getRecipient';
import { findPlanMemberId } from '../plans/findPlanMemberId';
import { NOTIFICATION_EMAILS } from './notificationEmails';

interface NewNotification {
  kind: NotificationKind;
  subjectId: string;
}

/** Adds an entry to the member's inbox and emails them. Both happen only if `transaction` commits. */
export async function notifyMember(
  transaction: DatabaseTransaction,
  memberId: string,
  { kind, subjectId }: NewNotification,
  now: Date,
): Promise<void> {
  const member = await getRecipient(transaction, memberId);
  await transaction.insertInto('notifications').values({ memberId, kind, subjectId, createdAt: now }).execute();
  await enqueueEmail(transaction, member, NOTIFICATION_EMAILS[kind]);
}

/** Notifies the member who linked the plan. An unlinked plan has nobody to notify. */
export async function notifyPlanMember(
  transaction: DatabaseTransaction,
  planId: string,
  notification: NewNotification,
  now: Date,
): Promise<void> {
  const memberId = await findPlanMemberId(transaction, planId);
  if (memberId !== null) {
    await notifyMember(transaction, memberId, notification, now);
  }
}
