import { by, element, expect } from 'detox';
import { createInsurancePlan } from '../../dev/api/createPlans';
import { createTestMember } from '../../test/createTestMember';
import { testApi } from '../../test/testApi';
import { scrollAndTapText, submitField, tapText, waitForText } from '../interactions';
import { launchFreshApp, launchSignedInApp } from '../launchApp';

describe('acceptance check 1: the terms on a fresh install', () => {
  beforeEach(async () => {
    await launchFreshApp();
    await waitForText('Terms of use');
  });

  it('blocks access after Decline', async () => {
    await tapText('Decline');

    await waitForText('You declined the terms');
    await expect(element(by.text('Create your account'))).not.toExist();
  });

  it('leads to Sign-up after Accept', async () => {
    await tapText('Accept');

    await waitForText('Create your account');
  });
});

describe('linking', () => {
  it('acceptance check 2: Home without plans asks for the first one', async () => {
    await launchSignedInApp(await createTestMember());

    await waitForText('Link your first plan.');
  });

  it('acceptance check 3: a valid contract and certificate put the plan on Home', async () => {
    const { contractNo, certificateNo } = await createInsurancePlan(testApi);
    await launchSignedInApp(await createTestMember());
    await scrollAndTapText('Contract and certificate numbers');

    await submitField('Contract number', contractNo);
    await submitField('Certificate number', certificateNo);

    await waitForText('Group insurance');
  });
});
