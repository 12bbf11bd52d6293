import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { connectDatabase, type Database } from '../../src/db/Database';
import { JOB_LOCK_TIMEOUT_MINUTES, unlockAbandonedJobs } from '../../src/jobs/unlockAbandonedJobs';
import { createLogger } from '../../src/logging/createLogger';
import { PAYMENT_EVENT_PATH, type PaymentEvent } from '../../src/payments/PaymentEvent';
import { saveBackOfficeKey } from '../../src/security/backOfficeKeys';
import { DEV_BACK_OFFICE_KEY } from '../backOfficeKey';
import { DEV_CONFIG } from '../createLocalDependencies';
import { dropDatabase, generateDatabaseUrl } from '../databases';
import { prepareDatabase } from '../prepareDatabase';
import { signPaymentEvent } from '../signPaymentEvent';
import { SmtpInbox } from '../SmtpInbox';
import { createFileVolume, type FileVolume } from './createFileVolume';
import { createServerBuild } from './createServerBuild';
import { startServerProcess, type ServerProcess } from './startServerProcess';
import { startSmtpRelay, type SmtpRelay } from './startSmtpRelay';

const OBSERVER_NAME = 'tandem_observer';

/** The production server in its own process, with its own database, file volume and SMTP inbox. Each can fail. */
export interface ProductionStack {
  /** Its connections are never cut. */
  database: Database;
  inbox: SmtpInbox;
  smtpRelay: SmtpRelay;
  fileVolume: FileVolume;
  getServer(): ServerProcess;
  /** Resolves for every HTTP status. */
  sendPaymentEvent(event: PaymentEvent): Promise<void>;
  /** Kills the server and starts another one, on another port. */
  restartServer(): Promise<void>;
  /** Terminates the server's connections to the stack's database. */
  cutDatabaseConnections(): Promise<void>;
  /** Makes every job due, as if its retry delay and the timeout of its lock had passed. */
  skipJobDelays(): Promise<void>;
  countJobs(): Promise<number>;
  close(): Promise<void>;
}

function connectObserver(databaseUrl: string): Database {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', OBSERVER_NAME);
  return connectDatabase(url.href, createLogger('error', process.stderr));
}

export async function startProductionStack(): Promise<ProductionStack> {
  const databaseUrl = generateDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const database = connectObserver(databaseUrl);
  await saveBackOfficeKey(database, 'development', DEV_BACK_OFFICE_KEY, new Date());
  const inbox = new SmtpInbox();
  const smtpRelay = await startSmtpRelay(await inbox.start());
  const fileVolume = await createFileVolume();
  const build = await createServerBuild();
  const resources = { databaseUrl, smtpUrl: smtpRelay.url, fileDirectory: fileVolume.directory };
  let server = await startServerProcess(build.mainPath, resources);

  return {
    database,
    inbox,
    smtpRelay,
    fileVolume,
    getServer: () => server,
    async sendPaymentEvent(event) {
      const request = signPaymentEvent(event, DEV_CONFIG.paymentEventSecret);
      await (await fetch(server.url + PAYMENT_EVENT_PATH, { method: 'POST', ...request })).arrayBuffer();
    },
    async restartServer() {
      await server.kill();
      server = await startServerProcess(build.mainPath, resources);
    },
    async cutDatabaseConnections() {
      await sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend' AND application_name <> ${OBSERVER_NAME}
      `.execute(database.owner);
    },
    async skipJobDelays() {
      await unlockAbandonedJobs(database, DateTime.now().plus({ minutes: JOB_LOCK_TIMEOUT_MINUTES }).toJSDate());
      await sql`
        SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs
      `.execute(database.owner);
    },
    async countJobs() {
      return (await sql`SELECT FROM graphile_worker.jobs`.execute(database.owner)).rows.length;
    },
    async close() {
      await server.kill();
      smtpRelay.close();
      await Promise.all([inbox.close(), database.close(), fileVolume.delete(), build.delete()]);
      await dropDatabase(databaseUrl);
    },
  };
}
