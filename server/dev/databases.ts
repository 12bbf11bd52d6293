import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { PrerequisiteError } from './exitWithError';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/tandem';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function executeOnCluster(databaseUrl: string, statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
  } catch (error) {
    const { host } = new URL(databaseUrl);
    const message = `Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/tandem.`;
    throw new PrerequisiteError(message, { cause: error });
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Returns the URL of a database that does not exist yet, on the development cluster. */
export function generateDatabaseUrl(): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `tandem_temporary_${randomBytes(6).toString('hex')}`);
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await executeOnCluster(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    const templateName = templateUrl === undefined ? 'template0' : getDatabaseName(templateUrl);
    await executeOnCluster(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeOnCluster(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
