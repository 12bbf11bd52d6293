import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../outbox/OutboxEntry';
import { OutboxEntryNotice } from '../../outbox/OutboxEntryNotice';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { useHomeQuery } from './queries';

/** Says why a screen may differ from the server: its write is in the outbox, or the plan could not be refreshed. */
export function PlanStatusNotice({ entry }: { entry: OutboxEntry | undefined }): ReactElement {
  const homeQuery = useHomeQuery();
  return entry ? <OutboxEntryNotice entry={entry} /> : <StaleDataBanner query={homeQuery} />;
}
