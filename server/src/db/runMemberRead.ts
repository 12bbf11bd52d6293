import { Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import { camelCasePlugin, type Database, type DatabaseTransaction } from './Database';
import { createKyselyClient, toPreparedStatement, type SendQuery } from './preparedStatements';
import type { DB } from './schema';

/** Unlike Kysely's own transaction, it sends a query without waiting for the result of the previous one. */
class PipelinedTransaction extends Kysely<DB> {
  constructor(sendQuery: SendQuery) {
    const client = createKyselyClient(sendQuery, () => undefined);
    const pool = { connect: () => Promise.resolve(client), end: () => Promise.resolve() };
    super({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
  }

  override get isTransaction(): true {
    return true;
  }
}

/**
 * Runs `read` on one read-only snapshot that row-level security limits to the rows of `memberId`. The queries that it
 * starts together, as with `Promise.all`, share one round trip.
 */
export async function runMemberRead<Result>(
  database: Database,
  memberId: string,
  read: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.memberPool.connect();
  const { stream } = client.connection;
  let hasEnded = false;

  function sendQuery(text: string, values: readonly unknown[] = []): Promise<pg.QueryResult> {
    // After a failure, the other branches of a Promise.all must not reach a connection that serves another member.
    if (hasEnded) {
      return Promise.reject(new Error('query was sent after its read ended'));
    }
    // Corking the socket sends the queries of this turn of the event loop in one write.
    stream.cork();
    setImmediate(() => stream.uncork());
    return client.query(toPreparedStatement(text, values));
  }

  try {
    const [, , result] = await Promise.all([
      sendQuery('BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY'),
      sendQuery(`SELECT set_config('app.member_id', $1, true)`, [memberId]),
      read(new PipelinedTransaction(sendQuery)),
    ]);
    return result;
  } finally {
    hasEnded = true;
    // ROLLBACK fails only on a broken connection, which the pool discards.
    await client.query('ROLLBACK').finally(() => client.release());
  }
}
