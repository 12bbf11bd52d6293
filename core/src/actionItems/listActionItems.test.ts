import { describe, expect, it } from 'vitest';
import { buildClaim, buildHsaClaim, buildInsurancePlan } from '../../test/insuranceFixtures';
import { buildMandate, buildSavingsAccount, buildSavingsPlan } from '../../test/savingsFixtures';
import type { ActionItem } from './ActionItem';
import { listActionItems, type ActionItemSources } from './listActionItems';

const PAID_CLAIM = buildClaim({ status: 'Paid', amountCents: 10_000, paidCents: 8000 });
const DEPOSIT_ACCOUNT = { institution: '815', transit: '20030', accountLast4: '4821', updatedAt: '2026-01-01' };

function listItems(today: string, sources: Partial<ActionItemSources>) {
  const emptySources = { insurancePlans: [], savingsPlans: [], draftItems: [], dismissedIds: [] };
  return listActionItems({ ...emptySources, mandateNoticeDays: 10, ...sources }, new Date(`${today}T17:00:00Z`));
}

function listInsuranceItems(kind: ActionItem['kind'], today: string, plan: Parameters<typeof buildInsurancePlan>[0]) {
  return listItems(today, { insurancePlans: [buildInsurancePlan(plan)] }).filter((item) => item.kind === kind);
}

function listSavingsItems(kind: ActionItem['kind'], today: string, plan: Parameters<typeof buildSavingsPlan>[0]) {
  return listItems(today, { savingsPlans: [buildSavingsPlan(plan)] }).filter((item) => item.kind === kind);
}

describe('HSA remainder', () => {
  it('appears for a paid claim with an unpaid part', () => {
    expect(listInsuranceItems('hsaRemainder', '2026-07-01', { claims: [PAID_CLAIM] })).toMatchObject([
      { claimId: 'claim', amountCents: 2000, deadline: '2027-03-31' },
    ]);
  });

  it('disappears once the remainder is claimed', () => {
    const claims = [PAID_CLAIM, buildHsaClaim({ originalClaimId: 'claim', amountCents: 2000 })];

    expect(listInsuranceItems('hsaRemainder', '2026-07-01', { claims })).toEqual([]);
  });

  it('offers the next remainder when one is dismissed', () => {
    const claims = [PAID_CLAIM, { ...PAID_CLAIM, id: 'smallerClaim', paidCents: 9000 }];

    const items = listItems('2026-07-01', {
      insurancePlans: [buildInsurancePlan({ claims })],
      dismissedIds: ['hsaRemainder/claim'],
    });

    expect(items).toMatchObject([{ claimId: 'smallerClaim', amountCents: 1000 }]);
  });
});

describe('expiring HSA credit', () => {
  it('appears 90 days before the year ends', () => {
    expect(listInsuranceItems('hsaExpiring', '2026-10-02', {})).toMatchObject([
      { amountCents: 50_000, deadline: '2026-12-31' },
    ]);
  });

  it('is absent 91 days before the year ends', () => {
    expect(listInsuranceItems('hsaExpiring', '2026-10-01', {})).toEqual([]);
  });

  it('disappears once the credit is used', () => {
    expect(
      listInsuranceItems('hsaExpiring', '2026-12-01', { claims: [buildHsaClaim({ amountCents: 50_000 })] }),
    ).toEqual([]);
  });

  it("appears for last year's credit during the run-out", () => {
    expect(listInsuranceItems('hsaRunOutEnding', '2027-01-10', {})).toMatchObject([
      { amountCents: 50_000, deadline: '2027-03-31' },
    ]);
  });

  it('disappears after the run-out', () => {
    expect(listInsuranceItems('hsaRunOutEnding', '2027-04-01', {})).toEqual([]);
  });

  it('excludes the credit that the listed remainder would use', () => {
    expect(listInsuranceItems('hsaExpiring', '2026-12-01', { claims: [PAID_CLAIM] })).toMatchObject([
      { amountCents: 48_000 },
    ]);
  });
});

describe('expiring benefit', () => {
  it('appears within 90 days of its renewal for a person who claims it', () => {
    expect(listInsuranceItems('benefitExpiring', '2026-12-01', { claims: [PAID_CLAIM] })).toMatchObject([
      { benefitCode: 'physiotherapy', patientId: null, amountCents: 42_000, deadline: '2026-12-31' },
    ]);
  });

  it('disappears when the benefit renews', () => {
    expect(listInsuranceItems('benefitExpiring', '2027-01-01', { claims: [PAID_CLAIM] })).toEqual([]);
  });

  it('is absent for a benefit that nobody claims', () => {
    expect(listInsuranceItems('benefitExpiring', '2026-12-01', {})).toEqual([]);
  });
});

