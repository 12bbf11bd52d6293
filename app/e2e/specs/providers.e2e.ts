import { createInsuredMember } from '../../test/createTestMember';
import { scrollAndTapText, submitField, tapText, waitForText } from '../interactions';
import { launchSignedInApp } from '../launchApp';

describe('Find a Provider', () => {
  it('acceptance check 12: searches by postal code when location is denied', async () => {
    await launchSignedInApp(await createInsuredMember(), { isLocationDenied: true });
    await tapText('Insurance');
    await scrollAndTapText('Find a provider');
    await waitForText('Location is off for Tandem. Search by postal code, or turn it on in Settings.');

    await submitField('Postal code', 'G1R 4P5');

    await waitForText('0.4 km · 12 rue Test, Québec');
  });
});
