import { calculatePersonalReturn, type IsoDate, type PersonalReturn } from '@tandem/core';
import { isDeposit, type LedgerLine } from './valueLedger';

export interface PeriodActivity {
  openingBalanceCents: number;
  lines: Pick<LedgerLine, 'postedOn' | 'kind' | 'amountCents'>[];
  closingBalanceCents: number;
}

/** The personal return from the end of `openingDate` to the end of `closingDate`. */
export function calculatePeriodReturn(
  { openingBalanceCents, lines, closingBalanceCents }: PeriodActivity,
  openingDate: IsoDate,
  closingDate: IsoDate,
): PersonalReturn | null {
  const depositCentsByDate = new Map([[openingDate, openingBalanceCents]]);
  for (const { postedOn, amountCents } of lines.filter(isDeposit)) {
    depositCentsByDate.set(postedOn, (depositCentsByDate.get(postedOn) ?? 0) + amountCents);
  }
  const cashFlows = [...depositCentsByDate]
    .map(([date, depositCents]) => ({ date, amountCents: -depositCents }))
    .concat({ date: closingDate, amountCents: closingBalanceCents });
  // Without this filter, the days before the first deposit or after the last withdrawal would count as invested.
  return calculatePersonalReturn(cashFlows.filter(({ amountCents }) => amountCents !== 0));
}
