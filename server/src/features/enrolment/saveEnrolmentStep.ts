import {
  isBirthDateAllowed,
  listEnrolmentSteps,
  type Enrolment,
  type EnrolmentStepRequest,
  type IsoDate,
  type PersonalInfo,
} from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError, createFieldError } from '../../http/ApiError';
import { encryptField, type EncryptionKeys } from '../../security/fieldEncryption';
import { getEnrolment } from '../savings/getEnrolment';
import { assertFeature, assertNotEnded, getPlanTermsForUpdate, type PlanTerms } from '../savings/getPlanTerms';
import { assertGoalDateAllowed } from '../savings/goals';
import { assertFundsOffered } from '../savings/saveAllocation';

function validatePersonalInfo(
  { sin, ...personalInfo }: PersonalInfo,
  saved: Enrolment,
  today: IsoDate,
): Enrolment['personalInfo'] {
  if (!isBirthDateAllowed(personalInfo.birthDate, today)) {
    throw createFieldError(
      'personalInfo.birthDate',
      'birth_date_out_of_range',
      'birthDate is outside the allowed ages',
    );
  }
  const sinLast3 = sin?.slice(-3) ?? saved.personalInfo?.sinLast3;
  if (sinLast3 === undefined) {
    throw createFieldError('personalInfo.sin', 'required', 'sin is null and none was saved earlier');
  }
  return { ...personalInfo, sinLast3 };
}

/** Applies the rules that depend on the plan, and returns the answer as it is stored. */
async function validateAnswer(
  transaction: DatabaseTransaction,
  plan: PlanTerms,
  saved: Enrolment,
  request: EnrolmentStepRequest,
): Promise<Partial<Enrolment>> {
  switch (request.step) {
    case 'personalInfo':
      return { personalInfo: validatePersonalInfo(request.personalInfo, saved, plan.today) };
    case 'goal':
      if (request.goal) {
        assertGoalDateAllowed('goal.targetDate', request.goal.targetDate, plan.today);
      }
      return { goal: request.goal };
    case 'beneficiaries':
      return { beneficiaries: request.beneficiaries };
    case 'investments':
      await assertFundsOffered(transaction, plan, request.allocation);
      return { allocation: request.allocation };
    case 'contributionRate':
      return { contributionRatePct: request.contributionRatePct };
  }
}

export async function saveEnrolmentStep(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  planId: string,
  request: EnrolmentStepRequest,
  now: Date,
): Promise<Enrolment> {
  const plan = await getPlanTermsForUpdate(transaction, planId, now);
  if (plan.enrolled) {
    throw new ApiError('already_enrolled', `plan ${planId} is already enrolled`);
  }
  assertFeature(plan, 'enrolment');
  assertNotEnded(plan);
  if (!listEnrolmentSteps(plan.features).includes(request.step)) {
    throw new ApiError('feature_unavailable', `plan ${planId} has no enrolment step ${request.step}`);
  }
  const saved = await getEnrolment(transaction, planId);
  const enrolment: Enrolment = {
    ...saved,
    ...(await validateAnswer(transaction, plan, saved, request)),
    completedSteps: [...new Set([...saved.completedSteps, request.step])],
  };

  const sin = request.step === 'personalInfo' ? request.personalInfo.sin : null;
  const columns = {
    answers: JSON.stringify(enrolment),
    encryptedSin: sin === null ? undefined : encryptField(encryptionKeys, sin),
  };
  await transaction
    .insertInto('enrolments')
    .values({ planId, ...columns })
    .onConflict((conflict) => conflict.column('planId').doUpdateSet(columns))
    .execute();
  return enrolment;
}
