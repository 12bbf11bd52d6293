import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { multistream } from 'pino';
import { afterAll, beforeEach, expect, inject } from 'vitest';
import { createLocalDependencies, FAKE_CLOCK_CONFIG } from '../dev/createLocalDependencies';
import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from '../dev/databases';
import { FakeClock } from '../dev/FakeClock';
import { FAKE_NOTICE_DAYS } from '../dev/FakePaymentGateway';
import { LocalApi } from '../dev/LocalApi';
import type { SmtpInbox } from '../dev/SmtpInbox';
import type { Config, Dependencies } from '../src/Dependencies';
import { createLogger } from '../src/logging/createLogger';
import { createDatabasePaymentGateway } from '../src/payments/createDatabasePaymentGateway';
import { LogAudit } from './LogAudit';

/** Every test starts at noon in Toronto on this date. */
export const TEST_TODAY = '2026-06-15';
const TEST_START_TIME = `${TEST_TODAY}T16:00:00.000Z`;

export class TestServer extends LocalApi {
  constructor(
    dependencies: LocalApi['dependencies'],
    inbox: SmtpInbox,
    private readonly logAudit: LogAudit,
  ) {
    super(dependencies, inbox);
    logAudit.collectSecrets(this.server.app);
  }

  /** Returns a new instance on the same database and files, as after a restart. */
  restart(config: Partial<Config> = {}): TestServer {
    const dependencies = { ...this.dependencies, config: { ...this.dependencies.config, ...config } };
    return new TestServer(dependencies, this.inbox, this.logAudit);
  }

  /** Returns a new instance on the same database whose gateway is the production one instead of the fake. */
  withProductionGateway(): TestServer {
    const createPaymentGateway: Dependencies['createPaymentGateway'] = (transaction) =>
      createDatabasePaymentGateway(transaction, this.clock, FAKE_NOTICE_DAYS);
    return new TestServer({ ...this.dependencies, createPaymentGateway }, this.inbox, this.logAudit);
  }
}

/**
 * Call it once, at the top level of a test file. The file gets its own database, directory and SMTP inbox, and fails
 * if the log contains a password, code, token or account number from one of its requests.
 */
export async function createTestServer(): Promise<TestServer> {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseUrl'));
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'tandem-files-'));
  const clock = new FakeClock(TEST_START_TIME);
  const logAudit = new LogAudit();
  const logStreams = multistream([
    { level: 'debug', stream: logAudit },
    { level: 'error', stream: process.stderr },
  ]);
  const { dependencies, inbox, close } = await createLocalDependencies({
    databaseUrl,
    fileDirectory,
    clock,
    logger: createLogger('debug', logStreams),
    config: FAKE_CLOCK_CONFIG,
  });

  beforeEach(() => clock.set(TEST_START_TIME));
  afterAll(async () => {
    await close();
    await Promise.all([dropDatabase(databaseUrl), rm(fileDirectory, { recursive: true })]);
    expect(logAudit.listLoggedSecrets()).toEqual([]);
  });
  return new TestServer({ ...dependencies, clock }, inbox, logAudit);
}
