import { getToday, shiftDate } from '@tandem/core';
import { screen } from '@testing-library/react-native';
import { arrangeSavings } from '../../dev/api/arrangeSavings';
import { createClaim, decideClaim } from '../../dev/api/createClaim';
import type { InsuranceOverrides } from '../../dev/api/createPlans';
import { fillClaimForm, queueClaim } from '../claimSteps';
import { createInsuredMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';
import { testApi } from '../testApi';

const TODAY = getToday('QC', new Date());

/** Half-way through the benefit year, so that nothing is about to expire. */
const MID_YEAR: InsuranceOverrides = { contract: { benefitYearStartsOn: shiftDate(TODAY, { months: -30 }) } };

/** The plan paid $72 of a $95 physiotherapy visit. */
async function createMemberWithPaidClaim() {
  const member = await createInsuredMember(MID_YEAR);
  await decideClaim(testApi, await createClaim(testApi, member), { status: 'Paid' });
  return member;
}

describe('coverage', () => {
  it('shows what is left of any benefit two taps from Home, offline', async () => {
    const phone = await renderSignedInApp(await createMemberWithPaidClaim());
    await changeDevice(() => phone.controls.setOnline(false));

    await pressControl('tab', 'Insurance');
    await pressButton('All coverage');

    expect(screen.getByText('$678 left of $750')).toBeOnTheScreen();
    expect(screen.getByText('Enough for 9 more visits at the usual $95')).toBeOnTheScreen();
  });

  it('splits a price between the plan, the HSA and the member, offline', async () => {
    const phone = await renderSignedInApp(await createInsuredMember());
    await changeDevice(() => phone.controls.setOnline(false));
    await pressButton('Card');
    await pressButton('What will it cost me?');

    await fillField('Price', '600');

    expect(await screen.findByText('−$72.00')).toBeOnTheScreen();
    expect(screen.getByText('−$500.00')).toBeOnTheScreen();
    expect(screen.getAllByText('$28.00')).toHaveLength(2);
  });

  it('shows an open HSA claim as pending', async () => {
    const member = await createInsuredMember();
    await createClaim(testApi, member, { type: 'hsa', benefitCode: null, amountCents: 12_000 });
    await renderSignedInApp(member);

    await pressControl('tab', 'Insurance');
    await pressButton(/Health spending account/);

    expect(screen.getByText('Pending claims')).toBeOnTheScreen();
    expect(screen.getAllByText('$380.00')).toHaveLength(2);
  });

  it('has no row for the features that the plan lacks', async () => {
    await renderSignedInApp(await createInsuredMember({ contract: { features: [{ feature: 'health' }] } }));

    await pressControl('tab', 'Insurance');

    expect(screen.getByRole('button', { name: /^Claims/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Health spending account|Find a provider|Direct deposit|HSA/)).toBeNull();
  });

  it('offers no new claim after the run-out', async () => {
    await renderSignedInApp(await createInsuredMember({ plan: { endsOn: shiftDate(TODAY, { days: -91 }) } }));

    await pressControl('tab', 'Insurance');

    expect(screen.getByText(/Your coverage ended on/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New claim' })).toBeNull();
  });
});

describe('action items', () => {
  it('has no list when there is nothing to do', async () => {
    await renderSignedInApp(await createInsuredMember(MID_YEAR));

    expect(screen.queryByText('Worth a look')).toBeNull();
  });

  it('loads with one request', async () => {
    const phone = await renderSignedInApp(await createMemberWithPaidClaim());

    expect(screen.getByText('Get $23 from your HSA')).toBeOnTheScreen();
    expect(phone.controls.listRequests().filter(({ method }) => method === 'GET')).toHaveLength(1);
  });

  it('renders from the cache before any response', async () => {
    const phone = await renderSignedInApp(await createMemberWithPaidClaim());
    phone.controls.setServerReachable(false);

    await restartSignedInApp(phone);

    expect(screen.getByText('Get $23 from your HSA')).toBeOnTheScreen();
  });

  it('opens the action in one tap', async () => {
    await renderSignedInApp(await createMemberWithPaidClaim());

    await pressButton(/^Get \$23 from your HSA/);

    expect(await screen.findByRole('button', { name: /Claim the other \$23/ })).toBeOnTheScreen();
  });

  it('keeps an item dismissed after a restart', async () => {
    const phone = await renderSignedInApp(await createMemberWithPaidClaim());

    await pressButton('Dismiss: Get $23 from your HSA');
    await restartSignedInApp(phone);

    expect(screen.queryByText('Get $23 from your HSA')).toBeNull();
  });

  it('lists a draft until it is sent', async () => {
    const phone = await renderSignedInApp(await createInsuredMember(MID_YEAR));
    await changeDevice(() => phone.controls.setOnline(false));
    await queueClaim({ amount: '200' });
    expect(screen.getByText('Your $200 claim is saved')).toBeOnTheScreen();

    await changeDevice(() => phone.controls.setOnline(true));

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(screen.queryByText('Your $200 claim is saved')).toBeNull();
  });

  it('lists a form that a restart interrupted until it is discarded', async () => {
    const phone = await renderSignedInApp(await createInsuredMember(MID_YEAR));
    await fillClaimForm({ amount: '200' });
    await restartSignedInApp(phone);

    await pressButton(/^Finish your \$200 claim/);
    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.queryByText('Finish your $200 claim')).toBeNull();
  });
});

describe('recent activity', () => {
  it('leads to the savings transactions of a member who also has claims', async () => {
    const member = await createMemberWithPaidClaim();
    await arrangeSavings(testApi, member, { balanceCents: 50_000 });
    await renderSignedInApp(member);

    await pressButton('See all');
    await pressButton('Savings transactions');

    expect(await screen.findByRole('heading', { name: 'Transactions' })).toBeOnTheScreen();
  });
});
