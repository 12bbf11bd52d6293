import { useNavigation } from '@react-navigation/native';
import { parseAmountCents, type ActionItem, type Locale } from '@tandem/core';
import { useEffect, useState } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useIsServerUnreachable } from '../../services/ServicesContext';
import type { Session } from '../../session/createSession';
import { useSession } from '../../session/SessionContext';
import { getClaimFormStorage, isBlankClaimForm } from '../claims/form/storedClaimForm';
import type { MergedPlan } from '../claims/mergeOutbox';

/** Online, a waiting draft is being sent and needs no action. */
function listUnsentDrafts(plan: MergedPlan, isServerUnreachable: boolean): ActionItem[] {
  return plan.listedClaims
    .filter((claim) => claim.isDraft && (isServerUnreachable || claim.outboxEntry?.refusal))
    .map(({ id: claimId, providerName, amountCents, outboxEntry }) => ({
      kind: outboxEntry?.refusal ? 'refusedDraft' : 'waitingDraft',
      id: `unsentDraft/${claimId}`,
      planId: plan.id,
      claimId,
      providerName,
      amountCents,
      deadline: null,
      isRequired: true,
    }));
}

function listUnfinishedForms(session: Session, plans: MergedPlan[], locale: Locale): ActionItem[] {
  return plans.flatMap(({ id: planId }) => {
    const form = getClaimFormStorage(session, planId).get();
    // The edit of a draft is listed as that draft.
    if (!form || form.isDraftEdit || isBlankClaimForm(form)) {
      return [];
    }
    const amountCents = parseAmountCents(form.values.amount, locale);
    return [
      {
        kind: 'unfinishedClaim',
        id: `unfinishedClaim/${form.claimId}`,
        planId,
        amountCents,
        deadline: null,
        isRequired: false,
      },
    ];
  });
}

/** Returns the items about claims that exist only on this phone. */
export function useDraftActionItems(plans: MergedPlan[]): ActionItem[] {
  const session = useSession();
  const navigation = useNavigation();
  const { locale } = useFormat();
  const isServerUnreachable = useIsServerUnreachable();
  // Stored forms change only on a screen above Home, so they are read again when Home regains focus.
  const [formItems, setFormItems] = useState(() => listUnfinishedForms(session, plans, locale));
  useEffect(
    () => navigation.addListener('focus', () => setFormItems(listUnfinishedForms(session, plans, locale))),
    [navigation, session, plans, locale],
  );

  return [...plans.flatMap((plan) => listUnsentDrafts(plan, isServerUnreachable)), ...formItems];
}
