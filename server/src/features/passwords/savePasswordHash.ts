import type { DatabaseTransaction } from '../../db/Database';
import { clearAttempts } from '../../security/attemptLimits';
import { REAUTHENTICATION_LIMIT } from '../../security/verifyReauthentication';
import { PASSWORD_LIMIT } from '../auth/signIn';
import { notifySecurityChange } from '../notifications/notifySecurityChange';
import { deleteVerifications } from '../verification/deleteVerifications';

/** The caller revokes the sessions afterwards, so that a concurrent sign-in's session is among them. Needs the owner role. */
export async function savePasswordHash(
  transaction: DatabaseTransaction,
  memberId: string,
  passwordHash: string,
  now: Date,
): Promise<void> {
  const { email } = await transaction
    .updateTable('members')
    .set({ passwordHash })
    .where('id', '=', memberId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await deleteVerifications(transaction, memberId);
  await clearAttempts(transaction, PASSWORD_LIMIT, email);
  await clearAttempts(transaction, REAUTHENTICATION_LIMIT, memberId);
  await notifySecurityChange(transaction, memberId, 'passwordChanged', now);
}
