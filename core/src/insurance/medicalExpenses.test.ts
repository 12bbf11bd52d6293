import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildClaim, buildHsaClaim } from '../../test/insuranceFixtures';
import { findHighestExpensePeriod, listMedicalExpenses, type MedicalExpense } from './medicalExpenses';

function buildExpense(serviceDate: string, outOfPocketCents: number): MedicalExpense {
  const amounts = { billedCents: outOfPocketCents, reimbursedCents: 0, outOfPocketCents };
  return { patientId: null, providerName: 'Clinique Rivière', serviceDate, ...amounts };
}

function getDayOfYear(year: number, dayIndex: number) {
  return new Date(Date.UTC(year, 0, 1 + dayIndex)).toISOString().slice(0, 10);
}

/** Tries every end date of `year`. */
function searchHighestTotalCents(expenses: MedicalExpense[], year: number) {
  const endDates = Array.from({ length: 366 }, (_, dayIndex) => getDayOfYear(year, dayIndex));
  const totalsCents = endDates
    .filter((endsOn) => endsOn.startsWith(String(year)))
    .map((endsOn) =>
      expenses
        .filter(({ serviceDate }) => serviceDate > `${year - 1}${endsOn.slice(4)}` && serviceDate <= endsOn)
        .reduce((totalCents, expense) => totalCents + expense.outOfPocketCents, 0),
    );
  return Math.max(...totalsCents);
}

describe('listMedicalExpenses', () => {
  it('adds the payments of the plan, another plan and the HSA to one expense', () => {
    const claims = [
      buildClaim({ status: 'Paid', amountCents: 10_000, otherPlanPaidCents: 1000, paidCents: 7000 }),
      buildHsaClaim({ status: 'Paid', originalClaimId: 'claim', amountCents: 1500, paidCents: 1500 }),
    ];

    expect(listMedicalExpenses(claims)).toMatchObject([
      { billedCents: 10_000, reimbursedCents: 9500, outOfPocketCents: 500 },
    ]);
  });

  it('counts an expense that the plan does not cover', () => {
    const claim = buildClaim({ status: 'Rejected', rejectionReason: 'notCovered' });

    expect(listMedicalExpenses([claim])).toMatchObject([{ outOfPocketCents: 10_000 }]);
  });

  it('counts a rejected expense once when it was claimed again', () => {
    const claims = [
      buildClaim({ status: 'Rejected', rejectionReason: 'notCovered' }),
      buildHsaClaim({ status: 'Paid', paidCents: 10_000 }),
    ];

    expect(listMedicalExpenses(claims)).toMatchObject([{ outOfPocketCents: 0 }]);
  });

  it("counts the HSA's payment for a rejected expense that the plan paid later", () => {
    const claims = [
      buildClaim({ status: 'Rejected', rejectionReason: 'notCovered' }),
      buildHsaClaim({ status: 'Paid', originalClaimId: 'claim', amountCents: 4000, paidCents: 4000 }),
      buildClaim({ id: 'resubmission', status: 'Paid', paidCents: 6000 }),
    ];

    expect(listMedicalExpenses(claims)).toMatchObject([{ billedCents: 10_000, outOfPocketCents: 0 }]);
  });

  it('counts a separate expense apart from an identical rejected one', () => {
    const claims = [
      buildClaim({ status: 'Rejected', rejectionReason: 'notCovered' }),
      buildHsaClaim({ status: 'Paid', originalClaimId: 'claim', paidCents: 10_000 }),
      buildClaim({ id: 'secondVisit', status: 'Paid', paidCents: 8000, isSeparateExpense: true }),
    ];

    expect(listMedicalExpenses(claims)).toMatchObject([{ outOfPocketCents: 0 }, { outOfPocketCents: 2000 }]);
  });

  it.each([
    buildClaim({ status: 'InReview' }),
    buildClaim({ status: 'Withdrawn' }),
    buildClaim({ status: 'Rejected', rejectionReason: 'duplicate' }),
  ])('excludes a $status claim whose expense is not confirmed', (claim) => {
    expect(listMedicalExpenses([claim])).toEqual([]);
  });
});

describe('findHighestExpensePeriod', () => {
  it('starts in the previous year when that total is higher', () => {
    const expenses = [
      buildExpense('2025-11-03', 90_000),
      buildExpense('2026-02-10', 40_000),
      buildExpense('2026-12-01', 5000),
    ];

    expect(findHighestExpensePeriod(expenses, 2026)).toMatchObject({
      startsOn: '2025-02-11',
      endsOn: '2026-02-10',
      outOfPocketCents: 130_000,
    });
  });

  it('prefers the calendar year among equal periods', () => {
    expect(findHighestExpensePeriod([buildExpense('2026-02-10', 40_000)], 2026)).toMatchObject({
      startsOn: '2026-01-01',
      endsOn: '2026-12-31',
    });
  });

  it('matches a brute-force search', () => {
    const entries = fc.array(fc.tuple(fc.integer({ min: -400, max: 400 }), fc.nat(100_000)), { maxLength: 30 });

    fc.assert(
      fc.property(fc.integer({ min: 2023, max: 2026 }), entries, (year, dayAmounts) => {
        const expenses = dayAmounts.map(([dayIndex, amountCents]) =>
          buildExpense(getDayOfYear(year, dayIndex), amountCents),
        );

        expect(findHighestExpensePeriod(expenses, year).outOfPocketCents).toBe(searchHighestTotalCents(expenses, year));
      }),
      { seed: 2027, numRuns: 300 },
    );
  });
});
