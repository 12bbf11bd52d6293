import type { ClaimRequest } from '@tandem/core';
import { useAsyncAction, type AsyncAction } from '../../../forms/useAsyncAction';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useSession } from '../../../session/SessionContext';
import { buildSubmitMutation } from '../claimMutations';
import { getClaimFormStorage } from '../form/storedClaimForm';
import type { Receipt } from '../receipts/Receipt';

const FORM_SCREEN_COUNT = 2;

/** Moves the form into the outbox, and replaces New Claim and Review with Claim Detail without waiting for the server. */
export function useSubmitClaim(request: ClaimRequest, receipts: Receipt[]): AsyncAction {
  const session = useSession();
  const navigation = useStackNavigation();

  return useAsyncAction(async () => {
    session.outbox.save(buildSubmitMutation(request, receipts));
    getClaimFormStorage(session, request.planId).delete();
    navigation.pop(FORM_SCREEN_COUNT);
    navigation.navigate('ClaimDetail', { claimId: request.id, isJustSubmitted: true });
    await session.outbox.flush();
  });
}
