import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import type { StatusBadgeProps } from '../ui';
import type { OutboxEntry } from './OutboxEntry';

/** Marks a row whose latest write is waiting or was refused. */
export function getEntryBadge(t: TFunction, entry: OutboxEntry | undefined): StatusBadgeProps | undefined {
  if (!entry) {
    return undefined;
  }
  return entry.refusal
    ? { tone: 'error', label: t('states.refusedBadge') }
    : { tone: 'neutral', icon: Clock, label: t('states.waitingBadge') };
}
