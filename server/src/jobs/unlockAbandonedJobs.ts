import { sql } from 'kysely';
import { DateTime } from 'luxon';
import * as v from 'valibot';
import type { Database } from '../db/Database';
import type { Job } from './Job';

/** Longer than any job runs: the mailer gives up after about a minute. */
export const JOB_LOCK_TIMEOUT_MINUTES = 5;

/** Releases the jobs of a worker that ended while it ran them. graphile-worker itself waits four hours. */
export async function unlockAbandonedJobs(database: Database, now: Date): Promise<void> {
  const cutoff = DateTime.fromJSDate(now).minus({ minutes: JOB_LOCK_TIMEOUT_MINUTES }).toJSDate();
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs WHERE locked_at < ${cutoff}
  `.execute(database.owner);
}

export const unlockAbandonedJobsJob: Job = {
  name: 'unlockAbandonedJobs',
  payloadSchema: v.unknown(),
  schedule: '* * * * *',
  run: ({ database, clock }) => unlockAbandonedJobs(database, clock.now()),
};
