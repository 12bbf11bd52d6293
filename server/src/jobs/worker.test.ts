import { sql } from 'kysely';
import * as v from 'valibot';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { runOwnerTransaction } from '../db/transactions';
import { createLogger } from '../logging/createLogger';
import { enqueueJob, type Job } from './Job';
import { unlockAbandonedJobs } from './unlockAbandonedJobs';
import { startWorker } from './worker';

const server = await createTestServer();
const { database } = server.dependencies;
const WAIT_TIMEOUT_MS = 20_000;

/** Starts a worker whose first job succeeds but cannot be deleted from the queue, and returns that job's `run`. */
async function startWorkerWithLostResult(name: string) {
  const job = { name, payloadSchema: v.unknown(), run: vi.fn<Job['run']>() };
  // A sequence is not rolled back with the statement that fails.
  await sql`
    DROP SEQUENCE IF EXISTS deletion_count;
    CREATE SEQUENCE deletion_count;
    CREATE OR REPLACE FUNCTION end_first_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      PERFORM pg_terminate_backend(pg_backend_pid()) WHERE nextval('deletion_count') = 1;
      RETURN OLD;
    END $$;
    CREATE OR REPLACE TRIGGER end_first_connection BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION end_first_connection();
  `.execute(database.owner);
  const worker = startWorker({ ...server.dependencies, logger: createLogger('silent') }, [job]);
  onTestFinished(() => worker.stop());
  const enqueue = () => runOwnerTransaction(database, (transaction) => enqueueJob(transaction, job, {}));
  await enqueue();
  const deletionQuery = sql`SELECT FROM deletion_count WHERE is_called`;
  await vi.waitUntil(async () => (await deletionQuery.execute(database.owner)).rows.length > 0, WAIT_TIMEOUT_MS);
  return { run: job.run, enqueue };
}

describe("after the connection fails while a job's result is saved", () => {
  it('the worker runs the next job', async () => {
    const { run, enqueue } = await startWorkerWithLostResult('first');

    await enqueue();

    await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(2), WAIT_TIMEOUT_MS);
  });

  it('the job runs again once its lock is five minutes old', async () => {
    const { run } = await startWorkerWithLostResult('second');

    await unlockAbandonedJobs(database, new Date(Date.now() + 5 * 60_000));

    await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(2), WAIT_TIMEOUT_MS);
  });
});
