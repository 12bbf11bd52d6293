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

const TASK_REGISTRATION = 'INSERT ON graphile_worker._private_tasks';
const JOB_DELETION = 'DELETE ON graphile_worker._private_jobs';

/** Starts a worker with one job. Its connection is terminated at the first statement that matches `triggerEvent`. */
async function startFailingWorker(triggerEvent: string) {
  const job = { name: crypto.randomUUID(), payloadSchema: v.unknown(), run: vi.fn<Job['run']>() };
  // A sequence is not rolled back with the statement that fails.
  await sql`
    DROP FUNCTION IF EXISTS terminate_first_connection CASCADE;
    DROP SEQUENCE IF EXISTS statement_count;
    CREATE SEQUENCE statement_count;
    CREATE FUNCTION terminate_first_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      PERFORM pg_terminate_backend(pg_backend_pid()) WHERE nextval('public.statement_count') = 1;
      RETURN NULL;
    END $$;
    CREATE TRIGGER terminate_first_connection BEFORE ${sql.raw(triggerEvent)}
      EXECUTE FUNCTION terminate_first_connection();
  `.execute(database.owner);
  const worker = startWorker({ ...server.dependencies, logger: createLogger('silent') }, [job]);
  onTestFinished(() => worker.stop());
  return job;
}

async function waitUntilConnectionFails() {
  const query = sql`SELECT FROM statement_count WHERE is_called`;
  await vi.waitUntil(async () => (await query.execute(database.owner)).rows.length > 0, WAIT_TIMEOUT_MS);
}

function enqueueTestJob(job: Job) {
  return runOwnerTransaction(database, (transaction) => enqueueJob(transaction, job, {}));
}

describe('after the connection fails while the worker registers its tasks', () => {
  it('the worker runs the next job', async () => {
    const job = await startFailingWorker(TASK_REGISTRATION);
    await waitUntilConnectionFails();

    await enqueueTestJob(job);

    await vi.waitFor(() => expect(job.run).toHaveBeenCalledTimes(1), WAIT_TIMEOUT_MS);
  });
});

describe("after the connection fails while a job's result is saved", () => {
  async function runJobAndLoseResult() {
    const job = await startFailingWorker(JOB_DELETION);
    await enqueueTestJob(job);
    await waitUntilConnectionFails();
    return job;
  }

  it('the worker runs the next job', async () => {
    const job = await runJobAndLoseResult();

    await enqueueTestJob(job);

    await vi.waitFor(() => expect(job.run).toHaveBeenCalledTimes(2), WAIT_TIMEOUT_MS);
  });

  it('the job runs again once its lock is five minutes old', async () => {
    const job = await runJobAndLoseResult();

    await unlockAbandonedJobs(database, new Date(Date.now() + 5 * 60_000));

    await vi.waitFor(() => expect(job.run).toHaveBeenCalledTimes(2), WAIT_TIMEOUT_MS);
  });
});
