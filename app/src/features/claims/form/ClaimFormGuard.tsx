import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../../device/DeviceContext';
import { useLeaveGuard } from '../../../forms/useLeaveGuard';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useSession } from '../../../session/SessionContext';
import type { ClaimForm, ClaimFormValues } from './claimFormSchema';
import { discardStoredClaimForm } from './storedClaimForm';

interface ClaimFormGuardProps {
  form: ClaimForm;
  planId: string;
  /** The values that the member can leave without a question, if any. */
  unchangedValues: ClaimFormValues | undefined;
}

/** Discards the stored form when the member leaves it, after asking if it has changes. */
export function ClaimFormGuard({ form, planId, unchangedValues }: ClaimFormGuardProps): ReactElement {
  const session = useSession();
  const { files } = useDevice();
  const navigation = useStackNavigation();
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  // Review is above this screen when it submits the claim and removes both.
  const isFocused = useIsFocused();
  const hasChanges = JSON.stringify(values) !== JSON.stringify(unchangedValues);
  const discardForm = (): void => discardStoredClaimForm(session, files, planId);
  const { leaveSheet } = useLeaveGuard(hasChanges && isFocused, discardForm);

  // Without changes, the guard asks nothing and so discards nothing.
  useEffect(() => (hasChanges ? undefined : navigation.addListener('beforeRemove', discardForm)));

  return leaveSheet;
}
