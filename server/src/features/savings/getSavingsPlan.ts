import {
  isPersonalAccountType,
  shiftDate,
  sumCents,
  type SavedBeneficiary,
  type SavingsPlan,
  type WithdrawalBlock,
} from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { getPlanDeposits } from '../deposits/getPlanDeposits';
import { listGroupFunds } from '../funds/listGroupFunds';
import { getAllocation } from '../ledger/loadAllocations';
import { loadHistory } from '../ledger/loadHistory';
import { listMandates } from '../mandates/getMandate';
import { listTransactions } from '../transactions/listTransactions';
import { hasShortfall } from '../transactions/shortfalls';
import { listBeneficiaries } from './beneficiaries';
import { getEnrolment } from './getEnrolment';
import { getPlanTerms } from './getPlanTerms';
import { listGoals } from './goals';
import { listAccountContributions } from './listAccountContributions';

const SPARKLINE_POINT_COUNT = 40;
const RECENT_TRANSACTION_COUNT = 5;

async function findWithdrawalBlock(
  transaction: DatabaseTransaction,
  planId: string,
  beneficiaries: SavedBeneficiary[],
): Promise<WithdrawalBlock | null> {
  if (await hasShortfall(transaction, planId)) {
    return 'shortfall';
  }
  return beneficiaries.some(({ isLocked }) => isLocked) ? 'irrevocableBeneficiary' : null;
}

export async function getSavingsPlan(
  transaction: DatabaseTransaction,
  planId: string,
  now: Date,
): Promise<SavingsPlan> {
  const terms = await getPlanTerms(transaction, planId, now);
  const pastYear = { startsOn: shiftDate(terms.today, { years: -1 }), endsOn: terms.today };
  const [
    history,
    accountContributions,
    beneficiaries,
    mandates,
    recentTransactions,
    funds,
    allocation,
    goals,
    deposits,
  ] = await Promise.all([
    loadHistory(transaction, { planId }, pastYear, SPARKLINE_POINT_COUNT),
    listAccountContributions(transaction, terms),
    listBeneficiaries(transaction, planId),
    terms.memberId === null ? [] : listMandates(transaction, terms.memberId),
    listTransactions(transaction, { planId, limit: RECENT_TRANSACTION_COUNT }),
    listGroupFunds(transaction, terms.groupNo),
    getAllocation(transaction, planId),
    listGoals(transaction, planId),
    getPlanDeposits(transaction, planId),
  ]);
  const withdrawalBlock = terms.withdrawalsAllowed
    ? await findWithdrawalBlock(transaction, planId, beneficiaries)
    : null;
  const canWithdraw = terms.withdrawalsAllowed && withdrawalBlock === null;

  const accounts = accountContributions.map((account) => {
    const holdings = history.holdings.filter(({ accountId }) => accountId === account.id);
    const balanceCents = sumCents(holdings.map(({ valueCents }) => valueCents));
    const availableCents = canWithdraw && isPersonalAccountType(account.type) ? balanceCents : 0;
    return { ...account, holdings, balanceCents, availableCents };
  });

  return {
    ...terms,
    ...deposits,
    completedEnrolmentSteps: terms.enrolled ? [] : (await getEnrolment(transaction, planId)).completedSteps,
    valuationDate: terms.today,
    balanceCents: history.closingBalanceCents,
    yearGrowthCents: history.growthCents,
    sparklineCents: history.valuations.map(({ balanceCents }) => balanceCents),
    accounts,
    recentTransactions,
    funds,
    allocation,
    goals,
    beneficiaries,
    mandate: mandates[0] ?? null,
    withdrawalBlock,
  };
}
