import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

export type SendQuery = (text: string, values: readonly unknown[]) => Promise<unknown>;

const statementNamesByText = new Map<string, string>();

/** Gives each distinct text one name, so that each connection parses it once and can keep its plan. */
export function toPreparedStatement(text: string, values: readonly unknown[]): pg.QueryConfig {
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return { name, text, values: [...values] };
}

export function createKyselyClient(sendQuery: SendQuery, release: PostgresPoolClient['release']): PostgresPoolClient {
  // The other overload of `query` takes a cursor, which Kysely passes only when the dialect has a cursor class.
  return { query: sendQuery as PostgresPoolClient['query'], release };
}

/**
 * Prepares every query that Kysely sends: under row-level security, planning a short query costs more than running it.
 * PostgreSQL plans again each time if a parameter decides whether a partial index applies; use `sql.lit` there.
 */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      return createKyselyClient(
        (text, values) => client.query(toPreparedStatement(text, values)),
        (shouldDestroy) => client.release(shouldDestroy),
      );
    },
    end: () => pool.end(),
  };
}
