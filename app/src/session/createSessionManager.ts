import type { Tokens } from '@tandem/core';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { createStoredValue } from '../storage/createStoredValue';
import { REFRESH_TOKEN_ITEM } from './createAuthorizer';
import { createSession, type Session, type SessionDependencies } from './createSession';

/** How the current state came about; it decides the first screen. */
type SessionEvent = 'launch' | 'signUp' | 'signIn' | 'signOut' | 'expiry';

interface SessionState {
  session: Session | undefined;
  lastEvent: SessionEvent;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  startSession(tokens: Tokens, event: 'signUp' | 'signIn'): Promise<void>;
  /** Signing out deletes all of the member's local data. Expiry keeps the unsent part. */
  endSession(event: 'signOut' | 'expiry'): Promise<void>;
}

export function createSessionManager(dependencies: SessionDependencies): SessionManager {
  const { keychain } = dependencies.device;
  const storedMemberId = createStoredValue(dependencies.storage, 'signedInMemberId', v.string());
  const state = createStore<SessionState>(() => {
    const memberId = storedMemberId.get();
    return { session: memberId === undefined ? undefined : openSession(memberId), lastEvent: 'launch' };
  });

  function openSession(memberId: string, accessToken?: string): Session {
    return createSession(dependencies, { memberId, accessToken, onExpired: () => void endSession('expiry') });
  }

  async function startSession(tokens: Tokens, event: 'signUp' | 'signIn'): Promise<void> {
    await keychain.set(REFRESH_TOKEN_ITEM, tokens.refreshToken);
    storedMemberId.set(tokens.memberId);
    state.setState({ session: openSession(tokens.memberId, tokens.accessToken), lastEvent: event });
  }

  async function endSession(event: 'signOut' | 'expiry'): Promise<void> {
    const { session } = state.getState();
    session?.close();
    storedMemberId.delete();
    state.setState({ session: undefined, lastEvent: event });
    await Promise.all([
      keychain.delete(REFRESH_TOKEN_ITEM),
      event === 'signOut' ? session?.deleteAllData() : session?.deleteCache(),
    ]);
  }

  return { state, startSession, endSession };
}
