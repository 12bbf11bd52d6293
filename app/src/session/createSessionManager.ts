import type { Tokens } from '@tandem/core';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import type { BiometryType } from '../device/Device';
import { createStoredValue } from '../storage/createStoredValue';
import { REFRESH_TOKEN_ITEM } from './createAuthorizer';
import { createSession, type Session, type SessionDependencies } from './createSession';

type StartEvent = 'signUp' | 'signIn';
type EndEvent = 'signOut' | 'deletion' | 'expiry' | 'forgottenPassword';

/** Holds the password that was just typed, which enabling needs. It ends with an answer, a lock or the session. */
export interface BiometricOffer {
  type: BiometryType;
  password: string;
}

interface SessionState {
  session: Session | undefined;
  /** The event that led to the current state; it decides the first screen. */
  lastEvent: 'launch' | StartEvent | EndEvent;
  biometricOffer?: BiometricOffer;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** `password` is the one that the server accepted. */
  startSession(tokens: Tokens, password: string, event: StartEvent): Promise<void>;
  /** Signing out and deletion remove all of the member's local data. The other events keep the unsent part. */
  endSession(session: Session, event: EndEvent): Promise<void>;
  closeBiometricOffer(): void;
}

export function createSessionManager(dependencies: SessionDependencies): SessionManager {
  const { device, storage, passwordVerifier } = dependencies;
  const storedMemberId = createStoredValue(storage, 'signedInMemberId', v.string());
  const state = createStore<SessionState>(() => {
    const memberId = storedMemberId.get();
    return { session: memberId === undefined ? undefined : openSession(memberId), lastEvent: 'launch' };
  });

  function openSession(memberId: string, accessToken?: string): Session {
    const onExpired = (): void => void endSession(session, 'expiry');
    const session = createSession(dependencies, { memberId, accessToken, onExpired });
    return session;
  }

  function closeBiometricOffer(): void {
    state.setState({ biometricOffer: undefined });
  }

  async function startSession(tokens: Tokens, password: string, event: StartEvent): Promise<void> {
    const [biometryType] = await Promise.all([
      device.biometrics.getType(),
      device.keychain.set(REFRESH_TOKEN_ITEM, tokens.refreshToken),
      passwordVerifier.save(password),
    ]);
    storedMemberId.set(tokens.memberId);
    const session = openSession(tokens.memberId, tokens.accessToken);
    const isOffering = biometryType !== undefined && !session.biometricKey.state.getState().wasOffered;
    if (isOffering) {
      session.biometricKey.state.setState({ wasOffered: true });
      session.lock.state.subscribe(closeBiometricOffer);
    }
    state.setState({
      session,
      lastEvent: event,
      biometricOffer: isOffering ? { type: biometryType, password } : undefined,
    });
  }

  async function endSession(session: Session, event: EndEvent): Promise<void> {
    session.close();
    storedMemberId.delete();
    // The key ends with the session, so a member who used it gets the offer again.
    session.biometricKey.state.setState(({ key, wasOffered }) => ({ wasOffered: wasOffered && key === undefined }));
    const deletions = [
      device.keychain.delete(REFRESH_TOKEN_ITEM),
      passwordVerifier.delete(),
      session.biometricKey.disable(),
      event === 'signOut' || event === 'deletion' ? session.deleteAllData() : session.deleteCache(),
    ];
    state.setState({ session: undefined, lastEvent: event, biometricOffer: undefined });
    await Promise.all(deletions);
  }

  return { state, startSession, endSession, closeBiometricOffer };
}
