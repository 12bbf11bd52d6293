import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/createWorkerLogger';
import type { Database } from './Database';
import { MIGRATIONS } from './migrations';

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database.owner.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    allowUnorderedMigrations: true,
  });
}

/** Applies the pending migrations and returns their names. Both migrators take a lock, so concurrent calls are safe. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<string[]> {
  await runMigrations({ pgPool: database.ownerPool, logger: createWorkerLogger(logger) });
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error !== undefined) {
    const failedMigration = results.find(({ status }) => status === 'Error');
    throw new Error(`migration failed: ${failedMigration?.migrationName ?? 'none started'}`, { cause: error });
  }
  return results.map(({ migrationName }) => migrationName);
}

/** Accepts a database that a later release has migrated, so that an old instance can restart during an upgrade. */
export async function assertMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingCount = migrations.filter(({ executedAt }) => executedAt === undefined).length;
  if (pendingCount > 0) {
    throw new Error(`pending migration count is ${pendingCount}; run npm run migrate`);
  }
}
