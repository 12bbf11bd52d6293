import { getHomeEndpoint } from '@tandem/core';
import { act } from '@testing-library/react-native';
import { createSavingsMember } from './createTestMember';
import { fillField, pressButton, pressControl } from './interactions';
import { renderSignedInApp } from './renderApp';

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

export async function openSavings(member: SavingsMember) {
  const phone = await renderSignedInApp(member);
  await pressControl('tab', 'Savings');
  return phone;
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
