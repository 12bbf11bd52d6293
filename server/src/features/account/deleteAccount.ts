import type { DatabaseTransaction } from '../../db/Database';
import { enqueueEmail } from '../../email/sendEmailJob';
import { ApiError } from '../../http/ApiError';
import { buildSecurityEmail } from '../notifications/securityEmails';
import { cancelOpenMandate } from '../payments/cancelMandate';
import { lockPlans } from '../plans/lockPlan';

const ACCOUNT_DELETED_EMAIL = buildSecurityEmail({
  en: {
    subject: 'Your Tandem account was deleted',
    message:
      'Your coverage and savings haven’t changed. To see them in the app again, create an account and link your plans.',
  },
  fr: {
    subject: 'Votre compte Tandem a été supprimé',
    message:
      'Votre couverture et votre épargne restent inchangées. Pour les retrouver dans l’application, créez un compte et associez vos régimes.',
  },
});

/**
 * Foreign keys delete what belongs to the login and unlink its plans. Whatever else must end with the login runs here
 * first. Deposit accounts stay, so that payouts in progress complete. Needs the owner role.
 */
export async function deleteAccount(transaction: DatabaseTransaction, memberId: string, now: Date): Promise<void> {
  const recipient = await transaction
    .selectFrom('members')
    .select(['email', 'language'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `member ${memberId} does not exist`));
  const plans = await transaction.selectFrom('plans').select('id').where('memberId', '=', memberId).execute();
  // A contribution locks its plan and then the mandate; the same order here prevents a deadlock.
  await lockPlans(
    transaction,
    plans.map(({ id }) => id),
  );
  await cancelOpenMandate(transaction, memberId, now);
  await enqueueEmail(transaction, recipient, ACCOUNT_DELETED_EMAIL);
  await transaction.deleteFrom('members').where('id', '=', memberId).execute();
}
