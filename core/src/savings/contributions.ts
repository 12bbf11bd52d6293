import { DateTime } from 'luxon';
import * as v from 'valibot';
import { shiftDate, type IsoDate } from '../dates';
import { sumCents } from '../money';
import { isPersonalAccountType, type SavingsAccount } from './savingsAccount';
import type { SavingsPlan } from './savingsPlan';

export const MIN_CONTRIBUTION_CENTS = 2500;
const MAX_CONTRIBUTION_CENTS = 10_000_000;

const RRSP_CARRY_BACK_DAYS = 60;
const FRIDAY = 5;
const NEXT_MONDAY = 8;

export const contributionAmountSchema = v.pipe(
  v.number('amount_invalid'),
  v.integer('amount_invalid'),
  v.minValue(MIN_CONTRIBUTION_CENTS, 'contribution_too_small'),
  v.maxValue(MAX_CONTRIBUTION_CENTS, 'contribution_too_large'),
);

type LimitedAccount = Pick<SavingsAccount, 'type' | 'yearContributionCents' | 'contributionLimit'>;

export interface ContributionLimitWarning {
  /** The year that `limitCents` was published for. */
  year: number;
  limitCents: number;
  excessCents: number;
}

/** Returns the accounts that accept the member's own contributions on `today`. With none, Contribute is hidden. */
export function listContributionAccounts(plan: SavingsPlan, today: IsoDate): SavingsAccount[] {
  const isOpen =
    plan.enrolled && plan.features.includes('contributions') && (plan.endsOn === null || today <= plan.endsOn);
  return isOpen ? plan.accounts.filter(({ type }) => isPersonalAccountType(type)) : [];
}

/**
 * Warns when `amountCents` takes this year's contributions, across `memberAccounts` of the same type, above the federal
 * limit. It never blocks, because the member may have unused room from earlier years.
 */
export function findContributionLimitWarning(
  account: LimitedAccount,
  memberAccounts: LimitedAccount[],
  amountCents: number,
): ContributionLimitWarning | undefined {
  if (account.contributionLimit === null) {
    return undefined;
  }
  const contributedCents = sumCents(
    memberAccounts.filter(({ type }) => type === account.type).map((sameType) => sameType.yearContributionCents),
  );
  const excessCents = contributedCents + amountCents - account.contributionLimit.limitCents;
  return excessCents > 0 ? { ...account.contributionLimit, excessCents } : undefined;
}

/**
 * Returns the last day of `year` on which an RRSP contribution counts for the year before: the 60th, or the next Monday
 * when that day falls on a weekend.
 */
export function getRrspDeadline(year: number): IsoDate {
  const sixtiethDay = shiftDate(`${year}-01-01`, { days: RRSP_CARRY_BACK_DAYS - 1 });
  const { weekday } = DateTime.fromISO(sixtiethDay);
  return weekday > FRIDAY ? shiftDate(sixtiethDay, { days: NEXT_MONDAY - weekday }) : sixtiethDay;
}

/** Returns this year's deadline, or `undefined` once it has passed. */
export function findRrspDeadline(today: IsoDate): { taxYear: number; deadline: IsoDate } | undefined {
  const { year } = DateTime.fromISO(today);
  const deadline = getRrspDeadline(year);
  return today <= deadline ? { taxYear: year - 1, deadline } : undefined;
}
