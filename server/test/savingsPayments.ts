import { randomUUID } from 'node:crypto';
import {
  createContributionEndpoint,
  createMandateEndpoint,
  createWithdrawalEndpoint,
  getTransactionEndpoint,
  MANDATE_AGREEMENT_VERSION,
  saveDepositAccountEndpoint,
  type MandateRequest,
  type Transaction,
  type WithdrawalRequest,
} from '@tandem/core';
import type { ApiResponse } from '../dev/ApiClient';
import type { SavingsOverrides } from '../dev/createSavingsPlan';
import type { SignedInMember } from '../dev/LocalApi';
import { buildDepositAccountRequest, SAMPLE_BANK_ACCOUNT } from '../dev/depositRequests';
import { createSavingsMember, type SavingsMember } from './createSavingsMember';
import type { TestServer } from './createTestServer';

export interface ContributingMember extends SavingsMember {
  mandateId: string;
}

export function buildMandateRequest({ password }: SignedInMember): MandateRequest {
  return {
    id: randomUUID(),
    bankAccount: SAMPLE_BANK_ACCOUNT,
    agreement: { version: MANDATE_AGREEMENT_VERSION, language: 'en' },
    reauthentication: { method: 'password', password },
  };
}

/** A member whose mandate is PendingSubmission. */
export async function createMandateHolder(
  server: TestServer,
  overrides?: SavingsOverrides,
): Promise<ContributingMember> {
  const member = await createSavingsMember(server, overrides);
  const mandate = await member.client.call(createMandateEndpoint, { body: buildMandateRequest(member) });
  return { ...member, mandateId: mandate.id };
}

/** A member whose mandate is Active. */
export async function createContributingMember(
  server: TestServer,
  overrides?: SavingsOverrides,
): Promise<ContributingMember> {
  const member = await createMandateHolder(server, overrides);
  await server.payments.sendMandateEvent(member.mandateId, 'activated');
  return member;
}

/** Contributes to the RRSP and returns the transaction's id. */
export async function submitContribution({ client, rrspId }: SavingsMember, amountCents: number): Promise<string> {
  const { id } = await client.call(createContributionEndpoint, {
    body: { id: randomUUID(), accountId: rrspId, amountCents },
  });
  return id;
}

export async function addDepositAccount(member: SavingsMember): Promise<void> {
  await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));
}

export function buildWithdrawalRequest({ rrspId, password }: SavingsMember, amountCents: number): WithdrawalRequest {
  return { id: randomUUID(), accountId: rrspId, amountCents, reauthentication: { method: 'password', password } };
}

export function sendWithdrawal(member: SavingsMember, amountCents: number): Promise<ApiResponse> {
  return member.client.send(createWithdrawalEndpoint, { body: buildWithdrawalRequest(member, amountCents) });
}

export function getMemberTransaction({ client }: SignedInMember, transactionId: string): Promise<Transaction> {
  return client.call(getTransactionEndpoint, { params: { transactionId } });
}

export async function countEmails(server: TestServer, { email }: SignedInMember, subject: string): Promise<number> {
  return (await server.listEmails(email)).filter((received) => received.subject === subject).length;
}
