import type { changePasswordEndpoint, EndpointRequest, Tokens } from '@tandem/core';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import type { Session } from '../../http/authentication';
import { verifyMemberPassword } from '../../security/verifyReauthentication';
import { hashNewPassword } from '../auth/hashNewPassword';
import { issueTokens } from '../auth/sessions';
import { savePasswordHash } from './savePasswordHash';

/** Every earlier token stops working. The caller's session continues with the returned ones. */
export async function changePassword(
  { database, config }: Dependencies,
  { id: sessionId, memberId }: Session,
  { currentPassword, newPassword }: EndpointRequest<typeof changePasswordEndpoint>['body'],
  now: Date,
): Promise<Tokens> {
  await verifyMemberPassword(database, { memberId, password: currentPassword }, now);
  const passwordHash = await hashNewPassword(newPassword, 'newPassword', config.hashCost);
  return runOwnerTransaction(database, async (transaction) => {
    await savePasswordHash(transaction, memberId, passwordHash, now);
    const session = await transaction
      .updateTable('sessions')
      .set({ lastUsedRefreshTokenHash: null, refreshedAt: now })
      .where('id', '=', sessionId)
      .returning('id')
      .executeTakeFirst();
    if (!session) {
      throw new ApiError('unauthenticated', `session ${sessionId} was revoked during the request`);
    }
    await transaction.deleteFrom('sessions').where('memberId', '=', memberId).where('id', '<>', sessionId).execute();
    await transaction.deleteFrom('sessionTokens').where('sessionId', '=', sessionId).execute();
    return issueTokens(transaction, config, { sessionId, memberId, parentRefreshTokenHash: null }, now);
  });
}
