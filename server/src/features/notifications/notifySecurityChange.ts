import type { DatabaseTransaction } from '../../db/Database';
import { notifyMember } from './notifyMember';
import type { SECURITY_EMAILS } from './securityEmails';

export function notifySecurityChange(
  transaction: DatabaseTransaction,
  memberId: string,
  kind: keyof typeof SECURITY_EMAILS,
  now: Date,
): Promise<void> {
  return notifyMember(transaction, memberId, { kind, subjectId: memberId }, now);
}
