import { changePasswordEndpoint, deleteAccountEndpoint } from '@tandem/core';
import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { queueClaim } from '../claimSteps';
import { createInsuredMember, createTestMember, TEST_PASSWORD } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderApp, renderSignedInApp, restartApp, signIn, submitUnlockPassword } from '../renderApp';
import {
  confirmWithPassword,
  lockApp,
  openMoreRow,
  renderBiometricApp,
  renderBiometricOffer,
  revokeAppSession,
  SIX_MINUTES_MS,
} from '../securitySteps';

const NEW_PASSWORD = 'canoe under the birches';
const WRONG_PASSWORD_TEXT = 'That password isn’t right.';
const HOME_TAB = ['tab', { name: 'Home' }] as const;

async function failUnlock(password: string) {
  await submitUnlockPassword(password);
  await screen.findByText(WRONG_PASSWORD_TEXT);
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
}

describe('lock', () => {
  it('shows the card to a member with only a password, in airplane mode, from a cold start', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await changeDevice(() => phone.controls.setOnline(false));
    await restartApp(phone);

    await submitUnlockPassword();
    await pressButton('Card');

    expect(await screen.findByText('Camille Tremblay')).toBeOnTheScreen();
  });

  it('neither reads the refresh token nor sends a request before an unlock', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await changeDevice(() => phone.controls.setOnline(false));
    await queueClaim();
    await screen.unmountAsync();
    phone.controls.setOnline(true);
    const requestCount = phone.controls.listRequests().length;
    const readKeychain = jest.spyOn(phone.device.keychain, 'get');

    await renderApp(phone);

    await screen.findByText('Welcome back, Camille');
    expect(readKeychain).not.toHaveBeenCalled();
    expect(phone.controls.listRequests()).toHaveLength(requestCount);
  });

  it.each([
    ['six minutes asleep', SIX_MINUTES_MS],
    ['the clock is set back', -60_000],
  ])('hides the screens after %s', async (_name, wallClockShiftMs) => {
    const { controls } = await renderSignedInApp(await createTestMember());

    await changeDevice(() => {
      controls.setAppState('background');
      controls.shiftWallClock(wallClockShiftMs);
      controls.setAppState('active');
    });

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByRole(...HOME_TAB)).toBeNull();
  });

  it('stays open after four minutes in the background', async () => {
    const { controls } = await renderSignedInApp(await createTestMember());

    await changeDevice(() => controls.spendTimeInBackground(240_000));

    expect(screen.getByRole(...HOME_TAB)).toBeOnTheScreen();
  });

  it('keeps a half-filled form', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    await pressButton(/Contract and certificate numbers/);
    await fillField('Contract number', '4829');
    await lockApp(phone);

    await submitUnlockPassword();

    expect(await screen.findByLabelText('Contract number')).toHaveDisplayValue('4829');
  });

  it('covers an open sheet', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    await openMoreRow(/^Language/);

    await lockApp(phone);

    expect(screen.queryByRole('radio', { name: 'Français' })).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await lockApp(phone);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("takes Android's back button", async () => {
    const phone = await renderSignedInApp(await createTestMember());
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();

    await lockApp(phone);

    expect(addListener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('falls back to the verifier when the server does not respond', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    phone.controls.holdRequests('POST /auth/password/check');
    await lockApp(phone);

    await submitUnlockPassword();

    expect(await screen.findByRole(...HOME_TAB)).toBeOnTheScreen();
  });

  it('refuses the right password offline after five wrong ones, also after a restart', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    await changeDevice(() => phone.controls.setOnline(false));
    await lockApp(phone);
    for (const password of ['one', 'two', 'three', 'four', 'five']) {
      await failUnlock(password);
    }
    await restartApp(phone);

    await submitUnlockPassword();

    expect(await screen.findByText(/can’t check your password offline anymore/)).toBeOnTheScreen();
  });

  it('erases the phone when the login was deleted on another one', async () => {
    const member = await createInsuredMember();
    const phone = await renderSignedInApp(member);
    await lockApp(phone);
    await member.callApi(deleteAccountEndpoint, {
      body: { reauthentication: { method: 'password', password: TEST_PASSWORD } },
    });

    await submitUnlockPassword();

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });

  it('leads a member who forgot the password to the reset', async () => {
    await lockApp(await renderSignedInApp(await createTestMember()));

    await pressButton('Forgot your password?');
    await pressButton('Sign out and reset');

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });
});

