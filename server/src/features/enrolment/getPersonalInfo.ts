import type { PersonalInfo } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { decryptField, type EncryptionKeys } from '../../security/fieldEncryption';

/** The answers of an enrolment that the member has not confirmed are not disclosed. Needs the owner role. */
export async function getPersonalInfo(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  planId: string,
): Promise<PersonalInfo> {
  const enrolment = await transaction
    .selectFrom('enrolments')
    .innerJoin('savingsPlans', 'savingsPlans.planId', 'enrolments.planId')
    .select(['answers', 'encryptedSin'])
    .where('enrolments.planId', '=', planId)
    .where('enrolledAt', 'is not', null)
    .executeTakeFirst();
  if (!enrolment?.answers.personalInfo || enrolment.encryptedSin === null) {
    throw new ApiError('not_found', `plan ${planId} was not enrolled through the app`);
  }
  return { ...enrolment.answers.personalInfo, sin: decryptField(encryptionKeys, enrolment.encryptedSin) };
}
