import { cancelMandateEndpoint, formatAmount, getHomeEndpoint, listStatementsEndpoint } from '@tandem/core';
import { DEMO_MEMBER } from '@tandem/server/dev/demo/demoAccounts';
import { screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
// The app imports it lazily. Loading it here keeps its compilation out of a test's timeout.
import 'react-native-wagmi-charts';
import { arrangeReversal } from '../../dev/api/arrangeReversal';
import { createTestMember } from '../createTestMember';
import { changeDevice, fillField, pressButton, pressButtonTwice, pressControl, waitUntilLoaded } from '../interactions';
import { renderSignedInApp, restartSignedInApp } from '../renderApp';
import { openArrangedSavings, openSavings } from '../savingsSteps';
import { confirmWithPassword, openMoreRow } from '../securitySteps';
import { testApi } from '../testApi';

// react-native-wagmi-charts passes dependency arrays to Reanimated's hooks, which ignore them with a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const WITHDRAWABLE = { balanceCents: 500_000, hasDepositAccount: true };

async function enterAmount(action: 'Contribute' | 'Withdraw', text: string) {
  await pressButton(action);
  await fillField('Amount', text);
}

async function contribute50() {
  await enterAmount('Contribute', '50');
  await pressButton('Contribute $50');
}

async function confirmWithdrawal(password: string) {
  await pressButton('Confirm withdrawal');
  await confirmWithPassword(password);
}

describe('contributions', () => {
  it('acceptance check 11: a $50 contribution is Pending, then Settled after the payment event', async () => {
    const { phone, listTransactions, sendPaymentEvent } = await openArrangedSavings({ mandateStatus: 'Active' });

    await contribute50();
    await pressButton('View the transaction');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('+$50.00')).toBeOnTheScreen();

    const [contribution] = await listTransactions('Contribution');
    await sendPaymentEvent(contribution?.id ?? '', 'confirmed');
    await changeDevice(() => phone.controls.spendTimeInBackground(1000));
    expect(await screen.findByText('Settled')).toBeOnTheScreen();
  });

  it('makes one contribution for a double tap', async () => {
    const { listTransactions } = await openArrangedSavings({ mandateStatus: 'Active' });
    await enterAmount('Contribute', '50');

    await pressButtonTwice('Contribute $50');

    await screen.findByText('$50 is on its way');
    expect(await listTransactions('Contribution')).toMatchObject([{ amountCents: 5000 }]);
  });

  it('shows an offline contribution as waiting and sends it on reconnection', async () => {
    const { phone, listTransactions } = await openArrangedSavings({ mandateStatus: 'Active' });
    await changeDevice(() => phone.controls.setOnline(false));
    await contribute50();
    await pressButton('Done');
    expect(await screen.findByText('Waiting')).toBeOnTheScreen();

    await changeDevice(() => phone.controls.setOnline(true));

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(await listTransactions('Contribution')).toMatchObject([{ amountCents: 5000 }]);
  });

  it('lets the member discard a contribution made offline', async () => {
    const { phone } = await openArrangedSavings({ mandateStatus: 'Active' });
    await changeDevice(() => phone.controls.setOnline(false));
    await contribute50();

    await pressButton('View the transaction');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('leads to the mandate flow when the server refuses because the mandate was cancelled', async () => {
    const { member, mandateId } = await openArrangedSavings({ mandateStatus: 'Active' });
    await member.callApi(cancelMandateEndpoint, { params: { mandateId } });

    await contribute50();

    expect(await screen.findByText('Connect your bank account')).toBeOnTheScreen();
  });

  it('disables Contribute below the minimum', async () => {
    await openArrangedSavings({ mandateStatus: 'Active' });

    await enterAmount('Contribute', '24.99');

    expect(screen.getByText('The minimum contribution is $25.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Contribute' })).toBeDisabled();
  });
});

describe('mandate', () => {
  it('leads from Contribute through the agreement to the activation date', async () => {
    const { member } = await openArrangedSavings();
    await pressButton('Contribute');
    await pressButton('Set up pre-authorized debit');
    await fillField('Transit number', '20030');
    await fillField('Institution number', '815');
    await fillField('Account number', '0734821');
    await pressButton('Continue');
    await pressControl('checkbox', 'I have read and accept this agreement.');

    await pressButton('Authorize debits');
    await confirmWithPassword(member.password);
    await pressButton('Done');

    expect(await screen.findByText(/^You can contribute from \w+ \d+, \d{4}$/)).toBeOnTheScreen();
  });

  it('is cancelled after a confirmation', async () => {
    await openArrangedSavings({ mandateStatus: 'Active' });
    await pressButton(/Pre-authorized debit/);
    await pressButton('Cancel this agreement');

    await pressButton('Cancel the agreement');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('withdrawals', () => {
  it('acceptance check 10: a plan that disallows withdrawals shows no Withdraw action', async () => {
    await openArrangedSavings({ ...WITHDRAWABLE, plan: { withdrawalsAllowed: false } });

    expect(await screen.findByRole('button', { name: 'Contribute' })).toBeOnTheScreen();
    expect(screen.queryByText(/Withdraw/)).toBeNull();
  });

  it('previews the tax on an RRSP withdrawal in Quebec', async () => {
    await openArrangedSavings(WITHDRAWABLE);

    await enterAmount('Withdraw', '2,000');

    expect(screen.getByText('−$100.00')).toBeOnTheScreen();
    expect(screen.getByText('−$280.00')).toBeOnTheScreen();
    expect(screen.getByText('$1,620.00')).toBeOnTheScreen();
  });

  it('disables the confirmation above the available balance', async () => {
    await openArrangedSavings(WITHDRAWABLE);

    await enterAmount('Withdraw', '5000.01');

    expect(screen.getByText('You can withdraw up to $5,000.00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm withdrawal' })).toBeDisabled();
  });

  it('makes one withdrawal for a double tap', async () => {
    const { member, listTransactions } = await openArrangedSavings(WITHDRAWABLE);
    await enterAmount('Withdraw', '2000');

    await pressButtonTwice('Confirm withdrawal');
    await fillField('Password', member.password);
    await pressButtonTwice('Confirm');

    await screen.findByText('$1,620.00 is on its way');
    expect(await listTransactions('Withdrawal')).toMatchObject([{ amountCents: 200_000 }]);
  });

  it('does not count an abandoned withdrawal as an unsent draft', async () => {
    await openArrangedSavings(WITHDRAWABLE);
    await enterAmount('Withdraw', '2000');
    await pressButton('Confirm withdrawal');
    await pressButton('Cancel');
    await pressButton('Close');
    await pressButton('Leave');

    await openMoreRow('Sign out');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
    expect(screen.queryByText(/draft/)).toBeNull();
  });

  describe('when the response is lost', () => {
    /** The server commits the withdrawal, and the app can learn of it only by sending the request again. */
    async function loseWithdrawalResponse() {
      const context = await openArrangedSavings(WITHDRAWABLE);
      context.phone.controls.dropNextResponse('POST /savings/withdrawals');
      const restoreLookup = context.phone.controls.failRequests('GET /savings/transactions/*');
      await enterAmount('Withdraw', '2000');
      await confirmWithdrawal(context.member.password);
      await screen.findByText(/you won’t be paid twice/);
      return { ...context, restoreLookup };
    }

    it('pays once when the member confirms again', async () => {
      const { member, listTransactions } = await loseWithdrawalResponse();

      await confirmWithdrawal(member.password);

      await screen.findByText('$1,620.00 is on its way');
      expect(await listTransactions('Withdrawal')).toMatchObject([{ amountCents: 200_000 }]);
    });

    it('shows the committed withdrawal instead of a new form after a restart', async () => {
      const { phone, restoreLookup } = await loseWithdrawalResponse();
      restoreLookup();
      await restartSignedInApp(phone);
      await pressControl('tab', 'Savings');

      await pressButton('Withdraw');

      expect(await screen.findByText('$1,620.00 is on its way')).toBeOnTheScreen();
    });
  });
});

describe('a contribution that the insurer reversed after a withdrawal', () => {
  async function openSavingsAfterReversal() {
    const member = await createTestMember();
    await arrangeReversal(testApi, member);
    await openSavings(member);
  }

  it('shows the reversal and the shortfall', async () => {
    await openSavingsAfterReversal();
    await pressButton(/Group RRSP/);

    await pressButton(/Payroll contribution/);

    expect(await screen.findByText('This was recorded by mistake, so your insurer reversed it.')).toBeOnTheScreen();
    expect(screen.getByText(/^You still owe \$200\.00/)).toBeOnTheScreen();
  });

  it('blocks withdrawals without blaming the bank', async () => {
    await openSavingsAfterReversal();

    await pressButton('Withdraw');

    expect(screen.getByText(/^A deposit to your savings was reversed, and you still owe money/)).toBeOnTheScreen();
  });
});

describe('accounts', () => {
  it('agrees to the cent on Home, the Savings tab, Account Detail and the last point of the chart', async () => {
    const callApi = await testApi.signIn(DEMO_MEMBER);
    const accounts = (await callApi(getHomeEndpoint, {})).savingsPlans[0]?.accounts ?? [];
    const [rrspCents = NaN, tfsaCents = NaN] = accounts.map(({ balanceCents }) => balanceCents);
    const total = formatAmount(rrspCents + tfsaCents, 'en-CA');
    const rrspBalance = formatAmount(rrspCents, 'en-CA');

    await renderSignedInApp(DEMO_MEMBER);
    expect(await screen.findByText(total)).toBeOnTheScreen();

    await pressControl('tab', 'Savings');
    expect(screen.getByText(total)).toBeOnTheScreen();
    expect(screen.getByText(rrspBalance)).toBeOnTheScreen();

    await pressButton(/Group RRSP/);
    expect(await screen.findByLabelText(` to ${rrspBalance} on `, { exact: false })).toBeOnTheScreen();
    expect(screen.getByText(rrspBalance)).toBeOnTheScreen();
  });

  it.each([
    ['no history', {}],
    ['one data point', { balanceCents: 50_000 }],
  ])('shows an empty state instead of a chart for an account with %s', async (_name, arrangement) => {
    await openArrangedSavings(arrangement);

    await pressButton(/Group RRSP/);

    expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
    await waitUntilLoaded();
    expect(screen.queryByLabelText(/^Chart\./)).toBeNull();
  });
});

describe('statements', () => {
  it('opens the PDF of the chosen quarter in the viewer', async () => {
    const callApi = await testApi.signIn(DEMO_MEMBER);
    const { period = '', closingBalanceCents = NaN } = (await callApi(listStatementsEndpoint, {})).statements[1] ?? {};
    const { controls } = await renderSignedInApp(DEMO_MEMBER);
    await pressControl('tab', 'Savings');
    await pressButton(/Statements/);

    await pressButton(`Closing balance ${formatAmount(closingBalanceCents, 'en-CA')}`);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
    expect(controls.listRequests(`GET /statements/*/${period}`)).toHaveLength(1);
  });
});
