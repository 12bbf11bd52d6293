import { listMedicalExpenses, sumExpenses } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { CLAIM_SUMMARY_SQL } from '../insurance/claimSummarySql';
import { getInsurancePlan } from '../insurance/getInsurancePlan';
import { buildMedicalBlocks } from './buildMedicalBlocks';
import { listDistinctYears, type YearlySummaryContent } from './YearlySummaryContent';

export async function loadMedicalSummaries(
  transaction: DatabaseTransaction,
  planId: string,
  now: Date,
): Promise<YearlySummaryContent[]> {
  const plan = await getInsurancePlan(transaction, planId, now);
  const rows = await transaction
    .selectFrom('claims')
    .select(CLAIM_SUMMARY_SQL.as('summary'))
    .where('planId', '=', planId)
    .orderBy('serviceDate')
    .orderBy('id')
    .execute();
  const expenses = listMedicalExpenses(rows.map(({ summary }) => summary));

  return listDistinctYears(expenses.map(({ serviceDate }) => serviceDate)).map((year) => {
    const records = expenses.filter(
      ({ serviceDate }) => serviceDate >= `${year - 1}-01-01` && serviceDate <= `${year}-12-31`,
    );
    const yearExpenses = records.filter(({ serviceDate }) => serviceDate >= `${year}-01-01`);
    return {
      year,
      totalCents: sumExpenses(yearExpenses).outOfPocketCents,
      records,
      buildBlocks: (language) => buildMedicalBlocks({ plan, year, yearExpenses, twoYearExpenses: records }, language),
    };
  });
}
