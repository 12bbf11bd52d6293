import type { CompiledQuery } from 'kysely';
import { ApiError } from '../http/ApiError';
import { camelCasePlugin, type Database } from './Database';
import { toPreparedStatement } from './preparedStatements';

/** An access token that a request presented and that is not verified yet. */
export interface MemberCredentials {
  accessTokenHash: Buffer;
  presentedAt: Date;
}

const SET_MEMBER_SQL = `SELECT set_config('app.member_id', member_id::text, true) FROM find_session($1, $2)`;

/**
 * Verifies `credentials` and runs one read as that member, in a single round trip: the four statements are pipelined.
 * Compile `query` with `database.member`.
 */
export async function executeMemberQuery<Row>(
  database: Database,
  credentials: MemberCredentials,
  query: CompiledQuery<Row>,
): Promise<Row[]> {
  const client = await database.memberPool.connect();
  // Corking the socket sends the statements in one write.
  client.connection.stream.cork();
  const statements = [
    client.query('BEGIN READ ONLY'),
    client.query(toPreparedStatement(SET_MEMBER_SQL, [credentials.accessTokenHash, credentials.presentedAt])),
    client.query<Record<string, unknown>>(toPreparedStatement(query.sql, query.parameters)),
    client.query('COMMIT'),
  ] as const;
  client.connection.stream.uncork();
  // The connection returns to the pool only after COMMIT, also when an earlier statement failed.
  await Promise.allSettled(statements);
  client.release();

  const [, session, result] = await Promise.all(statements);
  if (session.rowCount === 0) {
    throw new ApiError('unauthenticated', 'access token is unknown, expired or revoked');
  }
  const { rows } = await camelCasePlugin.transformResult({ queryId: query.queryId, result: { rows: result.rows } });
  // pg returns untyped rows; Kysely derived Row from the query.
  return rows as Row[];
}
