import { isDeepStrictEqual } from 'node:util';
import type { Tokens } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { runOwnerTransaction } from '../../db/transactions';
import type { Config, Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { hashSha256 } from '../../security/hashSha256';
import { issueTokens, revokeSession } from './sessions';

async function rotateTokens(
  transaction: DatabaseTransaction,
  config: Config,
  tokenHash: Buffer,
  now: Date,
): Promise<Tokens | undefined> {
  const token = await transaction
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['sessionId', 'memberId', 'parentRefreshTokenHash', 'lastUsedRefreshTokenHash'])
    .where('refreshTokenHash', '=', tokenHash)
    .forUpdate('sessions')
    .executeTakeFirst();
  if (!token) {
    return undefined;
  }
  const { sessionId, memberId, parentRefreshTokenHash, lastUsedRefreshTokenHash } = token;
  const isLastUsed = isDeepStrictEqual(tokenHash, lastUsedRefreshTokenHash);
  const isIssuedForLastUsed = isDeepStrictEqual(parentRefreshTokenHash, lastUsedRefreshTokenHash);
  if (!isLastUsed && !isIssuedForLastUsed) {
    await revokeSession(transaction, sessionId);
    return undefined;
  }
  await transaction
    .updateTable('sessions')
    .set({ lastUsedRefreshTokenHash: tokenHash, refreshedAt: now })
    .where('id', '=', sessionId)
    .execute();
  return issueTokens(transaction, config, { sessionId, memberId, parentRefreshTokenHash: tokenHash }, now);
}

/**
 * A refresh token is valid if it is the last one used or was issued in exchange for that one, so a lost response
 * signs nobody out. Any other token of the session indicates a copy, and revokes the session.
 */
export async function refreshTokens(
  { database, config }: Dependencies,
  refreshToken: string,
  now: Date,
): Promise<Tokens> {
  const tokens = await runOwnerTransaction(database, (transaction) =>
    rotateTokens(transaction, config, hashSha256(refreshToken), now),
  );
  // Thrown outside the transaction, so that a revocation commits.
  if (!tokens) {
    throw new ApiError('unauthenticated', 'refreshToken is unknown, superseded or revoked');
  }
  return tokens;
}
