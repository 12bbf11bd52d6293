import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { DatabaseTransaction } from '../../db/Database';
import { acquireAdvisoryLock } from '../../db/transactions';
import type { Limits } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';

const RETRY_AFTER_SECONDS = 3600;

/** Call it after inserting the upload's row. The refusal is a 429, so the app keeps the draft and sends it later. */
export async function assertWithinUploadQuota(
  transaction: DatabaseTransaction,
  { uploadsPerDay, uploadBytesPerDay }: Limits,
  memberId: string,
  now: Date,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `uploads/${memberId}`);
  const { fileCount, totalBytes } = await transaction
    .selectFrom('files')
    .select([sql<number>`count(*)::integer`.as('fileCount'), sql<number>`sum(size_bytes)::float8`.as('totalBytes')])
    .where('uploaderId', '=', memberId)
    .where('uploadedAt', '>', DateTime.fromJSDate(now).minus({ hours: 24 }).toJSDate())
    .executeTakeFirstOrThrow();
  if (fileCount > uploadsPerDay || totalBytes > uploadBytesPerDay) {
    const message = `member exceeds uploadsPerDay (${uploadsPerDay}) or uploadBytesPerDay (${uploadBytesPerDay})`;
    throw new ApiError('rate_limited', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
  }
}
