import { saveEnrolmentStepEndpoint } from '@tandem/core';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import { createFakePhone } from '../../dev/device/fakePhone';
import { createSavingsMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';
import {
  addBeneficiary,
  ADDRESS,
  chooseJuneFifteenth,
  fillAddress,
  fillGoal,
  getServerPlan,
  NOT_ENROLLED,
  openSavings,
} from '../savingsSteps';

async function submitPersonalInfo() {
  await pressButton(/Date of birth/);
  await pressButton('Earlier years');
  await chooseJuneFifteenth(2001);
  await fillField('Social insurance number', '046 454 286');
  await fillAddress();
  await pressButton('Continue');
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
    const plan = await getServerPlan(member);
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
    expect(await getServerPlan(member)).toMatchObject({ completedEnrolmentSteps: ['personalInfo'] });
  });
});
