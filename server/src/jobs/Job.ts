import { sql } from 'kysely';
import * as v from 'valibot';
import type { DatabaseTransaction } from '../db/Database';
import type { Dependencies } from '../Dependencies';

/** Background work. It runs at least once, and is retried with exponential backoff when `run` throws. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: v.GenericSchema<unknown, Payload>;
  /** A crontab pattern in UTC, for a job that recurs instead of being enqueued. */
  schedule?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** The job becomes visible to workers only if `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: DatabaseTransaction,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await sql`SELECT enqueue_job(${job.name}, ${JSON.stringify(payload)})`.execute(transaction);
}

export function runJob(dependencies: Dependencies, job: Job, payload: unknown): Promise<void> {
  return job.run(dependencies, v.parse(job.payloadSchema, payload));
}
