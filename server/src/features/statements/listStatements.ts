import { getRecurringPeriod, isWithinPeriod, shiftDate, type IsoDate, type Period, type Statement } from '@tandem/core';
import { DateTime } from 'luxon';
import type { DatabaseTransaction } from '../../db/Database';
import { listLatestPriceDates } from '../funds/loadPrices';
import { listLedgerLines, loadValuations } from '../ledger/loadLedger';
import { getPlanTerms, type PlanTerms } from '../savings/getPlanTerms';

/** The first day of a calendar quarter, before every ledger entry. */
const EPOCH_DATE = '1900-01-01';

/** Oldest first, from the quarter that contains `firstDate`. */
function listEndedQuarters(firstDate: IsoDate, today: IsoDate): Period[] {
  const quarters: Period[] = [];
  let quarter = getRecurringPeriod(EPOCH_DATE, 3, firstDate);
  while (quarter.endsOn < today) {
    quarters.push(quarter);
    quarter = getRecurringPeriod(EPOCH_DATE, 3, shiftDate(quarter.endsOn, { days: 1 }));
  }
  return quarters;
}

/**
 * Oldest first. A quarter is listed once each fund held at its end has a price on or after that day. Prices are
 * append-only, so its figures are then final.
 */
export async function listPlanStatements(transaction: DatabaseTransaction, plan: PlanTerms): Promise<Statement[]> {
  const lines = await listLedgerLines(transaction, { planId: plan.id }, EPOCH_DATE);
  const quarters = listEndedQuarters(lines[0]?.postedOn ?? plan.today, plan.today);
  const valuations = await loadValuations(
    transaction,
    lines,
    quarters.map(({ endsOn }) => endsOn),
  );
  const latestPriceDates = await listLatestPriceDates(
    transaction,
    lines.map(({ fundId }) => fundId),
  );

  return quarters.flatMap((quarter, index) => {
    const { balanceCents = 0, holdings = [] } = valuations[index] ?? {};
    const isFinal = holdings.every(({ fundId }) => (latestPriceDates.get(fundId) ?? '') >= quarter.endsOn);
    const isEmpty = holdings.length === 0 && !lines.some(({ postedOn }) => isWithinPeriod(postedOn, quarter));
    const period = DateTime.fromISO(quarter.startsOn, { zone: 'utc' }).toFormat("yyyy-'Q'q");
    return isFinal && !isEmpty ? [{ planId: plan.id, period, ...quarter, closingBalanceCents: balanceCents }] : [];
  });
}

/** `transaction` is a member transaction: row-level security selects the member's plans. Newest first. */
export async function listStatements(transaction: DatabaseTransaction, now: Date): Promise<Statement[]> {
  const planRows = await transaction.selectFrom('savingsPlans').select('planId').orderBy('planId').execute();
  const statements: Statement[] = [];
  for (const { planId } of planRows) {
    const plan = await getPlanTerms(transaction, planId, now);
    if (plan.features.includes('statements')) {
      statements.push(...(await listPlanStatements(transaction, plan)));
    }
  }
  return statements.sort((first, second) => second.endsOn.localeCompare(first.endsOn));
}
