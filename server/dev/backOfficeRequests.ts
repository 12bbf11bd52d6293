import type { EndpointInput } from '@tandem/core';
import type {
  saveFundEndpoint,
  saveInsuranceContractEndpoint,
  saveInsurancePlanEndpoint,
  saveSavingsGroupEndpoint,
  saveSavingsPlanEndpoint,
} from '@tandem/core/back-office';
import { FUNDS, type FundName } from './funds';

// The app's tests import this module, so it imports no server code.

export type InsuranceContractRequest = EndpointInput<typeof saveInsuranceContractEndpoint>;
export type InsurancePlanRequest = EndpointInput<typeof saveInsurancePlanEndpoint>;
export type FundRequest = EndpointInput<typeof saveFundEndpoint>;
export type SavingsGroupRequest = EndpointInput<typeof saveSavingsGroupEndpoint>;
export type SavingsPlanRequest = EndpointInput<typeof saveSavingsPlanEndpoint>;

const HOLDER = {
  holderFirstName: 'Camille',
  holderLastName: 'Tremblay',
  province: 'QC',
  startsOn: '2020-01-01',
} as const;

function generateTenDigitNumber(): string {
  return String(Math.floor(Math.random() * 1e10)).padStart(10, '0');
}

/** A contract with a unique number and every feature, whose plans link by their numbers alone. */
export function buildInsuranceContractRequest(
  overrides: Partial<InsuranceContractRequest['body']> = {},
): InsuranceContractRequest {
  return {
    params: { contractNo: generateTenDigitNumber() },
    body: {
      groupName: 'Atelier Boréal',
      benefitYearStartsOn: '2020-01-01',
      runOutDays: 90,
      drugCarrierCode: '12',
      dentalCarrierCode: '610045',
      allowsLinkByNumbersOnly: true,
      features: [
        { feature: 'health' },
        { feature: 'dental' },
        { feature: 'vision' },
        { feature: 'hsa' },
        { feature: 'card' },
        { feature: 'providerSearch' },
        { feature: 'directDeposit' },
      ],
      benefits: [
        { code: 'physiotherapy', coveragePct: 80, eligibleLimitCents: 9000, maximumCents: 75_000 },
        { code: 'massage', coveragePct: 80, eligibleLimitCents: 10_000, maximumCents: 50_000, requiresReferral: true },
        { code: 'psychology', coveragePct: 80, maximumCents: 150_000 },
        { code: 'prescriptionDrugs', coveragePct: 80, deductibleCents: 2500 },
        { code: 'basicDental', coveragePct: 90, maximumCents: 150_000 },
        { code: 'glasses', coveragePct: 100, maximumCents: 25_000, periodMonths: 24 },
      ],
      ...overrides,
    },
  };
}

/** A plan with a unique certificate number, a spouse, a child and a $500 HSA. */
export function buildInsurancePlanRequest(
  contractNo: string,
  overrides: Partial<InsurancePlanRequest['body']> = {},
): InsurancePlanRequest {
  const { startsOn } = HOLDER;
  return {
    params: { contractNo, certificateNo: `CT${generateTenDigitNumber()}` },
    body: {
      ...HOLDER,
      dependants: [
        {
          dependantNo: 1,
          firstName: 'Noor',
          lastName: 'Haddad',
          birthDate: '1988-06-14',
          relation: 'spouse',
          startsOn,
        },
        {
          dependantNo: 2,
          firstName: 'Léo',
          lastName: 'Tremblay',
          birthDate: '2017-09-03',
          relation: 'child',
          startsOn,
        },
      ],
      hsaAllotments: [{ startsOn, allotmentCents: 50_000 }],
      ...overrides,
    },
  };
}

/** A fund with a unique id that starts with `name`. */
export function buildFundRequest(name: FundName): FundRequest {
  return { params: { fundId: `${name.toUpperCase()}-${generateTenDigitNumber()}` }, body: FUNDS[name] };
}

/** A group with a unique number, every feature and a full match up to 5%, whose plans link by their numbers alone. */
export function buildSavingsGroupRequest(
  funds: Pick<SavingsGroupRequest['body'], 'fundIds' | 'defaultFundId'>,
  overrides: Partial<SavingsGroupRequest['body']> = {},
): SavingsGroupRequest {
  return {
    params: { groupNo: generateTenDigitNumber() },
    body: {
      groupName: 'Atelier Boréal',
      allowsLinkByNumbersOnly: true,
      features: [
        { feature: 'enrolment' },
        { feature: 'contributions' },
        { feature: 'withdrawals' },
        { feature: 'goals' },
        { feature: 'beneficiaries' },
        { feature: 'investments' },
        { feature: 'statements' },
      ],
      matchFormula: { matchPct: 100, maxRatePct: 5 },
      payrollAccountType: 'RRSP',
      ...funds,
      ...overrides,
    },
  };
}

/** A plan with an RRSP and a TFSA that allows withdrawals, enrolled at 4% of $72,000. */
export function buildSavingsPlanRequest(
  groupNo: string,
  overrides: Partial<SavingsPlanRequest['body']> = {},
): SavingsPlanRequest {
  return {
    params: { groupNo, memberNo: generateTenDigitNumber() },
    body: {
      ...HOLDER,
      accountTypes: ['RRSP', 'TFSA'],
      annualSalaryCents: 7_200_000,
      paysPerYear: 26,
      withdrawalsAllowed: true,
      enrolledRatePct: 4,
      ...overrides,
    },
  };
}

/** A row with a unique `externalId`, for a payroll, fee or distribution batch. */
export function buildTransactionRow(
  { groupNo, memberNo }: SavingsPlanRequest['params'],
  amountCents: number,
): SavingsPlanRequest['params'] & { externalId: string; amountCents: number } {
  return { externalId: generateTenDigitNumber() + generateTenDigitNumber(), groupNo, memberNo, amountCents };
}
