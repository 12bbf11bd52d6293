import { MAX_ATTACHMENT_BYTES } from '@tandem/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createClaim, decideClaim } from '../../dev/api/createClaim';
import { createReceiptPhoto } from '../../dev/device/sampleReceipts';
import {
  CLAIM_ROW_NAME,
  SUBMITTED_MESSAGE,
  fillClaimForm,
  listServerClaims,
  listUploadPaths,
  submitClaimForm,
} from '../claimSteps';
import { createInsuredMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';
import { testApi } from '../testApi';

async function renderInsuredApp() {
  const member = await createInsuredMember();
  return { member, phone: await renderSignedInApp(member) };
}

describe('New Claim', () => {
  it('acceptance check 5: an amount of $0 shows an error and disables the button', async () => {
    await renderInsuredApp();

    await fillClaimForm({ amount: '0' });

    expect(screen.getByText('Amount must be from $0.01 to $10,000.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review claim' })).toBeDisabled();
  });

  it('acceptance check 6: a claim completed offline is a Draft, then Submitted with its 2 photos', async () => {
    const { member, phone } = await renderInsuredApp();
    await changeDevice(() => phone.controls.setOnline(false));
    await fillClaimForm();
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'View receipt 2' });
    await submitClaimForm();
    expect(await screen.findByText('Draft')).toBeOnTheScreen();

    await changeDevice(() => phone.controls.setOnline(true));

    expect(await screen.findByText(SUBMITTED_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByText('2 receipts')).toBeOnTheScreen();
    expect(screen.queryByText('Draft')).toBeNull();
    expect(await listServerClaims(member)).toMatchObject([
      { status: 'Submitted', attachments: [{ mime: 'image/jpeg' }, { mime: 'image/jpeg' }] },
    ]);
  });

  it('acceptance check 8: an HSA claim above the balance is blocked and shows what is left', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member, { type: 'hsa', benefitCode: null, amountCents: 40_000 });
    await renderSignedInApp(member);

    await fillClaimForm({ type: 'HSA', amount: '150' });

    expect(screen.getByText('You have $100.00 left in your HSA.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review claim' })).toBeDisabled();
  });

  it('submits a repeat claim with a camera receipt in 5 taps from Home, plus the shutter', async () => {
    const member = await createInsuredMember();
    await decideClaim(testApi, await createClaim(testApi, member), { status: 'Paid' });
    await renderSignedInApp(member);

    for (const name of [CLAIM_ROW_NAME, 'Claim another visit', 'Camera', 'Review claim', 'Submit claim']) {
      await pressButton(name);
    }

    await screen.findByText(SUBMITTED_MESSAGE);
    expect(await listServerClaims(member)).toMatchObject([
      { status: 'Submitted', providerName: 'Clinique Rivière', benefitCode: 'physiotherapy', amountCents: 9500 },
      { status: 'Paid' },
    ]);
  });

  it('lowers an HSA claim to the balance in one tap', async () => {
    await renderInsuredApp();
    await fillClaimForm({ type: 'HSA', amount: '650' });

    await pressButton('Claim $500.00 instead');

    expect(screen.getByText('You should get back about $500.00.')).toBeOnTheScreen();
  });

  it('reviews an amount typed with a period for thousands and a comma for cents', async () => {
    await renderInsuredApp();
    await fillClaimForm({ amount: '1.234,56' });

    await pressButton('Review claim');

    expect(await screen.findByText('$1,234.56')).toBeOnTheScreen();
  });

  it('limits the estimate to what another plan left unpaid', async () => {
    await renderInsuredApp();
    await fillClaimForm({ amount: '200' });

    await pressButton('Another plan paid part of this');
    await fillField('Paid by the other plan', '150');

    expect(screen.getByText('You should get back about $50.00.')).toBeOnTheScreen();
  });

  it('preselects the benefit of a recent provider and warns about a duplicate', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member);
    await renderSignedInApp(member);
    await fillClaimForm({ type: 'Dental', provider: '', amount: '95' });

    await pressButton('Provider');
    await pressButton(/^Clinique Rivière/);
    await pressButton('Review claim');

    expect(await screen.findByText(/^Physiotherapy · Camille/)).toBeOnTheScreen();
    expect(screen.getByText(/This looks like a duplicate\./)).toBeOnTheScreen();
  });

  it('asks for the rest from the HSA when the switch is on', async () => {
    const { member } = await renderInsuredApp();
    await fillClaimForm();
    await pressButton('Review claim');

    await pressControl('switch', 'Rest from your HSA');
    await pressButton('Submit claim');

    await screen.findByText(SUBMITTED_MESSAGE);
    expect(await listServerClaims(member)).toMatchObject([{ shouldClaimRemainder: true }]);
  });

  it('does not re-render the other fields on a keystroke', async () => {
    await renderInsuredApp();
    await fillClaimForm({ amount: '2' });
    const listProps = () =>
      ['Camera', 'Provider', 'Service date'].map((name): unknown => screen.getByRole('button', { name }).props);
    const initialProps = listProps();

    await fillField('Amount', '20');

    expect(listProps().map((props, index) => props === initialProps[index])).toEqual([true, true, true]);
  });

  it('offers the gallery and Settings when the camera is denied', async () => {
    const { phone } = await renderInsuredApp();
    phone.controls.setPermission('camera', 'denied');
    await pressButton('Claim');

    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });

  it.each([
    { fileCount: 6, sizeBytes: MAX_ATTACHMENT_BYTES, keptCount: 5, message: /You can add up to 5 files/ },
    { fileCount: 1, sizeBytes: MAX_ATTACHMENT_BYTES + 1, keptCount: 0, message: /A file is over 10\sMB/ },
    { fileCount: 1, sizeBytes: 0, keptCount: 0, message: /A file is empty/ },
  ])('keeps $keptCount of $fileCount files of $sizeBytes bytes', async ({ fileCount, sizeBytes, ...expected }) => {
    const { phone } = await renderInsuredApp();
    phone.controls.queuePick(Array.from({ length: fileCount }, () => ({ ...createReceiptPhoto(), sizeBytes })));
    await pressButton('Claim');

    await pressButton('Gallery');

    expect(await screen.findByText(expected.message)).toBeOnTheScreen();
    expect(listUploadPaths(phone)).toHaveLength(expected.keptCount);
  });

  it('restores the form after the process ends', async () => {
    const { phone } = await renderInsuredApp();
    await fillClaimForm({ amount: '45,50' });

    await restartSignedInApp(phone);
    await pressButton('Claim');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('45.50');
    expect(screen.getByRole('button', { name: 'View receipt 1' })).toBeOnTheScreen();
  });

  it('deletes the restored form’s receipts when the member starts over', async () => {
    const { phone } = await renderInsuredApp();
    await fillClaimForm();
    await restartSignedInApp(phone);
    await pressButton('Claim');

    await pressButton('Discard it and start over');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(listUploadPaths(phone)).toEqual([]);
  });

  it('deletes the receipts of an interrupted edit whose draft was sent unedited', async () => {
    const { phone } = await renderInsuredApp();
    await changeDevice(() => phone.controls.setOnline(false));
    await fillClaimForm();
    await submitClaimForm();
    await pressButton('Edit');
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'View receipt 2' });
    await restartSignedInApp(phone);
    await changeDevice(() => phone.controls.setOnline(true));
    await waitFor(() => expect(listUploadPaths(phone)).toHaveLength(1));

    await pressButton('Claim');

    expect(listUploadPaths(phone)).toEqual([]);
  });

  it('deletes the receipts only once the member confirms leaving', async () => {
    const { phone } = await renderInsuredApp();
    await fillClaimForm();
    await pressButton('Close');
    expect(listUploadPaths(phone)).toHaveLength(1);

    await pressButton('Leave');

    expect(listUploadPaths(phone)).toEqual([]);
  });
});
