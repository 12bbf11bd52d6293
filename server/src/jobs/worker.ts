import { parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../Dependencies';
import { createWorkerLogger } from './createWorkerLogger';
import { runJob, type Job } from './Job';

const WORKER_CONCURRENCY = 4;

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

export function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...buildRunnerOptions(dependencies, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the enqueued jobs that are due, in order, until none is left. */
export function runDueJobs(dependencies: Dependencies, jobs: Job[]): Promise<void> {
  return runOnce(buildRunnerOptions(dependencies, jobs));
}
