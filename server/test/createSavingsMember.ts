import {
  getHomeEndpoint,
  linkPlanEndpoint,
  type IsoDate,
  type SavingsAccountType,
  type SavingsPlan,
} from '@tandem/core';
import { recordFundPricesEndpoint, recordPayrollContributionsEndpoint } from '@tandem/core/back-office';
import { buildTransactionRow } from '../dev/backOfficeRequests';
import { createSavingsPlan, type CreatedSavingsPlan, type SavingsOverrides } from '../dev/createSavingsPlan';
import type { SignedInMember } from '../dev/LocalApi';
import { createTestMember } from './createTestMember';
import type { TestServer } from './createTestServer';

export interface SavingsMember extends SignedInMember, CreatedSavingsPlan {
  rrspId: string;
}

export function createTestSavingsPlan(server: TestServer, overrides?: SavingsOverrides): Promise<CreatedSavingsPlan> {
  return createSavingsPlan((endpoint, input) => server.backOffice.call(endpoint, input), overrides);
}

/** Returns the member's first savings plan, as Home shows it. */
export async function getHomeSavingsPlan({ client }: SignedInMember): Promise<SavingsPlan> {
  const [plan] = (await client.call(getHomeEndpoint, {})).savingsPlans;
  if (!plan) {
    throw new Error('the member has no savings plan');
  }
  return plan;
}

export async function getAccountId(member: SignedInMember, type: SavingsAccountType): Promise<string> {
  const account = (await getHomeSavingsPlan(member)).accounts.find((candidate) => candidate.type === type);
  if (!account) {
    throw new Error(`the plan has no ${type} account`);
  }
  return account.id;
}

/** Signs up a new member and links a new savings plan. */
export async function createSavingsMember(server: TestServer, overrides?: SavingsOverrides): Promise<SavingsMember> {
  const member = await createTestMember(server);
  const plan = await createTestSavingsPlan(server, overrides);
  await member.client.call(linkPlanEndpoint, { body: plan.numbers });
  return { ...member, ...plan, rrspId: await getAccountId(member, 'RRSP') };
}

export async function recordPayroll(
  server: TestServer,
  { numbers }: CreatedSavingsPlan,
  amountCents: number,
  fields: { source?: 'payroll' | 'employer'; accountType?: SavingsAccountType } = {},
): Promise<void> {
  const row = { ...buildTransactionRow(numbers, amountCents), source: 'payroll' as const, ...fields };
  await server.backOffice.call(recordPayrollContributionsEndpoint, { body: { rows: [row] } });
}

/** Gives every fund of the plan the same price. */
export async function recordPrices(
  server: TestServer,
  { fundIds }: CreatedSavingsPlan,
  pricedOn: IsoDate,
  unitPrice: string,
): Promise<void> {
  const rows = Object.values(fundIds).map((fundId) => ({ fundId, pricedOn, unitPrice }));
  await server.backOffice.call(recordFundPricesEndpoint, { body: { rows } });
}
