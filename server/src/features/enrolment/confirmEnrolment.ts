import { randomUUID } from 'node:crypto';
import { getNextEnrolmentStep } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { saveAddress } from '../address/addresses';
import { saveBeneficiaries } from '../savings/beneficiaries';
import { getEnrolment } from '../savings/getEnrolment';
import { assertFeature, getPlanTermsForUpdate } from '../savings/getPlanTerms';
import { saveGoal } from '../savings/goals';
import { saveAllocation } from '../savings/saveAllocation';
import { saveContributionRate } from '../savings/saveContributionRate';

/** Puts the saved answers into effect. Until then, even an irrevocable beneficiary can be changed freely. */
export async function confirmEnrolment(
  transaction: DatabaseTransaction,
  memberId: string,
  planId: string,
  now: Date,
): Promise<void> {
  const plan = await getPlanTermsForUpdate(transaction, planId, now);
  if (plan.enrolled) {
    return;
  }
  assertFeature(plan, 'enrolment');
  const { completedSteps, personalInfo, goal, beneficiaries, allocation, contributionRatePct } = await getEnrolment(
    transaction,
    planId,
  );
  const nextStep = getNextEnrolmentStep(plan.features, completedSteps);
  if (nextStep !== 'confirm' || personalInfo === null || contributionRatePct === null) {
    throw new ApiError('enrolment_incomplete', `enrolment step ${nextStep} is not saved`);
  }

  await saveAddress(transaction, memberId, personalInfo.address);
  if (goal) {
    await saveGoal(transaction, plan, { id: randomUUID(), ...goal });
  }
  if (beneficiaries) {
    await saveBeneficiaries(transaction, planId, beneficiaries, now);
  }
  if (allocation) {
    await saveAllocation(transaction, plan, allocation);
  }
  await saveContributionRate(transaction, plan, contributionRatePct, now);
  await transaction.updateTable('savingsPlans').set({ enrolledAt: now }).where('planId', '=', planId).execute();
}
