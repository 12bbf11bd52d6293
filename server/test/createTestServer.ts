import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { createLocalDependencies, FAKE_CLOCK_CONFIG } from '../dev/createLocalDependencies';
import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from '../dev/databases';
import { FakeClock } from '../dev/FakeClock';
import { LocalApi } from '../dev/LocalApi';
import type { Config } from '../src/Dependencies';
import { createLogger } from '../src/logging/createLogger';

/** Every test starts at noon in Toronto on this date. */
export const TEST_TODAY = '2026-06-15';
const TEST_START_TIME = `${TEST_TODAY}T16:00:00.000Z`;

export class TestServer extends LocalApi {
  /** Returns a new instance on the same database and files, as after a restart. */
  restart(config: Partial<Config> = {}): TestServer {
    return new TestServer({ ...this.dependencies, config: { ...this.dependencies.config, ...config } }, this.inbox);
  }
}

/** Call it once, at the top level of a test file. The file gets its own database, directory and SMTP inbox. */
export async function createTestServer(): Promise<TestServer> {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseUrl'));
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'tandem-files-'));
  const clock = new FakeClock(TEST_START_TIME);
  const { dependencies, inbox, close } = await createLocalDependencies({
    databaseUrl,
    fileDirectory,
    clock,
    logger: createLogger('error', process.stderr),
    config: FAKE_CLOCK_CONFIG,
  });

  beforeEach(() => clock.set(TEST_START_TIME));
  afterAll(async () => {
    await close();
    await Promise.all([dropDatabase(databaseUrl), rm(fileDirectory, { recursive: true })]);
  });
  return new TestServer({ ...dependencies, clock }, inbox);
}
