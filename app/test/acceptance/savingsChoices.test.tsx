import { getAddressEndpoint, saveBeneficiariesEndpoint, saveGoalEndpoint, type Beneficiary } from '@tandem/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { arrangeSavings } from '../../dev/api/arrangeSavings';
import { createSavingsMember, createTestMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderSignedInApp } from '../renderApp';
import {
  addBeneficiary,
  ADDRESS,
  fillAddress,
  fillGoal,
  getServerPlan,
  NEXT_YEAR,
  NOT_ENROLLED,
  openSavings,
  type SavingsMember,
} from '../savingsSteps';
import { testApi } from '../testApi';

const NOOR: Beneficiary = {
  id: crypto.randomUUID(),
  name: 'Noor Haddad',
  relation: 'marriedSpouse',
  sharePct: 100,
  revocable: false,
};

function saveGoal(member: SavingsMember, targetCents: number) {
  return member.callApi(saveGoalEndpoint, {
    params: { planId: member.planId, goalId: crypto.randomUUID() },
    body: { name: 'Cottage', targetCents, targetDate: `${NEXT_YEAR + 9}-06-15` },
  });
}

describe('beneficiaries', () => {
  it('acceptance check 9: shares of 60% and 30% are rejected', async () => {
    const member = await createSavingsMember();
    await openSavings(member);
    await pressButton(/Beneficiaries/);
    await addBeneficiary('Noor Haddad', 'Common-law', '60');
    await addBeneficiary('Léo Tremblay', 'Child', '30');

    await pressButton('Save');

    expect(await screen.findByText('Shares must total 100%.')).toBeOnTheScreen();
    expect(await getServerPlan(member)).toMatchObject({ beneficiaries: [] });
  });

  it('refuses a share of 2.5%', async () => {
    await openSavings(await createSavingsMember());
    await pressButton(/Beneficiaries/);

    await addBeneficiary('Léo Tremblay', 'Child', '2.5');

    expect(await screen.findByText('Enter a whole percent from 1 to 100.')).toBeOnTheScreen();
  });

  it('saves a married spouse in Quebec as irrevocable, after a confirmation', async () => {
    const member = await createSavingsMember();
    await openSavings(member);
    await pressButton(/Beneficiaries/);
    await addBeneficiary('Noor Haddad', 'Married spouse', '100');

    await pressButton('Save');
    await pressButton('Save as irrevocable');

    await screen.findByText('Changes saved');
    expect(await getServerPlan(member)).toMatchObject({ beneficiaries: [{ name: 'Noor Haddad', isLocked: true }] });
  });

  it('keeps a queued list with its reason when the server refuses it', async () => {
    const member = await createSavingsMember();
    const phone = await openSavings(member);
    await changeDevice(() => phone.controls.setOnline(false));
    await pressButton(/Beneficiaries/);
    await addBeneficiary('Léo Tremblay', 'Child', '100');
    await pressButton('Save');
    await screen.findByText(/Saved on this phone/);
    await act(() =>
      member.callApi(saveBeneficiariesEndpoint, { params: { planId: member.planId }, body: { beneficiaries: [NOOR] } }),
    );

    await changeDevice(() => phone.controls.setOnline(true));
    await pressButton('Not sent');

    expect(await screen.findByText(/Your irrevocable beneficiary must consent first/)).toBeOnTheScreen();
    expect(screen.getByText('Léo Tremblay')).toBeOnTheScreen();
  });
});

