import type { CodeSubmission } from '@tandem/core';
import type { Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../db/Database';
import type { Verifications } from '../../db/schema';
import { runOwnerTransaction } from '../../db/transactions';
import { ApiError } from '../../http/ApiError';
import { verifyPassword } from '../../security/passwordHashes';
import { getCodeExpiry } from './issueCode';
import type { VerificationPurpose } from './verificationEmails';

const MAX_CODE_ATTEMPT_COUNT = 5;

export type Verification = Pick<Selectable<Verifications>, 'memberId' | 'email' | 'language' | 'payload'>;

interface CodeAttempt extends CodeSubmission {
  purpose: VerificationPurpose;
  /** The signed-in member, for a verification that only the member who started it may complete. */
  memberId?: string;
}

async function checkCode(database: Database, submission: CodeAttempt, now: Date): Promise<void> {
  const { purpose, verificationId, code, memberId } = submission;
  // The count commits before the comparison, so neither a rollback nor a concurrent request gains an attempt.
  const verification = await database.owner
    .updateTable('verifications')
    .set((column) => ({ attemptCount: column('attemptCount', '+', 1) }))
    .where('id', '=', verificationId)
    .where('purpose', '=', purpose)
    .$if(memberId !== undefined, (update) => update.where('memberId', '=', memberId ?? null))
    .returning(['codeHash', 'attemptCount', 'sentAt'])
    .executeTakeFirst();
  if (!verification || getCodeExpiry(verification.sentAt) <= now) {
    throw new ApiError('code_expired', `verification ${verificationId} is unknown, expired or completed`);
  }
  if (verification.attemptCount > MAX_CODE_ATTEMPT_COUNT) {
    throw new ApiError('too_many_attempts', `attemptCount exceeds ${MAX_CODE_ATTEMPT_COUNT}; request a new code`);
  }
  if (!(await verifyPassword(verification.codeHash, code))) {
    throw new ApiError('code_incorrect', `code does not match verification ${verificationId}`);
  }
}

/** Checks a code, then runs `complete` in the owner transaction that consumes the code. Call it outside any transaction. */
export async function completeVerification<Result>(
  database: Database,
  submission: CodeAttempt,
  now: Date,
  complete: (transaction: DatabaseTransaction, verification: Verification) => Promise<Result>,
): Promise<Result> {
  await checkCode(database, submission, now);
  return runOwnerTransaction(database, async (transaction) => {
    const verification = await transaction
      .deleteFrom('verifications')
      .where('id', '=', submission.verificationId)
      .returning(['memberId', 'email', 'language', 'payload'])
      .executeTakeFirst();
    if (!verification) {
      throw new ApiError('code_expired', `verification ${submission.verificationId} is completed`);
    }
    return complete(transaction, verification);
  });
}
