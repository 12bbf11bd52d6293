import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { hashSha256 } from '../security/hashSha256';

/** Names a statement after its text, so that each connection parses it once and can keep its plan. */
export function toPreparedStatement(text: string, values: readonly unknown[]): pg.QueryConfig {
  return { name: hashSha256(text).toString('base64url'), text, values: [...values] };
}

/** Prepares every query that Kysely sends. Under row-level security, planning a short query costs more than running it. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: readonly unknown[]): Promise<unknown> =>
        client.query(toPreparedStatement(text, values));
      // The other overload of `query` takes a cursor, which Kysely passes only when the dialect has a cursor class.
      return { query: query as PostgresPoolClient['query'], release: (shouldDestroy) => client.release(shouldDestroy) };
    },
    end: () => pool.end(),
  };
}
