import type { InsurancePlan } from '@tandem/core';
import type { InsurancePlanNumbers } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { RowError } from '../../http/rowErrors';

interface StoredPlan {
  planId: string;
  hsaAllotments: InsurancePlan['hsaAllotments'];
}

/** Returns, for each of `numbers`, its plan or `null`. */
export async function findInsurancePlans(
  transaction: DatabaseTransaction,
  numbers: InsurancePlanNumbers[],
): Promise<(StoredPlan | null)[]> {
  const { rows } = await sql<{ plan: StoredPlan | null }>`
    SELECT (
      SELECT json_build_object('planId', plan_id, 'hsaAllotments', hsa_allotments) FROM insurance_plans
      WHERE contract_no = input.contract_no AND certificate_no = input.certificate_no
    ) AS plan
    FROM unnest(
      ${numbers.map(({ contractNo }) => contractNo)}::text[], ${numbers.map(({ certificateNo }) => certificateNo)}::text[]
    ) WITH ORDINALITY AS input (contract_no, certificate_no, row_no)
    ORDER BY row_no
  `.execute(transaction);
  return rows.map(({ plan }) => plan);
}

export function createUnknownPlanError({ contractNo, certificateNo }: InsurancePlanNumbers): RowError {
  return { field: 'certificateNo', code: 'not_found', message: `contract ${contractNo} has no plan ${certificateNo}` };
}
