import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../Dependencies';
import { createWorkerLogger } from './createWorkerLogger';
import { runJob, type Job } from './Job';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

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

/**
 * A graphile-worker 0.17 runner does not always survive a database failure, or settle its promise after one:
 * it caches a failed registration of its tasks, which fails every later poll, and it miscounts the pending results
 * after failing to save one, which blocks its shutdown.
 */
function waitUntilQueryFails(runner: Runner): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectWithCause = ({ error }: { error: unknown }): void =>
      reject(new Error('job queue query failed', { cause: error }));
    runner.events.once('worker:getJob:error', rejectWithCause);
    runner.events.once('pool:fatalError', rejectWithCause);
  });
}

/** Runs a new runner until `signal` is aborted. Rejects when the runner fails. */
async function runUntilStopped(dependencies: Dependencies, jobs: Job[], signal: AbortSignal): Promise<void> {
  const runner = await startRunner(dependencies, jobs);
  const stopRunner = (): void => void Promise.allSettled([runner.stop()]);
  if (signal.aborted) {
    stopRunner();
  }
  signal.addEventListener('abort', stopRunner);
  await Promise.race([runner.promise, waitUntilQueryFails(runner)]).finally(() => {
    signal.removeEventListener('abort', stopRunner);
    stopRunner();
  });
}

/** Replaces the runner after each failure. */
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
