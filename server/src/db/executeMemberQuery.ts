import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../http/ApiError';
import type { Database } from './Database';

/** An access token that a request presented and that is not verified yet. */
export interface MemberCredentials {
  accessTokenHash: Buffer;
  presentedAt: Date;
}

/**
 * Verifies `credentials` and runs `scalarQuery` as that member, in one statement. PostgreSQL evaluates the subquery
 * for the row of `session`, so after `set_config`, whose value ends with the statement.
 */
export async function executeMemberQuery<Value>(
  database: Database,
  { accessTokenHash, presentedAt }: MemberCredentials,
  scalarQuery: RawBuilder<Value>,
): Promise<Value> {
  const { rows } = await sql<{ value: Value }>`
    WITH session AS MATERIALIZED (
      SELECT set_config('app.member_id', member_id::text, true) FROM find_session(${accessTokenHash}, ${presentedAt})
    )
    SELECT (${scalarQuery}) AS value FROM session
  `.execute(database.member);
  const [row] = rows;
  if (!row) {
    throw new ApiError('unauthenticated', 'access token is unknown, expired or revoked');
  }
  return row.value;
}
