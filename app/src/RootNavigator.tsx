import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SignedOutNavigator } from './features/auth/SignedOutNavigator';
import { MemberNavigator } from './MemberNavigator';
import { useServices } from './services/ServicesContext';
import { SessionProvider } from './session/SessionProvider';

export function RootNavigator(): ReactElement {
  const { session, lastEvent } = useStore(useServices().sessionManager.state);
  if (!session) {
    return <SignedOutNavigator />;
  }
  return (
    <SessionProvider session={session}>
      <MemberNavigator isNewMember={lastEvent === 'signUp'} />
    </SessionProvider>
  );
}
