import type { DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { issueCode, type CodeRecipient } from './issueCode';

interface NewVerification extends CodeRecipient {
  /** Deleting this member deletes the verification. */
  memberId: string | null;
  /** The request that the code confirms. `completeVerification` returns it. */
  payload: object;
}

/** Emails a code and returns the id of its verification. Needs the owner role. */
export async function startVerification(
  transaction: DatabaseTransaction,
  config: Config,
  verification: NewVerification,
  now: Date,
): Promise<string> {
  const codeHash = await issueCode(transaction, config, verification, now);
  const { id } = await transaction
    .insertInto('verifications')
    .values({ ...verification, payload: JSON.stringify(verification.payload), codeHash, sentAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
