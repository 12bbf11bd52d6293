import type { ErrorCode } from '@tandem/core';
import { DateTime } from 'luxon';
import type { Database, DatabaseTransaction } from '../db/Database';
import { acquireAdvisoryLock, runOwnerTransaction } from '../db/transactions';
import { ApiError } from '../http/ApiError';
import { hashSha256 } from './hashSha256';

/** `maxAttemptCount` attempts within `windowMinutes` block further attempts for `lockMinutes`. */
export interface AttemptLimit {
  name: string;
  maxAttemptCount: number;
  windowMinutes: number;
  lockMinutes: number;
  errorCode: ErrorCode;
}

function buildAttemptKey(limit: AttemptLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

/** `attemptTimes` is ordered latest first. */
function calculateLockSeconds(limit: AttemptLimit, attemptTimes: DateTime[], now: Date): number {
  const latestTime = attemptTimes[0];
  const earliestTime = attemptTimes[limit.maxAttemptCount - 1];
  if (!latestTime || !earliestTime || latestTime.diff(earliestTime).as('minutes') > limit.windowMinutes) {
    return 0;
  }
  return Math.ceil(latestTime.plus({ minutes: limit.lockMinutes }).diff(DateTime.fromJSDate(now)).as('seconds'));
}

/** Counts one attempt by `subject` and returns its id, or throws while `subject` is locked. Needs the owner role. */
export async function recordAttempt(
  transaction: DatabaseTransaction,
  limit: AttemptLimit,
  subject: string,
  now: Date,
): Promise<string> {
  const key = buildAttemptKey(limit, subject);
  const keyHash = hashSha256(key);
  await acquireAdvisoryLock(transaction, key);
  const attempts = await transaction
    .selectFrom('attempts')
    .select('occurredAt')
    .where('keyHash', '=', keyHash)
    .orderBy('occurredAt', 'desc')
    .limit(limit.maxAttemptCount)
    .execute();
  const attemptTimes = attempts.map(({ occurredAt }) => DateTime.fromJSDate(occurredAt));
  const retryAfterSeconds = calculateLockSeconds(limit, attemptTimes, now);
  if (retryAfterSeconds > 0) {
    const message = `${limit.name} reached maxAttemptCount (${limit.maxAttemptCount})`;
    throw new ApiError(limit.errorCode, message, { retryAfterSeconds });
  }
  const attempt = await transaction
    .insertInto('attempts')
    .values({ keyHash, occurredAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return attempt.id;
}

/**
 * Runs `attempt`, and counts it against `limit` only if it throws. It is counted first and removed on success,
 * so that concurrent requests cannot exceed the limit. Call it outside any transaction.
 */
export async function limitFailedAttempts<Result>(
  database: Database,
  limit: AttemptLimit,
  subject: string,
  now: Date,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const attemptId = await runOwnerTransaction(database, (transaction) =>
    recordAttempt(transaction, limit, subject, now),
  );
  const result = await attempt();
  await database.owner.deleteFrom('attempts').where('id', '=', attemptId).execute();
  return result;
}

/** Ends the lock of `subject`. Needs the owner role. */
export async function clearAttempts(
  transaction: DatabaseTransaction,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await transaction
    .deleteFrom('attempts')
    .where('keyHash', '=', hashSha256(buildAttemptKey(limit, subject)))
    .execute();
}
