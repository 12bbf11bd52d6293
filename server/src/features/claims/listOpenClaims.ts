import type { EndpointResponse } from '@tandem/core';
import type { listOpenClaimsEndpoint } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage, PAGE_SIZE } from '../../db/pages';
import { CLAIM_SUMMARY_SQL } from '../insurance/claimSummarySql';

export async function listOpenClaims(
  transaction: DatabaseTransaction,
  cursor: string | undefined,
): Promise<EndpointResponse<typeof listOpenClaimsEndpoint>> {
  const rows = await transaction
    .selectFrom('claims')
    .innerJoin('insurancePlans', 'insurancePlans.planId', 'claims.planId')
    .select([CLAIM_SUMMARY_SQL.as('summary'), 'contractNo', 'certificateNo'])
    .where('status', 'in', ['Submitted', 'InReview'])
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(submitted_at, id) > (SELECT submitted_at, id FROM claims WHERE id = ${cursor})`),
    )
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, ({ summary }) => summary.id);
  return {
    claims: page.rows.map(({ summary, ...planNumbers }) => ({ ...summary, ...planNumbers })),
    nextCursor: page.nextCursor,
  };
}
