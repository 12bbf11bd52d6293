import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  recordFundPricesEndpoint,
  saveFundEndpoint,
  saveInsuranceContractEndpoint,
  saveSavingsGroupEndpoint,
  type ImportEndpoint,
} from '@tandem/core/back-office';
import { buildInsuranceContractRequest, buildSavingsGroupRequest } from './backOfficeRequests';
import type { CallBackOffice } from './createSavingsPlan';
import { FUNDS } from './funds';

export const SAMPLE_CONTRACT_NO = '0451200';
export const SAMPLE_GROUP_NO = 'G2040';

/** Returns the documented sample file of an import. */
export function readSample(endpoint: Pick<ImportEndpoint, 'path'>): string {
  return readFileSync(new URL(`../../docs/imports/${path.basename(endpoint.path)}.csv`, import.meta.url), 'utf8');
}

/** Creates the contract, the savings group and the funds that the sample files refer to. */
export async function createSampleReferences(callBackOffice: CallBackOffice): Promise<void> {
  const fundIds = ['BALANCED', 'BOND'];
  await callBackOffice(saveFundEndpoint, { params: { fundId: 'BALANCED' }, body: FUNDS.balanced });
  await callBackOffice(saveFundEndpoint, { params: { fundId: 'BOND' }, body: FUNDS.bond });
  const prices = fundIds.map((fundId) => ({ fundId, pricedOn: '2020-01-01', unitPrice: '10' }));
  await callBackOffice(recordFundPricesEndpoint, { body: { rows: prices } });
  await callBackOffice(saveSavingsGroupEndpoint, {
    ...buildSavingsGroupRequest({ fundIds, defaultFundId: 'BALANCED' }),
    params: { groupNo: SAMPLE_GROUP_NO },
  });
  await callBackOffice(saveInsuranceContractEndpoint, {
    ...buildInsuranceContractRequest(),
    params: { contractNo: SAMPLE_CONTRACT_NO },
  });
}
