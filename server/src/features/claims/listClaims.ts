import {
  CLAIM_PAGE_SIZE,
  STATUSES_BY_FILTER,
  uuidSchema,
  type EndpointRequest,
  type listClaimsEndpoint,
} from '@tandem/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/Database';
import { executeMemberQuery, type MemberCredentials } from '../../db/executeMemberQuery';
import { toSearchText } from '../../db/toSearchText';
import { parseInput } from '../../http/parseInput';
import { CLAIM_ORDER_SQL, CLAIM_SUMMARY_SQL } from '../insurance/claimSummarySql';

type ClaimFilters = EndpointRequest<typeof listClaimsEndpoint>['query'];

function buildConditions({ planId, status, patient, search, cursor }: ClaimFilters): RawBuilder<unknown>[] {
  const conditions = [sql`true`];
  if (planId !== undefined) {
    conditions.push(sql`plan_id = ${planId}`);
  }
  if (status !== undefined) {
    conditions.push(sql`status = ANY (${STATUSES_BY_FILTER[status]})`);
  }
  if (patient !== undefined) {
    conditions.push(patient === 'self' ? sql`patient_id IS NULL` : sql`patient_id = ${patient}`);
  }
  if (search !== undefined) {
    conditions.push(sql`strpos(provider_search_text, ${toSearchText(search)}) > 0`);
  }
  if (cursor !== undefined) {
    const lastClaimId = parseInput(uuidSchema, cursor, 'cursor');
    conditions.push(
      sql`(service_date, submitted_at, id) < (SELECT service_date, submitted_at, id FROM claims WHERE id = ${lastClaimId})`,
    );
  }
  return conditions;
}

/** Returns the response body as JSON text. PostgreSQL builds it, so Node neither parses nor serializes the page. */
export function listClaims(database: Database, credentials: MemberCredentials, filters: ClaimFilters): Promise<string> {
  const pageSize = sql.lit(CLAIM_PAGE_SIZE);
  const query = sql<string>`
    WITH page AS MATERIALIZED (
      SELECT ARRAY(
        SELECT ${CLAIM_SUMMARY_SQL} FROM claims
        WHERE ${sql.join(buildConditions(filters), sql` AND `)}
        ORDER BY ${CLAIM_ORDER_SQL} LIMIT ${pageSize} + 1
      ) AS summaries
    )
    SELECT json_build_object(
      'claims', array_to_json(summaries[:${pageSize}]),
      'nextCursor', CASE WHEN cardinality(summaries) > ${pageSize} THEN summaries[${pageSize}] -> 'id' END
    )::text FROM page
  `;
  return executeMemberQuery(database, credentials, query);
}
