import { getHomeEndpoint, listTransactionsEndpoint } from '@tandem/core';
import { act } from '@testing-library/react-native';
import { arrangeSavings, type SavingsArrangement } from '../dev/api/arrangeSavings';
import type { Credentials } from '../dev/api/createDevApi';
import { createSavingsMember, createTestMember } from './createTestMember';
import { fillField, pressButton, pressControl } from './interactions';
import { renderSignedInApp } from './renderApp';
import { testApi } from './testApi';

export type SavingsMember = Awaited<ReturnType<typeof createSavingsMember>>;

export const NOT_ENROLLED = { plan: { enrolledRatePct: null } };
export const NEXT_YEAR = new Date().getFullYear() + 1;
/** What `fillAddress` enters. */
export const ADDRESS = {
  street: '480 rue Fictive',
  unit: null,
  city: 'Québec',
  province: 'QC',
  postalCode: 'G1R4P5',
} as const;

export async function openSavings(member: Credentials) {
  const phone = await renderSignedInApp(member);
  await pressControl('tab', 'Savings');
  return phone;
}

/** Signs in a new member with one savings plan and opens the Savings tab. */
export async function openArrangedSavings(arrangement?: SavingsArrangement) {
  const member = await createTestMember();
  const savings = await arrangeSavings(testApi, member, arrangement);
  const phone = await openSavings(member);

  async function listTransactions(kind: 'Contribution' | 'Withdrawal') {
    const { transactions } = await member.callApi(listTransactionsEndpoint, { query: {} });
    return transactions.filter((transaction) => transaction.kind === kind);
  }
  return { ...savings, member, phone, listTransactions };
}

// Requests made while the app is mounted run in `act`, because the app keeps rendering during them.
export async function getServerPlan(member: SavingsMember) {
  return (await act(() => member.callApi(getHomeEndpoint, {}))).savingsPlans[0];
}

export async function chooseJuneFifteenth(year: number) {
  await pressButton(String(year));
  await pressButton('June');
  await pressButton(`June 15, ${year}`);
}

export async function fillAddress() {
  await fillField('Street address', '480 rue Fictive');
  await fillField('City', 'Québec');
  await fillField('Postal code', ' g1r 4p5');
}

export async function fillGoal() {
  await fillField('Goal name', 'First home');
  await fillField('Target amount', '$60,000');
  await pressButton(/Target date/);
  await chooseJuneFifteenth(NEXT_YEAR);
}

export async function addBeneficiary(name: string, relation: string, sharePct: string) {
  await pressButton('Add a beneficiary');
  await fillField('Full name', name);
  await pressControl('radio', relation);
  await fillField('Share', sharePct);
  await pressButton('Done');
}
