import { by, element, expect } from 'detox';
import { createClaim } from '../../dev/api/createClaim';
import { createInsuredMember } from '../../test/createTestMember';
import { testApi } from '../../test/testApi';
import { fillClaimForm } from '../claimSteps';
import { scrollAndTapText, tapText, waitForText } from '../interactions';
import { launchSignedInApp } from '../launchApp';

/** Detox has no expectation for a disabled control, so this taps it. */
async function expectReviewBlocked(): Promise<void> {
  await tapText('Review claim');
  await expect(element(by.text('Submit claim'))).not.toExist();
}

describe('claims', () => {
  it('acceptance check 5: an amount of $0 shows an error and disables the button', async () => {
    await launchSignedInApp(await createInsuredMember());

    await fillClaimForm({ type: 'Dental', amount: '0' });

    await waitForText('Amount must be from $0.01 to $10,000.');
    await expectReviewBlocked();
  });

  it('acceptance check 7: a withdrawn claim shows Withdrawn and no Withdraw button', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member);
    await launchSignedInApp(member);
    await tapText('Insurance');
    await scrollAndTapText('Claims');
    await tapText('Clinique Rivière');

    await scrollAndTapText('Withdraw claim');
    await tapText('Yes, withdraw it');

    await waitForText('Withdrawn');
    await expect(element(by.text('Withdraw claim'))).not.toExist();
  });

  it('acceptance check 8: an HSA claim above the balance is blocked and shows what is left', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member, { type: 'hsa', benefitCode: null, amountCents: 40_000 });
    await launchSignedInApp(member);

    await fillClaimForm({ type: 'HSA', amount: '150' });

    await waitForText('You have $100.00 left in your HSA.');
    await expectReviewBlocked();
  });
});
