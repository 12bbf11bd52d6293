import {
  calculatePersonalReturn,
  shiftDate,
  sumCents,
  type AccountPerformance,
  type CashFlow,
  type ChartRange,
  type Period,
} from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { loadHistory, type History } from '../ledger/loadHistory';
import { isDeposit, type LedgerLine } from '../ledger/valueLedger';
import { getPlanTerms } from '../savings/getPlanTerms';
import { getSavingsAccount } from '../savings/getSavingsAccount';

const MONTH_COUNT_BY_RANGE: Record<ChartRange, number> = { '1M': 1, '1Y': 12, '5Y': 60 };
/** About one point for every three pixels of a phone's width. */
const MAX_POINT_COUNT = 120;

function listCashFlows(history: History, { startsOn, endsOn }: Period): CashFlow[] {
  const centsByDate = new Map([[startsOn, history.openingBalanceCents]]);
  for (const { postedOn, amountCents } of history.lines.filter(isDeposit)) {
    centsByDate.set(postedOn, (centsByDate.get(postedOn) ?? 0) + amountCents);
  }
  const deposits = [...centsByDate].filter(([, amountCents]) => amountCents !== 0);
  return [
    ...deposits.map(([date, amountCents]) => ({ date, amountCents: -amountCents })),
    { date: endsOn, amountCents: history.closingBalanceCents },
  ];
}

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
    personalReturn: calculatePersonalReturn(listCashFlows(history, period)),
  };
}
