import {
  createContributionEndpoint,
  createMandateEndpoint,
  getHomeEndpoint,
  linkPlanEndpoint,
  MANDATE_AGREEMENT_VERSION,
  saveDepositAccountEndpoint,
} from '@tandem/core';
import { sendMandateEventEndpoint, sendPaymentEventEndpoint } from '@tandem/server/dev/paymentEndpoints';
import { SAMPLE_BANK_ACCOUNT } from '@tandem/server/dev/depositRequests';
import type { Credentials, DevApi } from './createDevApi';
import { createSavingsPlan, type SavingsOverrides } from './createPlans';

export interface SavingsArrangement extends SavingsOverrides {
  mandateStatus?: 'PendingSubmission' | 'Active' | 'Failed';
  hasDepositAccount?: boolean;
}

export interface ArrangedSavings {
  planId: string;
  mandateId: string;
  /** Makes a Pending contribution to the plan's first account, as another phone would. Returns its id. */
  contribute: (amountCents: number) => Promise<string>;
  sendPaymentEvent: (transactionId: string, outcome: 'confirmed' | 'failed') => Promise<unknown>;
}

/** Links a new savings plan to `member`, with the bank accounts that `arrangement` asks for. */
export async function arrangeSavings(
  api: DevApi,
  member: Credentials,
  { mandateStatus, hasDepositAccount = false, ...overrides }: SavingsArrangement = {},
): Promise<ArrangedSavings> {
  const [callAsMember, numbers] = await Promise.all([api.signIn(member), createSavingsPlan(api, overrides)]);
  const { planId } = await callAsMember(linkPlanEndpoint, { body: numbers });
  const mandateId = crypto.randomUUID();
  const body = {
    bankAccount: SAMPLE_BANK_ACCOUNT,
    reauthentication: { method: 'password', password: member.password },
  } as const;

  if (hasDepositAccount) {
    await callAsMember(saveDepositAccountEndpoint, { params: { planId }, body });
  }
  if (mandateStatus) {
    const agreement = { version: MANDATE_AGREEMENT_VERSION, language: 'en' } as const;
    await callAsMember(createMandateEndpoint, { body: { ...body, id: mandateId, agreement } });
  }
  if (mandateStatus === 'Active' || mandateStatus === 'Failed') {
    const outcome = mandateStatus === 'Active' ? 'activated' : 'failed';
    await api.callBackOffice(sendMandateEventEndpoint, { params: { mandateId, outcome } });
  }

  return {
    planId,
    mandateId,
    async contribute(amountCents) {
      const { savingsPlans } = await callAsMember(getHomeEndpoint, {});
      const accountId = savingsPlans.find(({ id }) => id === planId)?.accounts[0]?.id ?? '';
      const { id } = await callAsMember(createContributionEndpoint, {
        body: { id: crypto.randomUUID(), accountId, amountCents },
      });
      return id;
    },
    sendPaymentEvent: (transactionId, outcome) =>
      api.callBackOffice(sendPaymentEventEndpoint, { params: { transactionId, outcome } }),
  };
}
