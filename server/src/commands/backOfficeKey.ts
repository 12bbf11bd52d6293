import * as v from 'valibot';
import { connectDatabase, type Database } from '../db/Database';
import { migrateDatabase } from '../db/migrateDatabase';
import { createLogger } from '../logging/createLogger';
import { revokeBackOfficeKeys, saveBackOfficeKey } from '../security/backOfficeKeys';
import { generateToken } from '../security/generateToken';
import { readSettingsOrExit, settingsSchema } from '../settings';

/** Prints the key once: the database stores only its hash. */
async function createKey(database: Database, name: string): Promise<void> {
  const key = generateToken();
  await saveBackOfficeKey(database, name, key, new Date());
  console.log(key);
}

async function revokeKeys(database: Database, name: string): Promise<void> {
  if ((await revokeBackOfficeKeys(database, name, new Date())) === 0) {
    console.error(`No active key has the name ${name}.`);
    process.exitCode = 1;
  }
}

const [action, name] = process.argv.slice(2);
if ((action !== 'create' && action !== 'revoke') || !name) {
  console.error('Usage: npm run back-office-key -- create|revoke NAME');
  process.exit(2);
}
const { DATABASE_URL } = readSettingsOrExit(v.pick(settingsSchema, ['DATABASE_URL']));
const logger = createLogger('error', process.stderr);
const database = connectDatabase(DATABASE_URL, logger);
try {
  await migrateDatabase(database, logger);
  await (action === 'create' ? createKey(database, name) : revokeKeys(database, name));
} finally {
  await database.close();
}
