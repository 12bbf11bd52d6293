import type { PlanNumbers } from '@tandem/core';
import { saveInsuranceContractEndpoint, saveInsurancePlanEndpoint } from '@tandem/core/back-office';
import {
  buildInsuranceContractRequest,
  buildInsurancePlanRequest,
  type InsuranceContractRequest,
  type InsurancePlanRequest,
} from '@tandem/server/dev/backOfficeRequests';
import { createSavingsPlan as createSavingsRecords, type SavingsOverrides } from '@tandem/server/dev/createSavingsPlan';
import type { DevApi } from './createDevApi';

export interface InsuranceOverrides {
  contract?: Partial<InsuranceContractRequest['body']>;
  plan?: Partial<InsurancePlanRequest['body']>;
}

export type { SavingsOverrides };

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
  const { numbers } = await createSavingsRecords(api.callBackOffice, overrides);
  return numbers;
}
