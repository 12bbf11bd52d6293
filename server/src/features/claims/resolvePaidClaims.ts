import { getToday, isWithinPeriod, type IsoDate } from '@tandem/core';
import type { PaidClaimRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { getValidRows, type RowError } from '../../http/rowErrors';
import { hashRequest } from '../../security/hashRequest';
import { createUnknownPlanError } from '../insurance/findInsurancePlans';

export interface ResolvedClaim {
  row: PaidClaimRow;
  planId: string;
  patientId: string | null;
  isRepeated: boolean;
}

interface Match {
  planId: string | null;
  patientId: string | null;
  /** The period in which both the plan and the patient are covered. */
  startsOn: IsoDate;
  endsOn: IsoDate | null;
  hasBenefit: boolean;
  /** `null` when `externalId` is new. */
  requestHash: Buffer | null;
}

async function listMatches(transaction: DatabaseTransaction, rows: PaidClaimRow[]): Promise<Match[]> {
  const result = await sql<Match>`
    SELECT plans.id AS plan_id, dependants.id AS patient_id,
      greatest(plans.starts_on, dependants.starts_on) AS starts_on, least(plans.ends_on, dependants.ends_on) AS ends_on,
      CASE benefit
        WHEN 'hsa' THEN hsa_allotments <> '[]'
        ELSE benefits @> jsonb_build_array(jsonb_build_object('code', benefit))
      END AS has_benefit,
      (SELECT request_hash FROM claims WHERE external_id = input.external_id)
    FROM ROWS FROM (json_to_recordset(${JSON.stringify(rows)}) AS (
      "externalId" text, "contractNo" text, "certificateNo" text, "dependantNo" integer, benefit text
    )) WITH ORDINALITY AS input (external_id, contract_no, certificate_no, dependant_no, benefit, row_no)
    LEFT JOIN insurance_plans USING (contract_no, certificate_no)
    LEFT JOIN insurance_contracts USING (contract_no)
    LEFT JOIN dependants USING (plan_id, dependant_no)
    LEFT JOIN plans ON plans.id = insurance_plans.plan_id
    ORDER BY row_no
  `.execute(transaction);
  return result.rows;
}

function findCoverageError({ dependantNo, benefit, serviceDate }: PaidClaimRow, match: Match): RowError | undefined {
  if (dependantNo !== null && match.patientId === null) {
    return { field: 'dependantNo', code: 'not_found', message: `plan has no dependant ${dependantNo}` };
  }
  if (!match.hasBenefit) {
    return { field: 'benefit', code: 'invalid', message: `plan has no benefit ${benefit}` };
  }
  if (!isWithinPeriod(serviceDate, match)) {
    return { field: 'serviceDate', code: 'date_invalid', message: `patient has no coverage on ${serviceDate}` };
  }
  return undefined;
}

function findPaymentError(row: PaidClaimRow, today: IsoDate): RowError | undefined {
  const { amountCents, otherPlanPaidCents, deductibleCents, paidCents, serviceDate, paidOn } = row;
  if (paidOn < serviceDate || paidOn > today) {
    const message = `paidOn (${paidOn}) is not between serviceDate (${serviceDate}) and today (${today})`;
    return { field: 'paidOn', code: 'date_invalid', message };
  }
  if (otherPlanPaidCents >= amountCents) {
    const message = `otherPlanPaidCents (${otherPlanPaidCents}) is not below amountCents (${amountCents})`;
    return { field: 'otherPlanPaidCents', code: 'other_plan_amount_too_large', message };
  }
  if (paidCents > amountCents - otherPlanPaidCents) {
    const message = `paidCents (${paidCents}) exceeds amountCents less otherPlanPaidCents (${amountCents - otherPlanPaidCents})`;
    return { field: 'paidCents', code: 'amount_invalid', message };
  }
  if (deductibleCents > amountCents) {
    const message = `deductibleCents (${deductibleCents}) exceeds amountCents (${amountCents})`;
    return { field: 'deductibleCents', code: 'amount_invalid', message };
  }
  return undefined;
}

function resolveRow(row: PaidClaimRow, match: Match | undefined, today: IsoDate): ResolvedClaim | RowError {
  if (!match?.planId) {
    return createUnknownPlanError(row);
  }
  const claim = { row, planId: match.planId, patientId: match.patientId };
  if (match.requestHash === null) {
    return findCoverageError(row, match) ?? findPaymentError(row, today) ?? { isRepeated: false, ...claim };
  }
  return match.requestHash.equals(hashRequest(row))
    ? { isRepeated: true, ...claim }
    : { field: 'externalId', code: 'conflict', message: `${row.externalId} was recorded with other content` };
}

/** Finds each row's plan and patient, or refuses the batch with the error of every bad row. */
export async function resolvePaidClaims(
  transaction: DatabaseTransaction,
  rows: PaidClaimRow[],
  now: Date,
): Promise<ResolvedClaim[]> {
  // The date changes first in Newfoundland.
  const today = getToday('NL', now);
  const results = await mapChunks(rows, async (chunk) => {
    const matches = await listMatches(transaction, chunk);
    return chunk.map((row, index) => resolveRow(row, matches[index], today));
  });
  return getValidRows(results);
}
