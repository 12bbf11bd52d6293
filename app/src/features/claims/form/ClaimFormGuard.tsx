import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '../../../forms/useLeaveGuard';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useSession } from '../../../session/SessionContext';
import type { ClaimForm, ClaimFormValues } from './claimFormSchema';
import { getClaimFormStorage, updateStoredClaimForm } from './storedClaimForm';

interface ClaimFormGuardProps {
  form: ClaimForm;
  planId: string;
  /** The values that the member can leave without a question, if any. */
  unchangedValues: ClaimFormValues | undefined;
  onDiscard: () => void;
}

/** Stores each change, and discards the form when the member leaves it, after asking if it has changes. */
export function ClaimFormGuard({ form, planId, unchangedValues, onDiscard }: ClaimFormGuardProps): ReactElement {
  const session = useSession();
  const navigation = useStackNavigation();
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  // Review is above this screen when it submits the claim and removes both.
  const isFocused = useIsFocused();
  const hasChanges = JSON.stringify(values) !== JSON.stringify(unchangedValues);
  const { leaveSheet } = useLeaveGuard(hasChanges && isFocused, onDiscard);

  useEffect(() => updateStoredClaimForm(getClaimFormStorage(session, planId), { values }), [session, planId, values]);
  useEffect(
    () => (hasChanges ? undefined : navigation.addListener('beforeRemove', onDiscard)),
    [navigation, hasChanges, onDiscard],
  );

  return leaveSheet;
}
