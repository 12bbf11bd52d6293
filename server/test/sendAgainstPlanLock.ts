import { sql } from 'kysely';
import { vi } from 'vitest';
import type { ApiResponse } from '../dev/ApiClient';
import { runOwnerTransaction } from '../src/db/transactions';
import { lockPlan } from '../src/features/plans/lockPlan';
import type { TestServer } from './createTestServer';

const BLOCKED_CONNECTIONS_SQL = sql`
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
`;

/** Holds the plan's lock until every request waits for it. `Promise.all` alone can run two requests in sequence. */
export async function sendAgainstPlanLock(
  { dependencies: { database } }: TestServer,
  planId: string,
  sendRequests: () => Promise<ApiResponse>[],
): Promise<ApiResponse[]> {
  const responses = await runOwnerTransaction(database, async (transaction) => {
    await lockPlan(transaction, planId);
    const pendingResponses = sendRequests();
    await vi.waitUntil(
      async () => (await BLOCKED_CONNECTIONS_SQL.execute(database.owner)).rows.length === pendingResponses.length,
      { timeout: 10_000, interval: 10 },
    );
    return pendingResponses;
  });
  return Promise.all(responses);
}
