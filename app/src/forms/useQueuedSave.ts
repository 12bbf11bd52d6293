import type { Endpoint, ErrorResponse } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useStackNavigation } from '../navigation/useStackNavigation';
import type { Mutation } from '../outbox/createOutbox';
import { useSession } from '../session/SessionContext';
import { useToast } from '../ui';
import { useLeaveGuard } from './useLeaveGuard';

interface QueuedSave {
  /** Leaves the screen once the mutation is accepted or waiting. */
  saveAndLeave: <E extends Endpoint>(mutation: Omit<Mutation<E>, 'id'>) => Promise<void>;
  /** Why the server refused the latest save at once. The screen still holds the input, so the outbox does not. */
  refusal: ErrorResponse | undefined;
  /** Render it in the screen. */
  leaveSheet: ReactElement;
}

/** For a screen that replaces a whole resource through the outbox, so that a save supersedes a refused one. */
export function useQueuedSave(hasChanges: boolean): QueuedSave {
  const { t } = useTranslation();
  const device = useDevice();
  const { outbox } = useSession();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { leaveSheet, allowLeaving } = useLeaveGuard(hasChanges);
  const [refusal, setRefusal] = useState<ErrorResponse>();

  async function discardRefusedEntries(resourceKey: string): Promise<void> {
    const { entries } = outbox.state.getState();
    const refusedEntries = entries.filter((entry) => entry.resourceKey === resourceKey && entry.refusal !== null);
    await Promise.all(refusedEntries.map(({ id }) => outbox.discard(id)));
  }

  async function saveAndLeave<E extends Endpoint>(mutation: Omit<Mutation<E>, 'id'>): Promise<void> {
    setRefusal(undefined);
    const entry = await outbox.enqueue({ ...mutation, id: device.createUuid() });
    if (entry?.refusal) {
      setRefusal(entry.refusal);
      await outbox.discard(entry.id);
      return;
    }
    await discardRefusedEntries(mutation.resourceKey);
    showToast(t(entry ? 'states.savedOnPhone' : 'states.saved'));
    // The member can leave during a slow first attempt.
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return { saveAndLeave, refusal, leaveSheet };
}
