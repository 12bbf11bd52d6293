import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../Dependencies';
import { createWorkerLogger } from './createWorkerLogger';
import { runJob, type Job } from './Job';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
/** An idle runner polls every two seconds. */
const POLL_TIMEOUT_MS = 15_000;

export interface Worker {
  /** Lets the jobs in progress finish. */
  stop(): Promise<void>;
}

function buildRunnerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  return {
    pgPool: dependencies.database.ownerPool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => runJob(dependencies, job, payload)]),
    ),
  };
}

function startRunner(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...buildRunnerOptions(dependencies, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a failure to save a job's result is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** After a database failure, a runner can stop polling for jobs without settling its promise. */
function waitUntilPollingStops(runner: Runner): Promise<void> {
  return new Promise((resolve) => {
    const timeout = globalThis.setTimeout(resolve, POLL_TIMEOUT_MS).unref();
    runner.events.on('worker:getJob:start', () => {
      timeout.refresh();
    });
  });
}

/** Resolves once a new runner has stopped taking jobs, by itself or because `signal` was aborted. */
async function runUntilStopped(dependencies: Dependencies, jobs: Job[], signal: AbortSignal): Promise<void> {
  const runner = await startRunner(dependencies, jobs);
  const stopRunner = (): void => void Promise.allSettled([runner.stop()]);
  if (signal.aborted) {
    stopRunner();
  }
  signal.addEventListener('abort', stopRunner);
  await Promise.race([runner.promise, waitUntilPollingStops(runner)]).finally(() => {
    signal.removeEventListener('abort', stopRunner);
    stopRunner();
  });
}

/** A runner stops itself when the database fails while it saves a job's result, so this starts another one. */
export function startWorker(dependencies: Dependencies, jobs: Job[]): Worker {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runRepeatedly(): Promise<void> {
    while (!signal.aborted) {
      await runUntilStopped(dependencies, jobs, signal).catch((error: unknown) =>
        dependencies.logger.error({ err: error }, 'job runner failed'),
      );
      // Rejects at once when `signal` is aborted.
      await Promise.allSettled([setTimeout(RESTART_DELAY_MS, undefined, { signal })]);
    }
  }

  const completion = runRepeatedly();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}

/** Runs the enqueued jobs that are due, in order, until none is left. */
export function runDueJobs(dependencies: Dependencies, jobs: Job[]): Promise<void> {
  return runOnce(buildRunnerOptions(dependencies, jobs));
}
