import { getHomeEndpoint, listClaimsEndpoint, listSessionsEndpoint, signInEndpoint } from '@tandem/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import { createI18n } from '../../src/i18n/createI18n';
import { createServices } from '../../src/services/createServices';
import { fillClaimForm, listServerClaims, openClaimList, queueClaim } from '../claimSteps';
import { createInsuredMember, createTestMember } from '../createTestMember';
import { changeDevice, pressButton, waitUntilLoaded } from '../interactions';
import { renderApp, renderSignedInApp, restartSignedInApp, signIn } from '../renderApp';
import { confirmWithPassword, listPhoneContents, openMoreRow, revokeAppSession } from '../securitySteps';
import { TEST_API_URL, testApi } from '../testApi';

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

  it.each([502, 200])('survive a token refresh that a proxy answers with HTML and status %d', async (status) => {
    const phone = await renderSignedInApp(await createTestMember());
    const stopResponding = phone.controls.respondWithHtml('POST /auth/refresh', status);
    await restartSignedInApp(phone);
    await openMoreRow('Signed-in phones');
    await screen.findByText('This didn’t load');

    stopResponding();
    await pressButton('Retry');

    expect(await screen.findByText('This phone')).toBeOnTheScreen();
  });

  async function renderRevokedAppWithDraft() {
    const member = await createInsuredMember();
    const phone = await renderSignedInApp(member);
    await changeDevice(() => phone.controls.setOnline(false));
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

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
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
    await changeDevice(() => phone.controls.setOnline(false));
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
    await changeDevice(() => phone.controls.setOnline(false));
    await queueClaim();
    await openMoreRow('Sign out');

    await pressButton('Sign out');

    await screen.findByText('Sign in to see your plans.');
    expect(listPhoneContents(phone)).toEqual(['preferences']);
  });
});
