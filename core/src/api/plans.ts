import * as v from 'valibot';
import { createIdentifierSchema, uuidSchema } from '../fields';
import { paymentCardSchema } from '../insurance/insurancePlan';
import { codeSubmissionSchema } from './auth';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const contractNoSchema = createIdentifierSchema(/^\d{6,10}$/, 'contract_no_invalid');
export const certificateNoSchema = createIdentifierSchema(/^[A-Z\d]{6,12}$/, 'certificate_no_invalid');
export const groupNoSchema = createIdentifierSchema(/^[A-Z\d]{1,20}$/, 'invalid');
export const memberNoSchema = createIdentifierSchema(/^[A-Z\d]{1,20}$/, 'invalid');

export const planNumbersSchema = v.variant('type', [
  v.object({ type: v.literal('insurance'), contractNo: contractNoSchema, certificateNo: certificateNoSchema }),
  v.object({ type: v.literal('savings'), groupNo: groupNoSchema, memberNo: memberNoSchema }),
]);

export type PlanNumbers = v.InferOutput<typeof planNumbersSchema>;
export type PlanType = PlanNumbers['type'];

export const linkPlanEndpoint = {
  method: 'POST',
  path: '/link',
  access: 'member',
  summary: 'Link an insurance or savings plan to the member',
  body: planNumbersSchema,
  response: v.object({ planId: v.string(), features: v.array(v.string()), card: v.nullable(paymentCardSchema) }),
} satisfies Endpoint;

export const verifyLinkEndpoint = {
  method: 'POST',
  path: '/link/verify',
  access: 'member',
  summary: "Complete a link that returned link_code_required, with the code sent to the plan's holder",
  body: codeSubmissionSchema,
  response: linkPlanEndpoint.response,
} satisfies Endpoint;

export const unlinkPlanEndpoint = {
  method: 'DELETE',
  path: '/link/:planId',
  access: 'member',
  summary: 'Unlink a plan from the member; its records stay with the insurer',
  params: v.object({ planId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
