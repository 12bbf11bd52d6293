import type { Benefit } from '../src/insurance/benefits';
import type { ClaimSummary } from '../src/insurance/claim';
import type { InsurancePlan } from '../src/insurance/insurancePlan';

export function buildBenefit(overrides: Partial<Benefit> = {}): Benefit {
  return {
    code: 'physiotherapy',
    coveragePct: 80,
    eligibleLimitCents: null,
    deductibleCents: 0,
    maximumCents: 50_000,
    periodMonths: 12,
    requiresReferral: false,
    ...overrides,
  };
}

/** A Submitted $100 physiotherapy claim for the holder. */
export function buildClaim(overrides: Partial<ClaimSummary> = {}): ClaimSummary {
  return {
    id: 'claim',
    planId: 'plan',
    type: 'health',
    benefitCode: 'physiotherapy',
    patientId: null,
    serviceDate: '2026-06-15',
    providerName: 'Clinique Rivière',
    amountCents: 10_000,
    otherPlanPaidCents: 0,
    paidCents: null,
    deductibleCents: 0,
    status: 'Submitted',
    rejectionReason: null,
    source: 'member',
    originalClaimId: null,
    shouldClaimRemainder: false,
    isSeparateExpense: false,
    hasOpenDocumentRequest: false,
    submittedAt: '2026-06-15T16:00:00.000Z',
    ...overrides,
  };
}

export function buildHsaClaim(overrides: Partial<ClaimSummary> = {}): ClaimSummary {
  return buildClaim({ id: 'hsaClaim', type: 'hsa', benefitCode: null, ...overrides });
}

/** Calendar benefit years, 90 run-out days and a $500 HSA. */
export function buildInsurancePlan(overrides: Partial<InsurancePlan> = {}): InsurancePlan {
  return {
    id: 'plan',
    contractNo: '482915',
    certificateNo: 'CT204417',
    groupName: 'Atelier Boréal',
    holderFirstName: 'Camille',
    holderName: 'Camille Tremblay',
    province: 'QC',
    features: ['health', 'hsa'],
    startsOn: '2020-01-01',
    endsOn: null,
    benefitYearStartsOn: '2020-01-01',
    runOutDays: 90,
    card: null,
    dependants: [],
    benefits: [buildBenefit()],
    hsaAllotments: [{ startsOn: '2020-01-01', allotmentCents: 50_000 }],
    claims: [],
    depositAccount: null,
    pendingPayoutCents: 0,
    ...overrides,
  };
}
