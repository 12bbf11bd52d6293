import { shiftDate, sumCents, type AccountPerformance, type ChartRange } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { calculatePeriodReturn } from '../ledger/calculatePeriodReturn';
import { loadHistory } from '../ledger/loadHistory';
import type { LedgerLine } from '../ledger/valueLedger';
import { getPlanTerms } from '../savings/getPlanTerms';
import { getSavingsAccount } from '../savings/getSavingsAccount';

const MONTH_COUNT_BY_RANGE: Record<ChartRange, number> = { '1M': 1, '1Y': 12, '5Y': 60 };
/** About one point for every three pixels of a phone's width. */
const MAX_POINT_COUNT = 120;

export async function getAccountPerformance(
  transaction: DatabaseTransaction,
  accountId: string,
  range: ChartRange,
  now: Date,
): Promise<AccountPerformance> {
  const { planId } = await getSavingsAccount(transaction, accountId);
  const { today } = await getPlanTerms(transaction, planId, now);
  const period = { startsOn: shiftDate(today, { months: -MONTH_COUNT_BY_RANGE[range] }), endsOn: today };
  const history = await loadHistory(transaction, { planId, accountId }, period, MAX_POINT_COUNT);
  const sumLines = (isIncluded: (line: LedgerLine) => boolean): number =>
    sumCents(history.lines.filter(isIncluded).map(({ amountCents }) => amountCents));

  return {
    points: history.valuations,
    valuationDate: today,
    openingBalanceCents: history.openingBalanceCents,
    memberContributionCents: sumLines(({ kind, source }) => kind === 'Contribution' && source !== 'employer'),
    employerContributionCents: sumLines(({ kind, source }) => kind === 'Contribution' && source === 'employer'),
    transferredInCents: sumLines(({ kind }) => kind === 'Transfer'),
    withdrawalCents: -sumLines(({ kind }) => kind === 'Withdrawal'),
    growthCents: history.growthCents,
    balanceCents: history.closingBalanceCents,
    personalReturn: calculatePeriodReturn(history, period.startsOn, today),
  };
}
