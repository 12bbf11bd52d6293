import { getHomeEndpoint, linkPlanEndpoint, type InsurancePlan } from '@tandem/core';
import { saveInsuranceContractEndpoint, saveInsurancePlanEndpoint } from '@tandem/core/back-office';
import {
  buildInsuranceContractRequest,
  buildInsurancePlanRequest,
  type InsuranceContractRequest,
  type InsurancePlanRequest,
} from '../dev/backOfficeRequests';
import type { SignedInMember } from '../dev/LocalApi';
import { createTestMember } from './createTestMember';
import type { TestServer } from './createTestServer';

export interface InsuranceOverrides {
  contract?: Partial<InsuranceContractRequest['body']>;
  plan?: Partial<InsurancePlanRequest['body']>;
}

export interface TestInsurancePlan {
  planId: string;
  dependantIds: string[];
  /** The body of `POST /link`. */
  numbers: { type: 'insurance'; contractNo: string; certificateNo: string };
}

export type InsuredMember = SignedInMember & TestInsurancePlan;

/** Creates an unlinked plan under its own contract. */
export async function createTestInsurancePlan(
  server: TestServer,
  overrides: InsuranceOverrides = {},
): Promise<TestInsurancePlan> {
  const contractRequest = buildInsuranceContractRequest(overrides.contract);
  const planRequest = buildInsurancePlanRequest(contractRequest.params.contractNo, overrides.plan);
  await server.backOffice.call(saveInsuranceContractEndpoint, contractRequest);
  const plan = await server.backOffice.call(saveInsurancePlanEndpoint, planRequest);
  return { ...plan, numbers: { type: 'insurance', ...planRequest.params } };
}

/** Signs up a new member and links a new insurance plan. */
export async function createInsuredMember(server: TestServer, overrides?: InsuranceOverrides): Promise<InsuredMember> {
  const member = await createTestMember(server);
  const plan = await createTestInsurancePlan(server, overrides);
  await member.client.call(linkPlanEndpoint, { body: plan.numbers });
  return { ...member, ...plan };
}

/** Returns the member's first insurance plan, as Home shows it. */
export async function getHomeInsurancePlan({ client }: SignedInMember): Promise<InsurancePlan> {
  const [plan] = (await client.call(getHomeEndpoint, {})).insurancePlans;
  if (!plan) {
    throw new Error('the member has no insurance plan');
  }
  return plan;
}
