import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createClaim, decideClaim } from '../../dev/api/createClaim';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import { createFakePhone, type PhoneState } from '../../dev/device/fakePhone';
import { createInsuredMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderSignedInApp } from '../renderApp';
import { testApi } from '../testApi';

const QUEBEC_CITY = { lat: 46.8128, lng: -71.2194 };
const LOCATION_DENIED = { permissions: { camera: 'granted', photoLibrary: 'granted', location: 'denied' } } as const;

async function openInsuranceRow(name: RegExp) {
  await pressControl('tab', 'Insurance');
  await pressButton(name);
}

async function openProviderSearch(phoneState: Partial<PhoneState>) {
  const phone = await renderSignedInApp(await createInsuredMember(), createFakeDevice(createFakePhone(phoneState)));
  await openInsuranceRow(/Find a provider/);
  return phone;
}

async function openDepositForm() {
  const member = await createInsuredMember();
  const phone = createFakePhone();
  await renderSignedInApp(member, createFakeDevice(phone));
  await openInsuranceRow(/Direct deposit/);
  await pressButton('Add a bank account');
  return { member, phone };
}

async function saveBankAccount(password: string) {
  await fillField('Transit number', '20030');
  await fillField('Institution number', '815');
  await fillField('Account number', '073-482 1');
  await pressButton('Save account');
  await fillField('Password', password);
  await pressButton('Confirm');
  await screen.findByLabelText('Account ending in 4821');
}

describe('Find a Provider', () => {
  it('acceptance check 12: searches by postal code when location is denied', async () => {
    await openProviderSearch(LOCATION_DENIED);
    await screen.findByText('Enter a postal code');

    await fillField('Postal code', ' g1r4p5');

    expect(await screen.findByText('0.4 km · 12 rue Test, Québec')).toBeOnTheScreen();
    expect(screen.getByText('Québec, QC')).toBeOnTheScreen();
    expect(screen.getByText('Sample data')).toBeOnTheScreen();
  });

  it('formats the postal code after editing', async () => {
    await openProviderSearch(LOCATION_DENIED);

    await fillField('Postal code', ' g1r4p5');

    await screen.findByText('Québec, QC');
    expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('G1R 4P5');
  });

  it('links to Settings when location is denied', async () => {
    const { controls } = await openProviderSearch(LOCATION_DENIED);

    await pressButton('Open Settings');

    expect(controls.countSettingsOpenings()).toBe(1);
  });

  it('offers the next radius when nothing is found', async () => {
    await openProviderSearch({ location: { lat: 49, lng: -64.48 } });
    await screen.findByText('No providers found — widen the area');

    await pressButton('Search within 25 km');

    expect(await screen.findByText(/km · .*, Gaspé$/)).toBeOnTheScreen();
  });

  it('calls a provider from the list', async () => {
    const { controls } = await openProviderSearch({ location: QUEBEC_CITY });

    await pressButton('Call Clinique Rivière');

    expect(controls.listOpenedUrls()).toEqual(['tel:4185550126']);
  });

  it("opens directions in the phone's maps app", async () => {
    const { controls } = await openProviderSearch({ location: QUEBEC_CITY });
    await pressButton(/12 rue Test, Québec/);

    await pressButton('Directions');

    const expectedUrl = Platform.select({
      ios: 'https://maps.apple.com/?daddr=46.8105,-71.2154',
      android: 'geo:0,0?q=46.8105,-71.2154(Clinique%20Rivi%C3%A8re)',
    });
    expect(controls.listOpenedUrls()).toEqual([expectedUrl]);
  });

  it('says that a search needs a connection', async () => {
    const { controls } = await openProviderSearch(LOCATION_DENIED);
    await changeDevice(() => controls.setOnline(false));

    await fillField('Postal code', 'G1R 4P5');

    expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
  });
});

describe('Direct Deposit', () => {
  it('shows the saved account masked, with the name of its institution', async () => {
    const { member } = await openDepositForm();

    await saveBankAccount(member.password);

    expect(screen.getByText('···· 4821')).toBeOnTheScreen();
    expect(screen.getByText('Desjardins')).toBeOnTheScreen();
  });

  it('stores no account number on the phone', async () => {
    const { member, phone } = await openDepositForm();

    await saveBankAccount(member.password);

    expect(JSON.stringify(phone.getState())).not.toMatch(/0734821|073-482/);
  });

  it('warns about an unknown institution', async () => {
    await openDepositForm();

    await fillField('Institution number', '999');

    expect(await screen.findByText(/^We don’t recognize institution 999/)).toBeOnTheScreen();
  });

  it('asks for an account when a paid claim waits for one', async () => {
    const member = await createInsuredMember();
    await decideClaim(testApi, await createClaim(testApi, member), { status: 'Paid' });
    await renderSignedInApp(member);

    await openInsuranceRow(/Direct deposit/);

    expect(await screen.findByText('$72.00 is waiting for you')).toBeOnTheScreen();
  });
});

it('has no entry point to either feature in a plan that lacks them', async () => {
  await renderSignedInApp(await createInsuredMember({ contract: { features: [{ feature: 'health' }] } }));

  await pressControl('tab', 'Insurance');

  await screen.findByRole('button', { name: /Claims/ });
  expect(screen.queryByText(/Find a provider|Direct deposit/)).toBeNull();
});
