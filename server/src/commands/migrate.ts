import { migrateDatabase } from '../db/migrateDatabase';
import { runDatabaseCommand } from '../db/runDatabaseCommand';

await runDatabaseCommand(async (database, logger) => {
  const names = await migrateDatabase(database, logger);
  console.log(names.length === 0 ? 'No migration is pending.' : `Applied ${names.join(', ')}.`);
});