describe('requested documents', () => {
  it('appears while a request is open', () => {
    const claims = [buildClaim({ status: 'InReview', hasOpenDocumentRequest: true })];

    expect(listInsuranceItems('documentsRequested', '2026-07-01', { claims })).toMatchObject([
      { claimId: 'claim', amountCents: 10_000, isRequired: true },
    ]);
  });

  it('disappears once the request is answered', () => {
    const claims = [buildClaim({ status: 'InReview', hasOpenDocumentRequest: false })];

    expect(listInsuranceItems('documentsRequested', '2026-07-01', { claims })).toEqual([]);
  });
});

describe('missing deposit account', () => {
  it('appears while a payout waits for an account', () => {
    const items = listInsuranceItems('depositAccountMissing', '2026-07-01', {
      features: ['directDeposit'],
      pendingPayoutCents: 7200,
    });

    expect(items).toMatchObject([{ amountCents: 7200, isRequired: true }]);
  });

  it('disappears once an account is saved', () => {
    const items = listInsuranceItems('depositAccountMissing', '2026-07-01', {
      features: ['directDeposit'],
      pendingPayoutCents: 7200,
      depositAccount: DEPOSIT_ACCOUNT,
    });

    expect(items).toEqual([]);
  });
});

describe('unclaimed match', () => {
  it('appears below the matched rate', () => {
    expect(listSavingsItems('unclaimedMatch', '2026-07-01', { contributionRatePct: 4 })).toMatchObject([
      { ratePct: 5, amountCents: 72_000 },
    ]);
  });

  it('disappears at the matched rate', () => {
    expect(listSavingsItems('unclaimedMatch', '2026-07-01', { contributionRatePct: 5 })).toEqual([]);
  });
});

describe('unfinished enrolment', () => {
  it('appears alone, with the whole match as its value', () => {
    const plan = buildSavingsPlan({ enrolled: false, contributionRatePct: 0 });

    expect(listItems('2027-01-10', { savingsPlans: [plan] })).toMatchObject([
      { kind: 'unfinishedEnrolment', amountCents: 360_000 },
    ]);
  });

  it('disappears once enrolled', () => {
    expect(listSavingsItems('unfinishedEnrolment', '2026-07-01', { enrolled: true })).toEqual([]);
  });
});

describe('RRSP deadline', () => {
  it('appears during the first 60 days, with the room that payroll leaves', () => {
    expect(listSavingsItems('rrspDeadline', '2027-03-01', {})).toMatchObject([
      { taxYear: 2026, deadline: '2027-03-01', amountCents: 576_000 },
    ]);
  });

  it('disappears after the deadline', () => {
    expect(listSavingsItems('rrspDeadline', '2027-03-02', {})).toEqual([]);
  });

  it('disappears after a lump sum', () => {
    expect(
      listSavingsItems('rrspDeadline', '2027-01-10', { accounts: [buildSavingsAccount({ hasYearLumpSum: true })] }),
    ).toEqual([]);
  });

  it("is earlier by a first mandate's notice period", () => {
    expect(listSavingsItems('rrspDeadline', '2027-01-10', { mandate: null })).toMatchObject([
      { deadline: '2027-02-19' },
    ]);
  });

  it.each([
    ['there is no time left for a first mandate', null],
    ['the mandate activates too late', buildMandate({ status: 'PendingSubmission', activatesOn: '2027-03-02' })],
  ])('disappears when %s', (_reason, mandate) => {
    expect(listSavingsItems('rrspDeadline', '2027-02-20', { mandate })).toEqual([]);
  });

  it('appears once for a member with two plans', () => {
    const savingsPlans = [buildSavingsPlan(), buildSavingsPlan({ id: 'otherPlan' })];

    expect(listItems('2027-01-10', { savingsPlans })).toHaveLength(1);
  });
});

describe('the list', () => {
  it('has nothing for features that the plans lack', () => {
    const insurancePlan = buildInsurancePlan({
      features: [],
      benefits: [],
      claims: [PAID_CLAIM],
      pendingPayoutCents: 7200,
    });
    const savingsPlans = [buildSavingsPlan({ features: [] }), buildSavingsPlan({ features: [], enrolled: false })];

    expect(listItems('2027-01-10', { insurancePlans: [insurancePlan], savingsPlans })).toEqual([]);
  });

  it('has nothing for a savings plan that has ended', () => {
    const plan = buildSavingsPlan({ contributionRatePct: 0, endsOn: '2026-12-31' });

    expect(listItems('2027-01-10', { savingsPlans: [plan] })).toEqual([]);
  });

  it('orders blocked payments first, then by deadline, then by amount', () => {
    const claims = [PAID_CLAIM, buildClaim({ id: 'openClaim', status: 'InReview', hasOpenDocumentRequest: true })];

    const items = listItems('2026-12-01', {
      insurancePlans: [buildInsurancePlan({ claims })],
      savingsPlans: [buildSavingsPlan({ contributionRatePct: 4 })],
    });

    expect(items.map(({ kind }) => kind)).toEqual([
      'documentsRequested',
      'hsaExpiring',
      'benefitExpiring',
      'hsaRemainder',
      'unclaimedMatch',
    ]);
  });
});
