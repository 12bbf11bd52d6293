import { screen, waitFor } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { createInsurancePlan, createSavingsPlan } from '../../dev/api/createPlans';
import { buildCredentials, createInsuredMember, createTestMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl, pullToRefresh } from '../interactions';
import { renderApp, renderSignedInApp, restartSignedInApp } from '../renderApp';
import { testApi } from '../testApi';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

function formatToday() {
  return DateTime.now().toLocaleString(DateTime.DATE_MED, { locale: 'en-CA' });
}

async function submitInsuranceNumbers(numbers: { contractNo: string; certificateNo: string }) {
  await pressButton(/Contract and certificate numbers/);
  await fillField('Contract number', numbers.contractNo);
  await fillField('Certificate number', numbers.certificateNo);
  await pressButton('Link this plan');
}

describe('terms', () => {
  it('acceptance check 1: the terms gate Sign-up on a fresh install', async () => {
    await renderApp();
    expect(await screen.findByText('Terms of use')).toBeOnTheScreen();

    await pressButton('Decline');
    expect(screen.getByText('You declined the terms')).toBeOnTheScreen();
    expect(screen.queryByText('Create your account')).toBeNull();

    await pressButton('Review the terms');
    await pressButton('Accept');
    expect(await screen.findByText('Create your account')).toBeOnTheScreen();
  });

  it('offers the terms in French', async () => {
    await renderApp();

    await pressButton('Français');

    expect(await screen.findByText('Conditions d’utilisation')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  async function submitSignUp({ email, password }: { email: string; password: string }) {
    await renderApp();
    await pressButton('Accept');
    await fillField('Email', email);
    await fillField('Password', password);
    await pressButton('Create account');
  }

  it('opens Link Plan after the emailed code', async () => {
    const credentials = buildCredentials();
    await submitSignUp(credentials);
    await screen.findByText('Check your email');

    await fillField('Verification code', await testApi.getLatestCode(credentials.email));

    expect(await screen.findByLabelText('Contract number')).toBeOnTheScreen();
  });

  it("shows the server's refusal of a common password by its field", async () => {
    await submitSignUp({ ...buildCredentials(), password: 'qwertyuiop123' });

    expect(await screen.findByText('This password is too common. Choose another.')).toBeOnTheScreen();
  });
});

describe('linking', () => {
  it('acceptance check 2: Home without plans asks for the first one', async () => {
    await renderSignedInApp(await createTestMember());

    expect(screen.getByText('Link your first plan.')).toBeOnTheScreen();
  });

  it('acceptance check 3: a valid contract and certificate put the plan on Home', async () => {
    const numbers = await createInsurancePlan(testApi);
    await renderSignedInApp(await createTestMember());

    await submitInsuranceNumbers(numbers);

    expect(await screen.findByRole('button', { name: /Group insurance/ })).toBeOnTheScreen();
  });

  it('puts a savings plan on Home', async () => {
    const numbers = await createSavingsPlan(testApi);
    await renderSignedInApp(await createTestMember());

    await pressButton(/Group and member numbers/);
    await fillField('Group number', numbers.groupNo);
    await fillField('Member or employee number', numbers.memberNo);
    await pressButton('Link this plan');

    expect(await screen.findByRole('button', { name: /Retirement savings/ })).toBeOnTheScreen();
  });

  it('explains numbers that match no plan', async () => {
    await renderSignedInApp(await createTestMember());

    await submitInsuranceNumbers({ contractNo: '000001', certificateNo: 'UNKNOWN1' });

    expect(await screen.findByText("We couldn't find a plan with these numbers.")).toBeOnTheScreen();
  });

  it("explains another member's plan as already linked", async () => {
    const holder = await createInsuredMember();
    await renderSignedInApp(await createTestMember());

    await submitInsuranceNumbers(holder.numbers);

    expect(await screen.findByText(/already linked/)).toBeOnTheScreen();
  });
});

it('sends Retry’s request while connectivity is wrongly reported as down', async () => {
  const { controls } = await renderSignedInApp(await createTestMember());
  await changeDevice(() => controls.setReportedConnected(false));

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(/offline/i)).toBeNull());
  expect(controls.listRequests('GET /home')).toHaveLength(2);
});

describe('payment card', () => {
  it('acceptance check 4: shows the cached card with its date in airplane mode', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await changeDevice(() => phone.controls.setOnline(false));

    await pressButton('Card');

    expect(await screen.findByText('Camille Tremblay')).toBeOnTheScreen();
    expect(screen.getByText(`Offline. Card as of ${formatToday()}.`)).toBeOnTheScreen();
  });

  it('shows the card after an offline cold start 30 days later', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await changeDevice(() => phone.controls.setOnline(false));
    phone.controls.advanceClock(THIRTY_DAYS_MS);
    await restartSignedInApp(phone);

    await pressButton('Card');

    expect(await screen.findByText(`Offline. Card as of ${formatToday()}.`)).toBeOnTheScreen();
  });

  it('shows the card offline after an app update', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await changeDevice(() => phone.controls.setOnline(false));
    await restartSignedInApp({ ...phone, device: { ...phone.device, appVersion: '99.0.0' } });

    await pressButton('Card');

    expect(await screen.findByText(`Offline. Card as of ${formatToday()}.`)).toBeOnTheScreen();
  });

  it('keeps the card, with its date, after a refresh that returned 500', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await pressButton('Card');
    phone.controls.failRequests('GET /home');

    await pullToRefresh();

    expect(await screen.findByText(new RegExp(`Card as of ${formatToday()}`))).toBeOnTheScreen();
    expect(screen.getByText('Camille Tremblay')).toBeOnTheScreen();
  });

  it('shows accents, markup and a formula in a name as text', async () => {
    const plan = { holderFirstName: '=1+1 Nguyễn Thị Ánh', holderLastName: '<b>x</b> O’Brien-Côté' };
    await renderSignedInApp(await createInsuredMember({ plan }));

    await pressButton('Card');

    expect(await screen.findByText('=1+1 Nguyễn Thị Ánh <b>x</b> O’Brien-Côté')).toBeOnTheScreen();
  });

  it('opens in one tap from Home, without a request', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    const requestCount = phone.controls.listRequests().length;

    await pressButton('Card');

    expect(screen.getByText('Camille Tremblay')).toBeOnTheScreen();
    expect(phone.controls.listRequests()).toHaveLength(requestCount);
  });

  it('raises the brightness while it is open', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());

    await pressButton('Card');

    await waitFor(() => expect(phone.controls.isBrightnessMaximized()).toBe(true));
  });

  it('restores the brightness when it closes', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await pressButton('Card');

    await pressButton('Close');

    await waitFor(() => expect(phone.controls.isBrightnessMaximized()).toBe(false));
  });

  it('has no entry point when the plan lacks the card', async () => {
    await renderSignedInApp(await createInsuredMember({ contract: { features: [{ feature: 'health' }] } }));
    expect(screen.queryByRole('button', { name: 'Card' })).toBeNull();

    await pressControl('tab', 'Insurance');

    expect(screen.queryByRole('button', { name: 'Show card' })).toBeNull();
  });
});
