import type { EndpointRequest, startPasswordResetEndpoint, Tokens, verifyPasswordResetEndpoint } from '@tandem/core';
import * as v from 'valibot';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { hashNewPassword } from '../auth/hashNewPassword';
import { openSession } from '../auth/sessions';
import { completeVerification } from '../verification/completeVerification';
import { startVerification } from '../verification/startVerification';
import { savePasswordHash } from './savePasswordHash';

const pendingResetSchema = v.object({ memberId: v.string(), payload: v.object({ passwordHash: v.string() }) });

/** Returns a verification id, also for an unknown email. */
export async function startPasswordReset(
  { database, config }: Dependencies,
  { email, password }: EndpointRequest<typeof startPasswordResetEndpoint>['body'],
  now: Date,
): Promise<string> {
  const payload = { passwordHash: await hashNewPassword(password, 'password', config.hashCost) };
  return runOwnerTransaction(database, async (transaction) => {
    const member = await transaction
      .selectFrom('members')
      .select(['id', 'language'])
      .where('email', '=', email)
      .executeTakeFirst();
    const recipient = { email, language: member?.language ?? 'en', isDecoy: member === undefined };
    return startVerification(
      transaction,
      config,
      { purpose: 'passwordReset', memberId: member?.id ?? null, payload, ...recipient },
      now,
    );
  });
}

export function verifyPasswordReset(
  { database, config }: Dependencies,
  { verificationId, code, deviceName }: EndpointRequest<typeof verifyPasswordResetEndpoint>['body'],
  now: Date,
): Promise<Tokens> {
  const submission = { purpose: 'passwordReset', verificationId, code } as const;
  return completeVerification(database, submission, now, async (transaction, verification) => {
    const { memberId, payload } = v.parse(pendingResetSchema, verification);
    await savePasswordHash(transaction, memberId, payload.passwordHash, now);
    await transaction.deleteFrom('sessions').where('memberId', '=', memberId).execute();
    return openSession(transaction, config, { memberId, deviceName }, now);
  });
}
