import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createPreparingPool } from './preparedStatements';
import type { DB } from './schema';

export type DatabaseTransaction = Kysely<DB> & { readonly isTransaction: true };

export interface Database {
  /** Bypasses row-level security. For the back office, jobs, and requests that precede a session or a link. */
  owner: Kysely<DB>;
  ownerPool: pg.Pool;
  /**
   * Connects as `app_member`. Use it through `runMemberRead`, `runMemberTransaction` and `executeMemberQuery`.
   * Its queries are prepared, so each must list its columns and have few distinct texts.
   */
  member: Kysely<DB>;
  memberPool: pg.Pool;
  close(): Promise<void>;
}

/** A connection holds its prepared statements and its catalog cache, so a new one is slow for its first requests. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

export const camelCasePlugin = new CamelCasePlugin();

function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser converts a calendar date to a Date in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (date) => date);
  const pool = new pg.Pool({ ...config, types, connectionTimeoutMillis: 10_000, idleTimeoutMillis: IDLE_TIMEOUT_MS });
  // An 'error' event without a listener ends the process. The pool replaces a broken connection by itself.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

function createQueryBuilder(pool: PostgresPool): Kysely<DB> {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
}

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const ownerPool = createPool({ connectionString }, logger);
  const memberPool = createPool({ connectionString, options: '-c role=app_member', pipeline: true }, logger);
  return {
    owner: createQueryBuilder(ownerPool),
    ownerPool,
    member: createQueryBuilder(createPreparingPool(memberPool)),
    memberPool,
    async close() {
      await Promise.all([ownerPool.end(), memberPool.end()]);
    },
  };
}
