import { buildServer, JOBS } from '../src/buildServer';
import { startWorker } from '../src/jobs/worker';
import { createLogger } from '../src/logging/createLogger';
import { addDevPaymentRoutes } from './addDevPaymentRoutes';
import { addDevRoutes } from './addDevRoutes';
import { createLocalDependencies, DEV_CONFIG } from './createLocalDependencies';
import { seedDemoData } from './demo/seedDemoData';
import { prepareDatabase } from './prepareDatabase';

interface DevServerOptions {
  databaseUrl: string;
  fileDirectory: string;
  /** 0 takes a free port. */
  port: number;
  hasDemoData: boolean;
}

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

export async function startDevServer({ port, hasDemoData, ...locations }: DevServerOptions): Promise<DevServer> {
  await prepareDatabase(locations.databaseUrl);
  const { dependencies, inbox, close } = await createLocalDependencies({
    ...locations,
    clock: { now: () => new Date() },
    logger: createLogger('warn', process.stderr),
    config: DEV_CONFIG,
  });
  if (hasDemoData) {
    await seedDemoData(dependencies, inbox);
  }
  await dependencies.fakePaymentGateway.restoreMandates(dependencies.database);
  const { app } = buildServer(dependencies);
  addDevRoutes(app, dependencies.database, inbox);
  addDevPaymentRoutes(app, dependencies);
  const url = await app.listen({ host: '127.0.0.1', port });
  const worker = startWorker(dependencies, JOBS);
  return {
    url,
    async close() {
      await app.close();
      await worker.stop();
      await close();
    },
  };
}
