import { randomUUID } from 'node:crypto';
import {
  createContributionEndpoint,
  createMandateEndpoint,
  getHomeEndpoint,
  MANDATE_AGREEMENT_VERSION,
  saveDepositAccountEndpoint,
  type SavingsAccountType,
} from '@tandem/core';
import { FAKE_NOTICE_DAYS } from '../FakePaymentGateway';
import { SAMPLE_BANK_ACCOUNT } from '../depositRequests';
import { setClockDaysAgo, type DemoContext, type DemoStep } from './DemoContext';

const MANDATE_DAYS_AGO = 385;

const TFSA_LUMP_SUMS = [
  { daysAgo: 372, amountCents: 250_000 },
  { daysAgo: 268, amountCents: 150_000 },
  { daysAgo: 174, amountCents: 100_000 },
  { daysAgo: 61, amountCents: 90_000 },
];

async function seedBankAccounts(context: DemoContext, planId: string): Promise<void> {
  const { api, member } = context;
  const body = {
    bankAccount: SAMPLE_BANK_ACCOUNT,
    reauthentication: { method: 'password', password: member.password },
  } as const;
  setClockDaysAgo(context, MANDATE_DAYS_AGO, '20:10');
  await member.client.call(saveDepositAccountEndpoint, { params: { planId }, body });
  const mandate = await member.client.call(createMandateEndpoint, {
    body: { ...body, id: randomUUID(), agreement: { version: MANDATE_AGREEMENT_VERSION, language: 'en' } },
  });
  setClockDaysAgo(context, MANDATE_DAYS_AGO - FAKE_NOTICE_DAYS, '00:01');
  await api.payments.sendMandateEvent(mandate.id, 'activated');
}

/** Sets up the bank accounts, and returns the lump sums: settled ones to the TFSA and a Pending one to the RRSP. */
export async function prepareContributions(context: DemoContext, planId: string): Promise<DemoStep[]> {
  const { api, member } = context;
  await seedBankAccounts(context, planId);
  const { savingsPlans } = await member.client.call(getHomeEndpoint, {});

  async function submitContribution(type: SavingsAccountType, amountCents: number): Promise<string> {
    const accountId = savingsPlans[0]?.accounts.find((account) => account.type === type)?.id ?? '';
    const id = randomUUID();
    await member.client.call(createContributionEndpoint, { body: { id, accountId, amountCents } });
    return id;
  }

  const settledSteps = TFSA_LUMP_SUMS.map(({ daysAgo, amountCents }) => ({
    daysAgo,
    time: '12:15',
    run: async () => api.payments.sendPaymentEvent(await submitContribution('TFSA', amountCents), 'confirmed'),
  }));
  return [...settledSteps, { daysAgo: 0, time: '00:00', run: () => submitContribution('RRSP', 5000) }];
}
