import {
  changePasswordEndpoint,
  deleteAccountEndpoint,
  getHomeEndpoint,
  listClaimsEndpoint,
  listSessionsEndpoint,
  signInEndpoint,
} from '@tandem/core';
import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { createFakeDevice, type FakeDevice } from '../../dev/device/createFakeDevice';
import { createI18n } from '../../src/i18n/createI18n';
import { createServices } from '../../src/services/createServices';
import { fillClaimForm, listServerClaims, openClaimList, queueClaim } from '../claimSteps';
import { createInsuredMember, createTestMember, TEST_PASSWORD } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl, waitUntilLoaded } from '../interactions';
import {
  renderApp,
  renderSignedInApp,
  restartApp,
  restartSignedInApp,
  signIn,
  submitUnlockPassword,
} from '../renderApp';
import {
  confirmWithPassword,
  listPhoneContents,
  lockApp,
  openMoreRow,
  renderBiometricApp,
  renderBiometricOffer,
  revokeAppSession,
  SIX_MINUTES_MS,
} from '../securitySteps';
import { TEST_API_URL, testApi } from '../testApi';

const NEW_PASSWORD = 'canoe under the birches';
const WRONG_PASSWORD_TEXT = 'That password isn’t right.';
const HOME_TAB = ['tab', { name: 'Home' }] as const;

function goOffline({ controls }: FakeDevice) {
  return changeDevice(() => controls.setOnline(false));
}

async function failUnlock(password: string) {
  await submitUnlockPassword(password);
  await screen.findByText(WRONG_PASSWORD_TEXT);
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
}

describe('lock', () => {
  it('shows the card to a member with only a password, in airplane mode, from a cold start', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await goOffline(phone);
    await restartApp(phone);

    await submitUnlockPassword();
    await pressButton('Card');

    expect(await screen.findByText('Camille Tremblay')).toBeOnTheScreen();
  });

  it('neither reads the refresh token nor sends a request before an unlock', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await goOffline(phone);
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
    await goOffline(phone);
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
    await goOffline(phone);

    await submitUnlockPassword(TEST_PASSWORD);

    expect(await screen.findByText(/can’t check your password offline anymore/)).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  it('unlocks a cold start in airplane mode', async () => {
    const phone = await renderBiometricApp(await createTestMember());
    await goOffline(phone);

    await restartApp(phone);

    expect(await screen.findByRole(...HOME_TAB)).toBeOnTheScreen();
  });

  it('are not offered again after "Not now"', async () => {
    const member = await createTestMember();
    const phone = await renderBiometricOffer(member);
    await pressButton('Not now');
    await goOffline(phone);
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

describe('sessions', () => {
  it('handle three concurrent 401s with one refresh and three retries', async () => {
    const { email, password } = await createTestMember();
    const { refreshToken } = await testApi.callBackOffice(signInEndpoint, { body: { email, password } });
    const { device, controls } = createFakeDevice();
    const { sessionManager } = await createServices(device, TEST_API_URL, createI18n('en'));
    await sessionManager.startSession({ accessToken: 'expired', refreshToken, memberId: 'member' }, password, 'signIn');
    const { session } = sessionManager.state.getState();

    await Promise.all([1, 2, 3].map(async () => session?.api.callEndpoint(getHomeEndpoint, {})));

    expect(controls.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(controls.listRequests('GET /home')).toHaveLength(6);
  });

  it('work after the app ends before a rotated refresh token is saved', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    const stopDropping = phone.controls.interceptRequests('POST /auth/refresh', async (send) => {
      await send();
      throw new TypeError('Network request failed');
    });
    await restartSignedInApp(phone);
    await openMoreRow('Signed-in phones');
    await screen.findByText('This didn’t load');
    stopDropping();

    await restartSignedInApp(phone);
    await openMoreRow('Signed-in phones');

    expect(await screen.findByText('This phone')).toBeOnTheScreen();
  });

  async function renderRevokedAppWithDraft() {
    const member = await createInsuredMember();
    const phone = await renderSignedInApp(member);
    await goOffline(phone);
    await queueClaim({ provider: 'Dentaire Cartier' });
    await revokeAppSession(member);
    await changeDevice(() => phone.controls.setOnline(true));
    await screen.findByText(/You were signed out/);
    return { member, phone };
  }

  it('send a queued draft after the revoked member signs in again', async () => {
    const { member } = await renderRevokedAppWithDraft();

    await signIn(member);

    await waitFor(async () =>
      expect(await listServerClaims(member)).toMatchObject([{ providerName: 'Dentaire Cartier' }]),
    );
  });

  it('keep neither credentials nor cache after a revocation', async () => {
    const { phone } = await renderRevokedAppWithDraft();

    const { keychain, storage } = phone.controls.getPhoneState();

    expect(keychain).toEqual({});
    expect(Object.keys(storage).filter((key) => key.includes('/cache/'))).toEqual([]);
  });

  it("neither show nor send one member's draft for the next member", async () => {
    const [{ member, phone }, nextMember] = [await renderRevokedAppWithDraft(), await createInsuredMember()];
    const requestCount = phone.controls.listRequests('PUT /files/*').length;

    await signIn(nextMember);
    await openClaimList();
    await waitUntilLoaded();

    expect(screen.queryByText(/Dentaire Cartier/)).toBeNull();
    expect(phone.controls.listRequests('PUT /files/*')).toHaveLength(requestCount);
    expect(await member.callApi(listClaimsEndpoint, { query: {} })).toMatchObject({ claims: [] });
  });

  it('survive a wrong password during reauthentication, which is a field error', async () => {
    await renderSignedInApp(await createTestMember());
    await openMoreRow('Export my data');
    await pressButton('Export and share');

    await confirmWithPassword('not my password');

    expect(await screen.findByText(WRONG_PASSWORD_TEXT)).toBeOnTheScreen();
  });

  it('start with the terms after a reinstall that left the keychain', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    await screen.unmountAsync();
    phone.controls.reinstallApp();

    await renderApp(phone);

    expect(await screen.findByText('Terms of use')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns about queued and half-filled claims', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await goOffline(phone);
    await queueClaim();
    await fillClaimForm();
    await restartSignedInApp(phone);

    await openMoreRow('Sign out');

    expect(screen.getByText('You have 2 drafts that haven’t been sent. They will be deleted.')).toBeOnTheScreen();
  });

  it('revokes the session on the server', async () => {
    const member = await createTestMember();
    await renderSignedInApp(member);
    await openMoreRow('Sign out');

    await pressButton('Sign out');

    await screen.findByText('Sign in to see your plans.');
    const { sessions } = await member.callApi(listSessionsEndpoint, {});
    expect(sessions.map(({ deviceName }) => deviceName)).not.toContain('Simulated phone');
  });

  it('erases the phone while offline', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await goOffline(phone);
    await queueClaim();
    await openMoreRow('Sign out');

    await pressButton('Sign out');

    await screen.findByText('Sign in to see your plans.');
    expect(listPhoneContents(phone)).toEqual(['preferences']);
  });
});
