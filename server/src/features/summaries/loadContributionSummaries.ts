import { summarizeContributionYear, type IsoDate } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { getPlanTerms } from '../savings/getPlanTerms';
import { buildContributionBlocks } from './buildContributionBlocks';
import { listDistinctYears, type YearlySummaryContent } from './YearlySummaryContent';

export async function loadContributionSummaries(
  transaction: DatabaseTransaction,
  planId: string,
  now: Date,
): Promise<YearlySummaryContent[]> {
  const plan = await getPlanTerms(transaction, planId, now);
  if (!plan.features.includes('statements')) {
    return [];
  }
  const contributions = await transaction
    .selectFrom('transactions')
    .innerJoin('savingsAccounts', 'savingsAccounts.id', 'transactions.accountId')
    .select(['savingsAccounts.type as accountType', 'source', 'amountCents'])
    .select(sql<IsoDate>`(occurred_at AT TIME ZONE ${plan.timeZone})::date`.as('date'))
    .where('transactions.planId', '=', planId)
    .where('kind', '=', 'Contribution')
    .where('status', '=', 'Settled')
    .orderBy('sequenceNo')
    .execute();

  return listDistinctYears(contributions.map(({ date }) => date)).map((year) => {
    const summary = summarizeContributionYear(contributions, year);
    return {
      year,
      totalCents: summary.total.totalCents,
      records: [summary],
      buildBlocks: (language) => buildContributionBlocks(plan, summary, language),
    };
  });
}
