import { shiftDate, type IsoDate } from '@tandem/core';
import { recordFundPricesEndpoint, saveFundEndpoint, type FundPriceRow } from '@tandem/core/back-office';
import { DateTime } from 'luxon';
import { FUNDS, type FundName } from '../funds';
import { setClockDaysAgo, type DemoContext } from './DemoContext';

export const DEMO_FUND_IDS: Record<FundName, string> = {
  money: 'MONEY',
  bond: 'BOND',
  balanced: 'BALANCED',
  equity: 'EQUITY',
};

const DAYS_PER_YEAR = 365;
const HISTORY_DAYS = 5 * DAYS_PER_YEAR + 20;
const FRIDAY = 5;

interface PriceModel {
  name: FundName;
  latestPrice: number;
  return1yPct: number;
  return5yPct: number;
  /** The largest random change of the price's logarithm in one day. */
  dailyAmplitude: number;
  /** Funds with one seed rise and fall together. */
  seed: number;
}

const PRICE_MODELS: PriceModel[] = [
  { name: 'money', latestPrice: 11.62, return1yPct: 2.7, return5yPct: 2.9, dailyAmplitude: 0, seed: 1 },
  { name: 'bond', latestPrice: 14.08, return1yPct: 3.9, return5yPct: 1.1, dailyAmplitude: 0.004, seed: 90_210 },
  { name: 'balanced', latestPrice: 23.47, return1yPct: 9.4, return5yPct: 7, dailyAmplitude: 0.009, seed: 20_270_110 },
  { name: 'equity', latestPrice: 38.91, return1yPct: 14.2, return5yPct: 10.6, dailyAmplitude: 0.014, seed: 20_270_110 },
];

/** Returns a repeatable random walk from 0 to `endValue`, without the 0. The generator is Park and Miller's. */
function generateWalk(stepCount: number, endValue: number, amplitude: number, seed: number): number[] {
  let state = seed;
  let value = 0;
  const values = Array.from({ length: stepCount }, () => {
    state = (state * 48_271) % 2_147_483_647;
    value += amplitude * ((2 * state) / 2_147_483_647 - 1);
    return value;
  });
  return values.map((walkValue, index) => walkValue + ((endValue - value) * (index + 1)) / stepCount);
}

/** The index is the age in days. The prices of one and five years ago give the model's returns. */
function generatePrices({ latestPrice, return1yPct, return5yPct, dailyAmplitude, seed }: PriceModel): string[] {
  const oneYearLogChange = -Math.log1p(return1yPct / 100);
  const fiveYearLogChange = -5 * Math.log1p(return5yPct / 100);
  const lastYear = generateWalk(DAYS_PER_YEAR, oneYearLogChange, dailyAmplitude, seed);
  const earlierYears = generateWalk(
    HISTORY_DAYS - DAYS_PER_YEAR,
    fiveYearLogChange - oneYearLogChange,
    dailyAmplitude,
    seed + 1,
  );
  const logChanges = [0, ...lastYear, ...earlierYears.map((logChange) => logChange + oneYearLogChange)];
  return logChanges.map((logChange) => (latestPrice * Math.exp(logChange)).toFixed(4));
}

function isWeekday(date: IsoDate): boolean {
  return DateTime.fromISO(date, { zone: 'utc' }).weekday <= FRIDAY;
}

/** Creates four funds with a price for every weekday of the past five years, up to yesterday. */
export async function seedFunds(context: DemoContext): Promise<void> {
  const { api, today } = context;
  setClockDaysAgo(context, 0, '00:00');
  const dates = Array.from({ length: HISTORY_DAYS + 1 }, (_value, ageDays) => shiftDate(today, { days: -1 - ageDays }));
  const pricedDates = dates.map((date) => (isWeekday(date) ? date : undefined));

  for (const model of PRICE_MODELS) {
    const fundId = DEMO_FUND_IDS[model.name];
    const rows = generatePrices(model).flatMap((unitPrice, ageDays): FundPriceRow[] => {
      const pricedOn = pricedDates[ageDays];
      return pricedOn === undefined ? [] : [{ fundId, pricedOn, unitPrice }];
    });
    await api.backOffice.call(saveFundEndpoint, { params: { fundId }, body: FUNDS[model.name] });
    await api.backOffice.call(recordFundPricesEndpoint, { body: { rows } });
  }
}
