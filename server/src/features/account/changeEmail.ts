import type { CodeSubmission } from '@tandem/core';
import type { Database, DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { enqueueEmail } from '../../email/sendEmailJob';
import { ApiError } from '../../http/ApiError';
import { getRecipient } from '../notifications/getRecipient';
import { notifySecurityChange } from '../notifications/notifySecurityChange';
import { SECURITY_EMAILS } from '../notifications/securityEmails';
import { completeVerification } from '../verification/completeVerification';
import { deleteVerifications } from '../verification/deleteVerifications';
import { startVerification } from '../verification/startVerification';
import { findMember } from './findMember';

/** Returns a verification id, also for a registered email. Needs the owner role. */
export async function startEmailChange(
  transaction: DatabaseTransaction,
  config: Config,
  memberId: string,
  email: string,
  now: Date,
): Promise<string> {
  const { language } = await getRecipient(transaction, memberId);
  const isDecoy = (await findMember(transaction, email)) !== null;
  return startVerification(
    transaction,
    config,
    { purpose: 'emailChange', memberId, email, language, payload: {}, isDecoy },
    now,
  );
}

/** Emails both the previous and the new address. */
export function verifyEmailChange(
  database: Database,
  memberId: string,
  submission: CodeSubmission,
  now: Date,
): Promise<void> {
  const attempt = { purpose: 'emailChange', memberId, ...submission } as const;
  return completeVerification(database, attempt, now, async (transaction, { email }) => {
    if (await findMember(transaction, email)) {
      throw new ApiError('code_expired', `the email of verification ${submission.verificationId} was registered since`);
    }
    await notifySecurityChange(transaction, memberId, 'emailChanged', now);
    await transaction.updateTable('members').set({ email }).where('id', '=', memberId).execute();
    await enqueueEmail(transaction, await getRecipient(transaction, memberId), SECURITY_EMAILS.emailChanged);
    await deleteVerifications(transaction, memberId);
  });
}
