import type { Tokens } from '@tandem/core';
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

export async function revokeSession(transaction: DatabaseTransaction, sessionId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
