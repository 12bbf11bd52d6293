import type { EndpointRequest, signInEndpoint, Tokens } from '@tandem/core';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { limitFailedAttempts, type AttemptLimit } from '../../security/attemptLimits';
import { hashPassword, verifyPassword } from '../../security/passwordHashes';
import { openSession } from './sessions';

export const PASSWORD_LIMIT: AttemptLimit = {
  name: 'password',
  maxAttemptCount: 5,
  windowMinutes: 15,
  lockMinutes: 15,
  errorCode: 'too_many_attempts',
};

export function signIn(
  { database, config }: Dependencies,
  { email, password, deviceName }: EndpointRequest<typeof signInEndpoint>['body'],
  now: Date,
): Promise<Tokens> {
  return limitFailedAttempts(database, PASSWORD_LIMIT, email, now, () =>
    runOwnerTransaction(database, async (transaction) => {
      // The lock makes a concurrent password change wait, so that it also revokes this session.
      const member = await transaction
        .selectFrom('members')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .forShare()
        .executeTakeFirst();
      if (!member) {
        // Takes as long as a verification, so that timing does not reveal an unknown email.
        await hashPassword(password, config.hashCost);
      }
      if (!member || !(await verifyPassword(member.passwordHash, password))) {
        throw new ApiError('credentials_invalid', 'email or password is incorrect');
      }
      return openSession(transaction, config, { memberId: member.id, deviceName }, now);
    }),
  );
}
