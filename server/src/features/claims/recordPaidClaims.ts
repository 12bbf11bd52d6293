import { CLAIM_TYPE_BY_BENEFIT } from '@tandem/core';
import type { PaidClaimRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { toSearchText } from '../../db/toSearchText';
import { hashRequest } from '../../security/hashRequest';
import { resolvePaidClaims, type ResolvedClaim } from './resolvePaidClaims';

async function insertPaidClaims(
  transaction: DatabaseTransaction,
  claims: ResolvedClaim[],
  now: Date,
): Promise<unknown[]> {
  const records = claims.map(({ row, planId, patientId }) => ({
    planId,
    patientId,
    type: row.benefit === 'hsa' ? 'hsa' : CLAIM_TYPE_BY_BENEFIT[row.benefit],
    searchText: toSearchText(row.providerName),
    requestHash: hashRequest(row).toString('hex'),
    // 17:00 UTC is on the same date in every Canadian time zone.
    paidAt: `${row.paidOn}T17:00Z`,
    ...row,
  }));
  const { rows } = await sql`
    INSERT INTO claims (
      id, source, status, plan_id, patient_id, external_id, request_hash, type, benefit_code, service_date,
      provider_name, provider_search_text, amount_cents, other_plan_paid_cents, deductible_cents, paid_cents,
      submitted_at, review_started_at, closed_at
    )
    SELECT gen_random_uuid(), 'import', 'Paid', "planId", "patientId", "externalId", decode("requestHash", 'hex'), type,
      nullif(benefit, 'hsa'), "serviceDate", "providerName", "searchText", "amountCents", "otherPlanPaidCents",
      "deductibleCents", "paidCents", paid_at, paid_at, paid_at
    FROM json_to_recordset(${JSON.stringify(records)}) AS (
      "planId" uuid, "patientId" uuid, "externalId" text, "requestHash" text, type claim_type, benefit text,
      "serviceDate" date, "providerName" text, "searchText" text, "amountCents" integer, "otherPlanPaidCents" integer,
      "deductibleCents" integer, "paidCents" integer, "paidAt" timestamptz
    ), least("paidAt", ${now}) AS paid_at
    RETURNING id
  `.execute(transaction);
  return rows;
}

/**
 * Records claims that the previous system paid, and returns the number of new ones. They consume maximums and the HSA,
 * even beyond their limits, so no balance is checked and no plan is locked. They create no payout or notification.
 */
export async function recordPaidClaims(
  transaction: DatabaseTransaction,
  rows: PaidClaimRow[],
  now: Date,
): Promise<number> {
  const newClaims = (await resolvePaidClaims(transaction, rows, now)).filter(({ isRepeated }) => !isRepeated);
  return (await mapChunks(newClaims, (chunk) => insertPaidClaims(transaction, chunk, now))).length;
}