describe('investments', () => {
  it('disables Save and shows the remainder when the allocation totals 90%', async () => {
    await openSavings(await createSavingsMember());
    await pressButton(/Investments/);

    await fillField('Balanced 2050', '90');

    expect(screen.getByText('10% to go')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('moves the current balance to the new allocation on request', async () => {
    const member = await createSavingsMember({ balanceCents: 100_000 });
    await openSavings(member);
    await pressButton(/Investments/);
    await fillField('Balanced 2050', '70');
    await fillField('Canadian Bond', '30');

    await pressButton('Save');
    await pressButton('Move my balance too');

    await screen.findByText('Changes saved');
    const holdings = (await getServerPlan(member))?.accounts.flatMap((account) => account.holdings);
    expect(holdings?.map(({ valueCents }) => valueCents).sort()).toEqual([30_000, 70_000]);
  });
});

describe('goals', () => {
  it('shows a goal added offline as waiting, and sends it on reconnection', async () => {
    const member = await createSavingsMember();
    const phone = await openSavings(member);
    await changeDevice(() => phone.controls.setOnline(false));
    await pressButton(/What are you saving for/);
    await fillGoal();
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'First home' })).toHaveTextContent(/Waiting/);

    await changeDevice(() => phone.controls.setOnline(true));

    await waitFor(() => expect(screen.queryByText('Waiting')).toBeNull());
    expect(await getServerPlan(member)).toMatchObject({ goals: [{ name: 'First home', targetCents: 6_000_000 }] });
  });

  it('deletes a goal after a confirmation', async () => {
    const member = await createSavingsMember();
    await saveGoal(member, 100_000);
    await openSavings(member);
    await pressButton(/Cottage/);
    await pressButton('Edit Cottage');

    await pressButton('Delete this goal');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Add a goal' })).toBeOnTheScreen();
    expect(await getServerPlan(member)).toMatchObject({ goals: [] });
  });

  it('puts a goal that is behind on track with the suggested rate', async () => {
    const member = await createSavingsMember();
    await saveGoal(member, 12_000_000);
    await openSavings(member);
    await pressButton('Behind');

    await pressButton(/See it at [\d.]+% of pay/);
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(await screen.findByText('On track')).toBeOnTheScreen();
  });
});

describe('the Savings tab', () => {
  it('keeps the selected plan after a visit to another tab', async () => {
    const member = await createSavingsMember();
    await arrangeSavings(testApi, member, { group: { groupName: 'Transport Laurentien' } });
    await openSavings(member);
    await pressControl('radio', 'Transport Laurentien');
    await pressControl('tab', 'More');

    await pressControl('tab', 'Savings');

    expect(screen.getByRole('radio', { name: 'Transport Laurentien' })).toBeChecked();
  });

  it('leads from a failed contribution to a new one of the same amount', async () => {
    const member = await createTestMember();
    const { contribute, sendPaymentEvent } = await arrangeSavings(testApi, member, { mandateStatus: 'Active' });
    await sendPaymentEvent(await contribute(7500), 'failed');
    await openSavings(member);

    await pressButton('Failed');
    await pressButton('Contribute again');

    expect(await screen.findByRole('button', { name: 'Contribute $75' })).toBeEnabled();
  });

  it('leads from the match banner to the rate that earns the whole match', async () => {
    await openSavings(await createSavingsMember());

    await pressButton(/Going from 4% to 5% gets you \$720 more a year/);

    expect(await screen.findByLabelText('Percent of pay')).toHaveDisplayValue('5');
  });

  it('has no entry point for goals, investments or beneficiaries when the plan lacks them', async () => {
    await openSavings(await createSavingsMember({ group: { features: [{ feature: 'contributions' }] } }));

    expect(await screen.findByText('Contribution rate')).toBeOnTheScreen();
    expect(screen.queryByText(/Goals|Investments|Beneficiaries/)).toBeNull();
  });

  it('has no entry point for enrolment when the plan lacks it', async () => {
    await openSavings(await createSavingsMember({ ...NOT_ENROLLED, group: { features: [{ feature: 'goals' }] } }));

    expect(await screen.findByText('You’re not enrolled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enrol now' })).toBeNull();
  });
});

describe('address', () => {
  it('saves the address from More', async () => {
    const member = await createSavingsMember();
    await renderSignedInApp(member);
    await pressControl('tab', 'More');
    await pressButton(/Address/);
    await fillAddress();

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: '480 rue Fictive' })).toBeOnTheScreen();
    expect(await act(() => member.callApi(getAddressEndpoint, {}))).toEqual({ address: ADDRESS });
  });
});
