import { CLAIM_PAGE_SIZE, getHomeEndpoint, getToday } from '@tandem/core';
import { recordCardClaimEndpoint } from '@tandem/core/back-office';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { DateTime, Settings } from 'luxon';
import { FlatList } from 'react-native';
import { createClaim, decideClaim, requestDocuments } from '../../dev/api/createClaim';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import {
  CLAIM_ROW_NAME,
  listServerClaims,
  openClaimList,
  queueClaim,
  submitClaimForm,
  SUBMITTED_MESSAGE,
} from '../claimSteps';
import { createInsuredMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderSignedInApp } from '../renderApp';
import { testApi } from '../testApi';

/** Opens a $95 physiotherapy claim after `actOnClaim` has changed it on the server. */
async function openClaim(actOnClaim?: (claimId: string) => Promise<void>) {
  const member = await createInsuredMember();
  const claimId = await createClaim(testApi, member);
  await actOnClaim?.(claimId);
  const phone = await renderSignedInApp(member);
  await pressButton(CLAIM_ROW_NAME);
  await screen.findByText('1 receipt');
  return { member, phone, claimId };
}

function payClaim(claimId: string) {
  return decideClaim(testApi, claimId, { status: 'Paid' });
}

describe('claims list', () => {
  afterEach(() => {
    Settings.defaultZone = 'system';
  });

  it('shows Home’s claims and counts the drafts offline, without having been opened online', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member);
    const { controls } = await renderSignedInApp(member);
    await changeDevice(() => controls.setOnline(false));
    await queueClaim();

    await openClaimList();

    expect(await screen.findByText(/1 claim will be sent when you’re back online\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Dentaire Cartier' })).toHaveTextContent(/Draft/);
    expect(screen.getByRole('button', { name: 'Clinique Rivière' })).toHaveTextContent(/Submitted/);
  });

  it('does not say that a connected phone is offline when the server is unreachable', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member);
    const { controls } = await renderSignedInApp(member);
    controls.setServerReachable(false);

    await openClaimList();

    expect(await screen.findByText(/^We can’t reach Tandem\./)).toBeOnTheScreen();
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

describe('Claim Detail', () => {
  it('acceptance check 7: a withdrawn claim shows Withdrawn and no Withdraw button', async () => {
    const { member } = await openClaim();

    await pressButton('Withdraw claim');
    await pressButton('Yes, withdraw it');

    expect(await screen.findByLabelText(/^Withdrawn, cancelled, \w+/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Withdraw claim' })).toBeNull();
    expect(await listServerClaims(member)).toMatchObject([{ status: 'Withdrawn' }]);
  });

  it('shows a decision on a return to the app while the cache is fresh', async () => {
    const { phone, claimId } = await openClaim();
    await act(() => payClaim(claimId));

    await changeDevice(() => phone.controls.spendTimeInBackground(1000));

    expect(await screen.findByText('How we got to $72.00')).toBeOnTheScreen();
  });

  it('leads from the billed amount to an adjusted payment', async () => {
    const adjustment = { paidCents: 6000, reason: 'Parking is not covered.' };

    await openClaim((claimId) => decideClaim(testApi, claimId, { status: 'Paid', adjustment }));

    expect(screen.getAllByText(/^−\$/).flatMap(({ children }) => children)).toEqual(['−$5.00', '−$18.00', '−$12.00']);
    expect(screen.getByText('How we got to $60.00')).toBeOnTheScreen();
    expect(screen.getByText('Our note: Parking is not covered.')).toBeOnTheScreen();
  });

  it('claims the remainder from the HSA in one tap', async () => {
    const { member, claimId } = await openClaim(payClaim);

    await pressButton(/^Claim the other \$23\.00/);

    await screen.findByText(SUBMITTED_MESSAGE);
    expect(await listServerClaims(member)).toMatchObject([
      { type: 'hsa', amountCents: 2300, originalClaimId: claimId },
      { id: claimId },
    ]);
  });

  it('asks for a deposit account when a paid claim has none', async () => {
    await openClaim(payClaim);

    expect(screen.getByText('Tell us where to deposit your $72.00.')).toBeOnTheScreen();
  });

  it('shares the explanation of benefits as a PDF', async () => {
    const { phone } = await openClaim(payClaim);

    await pressButton('Share the explanation of benefits');

    await waitFor(() => expect(phone.controls.listSharedFiles()).toMatchObject([{ mime: 'application/pdf' }]));
  });

  it('corrects a rejected claim into a new one with the same receipt', async () => {
    const { member } = await openClaim((claimId) =>
      decideClaim(testApi, claimId, { status: 'Rejected', rejectionReason: 'receiptIncomplete' }),
    );

    await pressButton(/^Correct and resubmit/);
    await fillField('Amount', '90');
    await submitClaimForm();

    await screen.findByText(SUBMITTED_MESSAGE);
    const [correction, rejectedClaim] = await listServerClaims(member);
    expect(correction).toMatchObject({ amountCents: 9000, attachments: rejectedClaim?.attachments });
  });

  it('adds a requested document to the claim', async () => {
    const { member } = await openClaim((claimId) => requestDocuments(testApi, claimId, 'Add the referral.'));

    await pressButton('Add documents');
    await pressButton('PDF');
    await pressButton('Send documents');

    expect(await screen.findByText('2 receipts')).toBeOnTheScreen();
    expect(await listServerClaims(member)).toMatchObject([{ hasOpenDocumentRequest: false }]);
  });

  it('downloads a receipt for the viewer', async () => {
    await openClaim();

    await pressButton('1 receipt');

    expect(await screen.findByRole('img', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
  });
});
