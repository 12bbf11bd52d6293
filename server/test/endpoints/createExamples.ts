import type { Endpoint } from '@tandem/core';
import {
  importDependantsEndpoint,
  importInsurancePlansEndpoint,
  importSavingsPlansEndpoint,
} from '@tandem/core/back-office';
import { parse } from 'csv-parse/sync';
import { createSampleReferences, readSample } from '../../dev/importSamples';
import { PAYMENT_EVENT_PATH } from '../../src/payments/PaymentEvent';
import type { TestServer } from '../createTestServer';
import { createBackOfficeExamples, type ExportedDebit } from './createBackOfficeExamples';
import type { RecordHolder } from './createRecordHolder';
import type { Example } from './Example';
import { listAccountExamples } from './listAccountExamples';
import { listInsuranceExamples, listSavingsExamples } from './listPlanExamples';

/** The other sample files refer to these plans. */
async function importSamplePlans({ backOffice }: TestServer): Promise<void> {
  await createSampleReferences((endpoint, input) => backOffice.call(endpoint, input));
  for (const endpoint of [importInsurancePlansEndpoint, importDependantsEndpoint, importSavingsPlansEndpoint]) {
    const headers = { 'content-type': 'text/csv' };
    await backOffice.inject({ method: 'POST', url: endpoint.path, headers, body: readSample(endpoint) });
  }
}

/** An import's example is the first row of its documented sample. An endpoint without input needs no example. */
function deriveExamples(endpoint: Endpoint, { paymentId }: ExportedDebit): Example[] {
  if (endpoint.requestMediaTypes?.includes('text/csv')) {
    const [row] = parse(readSample(endpoint), { columns: true, bom: true });
    return [{ endpoint, input: { query: { dateOrder: 'dmy' }, body: row } }];
  }
  if (endpoint.path === PAYMENT_EVENT_PATH) {
    return [{ endpoint, input: { body: { type: 'payment.confirmed', data: { paymentId } } } }];
  }
  return (endpoint.params ?? endpoint.query ?? endpoint.body) ? [] : [{ endpoint, input: {} }];
}

/** Returns requests about the records of `holder`. */
export async function createExamples(
  server: TestServer,
  holder: RecordHolder,
  debit: ExportedDebit,
): Promise<Example[]> {
  await importSamplePlans(server);
  return [
    ...listAccountExamples(holder),
    ...listInsuranceExamples(holder),
    ...listSavingsExamples(holder),
    ...(await createBackOfficeExamples(server, holder, debit)),
    ...server.server.endpoints.flatMap((endpoint) => deriveExamples(endpoint, debit)),
  ];
}
