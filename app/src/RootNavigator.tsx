import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SignedOutNavigator } from './features/auth/SignedOutNavigator';
import { BiometricOfferSheet } from './features/biometrics/BiometricOfferSheet';
import { LockOverlay } from './features/lock/LockOverlay';
import { useHomeQuery } from './features/plans/queries';
import { useUnlinkedPlanCleanup } from './features/plans/useUnlinkedPlanCleanup';
import { TermsGate } from './features/terms/TermsGate';
import { MemberNavigator } from './MemberNavigator';
import { useServices } from './services/ServicesContext';
import { SessionProvider } from './session/SessionProvider';
import { OverlayHost } from './ui';

function MemberRoot({ isNewMember }: { isNewMember: boolean }): ReactElement {
  const home = useHomeQuery().data;
  useUnlinkedPlanCleanup(home);

  return (
    <OverlayHost>
      <TermsGate acceptedVersion={home?.member.termsVersion}>
        <MemberNavigator isNewMember={isNewMember} />
        <BiometricOfferSheet />
      </TermsGate>
    </OverlayHost>
  );
}

export function RootNavigator(): ReactElement {
  const { session, lastEvent } = useStore(useServices().sessionManager.state);
  if (!session) {
    return <SignedOutNavigator />;
  }
  return (
    <SessionProvider key={session.instanceId} session={session}>
      <LockOverlay>
        <MemberRoot isNewMember={lastEvent === 'signUp'} />
      </LockOverlay>
    </SessionProvider>
  );
}
