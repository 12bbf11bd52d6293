import { getHomeEndpoint, listSessionsEndpoint, signInEndpoint, TERMS_VERSION } from '@tandem/core';
import { removePlanLinkEndpoint } from '@tandem/core/back-office';
import { screen, waitFor } from '@testing-library/react-native';
import { createClaim, decideClaim } from '../../dev/api/createClaim';
import { createInsurancePlan } from '../../dev/api/createPlans';
import { decodeBase64 } from '../../dev/device/base64';
import { openClaimList, queueClaim } from '../claimSteps';
import { buildCredentials, createInsuredMember, createTestMember, TEST_PASSWORD } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderApp, renderSignedInApp, restartApp, submitSignIn, submitUnlockPassword } from '../renderApp';
import { confirmWithPassword, listPhoneContents, openMoreRow, renderBiometricApp } from '../securitySteps';
import { testApi } from '../testApi';

const NEW_PASSWORD = 'canoe under the birches';

async function openSignIn() {
  const phone = await renderApp();
  await pressButton('Accept');
  await pressButton('I already have an account');
  return phone;
}

async function enterEmailedCode(email: string) {
  await screen.findByText('Check your email');
  await fillField('Verification code', await testApi.getLatestCode(email));
}

describe('password', () => {
  async function changePassword(currentPassword: string) {
    await openMoreRow('Password');
    await fillField('Current password', currentPassword);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Change password');
  }

  it('signs in after a reset with the emailed code', async () => {
    const { email } = await createTestMember();
    await openSignIn();
    await fillField('Email', email);
    await pressButton('Forgot your password?');
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Send me a code');

    await enterEmailedCode(email);

    expect(await screen.findByText('Link your first plan.')).toBeOnTheScreen();
  });

  it('keeps this phone signed in after a change', async () => {
    await renderSignedInApp(await createTestMember());
    await changePassword(TEST_PASSWORD);
    await screen.findByText('Your password is changed.');

    await pressButton('Signed-in phones');

    expect(await screen.findByText('This phone')).toBeOnTheScreen();
  });

  it('unlocks offline with the new password after a change', async () => {
    const phone = await renderSignedInApp(await createTestMember());
    await changePassword(TEST_PASSWORD);
    await screen.findByText('Your password is changed.');
    await changeDevice(() => phone.controls.setOnline(false));
    await restartApp(phone);

    await submitUnlockPassword(NEW_PASSWORD);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('shows a wrong current password by its field', async () => {
    await renderSignedInApp(await createTestMember());

    await changePassword('not my password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  });
});

describe('More', () => {
  it('changes the email with the code sent to the new address', async () => {
    const { email } = buildCredentials();
    await renderSignedInApp(await createTestMember());
    await openMoreRow(/^Email/);
    await fillField('New email', email);
    await pressButton('Send me a code');
    await confirmWithPassword();

    await enterEmailedCode(email);

    await screen.findByText('Your email is changed.');
    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('signs another phone out', async () => {
    const member = await createTestMember();
    await testApi.callBackOffice(signInEndpoint, { body: { ...member, deviceName: 'Pixel 9' } });
    await renderSignedInApp(member);
    await openMoreRow('Signed-in phones');
    await pressButton(/Pixel 9/);

    await pressButton('Sign it out');

    await screen.findByText('That phone is signed out.');
    const { sessions } = await member.callApi(listSessionsEndpoint, {});
    expect(sessions.map(({ deviceName }) => deviceName)).not.toContain('Pixel 9');
  });

  it('applies a language offline and sends it on reconnection', async () => {
    const member = await createTestMember();
    const { controls } = await renderSignedInApp(member);
    await changeDevice(() => controls.setOnline(false));
    await openMoreRow(/^Language/);

    await pressControl('radio', 'Français');
    await screen.findByText('Connexion et sécurité');
    await changeDevice(() => controls.setOnline(true));

    await waitFor(async () => expect((await member.callApi(getHomeEndpoint, {})).member.language).toBe('fr'));
  });

  it('calls the insurer', async () => {
    const { controls } = await renderSignedInApp(await createTestMember());

    await openMoreRow(/^Call Tandem Life/);

    expect(controls.listOpenedUrls()).toEqual(['tel:18005550142']);
  });

  it('shares the export and keeps no copy', async () => {
    const member = await createTestMember();
    const { controls } = await renderSignedInApp(member);
    await openMoreRow('Export my data');
    await pressButton('Export and share');

    await confirmWithPassword();

    await waitFor(() => expect(controls.listSharedFiles()).toMatchObject([{ fileName: 'tandem-data.json' }]));
    const json = new TextDecoder().decode(decodeBase64(controls.listSharedFiles()[0]?.base64 ?? ''));
    expect(JSON.parse(json)).toMatchObject({ sections: { members: [{ email: member.email }] } });
    expect(controls.listFilePaths()).toEqual([]);
  });

  it('says that reauthentication needs a connection', async () => {
    const { controls } = await renderSignedInApp(await createTestMember());
    await changeDevice(() => controls.setOnline(false));

    await openMoreRow('Export my data');

    expect(screen.getByText('You’re offline. You need a connection to confirm this.')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it("leaves none of the member's data on the phone", async () => {
    const phone = await renderBiometricApp(await createInsuredMember());
    phone.controls.failRequests('PUT /files/*');
    await queueClaim();
    await openMoreRow('Delete my account');

    await pressButton('Confirm with Face ID');

    await screen.findByText('Your account is deleted');
    expect(listPhoneContents(phone)).toEqual(['preferences']);
  });

  it('erases the phone when the response is lost and the member confirms again', async () => {
    const phone = await renderBiometricApp(await createInsuredMember());
    phone.controls.dropNextResponse('POST /account/delete');
    await openMoreRow('Delete my account');
    await pressButton('Confirm with Face ID');
    await screen.findByText(/We can’t reach Tandem/);

    await pressButton('Confirm with Face ID');

    await screen.findByText(/You were signed out/);
    await waitFor(() => expect(listPhoneContents(phone)).toEqual(['preferences']));
  });
});

describe('linked plans', () => {
  it("links a plan with the code sent to its holder's email", async () => {
    const holderEmail = buildCredentials().email;
    const numbers = await createInsurancePlan(testApi, { plan: { holderEmail } });
    await renderSignedInApp(await createTestMember());
    await pressButton(/Contract and certificate numbers/);
    await fillField('Contract number', numbers.contractNo);
    await fillField('Certificate number', numbers.certificateNo);
    await pressButton('Link this plan');

    await enterEmailedCode(holderEmail);

    expect(await screen.findByRole('button', { name: /Group insurance/ })).toBeOnTheScreen();
  });

  it('unlinks a plan', async () => {
    await renderSignedInApp(await createInsuredMember());
    await openMoreRow(/^Linked plans/);
    await pressButton(/Unlink/);

    await pressButton('Unlink this plan');

    expect(await screen.findByText('No plans linked yet')).toBeOnTheScreen();
  });

  it('deletes the cached claims of a plan that the server no longer lists', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member, { providerName: 'Clinique Rivière' });
    const phone = await renderSignedInApp(member);
    await openClaimList();
    await screen.findByText(/Clinique Rivière/);
    await pressButton('Back');
    await testApi.callBackOffice(removePlanLinkEndpoint, { params: { planId: member.planId } });

    // An export makes the app fetch Home again.
    await openMoreRow('Export my data');
    await pressButton('Export and share');
    await confirmWithPassword();

    await waitFor(() => expect(JSON.stringify(phone.controls.getPhoneState())).not.toContain('Clinique Rivière'));
  });
});

describe('notifications', () => {
  async function renderNotifiedApp() {
    const member = await createInsuredMember();
    await decideClaim(testApi, await createClaim(testApi, member), { status: 'Paid' });
    const phone = await renderSignedInApp(member);
    await pressButton(/^Notifications, \d unread/);
    await screen.findByText('Your claim was paid');
    return { member, phone };
  }

  it("opens an entry's claim", async () => {
    await renderNotifiedApp();

    await pressButton(/Your claim was paid/);

    expect(await screen.findByText('Plan paid')).toBeOnTheScreen();
  });

  it('clears the bell when all are marked as read offline', async () => {
    const { phone } = await renderNotifiedApp();
    await changeDevice(() => phone.controls.setOnline(false));

    await pressButton('Mark all as read');
    await pressButton('Back');

    expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
  });
});

describe('new terms', () => {
  async function renderTermsUpdate() {
    const member = buildCredentials();
    await testApi.signUp(member, '2026-01');
    await openSignIn();
    await submitSignIn(member);
    await screen.findByText('Our terms have changed');
    return member;
  }

  it('block a member who accepted an earlier version on another phone', async () => {
    await renderTermsUpdate();

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('record the acceptance on the server', async () => {
    const callApi = await testApi.signIn(await renderTermsUpdate());

    await pressButton('Accept');

    await screen.findByRole('tab', { name: 'Home' });
    await waitFor(async () => expect((await callApi(getHomeEndpoint, {})).member.termsVersion).toBe(TERMS_VERSION));
  });

  it('sign out a member who declines', async () => {
    await renderTermsUpdate();

    await pressButton('Decline');
    await pressButton('Sign out');

    expect(await screen.findByText('Sign in to see your plans.')).toBeOnTheScreen();
  });
});
