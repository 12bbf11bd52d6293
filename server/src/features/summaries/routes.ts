import { downloadYearlySummaryEndpoint, listYearlySummariesEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { listYearlySummaries, renderYearlySummary } from './yearlySummaries';

export function addSummaryRoutes(router: Router, { database, config }: Dependencies): void {
  router.addMemberRoute(listYearlySummariesEndpoint, async ({ session, now }) => ({
    summaries: await runMemberRead(database, session.memberId, (transaction) => listYearlySummaries(transaction, now)),
  }));

  router.addMemberFileRoute(downloadYearlySummaryEndpoint, ({ session, params, query, now }) =>
    runMemberRead(database, session.memberId, (transaction) =>
      renderYearlySummary(transaction, config, { ...params, ...query }, now),
    ),
  );
}
