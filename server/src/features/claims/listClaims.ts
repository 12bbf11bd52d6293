import {
  CLAIM_PAGE_SIZE,
  uuidSchema,
  type ClaimStatus,
  type ClaimStatusFilter,
  type ClaimSummary,
  type EndpointRequest,
  type EndpointResponse,
  type listClaimsEndpoint,
} from '@tandem/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/Database';
import { executeMemberQuery, type MemberCredentials } from '../../db/executeMemberQuery';
import { parseInput } from '../../http/parseInput';
import { CLAIM_ORDER_SQL, CLAIM_SUMMARY_SQL } from '../insurance/claimSummarySql';
import { toClaimPage } from './toClaimPage';
import { toSearchText } from './toSearchText';

type ClaimFilters = EndpointRequest<typeof listClaimsEndpoint>['query'];

const STATUSES_BY_FILTER: Record<ClaimStatusFilter, ClaimStatus[]> = {
  open: ['Submitted', 'InReview'],
  paid: ['Paid'],
  rejected: ['Rejected'],
  withdrawn: ['Withdrawn'],
};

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

export async function listClaims(
  database: Database,
  credentials: MemberCredentials,
  filters: ClaimFilters,
): Promise<EndpointResponse<typeof listClaimsEndpoint>> {
  const query = sql<{ summary: ClaimSummary }>`
    SELECT ${CLAIM_SUMMARY_SQL} AS summary FROM claims
    WHERE ${sql.join(buildConditions(filters), sql` AND `)}
    ORDER BY ${CLAIM_ORDER_SQL} LIMIT ${sql.lit(CLAIM_PAGE_SIZE + 1)}
  `;
  const rows = await executeMemberQuery(database, credentials, query.compile(database.member));
  const claims = rows.map(({ summary }) => summary);
  return toClaimPage(claims, CLAIM_PAGE_SIZE);
}
