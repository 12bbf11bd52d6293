import type { Enrolment } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';

const EMPTY_ENROLMENT: Enrolment = {
  completedSteps: [],
  personalInfo: null,
  goal: null,
  beneficiaries: null,
  allocation: null,
  contributionRatePct: null,
};

export async function getEnrolment(transaction: DatabaseTransaction, planId: string): Promise<Enrolment> {
  const row = await transaction
    .selectFrom('enrolments')
    .select('answers')
    .where('planId', '=', planId)
    .executeTakeFirst();
  return row?.answers ?? EMPTY_ENROLMENT;
}