describe('lock after a password change on another phone', () => {
  async function renderLockedApp() {
    const member = await createTestMember();
    const phone = await renderSignedInApp(member);
    await lockApp(phone);
    await member.callApi(changePasswordEndpoint, {
      body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
    });
    return phone;
  }

  it('refuses the old password', async () => {
    await renderLockedApp();

    await submitUnlockPassword(TEST_PASSWORD);

    expect(await screen.findByText(WRONG_PASSWORD_TEXT)).toBeOnTheScreen();
  });

  it('opens Home with the new password', async () => {
    await renderLockedApp();

    await submitUnlockPassword(NEW_PASSWORD);

    expect(await screen.findByText('Link your first plan.')).toBeOnTheScreen();
  });

  it('refuses the old password offline once the server has refused it', async () => {
    const phone = await renderLockedApp();
    await failUnlock(TEST_PASSWORD);
    await changeDevice(() => phone.controls.setOnline(false));

    await submitUnlockPassword(TEST_PASSWORD);

    expect(await screen.findByText(/can’t check your password offline anymore/)).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  it('unlocks a cold start in airplane mode', async () => {
    const phone = await renderBiometricApp(await createTestMember());
    await changeDevice(() => phone.controls.setOnline(false));

    await restartApp(phone);

    expect(await screen.findByRole(...HOME_TAB)).toBeOnTheScreen();
  });

  it('are not offered again after "Not now"', async () => {
    const member = await createTestMember();
    const phone = await renderBiometricOffer(member);
    await pressButton('Not now');
    await changeDevice(() => phone.controls.setOnline(false));
    await openMoreRow('Signed-in phones');
    await screen.findByText('This didn’t load');
    await revokeAppSession(member);
    await changeDevice(() => phone.controls.setOnline(true));
    await screen.findByText(/You were signed out/);

    await signIn(member);

    expect(screen.queryByText('Skip the password next time?')).toBeNull();
    expect(phone.controls.getPhoneState().biometricKey).toBeUndefined();
  });

  it('fall back to the password after three failures, also across a restart', async () => {
    const phone = await renderBiometricApp(await createTestMember());
    phone.controls.queueBiometricOutcomes('failed', 'failed', 'failed');
    await lockApp(phone);
    await pressButton('Unlock with Face ID');

    await restartApp(phone);

    expect(await screen.findByText('We couldn’t recognize you. Use your password this time.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unlock with Face ID' })).toBeNull();
  });

  it('are disabled, with the reason, after an enrolment change', async () => {
    const phone = await renderBiometricApp(await createTestMember());
    phone.controls.changeBiometricEnrolment();

    await lockApp(phone);

    expect(await screen.findByText(/so we turned off biometric sign-in/)).toBeOnTheScreen();
    expect(phone.controls.getPhoneState().biometricKey).toBeUndefined();
  });

  it('are turned on in More with the password', async () => {
    await renderBiometricOffer(await createTestMember());
    await pressButton('Not now');
    await pressControl('tab', 'More');

    await pressControl('switch', 'Face ID');
    await confirmWithPassword();

    expect(await screen.findByRole('switch', { name: 'Face ID', checked: true })).toBeOnTheScreen();
  });

  it('no longer unlock once turned off in More', async () => {
    const phone = await renderBiometricApp(await createTestMember());
    await pressControl('tab', 'More');
    await pressControl('switch', 'Face ID');

    await lockApp(phone);

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('confirm a request that the server verifies', async () => {
    const phone = await renderBiometricApp(await createTestMember());
    await openMoreRow('Export my data');

    await pressButton('Confirm with Face ID');

    await waitFor(() => expect(phone.controls.listSharedFiles()).toHaveLength(1));
  });
});
