import { DEMO_MEMBER } from '@tandem/server/dev/demo/demoAccounts';
import { screen } from '@testing-library/react-native';
// index.js imports it at start-up, and the tests replace it.
import '../../src/device/native/NativePdfView';
import { createClaim } from '../../dev/api/createClaim';
import { openClaimList } from '../claimSteps';
import { createInsuredMember } from '../createTestMember';
import { pressButton, pressControl } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';
import { testApi } from '../testApi';

jest.mock('react-native-wagmi-charts', () => {
  throw new Error('react-native-wagmi-charts was evaluated');
});
jest.mock('react-native-pdf', () => {
  throw new Error('react-native-pdf was evaluated');
});

// A held request's timeout would keep Jest running.
let endRequests: (() => void) | undefined;
afterEach(() => endRequests?.());

/** Restarts the app of a member with one claim, on a network that never answers a read. */
async function restartWithoutResponses() {
  const member = await createInsuredMember();
  await createClaim(testApi, member, { providerName: 'Physio des Remparts' });
  const phone = await renderSignedInApp(member);
  const releaseRequests = phone.controls.holdRequests('GET *');
  endRequests = () => {
    phone.controls.setServerReachable(false);
    releaseRequests();
  };
  await restartSignedInApp(phone);
}

describe('start-up', () => {
  it('evaluates neither the chart nor the PDF viewer', async () => {
    await renderSignedInApp(DEMO_MEMBER);

    await pressControl('tab', 'Savings');

    expect(await screen.findByRole('button', { name: /^RRSP/ })).toBeOnTheScreen();
  });

  it('renders Home from the cache before any response', async () => {
    await restartWithoutResponses();

    expect(screen.getByText('Group insurance')).toBeOnTheScreen();
  });

  it('renders the card from the cache before any response', async () => {
    await restartWithoutResponses();

    await pressButton('Card');

    expect(screen.getByText('Camille Tremblay')).toBeOnTheScreen();
  });

  it('renders the claims list from the cache before any response', async () => {
    await restartWithoutResponses();

    await openClaimList();

    expect(screen.getByLabelText('Search by provider')).toBeOnTheScreen();
    expect(screen.getByText('Physio des Remparts')).toBeOnTheScreen();
  });
});
