import { getHomeEndpoint, linkPlanEndpoint, signInEndpoint, type Tokens } from '@tandem/core';
import { arrangeSavings } from '../api/arrangeSavings';
import { createEndpointCaller, type Credentials, type DevApi } from '../api/createDevApi';
import { createInsurancePlan } from '../api/createPlans';

export interface FaultMember extends Credentials {
  tokens: Tokens;
  insurancePlanId: string;
  accountId: string;
}

/** Signs up a member with an insurance plan and a savings plan. With no notice period, the mandate is Active at once. */
export async function createFaultMember(api: DevApi): Promise<FaultMember> {
  const credentials = { email: `${crypto.randomUUID()}@example.com`, password: 'maple syrup on snow' };
  await api.signUp(credentials);
  await arrangeSavings(api, credentials, { mandateStatus: 'PendingSubmission' });
  const tokens = await api.callBackOffice(signInEndpoint, { body: credentials });
  const callAsMember = createEndpointCaller(api.url, tokens.accessToken);
  const { planId } = await callAsMember(linkPlanEndpoint, { body: await createInsurancePlan(api) });
  const { savingsPlans } = await callAsMember(getHomeEndpoint, {});
  return { ...credentials, tokens, insurancePlanId: planId, accountId: savingsPlans[0]?.accounts[0]?.id ?? '' };
}
