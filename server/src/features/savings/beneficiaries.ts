import { findChangedLockedBeneficiary, isSameDesignation, type Beneficiary, type SavedBeneficiary } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { notifyPlanMember } from '../notifications/notifyMember';
import { lockPlan } from '../plans/lockPlan';

export function listBeneficiaries(transaction: DatabaseTransaction, planId: string): Promise<SavedBeneficiary[]> {
  return transaction
    .selectFrom('beneficiaries')
    .select(['id', 'name', 'relation', 'sharePct', 'revocable'])
    .select(sql<boolean>`NOT revocable AND NOT has_consented`.as('isLocked'))
    .where('planId', '=', planId)
    .orderBy('listIndex')
    .execute();
}

/** A consent lasts as long as the designation that it was given for. Saving the same list again does nothing. */
export async function saveBeneficiaries(
  transaction: DatabaseTransaction,
  planId: string,
  beneficiaries: Beneficiary[],
  now: Date,
): Promise<void> {
  const savedBeneficiaries = await listBeneficiaries(transaction, planId);
  const lockedBeneficiary = findChangedLockedBeneficiary(savedBeneficiaries, beneficiaries);
  if (lockedBeneficiary) {
    throw new ApiError(
      'beneficiary_consent_required',
      `beneficiary ${lockedBeneficiary.id} is irrevocable and has not consented`,
    );
  }
  const findUnchanged = (beneficiary: Beneficiary): SavedBeneficiary | undefined =>
    savedBeneficiaries.find((saved) => isSameDesignation(saved, beneficiary));
  if (beneficiaries.length === savedBeneficiaries.length && beneficiaries.every(findUnchanged)) {
    return;
  }
  const rows = beneficiaries.map((beneficiary, listIndex) => ({
    ...beneficiary,
    planId,
    listIndex,
    hasConsented: !beneficiary.revocable && findUnchanged(beneficiary)?.isLocked === false,
  }));
  await transaction.deleteFrom('beneficiaries').where('planId', '=', planId).execute();
  if (rows.length > 0) {
    await transaction.insertInto('beneficiaries').values(rows).execute();
  }
  await notifyPlanMember(transaction, planId, { kind: 'beneficiariesChanged', subjectId: planId }, now);
}

export async function recordBeneficiaryConsent(
  transaction: DatabaseTransaction,
  { planId, beneficiaryId }: { planId: string; beneficiaryId: string },
): Promise<void> {
  await lockPlan(transaction, planId);
  const { numUpdatedRows } = await transaction
    .updateTable('beneficiaries')
    .set({ hasConsented: true })
    .where('planId', '=', planId)
    .where('id', '=', beneficiaryId)
    .where('revocable', '=', false)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new ApiError('not_found', `plan ${planId} has no irrevocable beneficiary ${beneficiaryId}`);
  }
}
