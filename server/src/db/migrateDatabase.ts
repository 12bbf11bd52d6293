import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/createWorkerLogger';
import type { Database } from './Database';
import { MIGRATIONS } from './migrations';

/** Applies the pending migrations. Both migrators take a lock, so several instances can start together. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  await runMigrations({ pgPool: database.ownerPool, logger: createWorkerLogger(logger) });
  const migrator = new Migrator({
    db: database.owner.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    allowUnorderedMigrations: true,
  });
  const { error, results } = await migrator.migrateToLatest();
  if (error !== undefined) {
    const failedMigration = results?.find(({ status }) => status === 'Error');
    throw new Error(`migration failed: ${failedMigration?.migrationName ?? 'none started'}`, { cause: error });
  }
}
