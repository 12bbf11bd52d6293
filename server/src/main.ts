import { buildServer, JOBS } from './buildServer';
import { connectDatabase } from './db/Database';
import { assertMigrated } from './db/migrateDatabase';
import type { Dependencies } from './Dependencies';
import { createSmtpMailer } from './email/Mailer';
import { startWorker, type Worker } from './jobs/worker';
import { createLogger } from './logging/createLogger';
import { describeError } from './logging/describeError';
import { createDatabasePaymentGateway } from './payments/createDatabasePaymentGateway';
import { buildConfig, readSettingsOrExit, settingsSchema } from './settings';
import { createDiskFileStore } from './storage/FileStore';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const settings = readSettingsOrExit(settingsSchema);
const logger = createLogger(settings.LOG_LEVEL);
const clock = { now: () => new Date() };
const dependencies: Dependencies = {
  database: connectDatabase(settings.DATABASE_URL, logger),
  mailer: createSmtpMailer(settings.SMTP_URL, { name: settings.INSURER_NAME, address: settings.EMAIL_FROM }),
  fileStore: createDiskFileStore(settings.FILE_DIRECTORY),
  createPaymentGateway: (transaction) => createDatabasePaymentGateway(transaction, clock, settings.MANDATE_NOTICE_DAYS),
  clock,
  logger,
  config: buildConfig(settings),
};
const { app } = buildServer(dependencies);

async function startServer(): Promise<Worker> {
  await assertMigrated(dependencies.database);
  await dependencies.fileStore.assertWritable();
  await app.listen({ host: settings.HOST, port: settings.PORT });
  return startWorker(dependencies, JOBS);
}

/** Stops accepting work, and lets the requests and jobs in progress finish. */
async function stopServer(worker: Worker): Promise<void> {
  logger.info('server is stopping');
  setTimeout(
    () => exitWithError(new Error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await Promise.all([app.close(), worker.stop()]);
  dependencies.mailer.close();
  await dependencies.database.close();
}

function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

// The listeners stay registered: npm forwards a signal that a terminal has already sent to the whole process group.
const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
const worker = await startServer().catch(exitWithError);
await stopSignal;
await stopServer(worker);
