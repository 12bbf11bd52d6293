import type { Database } from '../db/Database';
import { assertMigrated } from '../db/migrateDatabase';
import { runDatabaseCommand } from '../db/runDatabaseCommand';
import { revokeBackOfficeKeys, saveBackOfficeKey } from '../security/backOfficeKeys';
import { generateToken } from '../security/generateToken';

/** Prints the key once: the database stores only its hash. */
async function createKey(database: Database, name: string): Promise<void> {
  const key = generateToken();
  await saveBackOfficeKey(database, name, key, new Date());
  console.log(key);
}

async function revokeKeys(database: Database, name: string): Promise<void> {
  if ((await revokeBackOfficeKeys(database, name, new Date())) === 0) {
    throw new Error(`no active key has the name ${name}`);
  }
}

const [action, name] = process.argv.slice(2);
if ((action !== 'create' && action !== 'revoke') || !name) {
  console.error('Usage: npm run back-office-key -- create|revoke NAME');
  process.exit(2);
}
await runDatabaseCommand(async (database) => {
  await assertMigrated(database);
  await (action === 'create' ? createKey(database, name) : revokeKeys(database, name));
});
