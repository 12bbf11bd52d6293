import type { Endpoint, EndpointInput, EndpointResponse } from '@tandem/core';
import {
  recordFundPricesEndpoint,
  recordPayrollContributionsEndpoint,
  saveFundEndpoint,
  saveSavingsGroupEndpoint,
  saveSavingsPlanEndpoint,
} from '@tandem/core/back-office';
import {
  buildFundRequest,
  buildSavingsGroupRequest,
  buildSavingsPlanRequest,
  buildTransactionRow,
  type SavingsGroupRequest,
  type SavingsPlanRequest,
} from './backOfficeRequests';
import type { FundName } from './funds';

// The app's tests import this module, so it imports no server code.

export type CallBackOffice = <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => Promise<EndpointResponse<E>>;

export interface SavingsOverrides {
  group?: Partial<SavingsGroupRequest['body']>;
  plan?: Partial<SavingsPlanRequest['body']>;
  /** One payroll contribution of this amount goes to the payroll account. */
  balanceCents?: number;
}

export interface CreatedSavingsPlan {
  planId: string;
  fundIds: Record<FundName, string>;
  /** The body of `POST /link`. */
  numbers: { type: 'savings'; groupNo: string; memberNo: string };
}

/** Creates an unlinked plan in its own group, with its own four funds at $10 a unit. The default fund is `balanced`. */
export async function createSavingsPlan(
  callBackOffice: CallBackOffice,
  overrides: SavingsOverrides = {},
): Promise<CreatedSavingsPlan> {
  const createFund = async (name: FundName): Promise<string> => {
    const request = buildFundRequest(name);
    await callBackOffice(saveFundEndpoint, request);
    return request.params.fundId;
  };
  const fundIds = {
    money: await createFund('money'),
    bond: await createFund('bond'),
    balanced: await createFund('balanced'),
    equity: await createFund('equity'),
  };
  const prices = Object.values(fundIds).map((fundId) => ({ fundId, pricedOn: '2020-01-01', unitPrice: '10' }));
  await callBackOffice(recordFundPricesEndpoint, { body: { rows: prices } });

  const groupFunds = { fundIds: Object.values(fundIds), defaultFundId: fundIds.balanced };
  const groupRequest = buildSavingsGroupRequest(groupFunds, overrides.group);
  const planRequest = buildSavingsPlanRequest(groupRequest.params.groupNo, overrides.plan);
  await callBackOffice(saveSavingsGroupEndpoint, groupRequest);
  const { planId } = await callBackOffice(saveSavingsPlanEndpoint, planRequest);
  if (overrides.balanceCents !== undefined) {
    const row = buildTransactionRow(planRequest.params, overrides.balanceCents);
    await callBackOffice(recordPayrollContributionsEndpoint, { body: { rows: [{ ...row, source: 'payroll' }] } });
  }
  return { planId, fundIds, numbers: { type: 'savings', ...planRequest.params } };
}
