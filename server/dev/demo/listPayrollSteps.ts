import {
  recordDistributionsEndpoint,
  recordFeesEndpoint,
  recordPayrollContributionsEndpoint,
} from '@tandem/core/back-office';
import { DateTime } from 'luxon';
import { buildTransactionRow } from '../backOfficeRequests';
import { DEMO_SAVINGS_NUMBERS, UNLINKED_SAVINGS_PLANS } from './demoAccounts';
import type { DemoContext, DemoStep } from './DemoContext';
import { DEMO_FUND_IDS } from './seedFunds';

const PAYS_PER_YEAR = 26;
const PAY_COUNT = 5 * PAYS_PER_YEAR;
const PAY_INTERVAL_DAYS = 14;
const FRIDAY = 5;
/** 4% of $72,000, per pay. The employer adds as much. */
const DEDUCTION_CENTS = 11_077;
const SIGNING_BONUS_CENTS = 420_000;

function getLatestPayDaysAgo({ today }: DemoContext): number {
  const { weekday } = DateTime.fromISO(today, { zone: 'utc' });
  return weekday > FRIDAY ? weekday - FRIDAY : weekday + 7 - FRIDAY;
}

async function seedYearlyTransactions({ api }: DemoContext): Promise<void> {
  const distribution = { ...buildTransactionRow(DEMO_SAVINGS_NUMBERS, 6840), fundId: DEMO_FUND_IDS.bond };
  await api.backOffice.call(recordDistributionsEndpoint, { body: { rows: [distribution] } });
  await api.backOffice.call(recordFeesEndpoint, { body: { rows: [buildTransactionRow(DEMO_SAVINGS_NUMBERS, 2400)] } });
}

async function seedPay(context: DemoContext, laterPayCount: number): Promise<void> {
  const otherPlans = UNLINKED_SAVINGS_PLANS.filter(({ isEnrolled }) => isEnrolled && laterPayCount < PAYS_PER_YEAR);
  const employerCents = laterPayCount === PAY_COUNT - 1 ? SIGNING_BONUS_CENTS : DEDUCTION_CENTS;
  const rows = [DEMO_SAVINGS_NUMBERS, ...otherPlans].flatMap((numbers) => [
    { ...buildTransactionRow(numbers, DEDUCTION_CENTS), source: 'payroll' as const },
    { ...buildTransactionRow(numbers, employerCents), source: 'employer' as const },
  ]);
  await context.api.backOffice.call(recordPayrollContributionsEndpoint, { body: { rows } });
  if (laterPayCount % PAYS_PER_YEAR === 2) {
    await seedYearlyTransactions(context);
  }
}

/** Five years of pays, every other Friday, for the demo member; the last year of them for the other enrolled plan. */
export function listPayrollSteps(context: DemoContext): DemoStep[] {
  const latestPayDaysAgo = getLatestPayDaysAgo(context);
  return Array.from({ length: PAY_COUNT }, (_value, laterPayCount) => ({
    daysAgo: latestPayDaysAgo + laterPayCount * PAY_INTERVAL_DAYS,
    time: '09:00',
    run: () => seedPay(context, laterPayCount),
  }));
}
