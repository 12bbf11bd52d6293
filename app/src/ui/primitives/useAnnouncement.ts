import { useEffect } from 'react';
import { announceMessage } from './announceMessage';

/** Has the screen reader say `message` when it appears or changes. Unlike `aria-live`, it also works on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
