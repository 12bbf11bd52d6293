import { screen } from '@testing-library/react-native';
import { createClaim, decideClaim } from '../../dev/api/createClaim';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import { createInsuredMember } from '../createTestMember';
import { changeDevice, pressButton, pressControl } from '../interactions';
import { renderApp, renderSignedInApp, submitUnlockPassword } from '../renderApp';
import { lockApp } from '../securitySteps';
import { testApi } from '../testApi';

async function renderInsuredApp() {
  return renderSignedInApp(await createInsuredMember());
}

describe('picker', () => {
  it('explains a file that cannot be read', async () => {
    const { controls } = await renderInsuredApp();
    await pressButton('Claim');
    controls.rejectNextCall('pick');

    await pressButton('PDF');

    expect(await screen.findByText(/^We couldn’t add that file/)).toBeOnTheScreen();
  });

  it('deletes the temporary copy of an imported photo', async () => {
    const { controls } = await renderInsuredApp();
    await pressButton('Claim');

    await pressButton('Camera');
    await screen.findByRole('button', { name: 'Remove receipt 1', disabled: false });

    expect(controls.getPhoneState().temporaryFiles).toEqual({});
  });

  it('reports no error when only the deletion of the temporary copy fails', async () => {
    const { controls } = await renderInsuredApp();
    await pressButton('Claim');
    controls.rejectNextCall('deleteTemporaryFiles');

    await pressButton('Camera');
    await screen.findByRole('button', { name: 'Remove receipt 1', disabled: false });

    expect(screen.queryByText(/^We couldn’t add that file/)).toBeNull();
  });
});

describe('storage', () => {
  it('starts from the recovery screen after openStorage rejects', async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const phone = createFakeDevice();
    phone.controls.rejectNextCall('openStorage');
    await renderApp(phone);

    await pressButton('Restart Tandem');

    expect(await screen.findByText('Terms of use')).toBeOnTheScreen();
  });

  it('unlocks at the second attempt after a keychain read rejects', async () => {
    const phone = await renderInsuredApp();
    await lockApp(phone);
    phone.controls.rejectNextCall('keychainGet');
    await submitUnlockPassword();
    await screen.findByText(/^Something went wrong/);

    await submitUnlockPassword();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('other apps', () => {
  it('shows the number on a device that cannot make calls', async () => {
    const { controls } = await renderInsuredApp();
    await pressControl('tab', 'More');
    controls.rejectNextCall('openUrl');

    await pressButton(/^Call /);

    expect(await screen.findByText(/^This device can’t make calls\. The number is .*\d/)).toBeOnTheScreen();
  });

  it('reports a share sheet that does not open', async () => {
    const member = await createInsuredMember();
    await decideClaim(testApi, await createClaim(testApi, member), { status: 'Paid' });
    const { controls } = await renderSignedInApp(member);
    await pressButton(/^Physiotherapy · /);
    controls.rejectNextCall('shareFile');

    await pressButton('Share the explanation of benefits');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('ignores the request that a newer one cancelled', async () => {
    const { controls } = await renderInsuredApp();
    const releaseLocation = controls.holdLocation();
    await pressControl('tab', 'Insurance');
    await pressButton(/Find a provider/);

    await pressButton('Use my location');

    expect(screen.queryByText(/^We couldn’t find where you are/)).toBeNull();
    await changeDevice(releaseLocation);
    expect(await screen.findByText('Near you')).toBeOnTheScreen();
  });
});
