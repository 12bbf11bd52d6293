import { buildServer, JOBS } from './buildServer';
import { connectDatabase } from './db/Database';
import { migrateDatabase } from './db/migrateDatabase';
import type { Dependencies } from './Dependencies';
import { createSmtpMailer } from './email/Mailer';
import { startWorker } from './jobs/worker';
import { createLogger } from './logging/createLogger';
import { createDatabasePaymentGateway } from './payments/createDatabasePaymentGateway';
import { readSettingsOrExit, settingsSchema } from './settings';
import { createDiskFileStore } from './storage/FileStore';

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
  config: {
    insurer: { name: settings.INSURER_NAME, phone: settings.INSURER_PHONE },
    accessTokenLifetimeMinutes: settings.ACCESS_TOKEN_LIFETIME_MINUTES,
    mandateNoticeDays: settings.MANDATE_NOTICE_DAYS,
    encryptionKeys: settings.ENCRYPTION_KEYS,
    paymentEventSecret: settings.PAYMENT_EVENT_SECRET,
  },
};

await migrateDatabase(dependencies.database, logger);
const { app } = buildServer(dependencies);
const worker = await startWorker(dependencies, JOBS);
await app.listen({ host: settings.HOST, port: settings.PORT });

async function stopServer(): Promise<void> {
  await app.close();
  await worker.stop();
  dependencies.mailer.close();
  await dependencies.database.close();
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void stopServer());
}
