import { createContext } from 'react';
import { useRequiredContext } from '../react/useRequiredContext';
import type { Session } from './createSession';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
