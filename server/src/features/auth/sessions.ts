import type { SessionSummary, Tokens } from '@tandem/core';
import { DateTime } from 'luxon';
import type { DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { generateToken } from '../../security/generateToken';
import { hashSha256 } from '../../security/hashSha256';

interface TokenOrigin {
  sessionId: string;
  memberId: string;
  /** The refresh token that is being exchanged; `null` for a session's first tokens. */
  parentRefreshTokenHash: Buffer | null;
}

export async function issueTokens(
  transaction: DatabaseTransaction,
  config: Config,
  { sessionId, memberId, parentRefreshTokenHash }: TokenOrigin,
  now: Date,
): Promise<Tokens> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken(), memberId };
  await transaction
    .insertInto('sessionTokens')
    .values({
      sessionId,
      parentRefreshTokenHash,
      refreshTokenHash: hashSha256(tokens.refreshToken),
      accessTokenHash: hashSha256(tokens.accessToken),
      accessTokenExpiresAt: DateTime.fromJSDate(now).plus({ minutes: config.accessTokenLifetimeMinutes }).toJSDate(),
    })
    .execute();
  return tokens;
}

/** Needs the owner role. */
export async function openSession(
  transaction: DatabaseTransaction,
  config: Config,
  { memberId, deviceName }: { memberId: string; deviceName: string | undefined },
  now: Date,
): Promise<Tokens> {
  const session = await transaction
    .insertInto('sessions')
    .values({ memberId, deviceName, createdAt: now, refreshedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(transaction, config, { sessionId: session.id, memberId, parentRefreshTokenHash: null }, now);
}

/** Returns whether the session existed. */
export async function revokeSession(transaction: DatabaseTransaction, sessionId: string): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** `transaction` is a member transaction. */
export async function listSessions(
  transaction: DatabaseTransaction,
  currentSessionId: string,
): Promise<SessionSummary[]> {
  const sessions = await transaction
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'refreshedAt'])
    .orderBy('refreshedAt', 'desc')
    .execute();
  return sessions.map((session) => ({
    ...session,
    isCurrent: session.id === currentSessionId,
    createdAt: session.createdAt.toISOString(),
    refreshedAt: session.refreshedAt.toISOString(),
  }));
}
