import { RESEND_DELAY_SECONDS } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { issueCode } from './issueCode';
import { isVerificationPurpose } from './verificationEmails';

/** Replaces the code of a verification of any purpose. Needs the owner role. */
export async function resendCode(
  transaction: DatabaseTransaction,
  config: Config,
  verificationId: string,
  now: Date,
): Promise<void> {
  const verification = await transaction
    .selectFrom('verifications')
    .select(['purpose', 'email', 'language', 'isDecoy', 'sentAt'])
    .where('id', '=', verificationId)
    .forUpdate()
    .executeTakeFirst();
  if (!verification || !isVerificationPurpose(verification.purpose)) {
    throw new ApiError('code_expired', `verification ${verificationId} is unknown or completed`);
  }
  const retryAfterSeconds = Math.ceil(RESEND_DELAY_SECONDS - (now.getTime() - verification.sentAt.getTime()) / 1000);
  if (retryAfterSeconds > 0) {
    const message = `the last code is less than ${RESEND_DELAY_SECONDS} seconds old`;
    throw new ApiError('resend_too_early', message, { retryAfterSeconds });
  }
  const codeHash = await issueCode(transaction, config, { ...verification, purpose: verification.purpose }, now);
  await transaction
    .updateTable('verifications')
    .set({ codeHash, attemptCount: 0, sentAt: now })
    .where('id', '=', verificationId)
    .execute();
}
