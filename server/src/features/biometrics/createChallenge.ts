import { DateTime } from 'luxon';
import type { Database } from '../../db/Database';
import { generateToken } from '../../security/generateToken';
import { hashSha256 } from '../../security/hashSha256';

const CHALLENGE_LIFETIME_MINUTES = 2;

export async function createChallenge(database: Database, sessionId: string, now: Date): Promise<string> {
  const challenge = generateToken();
  const challengeExpiresAt = DateTime.fromJSDate(now).plus({ minutes: CHALLENGE_LIFETIME_MINUTES }).toJSDate();
  await database.owner
    .updateTable('sessions')
    .set({ challengeHash: hashSha256(challenge), challengeExpiresAt })
    .where('id', '=', sessionId)
    .execute();
  return challenge;
}
