import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../device/DeviceContext';
import type { Session } from './createSession';
import { SessionContext } from './SessionContext';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Provides the session, and synchronizes it at start, on reconnection and on return to the foreground. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const device = useDevice();

  useEffect(() => {
    void session.outbox.flush();
    const unsubscribeConnectivity = device.subscribeToConnectivity((isConnected) => {
      if (isConnected) {
        void session.synchronize();
      }
    });
    const unsubscribeAppState = device.subscribeToAppState((state) => {
      if (state === 'active') {
        void session.synchronize();
      }
    });
    return () => {
      unsubscribeConnectivity();
      unsubscribeAppState();
    };
  }, [device, session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
