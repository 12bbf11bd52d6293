import { createPublicKey, verify, type KeyObject } from 'node:crypto';
import { buildSignaturePayload, type Reauthentication } from '@tandem/core';
import type { Database } from '../db/Database';
import { ApiError } from '../http/ApiError';
import type { MemberContext } from '../http/Router';
import { limitFailedAttempts, type AttemptLimit } from './attemptLimits';
import { hashSha256 } from './hashSha256';
import { verifyPassword } from './passwordHashes';

export const REAUTHENTICATION_LIMIT: AttemptLimit = {
  name: 'reauthentication',
  maxAttemptCount: 5,
  windowMinutes: 15,
  lockMinutes: 15,
  errorCode: 'too_many_attempts',
};

/** What a member route's handler receives for an endpoint whose body has a `reauthentication`. */
export interface ReauthenticatedRequest extends MemberContext {
  body: { reauthentication: Reauthentication };
  now: Date;
}

/** Throws when `publicKey` is not base64 SPKI DER. */
export function parsePublicKey(publicKey: string): KeyObject {
  return createPublicKey({ key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki' });
}

async function checkPassword(database: Database, memberId: string, password: string): Promise<void> {
  const member = await database.owner
    .selectFrom('members')
    .select('passwordHash')
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!member || !(await verifyPassword(member.passwordHash, password))) {
    throw new ApiError('password_incorrect', 'password is incorrect');
  }
}

async function checkSignature(
  database: Database,
  { session, rawRequest, now }: ReauthenticatedRequest,
  { challenge, signature }: { challenge: string; signature: string },
): Promise<void> {
  // One statement consumes the challenge, so that neither a rollback nor a concurrent request can reuse it.
  const signer = await database.owner
    .updateTable('sessions')
    .set({ challengeHash: null, challengeExpiresAt: null })
    .where('id', '=', session.id)
    .where('challengeHash', '=', hashSha256(challenge))
    .where('challengeExpiresAt', '>', now)
    .returning('biometricPublicKey')
    .executeTakeFirst();
  if (!signer?.biometricPublicKey) {
    throw new ApiError('signature_invalid', 'challenge is unknown, expired or used, or the session has no key');
  }
  const payload = Buffer.from(buildSignaturePayload(challenge, rawRequest));
  if (!verify('sha256', payload, parsePublicKey(signer.biometricPublicKey), Buffer.from(signature, 'base64'))) {
    throw new ApiError('signature_invalid', 'signature does not match the request');
  }
}

/** For a request that only the password can confirm. Call it outside any transaction. */
export function verifyMemberPassword(
  database: Database,
  { memberId, password }: { memberId: string; password: string },
  now: Date,
): Promise<void> {
  return limitFailedAttempts(database, REAUTHENTICATION_LIMIT, memberId, now, () =>
    checkPassword(database, memberId, password),
  );
}

/**
 * Verifies the request's proof, or throws. Call it outside any transaction. A route that creates something with a
 * client-generated id looks for that id first, so that a repeated request needs no valid proof.
 */
export function verifyReauthentication(database: Database, request: ReauthenticatedRequest): Promise<void> {
  const { memberId } = request.session;
  const proof = request.body.reauthentication;
  return limitFailedAttempts(database, REAUTHENTICATION_LIMIT, memberId, request.now, () =>
    proof.method === 'password'
      ? checkPassword(database, memberId, proof.password)
      : checkSignature(database, request, proof),
  );
}
