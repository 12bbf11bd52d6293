import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema';

export type DatabaseTransaction = Transaction<DB>;

export interface Database {
  /** Bypasses row-level security. For the back office, jobs, and requests that precede a session or a link. */
  owner: Kysely<DB>;
  ownerPool: pg.Pool;
  /** Connects as `app_member`. Use it through `runMemberTransaction` and `executeMemberQuery`. */
  member: Kysely<DB>;
  memberPool: pg.Pool;
  close(): Promise<void>;
}

export const camelCasePlugin = new CamelCasePlugin();

function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser converts a calendar date to a Date in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (date) => date);
  const pool = new pg.Pool({ ...config, types, connectionTimeoutMillis: 10_000 });
  // An 'error' event without a listener ends the process. The pool replaces a broken connection by itself.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

function createQueryBuilder(pool: pg.Pool): Kysely<DB> {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
}

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const ownerPool = createPool({ connectionString }, logger);
  const memberPool = createPool({ connectionString, options: '-c role=app_member', pipeline: true }, logger);
  return {
    owner: createQueryBuilder(ownerPool),
    ownerPool,
    member: createQueryBuilder(memberPool),
    memberPool,
    async close() {
      await Promise.all([ownerPool.end(), memberPool.end()]);
    },
  };
}
