import { connectDatabase } from '../src/db/Database';
import { migrateDatabase } from '../src/db/migrateDatabase';
import { createLogger } from '../src/logging/createLogger';
import { createDatabaseIfMissing } from './databases';

/** Creates the database if it is missing and migrates it. No connection stays open, so it can serve as a template. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const logger = createLogger('error', process.stderr);
  const database = connectDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(database, logger);
  } finally {
    await database.close();
  }
}
