import {
  getAddressEndpoint,
  getHomeEndpoint,
  saveBeneficiariesEndpoint,
  saveEnrolmentStepEndpoint,
  saveGoalEndpoint,
  type Beneficiary,
} from '@tandem/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import { createFakePhone } from '../../dev/device/fakePhone';
import { createSavingsMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';

type Member = Awaited<ReturnType<typeof createSavingsMember>>;

const NOT_ENROLLED = { plan: { enrolledRatePct: null } };
const NEXT_YEAR = new Date().getFullYear() + 1;
const ADDRESS = {
  street: '480 rue Fictive',
  unit: null,
  city: 'Québec',
  province: 'QC',
  postalCode: 'G1R4P5',
} as const;
const NOOR: Beneficiary = {
  id: crypto.randomUUID(),
  name: 'Noor Haddad',
  relation: 'marriedSpouse',
  sharePct: 100,
  revocable: false,
};

async function openSavings(member: Member) {
  const phone = await renderSignedInApp(member);
  await pressControl('tab', 'Savings');
  return phone;
}

// Requests made while the app is mounted run in `act`, because the app keeps rendering during them.
async function getPlan(member: Member) {
  return (await act(() => member.callApi(getHomeEndpoint, {}))).savingsPlans[0];
}

function saveGoal(member: Member, targetCents: number) {
  return member.callApi(saveGoalEndpoint, {
    params: { planId: member.planId, goalId: crypto.randomUUID() },
    body: { name: 'Cottage', targetCents, targetDate: `${NEXT_YEAR + 9}-06-15` },
  });
}

async function chooseJuneFifteenth(year: number) {
  await pressButton(String(year));
  await pressButton('June');
  await pressButton(`June 15, ${year}`);
}

async function fillAddress() {
  await fillField('Street address', '480 rue Fictive');
  await fillField('City', 'Québec');
  await fillField('Postal code', ' g1r 4p5');
}

async function submitPersonalInfo() {
  await pressButton(/Date of birth/);
  await pressButton('Earlier years');
  await chooseJuneFifteenth(2001);
  await fillField('Social insurance number', '046 454 286');
  await fillAddress();
  await pressButton('Continue');
}

async function fillGoal() {
  await fillField('Goal name', 'First home');
  await fillField('Target amount', '$60,000');
  await pressButton(/Target date/);
  await chooseJuneFifteenth(NEXT_YEAR);
}

async function addBeneficiary(name: string, relation: string, sharePct: string) {
  await pressButton('Add a beneficiary');
  await fillField('Full name', name);
  await pressControl('radio', relation);
  await fillField('Share', sharePct);
  await pressButton('Done');
}

describe('enrolment', () => {
  async function resumeAtGoal() {
    const member = await createSavingsMember(NOT_ENROLLED);
    const personalInfo = { legalName: 'Camille Tremblay', birthDate: '1989-06-15', address: ADDRESS, sin: '046454286' };
    await member.callApi(saveEnrolmentStepEndpoint, {
      params: { planId: member.planId },
      body: { step: 'personalInfo', personalInfo },
    });
    const phone = await openSavings(member);
    await pressButton('Continue enrolling');
    await screen.findByText('Set a savings goal');
    return { member, phone };
  }

  it('enrols the member with the answers of the six steps', async () => {
    const member = await createSavingsMember(NOT_ENROLLED);
    await openSavings(member);
    await pressButton('Enrol now');
    await submitPersonalInfo();
    await fillGoal();
    await pressButton('Continue');
    await addBeneficiary('Léo Tremblay', 'Child', '100');
    await pressButton('Continue');
    await pressControl('radio', 'In 5 to 9 years');
    await pressControl('radio', 'Wait for them to recover');
    await pressControl('radio', 'Some growth, with small dips');
    await pressControl('radio', 'A little');
    await pressButton('Continue');
    await fillField('Percent of pay', '6');
    await pressButton('Continue');

    await pressButton('Confirm and enrol');

    expect(await screen.findByText('You’re enrolled')).toBeOnTheScreen();
    const plan = await getPlan(member);
    expect(plan).toMatchObject({
      enrolled: true,
      contributionRatePct: 6,
      goals: [{ name: 'First home', targetCents: 6_000_000 }],
      beneficiaries: [{ name: 'Léo Tremblay', sharePct: 100 }],
    });
    expect(plan?.allocation.map(({ pct }) => pct).sort()).toEqual([25, 25, 50]);
  });

  it('resumes at the first unsaved step after a restart', async () => {
    const { phone } = await resumeAtGoal();
    await pressButton('Skip for now');
    await screen.findByText('Step 3 of 6');

    await restartSignedInApp(phone);
    await pressControl('tab', 'Savings');
    await pressButton('Continue enrolling');

    expect(await screen.findByText('Name your beneficiaries')).toBeOnTheScreen();
  });

  it('keeps the input of a step after going back', async () => {
    await resumeAtGoal();
    await fillField('Goal name', 'First home');

    await pressButton('Back');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Goal name')).toHaveDisplayValue('First home');
  });

  it('stores no social insurance number on the phone', async () => {
    const phoneState = createFakePhone();
    await renderSignedInApp(await createSavingsMember(NOT_ENROLLED), createFakeDevice(phoneState));
    await pressControl('tab', 'Savings');
    await pressButton('Enrol now');

    await submitPersonalInfo();

    await screen.findByText('Step 2 of 6');
    expect(JSON.stringify(phoneState.getState())).not.toMatch(/046 ?454 ?286|sinLast3/);
  });

  it('says that a step needs a connection, and does not queue it', async () => {
    const { member, phone } = await resumeAtGoal();
    await changeDevice(() => phone.controls.setOnline(false));

    await pressButton('Skip for now');

    expect(await screen.findByText(/Enrolling needs a connection\. The steps/)).toBeOnTheScreen();
    expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
    expect(await getPlan(member)).toMatchObject({ completedEnrolmentSteps: ['personalInfo'] });
  });
});

describe('beneficiaries', () => {
  it('acceptance check 9: shares of 60% and 30% are rejected', async () => {
    const member = await createSavingsMember();
    await openSavings(member);
    await pressButton(/Beneficiaries/);
    await addBeneficiary('Noor Haddad', 'Common-law', '60');
    await addBeneficiary('Léo Tremblay', 'Child', '30');

    await pressButton('Save');

    expect(await screen.findByText('Shares must total 100%.')).toBeOnTheScreen();
    expect(await getPlan(member)).toMatchObject({ beneficiaries: [] });
  });

  it('saves a married spouse in Quebec as irrevocable, after a confirmation', async () => {
    const member = await createSavingsMember();
    await openSavings(member);
    await pressButton(/Beneficiaries/);
    await addBeneficiary('Noor Haddad', 'Married spouse', '100');

    await pressButton('Save');
    await pressButton('Save as irrevocable');

    await screen.findByText('Changes saved');
    expect(await getPlan(member)).toMatchObject({ beneficiaries: [{ name: 'Noor Haddad', isLocked: true }] });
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
    const holdings = (await getPlan(member))?.accounts.flatMap((account) => account.holdings);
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
    expect(await getPlan(member)).toMatchObject({ goals: [{ name: 'First home', targetCents: 6_000_000 }] });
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
    expect(await getPlan(member)).toMatchObject({ goals: [] });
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
