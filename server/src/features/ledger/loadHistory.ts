import { countDaysBetween, shiftDate, sumCents, type IsoDate, type Period } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { listLedgerLines, loadValuations, type LedgerScope } from './loadLedger';
import { isDeposit, type LedgerLine, type Valuation } from './valueLedger';

/** What happened between the end of a period's first day and the end of its last day. */
export interface History {
  openingBalanceCents: number;
  /** The lines posted after the first day. */
  lines: LedgerLine[];
  /** Evenly spaced, from the first day of the period or of the ledger. Empty when the ledger is. */
  valuations: Valuation[];
  /** The holdings on the last day. */
  holdings: Valuation['holdings'];
  closingBalanceCents: number;
  growthCents: number;
}

function listEvenlySpacedDates(startsOn: IsoDate, endsOn: IsoDate, maxDateCount: number): IsoDate[] {
  const dayCount = countDaysBetween(startsOn, endsOn);
  const intervalCount = Math.min(dayCount, maxDateCount - 1);
  const earlierDates = Array.from({ length: intervalCount }, (_value, index) =>
    shiftDate(startsOn, { days: Math.round((index * dayCount) / intervalCount) }),
  );
  return [...earlierDates, endsOn];
}

/** `period` ends today. */
export async function loadHistory(
  transaction: DatabaseTransaction,
  scope: LedgerScope,
  { startsOn, endsOn }: Period,
  maxValuationCount: number,
): Promise<History> {
  const allLines = await listLedgerLines(transaction, scope, startsOn);
  const firstDate = allLines[0]?.postedOn;
  const dates = firstDate === undefined ? [] : listEvenlySpacedDates(firstDate, endsOn, maxValuationCount);
  const valuations = await loadValuations(transaction, allLines, dates);

  const lines = allLines.filter(({ postedOn }) => postedOn > startsOn);
  const openingBalanceCents = valuations.find(({ date }) => date === startsOn)?.balanceCents ?? 0;
  const { balanceCents: closingBalanceCents = 0, holdings = [] } = valuations.at(-1) ?? {};
  const depositCents = sumCents(lines.filter(isDeposit).map(({ amountCents }) => amountCents));
  const growthCents = closingBalanceCents - openingBalanceCents - depositCents;
  return { openingBalanceCents, lines, valuations, holdings, closingBalanceCents, growthCents };
}
