import * as v from 'valibot';
import { bankAccountSchema } from '../bankAccount';
import { createTextSchema, languageSchema, uuidSchema } from '../fields';
import { mandateSchema } from '../savings/mandate';
import { mandateAgreementSchema } from '../savings/mandateAgreement';
import type { Endpoint } from './endpoint';
import { reauthenticationSchema } from './reauthentication';

const mandateRequestSchema = v.object({
  id: uuidSchema,
  bankAccount: bankAccountSchema,
  /** The text that the member accepted: `MANDATE_AGREEMENT_VERSION`, in the language shown. */
  agreement: v.object({ version: createTextSchema(20), language: languageSchema }),
  reauthentication: reauthenticationSchema,
});

const mandateDetailSchema = v.object({ ...mandateSchema.entries, agreement: mandateAgreementSchema });

export type MandateRequest = v.InferOutput<typeof mandateRequestSchema>;
export type MandateDetail = v.InferOutput<typeof mandateDetailSchema>;

const mandateParamsSchema = v.object({ mandateId: uuidSchema });

export const createMandateEndpoint = {
  method: 'POST',
  path: '/mandates',
  access: 'member',
  summary: 'Accept the pre-authorized debit agreement for a bank account',
  body: mandateRequestSchema,
  response: mandateDetailSchema,
} satisfies Endpoint;

export const getMandateEndpoint = {
  method: 'GET',
  path: '/mandates/:mandateId',
  access: 'member',
  summary: 'Read a mandate with the agreement as it was accepted',
  params: mandateParamsSchema,
  response: mandateDetailSchema,
} satisfies Endpoint;

export const cancelMandateEndpoint = {
  method: 'POST',
  path: '/mandates/:mandateId/cancel',
  access: 'member',
  summary: 'Cancel a mandate and fail its contributions that have not gone to the bank',
  params: mandateParamsSchema,
  response: mandateDetailSchema,
} satisfies Endpoint;
