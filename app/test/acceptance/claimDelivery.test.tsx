import { linkPlanEndpoint, unlinkPlanEndpoint, type Province } from '@tandem/core';
import { startClaimReviewEndpoint } from '@tandem/core/back-office';
import { screen, waitFor } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { createClaim } from '../../dev/api/createClaim';
import { createFakeDevice, type FakeDevice } from '../../dev/device/createFakeDevice';
import { createFakePhone } from '../../dev/device/fakePhone';
import { createDeviceInContainer, moveContainer } from '../appContainer';
import {
  fillClaimForm,
  listServerClaims,
  listUploadPaths,
  openClaimList,
  queueClaim,
  submitClaimForm,
} from '../claimSteps';
import { createInsuredMember } from '../createTestMember';
import { changeDevice, pressButton, pressButtonTwice, pullToRefresh } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';
import { openMoreRow } from '../securitySteps';
import { testApi } from '../testApi';

async function renderOfflineApp(member: Awaited<ReturnType<typeof createInsuredMember>>) {
  const phone = await renderSignedInApp(member);
  await changeDevice(() => phone.controls.setOnline(false));
  return phone;
}

/** Reconnects, and waits until the outbox has delivered every receipt. */
async function restoreConnection(phone: FakeDevice) {
  await changeDevice(() => phone.controls.setOnline(true));
  await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
}

describe('drafts', () => {
  it('uploads a receipt after the container has moved and the temporary directory is cleared', async () => {
    const member = await createInsuredMember();
    const storedPhone = createFakePhone();
    const { controls } = await renderSignedInApp(member, createDeviceInContainer(storedPhone, '/containers/first'));
    await changeDevice(() => controls.setOnline(false));
    await queueClaim();

    moveContainer(storedPhone, '/containers/first', '/containers/second');
    const phone = createDeviceInContainer(storedPhone, '/containers/second');
    await restartSignedInApp(phone);
    await restoreConnection(phone);

    expect(await listServerClaims(member)).toMatchObject([{ attachments: [{ mime: 'image/jpeg' }] }]);
  });

  it('sends a draft once after the app ends during its upload', async () => {
    const member = await createInsuredMember();
    const storedPhone = createFakePhone();
    const phone = await renderSignedInApp(member, createFakeDevice(storedPhone));
    const rejectors: (() => void)[] = [];
    phone.controls.interceptRequests('PUT /files/*', () => new Promise((_resolve, reject) => rejectors.push(reject)));
    await fillClaimForm();
    await submitClaimForm();
    await screen.findByText('Sending your claim');

    await restartSignedInApp(createFakeDevice(storedPhone));
    rejectors.forEach((rejectUpload) => rejectUpload());

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
    expect(await listServerClaims(member)).toHaveLength(1);
  });

  it('creates exactly three claims when the response to the first is lost', async () => {
    const member = await createInsuredMember();
    const phone = await renderOfflineApp(member);
    await queueClaim({ amount: '10' });
    await queueClaim({ amount: '20' });
    await queueClaim({ amount: '30' });
    phone.controls.dropNextResponse('POST /claims');

    await restoreConnection(phone);

    expect((await listServerClaims(member)).map(({ amountCents }) => amountCents)).toEqual([3000, 2000, 1000]);
  });

  it('creates one claim when Submit is tapped twice before a render', async () => {
    const member = await createInsuredMember();
    const phone = await renderSignedInApp(member);
    await fillClaimForm();
    await pressButton('Review claim');

    await pressButtonTwice('Submit claim');

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
    expect(await listServerClaims(member)).toHaveLength(1);
  });

  it('keeps a draft whose receipt file is missing, and sends the next', async () => {
    const member = await createInsuredMember();
    const phone = await renderOfflineApp(member);
    await fillClaimForm({ provider: 'Dentaire Cartier' });
    await pressButton('Gallery');
    await submitClaimForm();
    await pressButton('Back');
    listUploadPaths(phone).slice(1).forEach(phone.controls.deleteFile);
    await queueClaim({ provider: 'Dentaire Laurier' });
    await openClaimList();

    await changeDevice(() => phone.controls.setOnline(true));

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Dentaire Laurier' })).toHaveTextContent(/Submitted/),
    );
    await pressButton(/^Dentaire Cartier/);
    expect(await screen.findByText(/One of the receipts is no longer on this phone/)).toBeOnTheScreen();
  });

  it('keeps a refused draft with its reason, and sends it once edited', async () => {
    const member = await createInsuredMember();
    const phone = await renderOfflineApp(member);
    await fillClaimForm({ type: 'HSA', amount: '150' });
    await submitClaimForm();
    await createClaim(testApi, member, { type: 'hsa', benefitCode: null, amountCents: 40_000 });
    await changeDevice(() => phone.controls.setOnline(true));
    expect(await screen.findByText('Not sent. You have $100.00 left in your HSA.')).toBeOnTheScreen();

    await pressButton('Edit');
    await pressButton('Claim $100.00 instead');
    await submitClaimForm();

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
    expect(await listServerClaims(member)).toMatchObject([{ amountCents: 10_000 }, { amountCents: 40_000 }]);
  });

  it('names the cause when the server refuses a receipt, and offers Discard', async () => {
    const { controls } = await renderSignedInApp(await createInsuredMember());
    controls.queuePick([{ mime: 'image/jpeg', base64: btoa('\0\0\0\x18ftypheic\0\0\0\0mif1heic') }]);
    await fillClaimForm();

    await submitClaimForm();

    expect(await screen.findByText('Not sent. One of the files isn’t a JPEG, PNG or PDF.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('deletes a discarded draft’s receipts', async () => {
    const phone = await renderOfflineApp(await createInsuredMember());
    await fillClaimForm();
    await submitClaimForm();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(listUploadPaths(phone)).toEqual([]);
  });

  it.each([502, 200])('keeps a draft while a proxy responds with HTML and status %d', async (status) => {
    const member = await createInsuredMember();
    const phone = await renderSignedInApp(member);
    const stopResponding = phone.controls.respondWithHtml('*', status);
    await fillClaimForm();
    await submitClaimForm();
    await screen.findByText(/Waiting to be sent\./);
    stopResponding();

    await pressButton('Send now');

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
    expect(await listServerClaims(member)).toHaveLength(1);
  });

  it('sends a draft while connectivity is wrongly reported as down', async () => {
    const member = await createInsuredMember();
    const phone = await renderOfflineApp(member);
    await fillClaimForm();
    await submitClaimForm();
    await screen.findByText(/Waiting to be sent\./);
    await changeDevice(() => phone.controls.setServerReachable(true));

    await pressButton('Send now');

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
    expect(await listServerClaims(member)).toHaveLength(1);
  });

  it('counts a waiting draft against the HSA balance', async () => {
    await renderOfflineApp(await createInsuredMember());
    await queueClaim({ type: 'HSA', amount: '450' });

    await fillClaimForm({ type: 'HSA', amount: '60' });

    expect(screen.getByText('You have $50.00 left in your HSA.')).toBeOnTheScreen();
  });

  async function withdrawAfterReviewStarts() {
    const member = await createInsuredMember();
    const claimId = await createClaim(testApi, member);
    const phone = await renderOfflineApp(member);
    await pressButton(/^Clinique Rivière/);
    await pressButton('Withdraw claim');
    await pressButton('Yes, withdraw it');
    await testApi.callBackOffice(startClaimReviewEndpoint, { params: { claimId } });
    await changeDevice(() => phone.controls.setOnline(true));
  }

  it('explains a queued withdrawal that came after the review started', async () => {
    await withdrawAfterReviewStarts();

    expect(await screen.findByText(/so it can’t be withdrawn/)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^In review, in progress/)).toBeOnTheScreen();
  });

  it('does not count a refused withdrawal as an unsent draft', async () => {
    await withdrawAfterReviewStarts();
    await screen.findByText(/so it can’t be withdrawn/);
    await pressButton('Back');

    await openMoreRow('Delete my account');

    expect(screen.queryByText(/draft/)).toBeNull();
  });
});

