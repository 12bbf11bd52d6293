import { by, element, expect } from 'detox';
import { createInsuredMember } from '../../test/createTestMember';
import { fillClaimForm } from '../claimSteps';
import { tapText, waitForText } from '../interactions';
import { launchSignedInApp, restartSignedInApp } from '../launchApp';
import { startConnectivityControl, type ConnectivityControl } from '../startConnectivityControl';

let connectivity: ConnectivityControl;

beforeEach(async () => {
  connectivity = await startConnectivityControl();
});

afterEach(() => connectivity.stop());

/** Signs in a new insured member, and goes offline once Home is cached. */
async function launchOfflineApp() {
  const member = await createInsuredMember();
  await launchSignedInApp(member);
  await waitForText('Group insurance');
  await connectivity.setState('offline');
  return member;
}

describe('offline', () => {
  it('acceptance check 4: shows the cached card with its date after a cold start', async () => {
    await restartSignedInApp(await launchOfflineApp());

    await tapText('Card');

    await waitForText('Camille Tremblay');
    await waitForText(/^Offline\. Card as of .+ \d{4}\.$/);
  });

  it('acceptance check 6: a claim is a Draft, then Submitted with its 2 photos', async () => {
    await launchOfflineApp();
    await fillClaimForm({ type: 'Dental', amount: '200' });
    await tapText('Review claim');
    await tapText('Submit claim');
    await waitForText('Draft');

    await connectivity.setState('online');

    await waitForText('Submitted');
    await waitForText('2 receipts');
    await expect(element(by.text('Draft'))).not.toExist();
  });
});
