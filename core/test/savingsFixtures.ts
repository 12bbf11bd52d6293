import type { Mandate } from '../src/savings/mandate';
import type { SavingsAccount } from '../src/savings/savingsAccount';
import type { SavingsPlan } from '../src/savings/savingsPlan';

export function buildSavingsAccount(overrides: Partial<SavingsAccount> = {}): SavingsAccount {
  return {
    id: 'account',
    type: 'RRSP',
    balanceCents: 0,
    availableCents: 0,
    pendingContributionCents: 0,
    holdings: [],
    yearContributionCents: 0,
    hasYearLumpSum: false,
    contributionLimit: { year: 2027, limitCents: 3_539_000 },
    ...overrides,
  };
}

export function buildMandate(overrides: Partial<Mandate> = {}): Mandate {
  return {
    id: 'mandate',
    status: 'Active',
    activatesOn: '2026-01-11',
    bankAccount: { institution: '815', transit: '20030', accountLast4: '4821' },
    acceptedAt: '2026-01-01T17:00:00.000Z',
    ...overrides,
  };
}

/** Enrolled at 5% of a $72,000 salary, which earns the whole match. */
export function buildSavingsPlan(overrides: Partial<SavingsPlan> = {}): SavingsPlan {
  return {
    id: 'savingsPlan',
    groupNo: '77120',
    memberNo: '1042',
    groupName: 'Atelier Boréal',
    holderName: 'Camille Tremblay',
    province: 'QC',
    planProvince: 'QC',
    features: ['enrolment', 'contributions'],
    endsOn: null,
    enrolled: true,
    completedEnrolmentSteps: [],
    contributionRatePct: 5,
    annualSalaryCents: 7_200_000,
    paysPerYear: 26,
    matchFormula: { matchPct: 100, maxRatePct: 5 },
    payrollAccountType: 'RRSP',
    valuationDate: '2026-06-15',
    balanceCents: 0,
    yearGrowthCents: 0,
    sparklineCents: [],
    accounts: [buildSavingsAccount()],
    recentTransactions: [],
    funds: [],
    allocation: [],
    goals: [],
    beneficiaries: [],
    mandate: buildMandate(),
    withdrawalsAllowed: false,
    withdrawalBlock: null,
    depositAccount: null,
    pendingPayoutCents: 0,
    ...overrides,
  };
}
