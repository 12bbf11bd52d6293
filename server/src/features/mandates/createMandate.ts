import { isDeepStrictEqual } from 'node:util';
import {
  buildMandateAgreement,
  isOpenMandate,
  MANDATE_AGREEMENT_VERSION,
  type MandateDetail,
  type MandateRequest,
} from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { acquireAdvisoryLock } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { enqueueEmail } from '../../email/sendEmailJob';
import { ApiError } from '../../http/ApiError';
import { decryptBankAccount, encryptBankAccount } from '../../security/bankAccountEncryption';
import type { EncryptionKeys } from '../../security/fieldEncryption';
import { buildMandateEmail } from './buildMandateEmail';
import { getMandate, listMandates } from './getMandate';

/** Returns the mandate that an earlier copy of `request` created. The same id with another account is refused. */
export async function findRepeatedMandate(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  memberId: string,
  { id, bankAccount }: MandateRequest,
): Promise<MandateDetail | undefined> {
  const existing = await transaction
    .selectFrom('mandates')
    .select(['institution', 'transit', 'encryptedAccountNumber'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing && !isDeepStrictEqual(decryptBankAccount(encryptionKeys, existing), bankAccount)) {
    throw new ApiError('id_conflict', `mandate ${id} exists with another bankAccount`);
  }
  return existing && getMandate(transaction, memberId, id);
}

/** `transaction` is a member transaction. Stores the agreement as the member read it, and emails them a copy. */
export async function createMandate(
  transaction: DatabaseTransaction,
  { config, createPaymentGateway }: Dependencies,
  memberId: string,
  request: MandateRequest,
  now: Date,
): Promise<MandateDetail> {
  await acquireAdvisoryLock(transaction, `mandates/${memberId}`);
  const repeatedMandate = await findRepeatedMandate(transaction, config.encryptionKeys, memberId, request);
  if (repeatedMandate) {
    return repeatedMandate;
  }
  const { version, language } = request.agreement;
  if (version !== MANDATE_AGREEMENT_VERSION) {
    throw new ApiError('mandate_agreement_outdated', `version is ${version}, expected ${MANDATE_AGREEMENT_VERSION}`);
  }
  if ((await listMandates(transaction, memberId)).some(isOpenMandate)) {
    throw new ApiError('mandate_already_exists', `member ${memberId} has an open mandate`);
  }

  const gatewayMandate = await createPaymentGateway(transaction).createMandate(memberId);
  await transaction
    .insertInto('mandates')
    .values({
      id: request.id,
      memberId,
      gatewayMandateId: gatewayMandate.id,
      status: gatewayMandate.status,
      activatesOn: gatewayMandate.activatesOn,
      ...encryptBankAccount(config.encryptionKeys, request.bankAccount),
      agreementVersion: version,
      agreementLanguage: language,
      agreement: JSON.stringify(buildMandateAgreement(config.insurer, language)),
      acceptedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('id_conflict', `mandate ${request.id} belongs to another member`));

  const mandate = await getMandate(transaction, memberId, request.id);
  const { email } = await transaction.selectFrom('members').select('email').executeTakeFirstOrThrow();
  await enqueueEmail(transaction, { email, language }, buildMandateEmail(mandate));
  return mandate;
}
