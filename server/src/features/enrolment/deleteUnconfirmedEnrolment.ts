import type { DatabaseTransaction } from '../../db/Database';

/** Unconfirmed answers belong to the member who typed them, not to the plan's records. Needs the owner role. */
export async function deleteUnconfirmedEnrolment(transaction: DatabaseTransaction, planId: string): Promise<void> {
  await transaction
    .deleteFrom('enrolments')
    .using('savingsPlans')
    .whereRef('savingsPlans.planId', '=', 'enrolments.planId')
    .where('enrolments.planId', '=', planId)
    .where('enrolledAt', 'is', null)
    .execute();
}