describe('a draft whose plan is unlinked', () => {
  /** The server commits the claim, but the app receives only the refusal of its retry. */
  async function renderAppWithUnlinkedDraft() {
    const member = await createInsuredMember();
    const phone = await renderSignedInApp(member);
    const stopIntercepting = phone.controls.interceptRequests('POST /claims', async (send) => {
      stopIntercepting();
      await send();
      await member.callApi(unlinkPlanEndpoint, { params: { planId: member.planId } });
      throw new TypeError('Network request failed');
    });
    await fillClaimForm();
    await submitClaimForm();
    await pressButton('Back');
    // A return to the app retries without waiting for the backoff.
    await changeDevice(() => phone.controls.spendTimeInBackground(1000));
    await screen.findByText(/is for a plan that’s no longer linked/);
    return { member, phone };
  }

  it('is cleared, without a second claim, once the plan is linked again', async () => {
    const { member, phone } = await renderAppWithUnlinkedDraft();

    await member.callApi(linkPlanEndpoint, { body: member.numbers });
    await pullToRefresh();

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
    expect(await listServerClaims(member)).toHaveLength(1);
  });

  it('can be discarded from Home', async () => {
    const { phone } = await renderAppWithUnlinkedDraft();

    await pressButton('Discard');
    await pressButton('Discard');

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
  });
});

describe('service dates', () => {
  it.each<{ province: Province; zone: string; hour: number; minute: number }>([
    { province: 'ON', zone: 'America/Toronto', hour: 23, minute: 30 },
    { province: 'NL', zone: 'America/St_Johns', hour: 0, minute: 10 },
  ])('dates "Today" in $province at $hour:$minute', async ({ province, zone, ...time }) => {
    const phoneTime = DateTime.now().setZone(zone).minus({ days: 1 }).set(time);
    const member = await createInsuredMember({ plan: { province } });
    const phone = createFakeDevice(createFakePhone({ wallClockOffsetMs: phoneTime.toMillis() - Date.now() }));
    await renderSignedInApp(member, phone);

    await fillClaimForm();
    await submitClaimForm();

    await waitFor(() => expect(listUploadPaths(phone)).toEqual([]));
    expect(await listServerClaims(member)).toMatchObject([{ serviceDate: phoneTime.toISODate() }]);
  });
});
