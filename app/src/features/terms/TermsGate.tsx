import { acceptTermsEndpoint, hasAcceptedTerms } from '@tandem/core';
import type { ReactNode } from 'react';
import { useQueuedMutations } from '../../outbox/useQueuedMutations';
import { TermsUpdateScreen } from './TermsUpdateScreen';

interface TermsGateProps {
  /** The version in the server's record; `undefined` until it is known. */
  acceptedVersion: string | undefined;
  children: ReactNode;
}

/** Replaces `children` until the member accepts the current terms. An acceptance in the outbox counts. */
export function TermsGate({ acceptedVersion, children }: TermsGateProps): ReactNode {
  const isAcceptanceQueued = useQueuedMutations(acceptTermsEndpoint).some(({ body }) => hasAcceptedTerms(body.version));
  if (acceptedVersion === undefined || hasAcceptedTerms(acceptedVersion) || isAcceptanceQueued) {
    return children;
  }
  return <TermsUpdateScreen />;
}
