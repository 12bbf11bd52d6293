import { cancelMandateEndpoint } from '@tandem/core';
import { useAsyncAction, type AsyncAction } from '../../forms/useAsyncAction';
import type { OutboxEntry } from '../../outbox/OutboxEntry';
import { useOutboxEntries } from '../../outbox/useQueuedMutations';
import { useSession } from '../../session/SessionContext';
import { MANDATE_ENDPOINTS } from './mandateEndpoints';

interface MandateCancellation {
  /** Present while the cancellation is in the outbox. */
  entry: OutboxEntry | undefined;
  /** Calls its argument after the first attempt. */
  cancel: AsyncAction<[onAttempted: () => void]>;
}

export function useMandateCancellation(mandateId: string): MandateCancellation {
  const { outbox } = useSession();
  const entry = useOutboxEntries().find(({ id }) => id === mandateId);
  const cancel = useAsyncAction(async (onAttempted: () => void) => {
    await outbox.enqueue({
      id: mandateId,
      resourceKey: `mandates/${mandateId}`,
      endpoint: cancelMandateEndpoint,
      input: { params: { mandateId } },
      invalidatedEndpoints: MANDATE_ENDPOINTS,
    });
    onAttempted();
  });
  return { entry, cancel };
}
