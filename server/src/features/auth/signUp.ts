import {
  termsAcceptanceSchema,
  type EndpointRequest,
  type signUpEndpoint,
  type Tokens,
  type verifySignUpEndpoint,
} from '@tandem/core';
import * as v from 'valibot';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { TranslatedEmailContent } from '../../email/EmailContent';
import { enqueueEmail } from '../../email/sendEmailJob';
import { ApiError } from '../../http/ApiError';
import { completeVerification } from '../verification/completeVerification';
import { startVerification } from '../verification/startVerification';
import { hashNewPassword } from './hashNewPassword';
import { openSession } from './sessions';

const pendingSignUpSchema = v.object({ passwordHash: v.string(), terms: termsAcceptanceSchema });

const ALREADY_REGISTERED_EMAIL: TranslatedEmailContent = {
  en: {
    subject: 'You already have a Tandem account',
    paragraphs: [
      'Someone tried to create an account with this email. If it was you, sign in instead. You can reset your password from the sign-in screen.',
    ],
    note: 'If it wasn’t you, there is nothing to do. Your account hasn’t changed.',
  },
  fr: {
    subject: 'Vous avez déjà un compte Tandem',
    paragraphs: [
      'Quelqu’un a tenté de créer un compte avec ce courriel. Si c’était vous, connectez-vous plutôt. Vous pouvez réinitialiser votre mot de passe à l’écran de connexion.',
    ],
    note: 'Si ce n’était pas vous, vous n’avez rien à faire. Votre compte n’a pas changé.',
  },
};

/** Returns a verification id, also for a registered email. The member is created only by `verifySignUp`. */
export async function startSignUp(
  { database, config }: Dependencies,
  { email, password, language, terms }: EndpointRequest<typeof signUpEndpoint>['body'],
  now: Date,
): Promise<string> {
  const payload = { passwordHash: await hashNewPassword(password, 'password', config.hashCost), terms };
  return runOwnerTransaction(database, async (transaction) => {
    const member = await transaction
      .selectFrom('members')
      .select(['email', 'language'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (member) {
      await enqueueEmail(transaction, member, ALREADY_REGISTERED_EMAIL);
    }
    const isDecoy = member !== undefined;
    return startVerification(
      transaction,
      config,
      { purpose: 'signUp', memberId: null, email, language, payload, isDecoy },
      now,
    );
  });
}

export function verifySignUp(
  { database, config }: Dependencies,
  { verificationId, code, deviceName }: EndpointRequest<typeof verifySignUpEndpoint>['body'],
  now: Date,
): Promise<Tokens> {
  const submission = { purpose: 'signUp', verificationId, code } as const;
  return completeVerification(database, submission, now, async (transaction, { email, language, payload }) => {
    const { passwordHash, terms } = v.parse(pendingSignUpSchema, payload);
    const member = await transaction
      .insertInto('members')
      .values({
        email,
        passwordHash,
        language,
        termsVersion: terms.version,
        termsLanguage: terms.language,
        termsAcceptedAt: terms.acceptedAt,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!member) {
      throw new ApiError('code_expired', `another sign-up completed before verification ${verificationId}`);
    }
    return openSession(transaction, config, { memberId: member.id, deviceName }, now);
  });
}
