import { linkPlanEndpoint } from '@tandem/core';
import {
  createInsurancePlan,
  createSavingsPlan,
  type InsuranceOverrides,
  type SavingsOverrides,
} from '../dev/api/createPlans';
import { testApi } from './testApi';

export const TEST_PASSWORD = 'plum-lantern-river-42';

export function buildCredentials() {
  return { email: `${crypto.randomUUID()}@example.com`, password: TEST_PASSWORD };
}

/** Signs up a member without plans. `callApi` uses a session of its own, like a second phone. */
export async function createTestMember() {
  const credentials = buildCredentials();
  await testApi.signUp(credentials);
  return { ...credentials, callApi: await testApi.signIn(credentials) };
}

export async function createInsuredMember(overrides?: InsuranceOverrides) {
  const [member, numbers] = await Promise.all([createTestMember(), createInsurancePlan(testApi, overrides)]);
  const { planId } = await member.callApi(linkPlanEndpoint, { body: numbers });
  return { ...member, planId, numbers };
}

export async function createSavingsMember(overrides?: SavingsOverrides) {
  const [member, numbers] = await Promise.all([createTestMember(), createSavingsPlan(testApi, overrides)]);
  const { planId } = await member.callApi(linkPlanEndpoint, { body: numbers });
  return { ...member, planId, numbers };
}
