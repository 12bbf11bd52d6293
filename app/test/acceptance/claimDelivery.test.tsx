import {
  CLAIM_PAGE_SIZE,
  getHomeEndpoint,
  getToday,
  linkPlanEndpoint,
  unlinkPlanEndpoint,
  type Province,
} from '@tandem/core';
import { recordCardClaimEndpoint, startClaimReviewEndpoint } from '@tandem/core/back-office';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { DateTime, Settings } from 'luxon';
import { FlatList } from 'react-native';
import { createClaim, decideClaim } from '../../dev/api/createClaim';
import { createFakeDevice, type FakeDevice } from '../../dev/device/createFakeDevice';
import { createFakePhone } from '../../dev/device/fakePhone';
import {
  fillClaimForm,
  listServerClaims,
  listUploadPaths,
  openClaimList,
  queueClaim,
  submitClaimForm,
} from '../claimSteps';
import { createInsuredMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl, pullToRefresh } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';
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
  it('uploads a receipt after a restart has cleared the temporary directory', async () => {
    const member = await createInsuredMember();
    const phone = await renderOfflineApp(member);
    await queueClaim();
    await phone.device.picker.deleteTemporaryFiles();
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
    const submitButton = await screen.findByRole('button', { name: 'Submit claim' });

    await act(() => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
      return Promise.resolve();
    });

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

  it('explains a queued withdrawal that came after the review started', async () => {
    const member = await createInsuredMember();
    const claimId = await createClaim(testApi, member);
    const phone = await renderOfflineApp(member);
    await pressButton(/^Clinique Rivière/);
    await pressButton('Withdraw claim');
    await pressButton('Yes, withdraw it');
    await testApi.callBackOffice(startClaimReviewEndpoint, { params: { claimId } });

    await changeDevice(() => phone.controls.setOnline(true));

    expect(await screen.findByText(/so it can’t be withdrawn/)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^In review, in progress/)).toBeOnTheScreen();
  });
});

describe('a draft whose plan is unlinked', () => {
  /** The server commits the claim, but the app hears only the refusal of its retry. */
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
  afterEach(() => {
    Settings.defaultZone = 'system';
  });

  it('keeps the first of the month in that month on a phone in Vancouver', async () => {
    Settings.defaultZone = 'America/Vancouver';
    const firstOfMonth = DateTime.now().minus({ months: 1 }).startOf('month').setLocale('en-CA');
    const member = await createInsuredMember();
    await createClaim(testApi, member, { serviceDate: firstOfMonth.toFormat('yyyy-MM-01') });
    await renderSignedInApp(member);

    await openClaimList();

    expect(await screen.findByText(firstOfMonth.toFormat('LLLL yyyy'))).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(`^Physiotherapy · ${firstOfMonth.toFormat('LLL')}\\s1\\b`))).toBeOnTheScreen();
  });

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

describe('claims list', () => {
  it('shows Home’s claims and counts the drafts offline, without having been opened online', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member);
    await renderOfflineApp(member);
    await queueClaim();

    await openClaimList();

    expect(await screen.findByText(/1 claim will be sent when you’re back online\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Dentaire Cartier' })).toHaveTextContent(/Draft/);
    expect(screen.getByRole('button', { name: 'Clinique Rivière' })).toHaveTextContent(/Submitted/);
  });

  it.each([
    { filter: 'status', applyFilter: () => pressControl('radio', 'Paid') },
    { filter: 'provider', applyFilter: () => fillField('Search by provider', 'riviere') },
    {
      filter: 'person',
      applyFilter: () => pressButton('Person, Everyone').then(() => pressControl('radio', 'Camille')),
    },
  ])('filters by $filter', async ({ applyFilter }) => {
    const member = await createInsuredMember();
    const { insurancePlans } = await member.callApi(getHomeEndpoint, {});
    await decideClaim(testApi, await createClaim(testApi, member), { status: 'Paid' });
    await createClaim(testApi, member, {
      providerName: 'Centre Élan',
      patientId: insurancePlans[0]?.dependants[0]?.id,
    });
    await renderSignedInApp(member);
    await openClaimList();
    await screen.findByText('Centre Élan');

    await applyFilter();

    await waitFor(() => expect(screen.queryByText('Centre Élan')).toBeNull());
    expect(screen.getByText('Clinique Rivière')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const member = await createInsuredMember();
    const body = {
      planId: member.planId,
      benefitCode: 'prescriptionDrugs',
      patientId: null,
      serviceDate: getToday('QC', new Date()),
      providerName: 'Pharmacie Lévis',
      amountCents: 2500,
    } as const;
    const externalIds = Array.from({ length: CLAIM_PAGE_SIZE + 1 }, () => crypto.randomUUID());
    await Promise.all(
      externalIds.map((externalId) =>
        testApi.callBackOffice(recordCardClaimEndpoint, { params: { externalId }, body }),
      ),
    );
    await renderSignedInApp(member);
    await openClaimList();
    await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(20));

    await fireEventAsync(screen.getByLabelText('Search by provider'), 'endReached');

    await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(21));
  });

  it('mounts only a window of a 5,000-claim history', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member);
    const home = await member.callApi(getHomeEndpoint, {});
    const insurancePlans = home.insurancePlans.map((plan) => ({
      ...plan,
      claims: Array.from({ length: 5000 }, () => ({ ...plan.claims[0], id: crypto.randomUUID() })),
    }));
    const phone = createFakeDevice();
    phone.controls.interceptRequests('GET /home', () => Promise.resolve(Response.json({ ...home, insurancePlans })));
    await renderSignedInApp(member, phone);
    await changeDevice(() => phone.controls.setOnline(false));

    await openClaimList();

    expect(await screen.findAllByText('Clinique Rivière')).toHaveLength(14);
  });
});
