import { checkPasswordEndpoint, signInEndpoint } from '@tandem/core';
import { ApiError, createApiError, hasErrorCode, UnreachableError } from '../../api/ApiError';
import type { Services } from '../../services/createServices';
import type { Session } from '../../session/createSession';

const SERVER_CHECK_TIMEOUT_MS = 3000;

interface UnlockContext extends Pick<Services, 'publicApi' | 'sessionManager'> {
  session: Session;
  deviceName: string;
}

/** The server did not respond, and the verifier takes no more attempts. */
export class OfflineUnlockError extends Error {}

function completeUnlock(session: Session): void {
  session.biometricKey.resetFailures();
  session.lock.unlock();
}

async function unlockOffline(session: Session, password: string): Promise<void> {
  const result = await session.passwordVerifier.attempt(password);
  if (result === 'unavailable') {
    throw new OfflineUnlockError('passwordVerifier is missing or has no attempt left');
  }
  if (result === 'mismatch') {
    throw createApiError('password_incorrect', 'password does not match passwordVerifier');
  }
  completeUnlock(session);
}

async function unlockOnline(context: UnlockContext, credentials: { email: string; password: string }): Promise<void> {
  const { session, publicApi, sessionManager, deviceName } = context;
  if ((await session.passwordVerifier.compare(credentials.password)) === 'match') {
    await session.passwordVerifier.save(credentials.password);
    completeUnlock(session);
    return;
  }
  // The password changed on another phone, which revoked this session.
  const tokens = await publicApi.callEndpoint(signInEndpoint, { body: { ...credentials, deviceName } });
  await sessionManager.endSession(session, 'expiry');
  await sessionManager.startSession(tokens, credentials.password, 'signIn');
}

async function handleCheckFailure(context: UnlockContext, password: string, error: unknown): Promise<void> {
  const { session, sessionManager } = context;
  if (error instanceof UnreachableError || (error instanceof ApiError && error.status >= 500)) {
    return unlockOffline(session, password);
  }
  if (hasErrorCode(error, 'unauthenticated')) {
    return sessionManager.endSession(session, 'deletion');
  }
  // A password that the server now refuses must not unlock offline either.
  if (hasErrorCode(error, 'password_incorrect') && (await session.passwordVerifier.compare(password)) === 'match') {
    await session.passwordVerifier.delete();
  }
  throw error;
}

/** The server verifies the password. The verifier does so only when the server does not respond. */
export function unlockWithPassword(context: UnlockContext, password: string): Promise<void> {
  const body = { memberId: context.session.memberId, password };
  return context.publicApi.callEndpoint(checkPasswordEndpoint, { body }, { timeoutMs: SERVER_CHECK_TIMEOUT_MS }).then(
    ({ email }) => unlockOnline(context, { email, password }),
    (error: unknown) => handleCheckFailure(context, password, error),
  );
}
