import { isWithinPeriod, shiftDate, type IsoDate, type Period } from '../dates';
import { sumCents } from '../money';
import { getRrspDeadline } from './contributions';
import { SAVINGS_ACCOUNT_TYPES, type SavingsAccountType } from './savingsAccount';
import type { TransactionSource } from './transaction';

export interface DatedContribution {
  accountType: SavingsAccountType;
  source: TransactionSource | null;
  date: IsoDate;
  amountCents: number;
}

export interface ContributionTotals {
  /** Payroll deductions and lump sums. */
  memberCents: number;
  employerCents: number;
  totalCents: number;
}

export interface ContributionYear {
  year: number;
  total: ContributionTotals;
  accounts: (ContributionTotals & { accountType: SavingsAccountType })[];
  /** The year's first 60 days, the rest of it, and the next year's first 60 days. Empty without an RRSP. */
  rrspPeriods: (ContributionTotals & Period)[];
}

function sumContributions(contributions: DatedContribution[], period: Period): ContributionTotals {
  const included = contributions.filter(({ date }) => isWithinPeriod(date, period));
  const totalCents = sumCents(included.map(({ amountCents }) => amountCents));
  const employerCents = sumCents(included.map(({ source, amountCents }) => (source === 'employer' ? amountCents : 0)));
  return { memberCents: totalCents - employerCents, employerCents, totalCents };
}

export function summarizeContributionYear(contributions: DatedContribution[], year: number): ContributionYear {
  const calendarYear = { startsOn: `${year}-01-01`, endsOn: `${year}-12-31` };
  const listByType = (type: SavingsAccountType): DatedContribution[] =>
    contributions.filter(({ accountType }) => accountType === type);
  const rrspPeriods = [
    { startsOn: calendarYear.startsOn, endsOn: getRrspDeadline(year) },
    { startsOn: shiftDate(getRrspDeadline(year), { days: 1 }), endsOn: calendarYear.endsOn },
    { startsOn: `${year + 1}-01-01`, endsOn: getRrspDeadline(year + 1) },
  ].map((period) => ({ ...period, ...sumContributions(listByType('RRSP'), period) }));

  return {
    year,
    total: sumContributions(contributions, calendarYear),
    accounts: SAVINGS_ACCOUNT_TYPES.map((accountType) => ({
      accountType,
      ...sumContributions(listByType(accountType), calendarYear),
    })).filter(({ totalCents }) => totalCents > 0),
    rrspPeriods: rrspPeriods.some(({ totalCents }) => totalCents > 0) ? rrspPeriods : [],
  };
}
