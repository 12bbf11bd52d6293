import type { PlanNumbers } from '@tandem/core';
import {
  saveInsuranceContractEndpoint,
  saveInsurancePlanEndpoint,
  saveSavingsGroupEndpoint,
  saveSavingsPlanEndpoint,
} from '@tandem/core/back-office';
import {
  buildInsuranceContractRequest,
  buildInsurancePlanRequest,
  buildSavingsGroupRequest,
  buildSavingsPlanRequest,
  type InsuranceContractRequest,
  type InsurancePlanRequest,
  type SavingsGroupRequest,
  type SavingsPlanRequest,
} from '@tandem/server/dev/backOfficeRequests';
import type { DevApi } from './createDevApi';

export interface InsuranceOverrides {
  contract?: Partial<InsuranceContractRequest['body']>;
  plan?: Partial<InsurancePlanRequest['body']>;
}

export interface SavingsOverrides {
  group?: Partial<SavingsGroupRequest['body']>;
  plan?: Partial<SavingsPlanRequest['body']>;
}

/** Creates an unlinked plan under a new contract. */
export async function createInsurancePlan(
  api: DevApi,
  overrides: InsuranceOverrides = {},
): Promise<Extract<PlanNumbers, { type: 'insurance' }>> {
  const contractRequest = buildInsuranceContractRequest(overrides.contract);
  const planRequest = buildInsurancePlanRequest(contractRequest.params.contractNo, overrides.plan);
  await api.callBackOffice(saveInsuranceContractEndpoint, contractRequest);
  await api.callBackOffice(saveInsurancePlanEndpoint, planRequest);
  return { type: 'insurance', ...planRequest.params };
}

/** Creates an unlinked plan in a new savings group. */
export async function createSavingsPlan(
  api: DevApi,
  overrides: SavingsOverrides = {},
): Promise<Extract<PlanNumbers, { type: 'savings' }>> {
  const groupRequest = buildSavingsGroupRequest(overrides.group);
  const planRequest = buildSavingsPlanRequest(groupRequest.params.groupNo, overrides.plan);
  await api.callBackOffice(saveSavingsGroupEndpoint, groupRequest);
  await api.callBackOffice(saveSavingsPlanEndpoint, planRequest);
  return { type: 'savings', ...planRequest.params };
}
