import { listTransactionsEndpoint, saveBeneficiariesEndpoint, type Beneficiary } from '@tandem/core';
import { by, element, expect } from 'detox';
import { arrangeSavings } from '../../dev/api/arrangeSavings';
import { createSavingsMember, createTestMember } from '../../test/createTestMember';
import { testApi } from '../../test/testApi';
import { scrollAndTapText, submitField, tapText, waitForText } from '../interactions';
import { launchSignedInApp, leaveAndResumeApp } from '../launchApp';

function buildChild(name: string, sharePct: number): Beneficiary {
  return { id: crypto.randomUUID(), name, relation: 'child', sharePct, revocable: true };
}

describe('savings', () => {
  it('acceptance check 9: shares of 60% and 30% are rejected', async () => {
    const member = await createSavingsMember();
    await member.callApi(saveBeneficiariesEndpoint, {
      params: { planId: member.planId },
      body: { beneficiaries: [buildChild('Alice Tremblay', 60), buildChild('Léo Tremblay', 40)] },
    });
    await launchSignedInApp(member);
    await tapText('Savings');
    await scrollAndTapText('Beneficiaries');
    await tapText('Léo Tremblay');
    await submitField('Share', '30');
    await tapText('Done');

    await tapText('Save');

    await waitForText('Shares must total 100%.');
  });

  it('acceptance check 10: a plan that disallows withdrawals shows no Withdraw action', async () => {
    const member = await createTestMember();
    await arrangeSavings(testApi, member, {
      balanceCents: 500_000,
      hasDepositAccount: true,
      plan: { withdrawalsAllowed: false },
    });
    await launchSignedInApp(member);

    await tapText('Savings');

    await waitForText('Contribution rate');
    await expect(element(by.text('Withdraw'))).not.toExist();
  });

  it('acceptance check 11: a $50 contribution is Pending, then Settled after the payment event', async () => {
    const member = await createTestMember();
    const { sendPaymentEvent } = await arrangeSavings(testApi, member, { mandateStatus: 'Active' });
    await launchSignedInApp(member);
    await tapText('Contribute');
    await submitField('Amount', '50');
    await tapText('Contribute $50');
    await tapText('View the transaction');
    await waitForText('Pending');

    const { transactions } = await member.callApi(listTransactionsEndpoint, { query: {} });
    await sendPaymentEvent(transactions[0]?.id ?? '', 'confirmed');
    await leaveAndResumeApp();

    await waitForText('Settled');
  });
});
