import type { Endpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useStackNavigation } from '../navigation/useStackNavigation';
import type { Mutation } from '../outbox/createOutbox';
import { enqueueFormMutation } from '../outbox/enqueueFormMutation';
import { useSession } from '../session/SessionContext';
import { useToast } from '../ui';
import { useLeaveGuard } from './useLeaveGuard';

interface QueuedSave {
  /** Leaves the screen once the mutation is accepted or waiting. Rejects when it is refused at once. */
  saveAndLeave: <E extends Endpoint>(mutation: Omit<Mutation<E>, 'id'>) => Promise<void>;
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

  async function discardRefusedEntries(resourceKey: string): Promise<void> {
    const { entries } = outbox.state.getState();
    const refusedEntries = entries.filter((entry) => entry.resourceKey === resourceKey && entry.refusal !== null);
    await Promise.all(refusedEntries.map(({ id }) => outbox.discard(id)));
  }

  async function saveAndLeave<E extends Endpoint>(mutation: Omit<Mutation<E>, 'id'>): Promise<void> {
    const outcome = await enqueueFormMutation(outbox, { ...mutation, id: device.createUuid() });
    await discardRefusedEntries(mutation.resourceKey);
    showToast(t(outcome === 'waiting' ? 'states.savedOnPhone' : 'states.saved'));
    // The member can leave during a slow first attempt.
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return { saveAndLeave, leaveSheet };
}
