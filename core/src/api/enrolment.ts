import * as v from 'valibot';
import { allocationSchema } from '../savings/allocation';
import { beneficiaryListSchema } from '../savings/beneficiaries';
import { ENROLMENT_STEPS, personalInfoSchema } from '../savings/enrolment';
import { goalFieldsSchema } from '../savings/goals';
import { contributionRateSchema } from '../savings/payroll';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { savingsPlanParamsSchema } from './savingsPlans';

const enrolmentStepSchema = v.variant('step', [
  v.object({ step: v.literal('personalInfo'), personalInfo: personalInfoSchema }),
  /** A `null` `goal` skips the step. */
  v.object({ step: v.literal('goal'), goal: v.nullable(goalFieldsSchema) }),
  v.object({ step: v.literal('beneficiaries'), beneficiaries: beneficiaryListSchema }),
  v.object({ step: v.literal('investments'), allocation: allocationSchema }),
  v.object({ step: v.literal('contributionRate'), contributionRatePct: contributionRateSchema }),
]);

/** The answers saved so far; `null` for a step that has none. They take effect at confirmation. */
const enrolmentSchema = v.object({
  completedSteps: v.array(v.picklist(ENROLMENT_STEPS)),
  personalInfo: v.nullable(v.object({ ...v.omit(personalInfoSchema, ['sin']).entries, sinLast3: v.string() })),
  goal: v.nullable(goalFieldsSchema),
  beneficiaries: v.nullable(beneficiaryListSchema),
  allocation: v.nullable(allocationSchema),
  contributionRatePct: v.nullable(v.number()),
});

export type EnrolmentStepRequest = v.InferOutput<typeof enrolmentStepSchema>;
export type Enrolment = v.InferOutput<typeof enrolmentSchema>;

export const getEnrolmentEndpoint = {
  method: 'GET',
  path: '/savings/plans/:planId/enrolment',
  access: 'member',
  summary: 'Read the enrolment answers saved so far',
  params: savingsPlanParamsSchema,
  response: enrolmentSchema,
} satisfies Endpoint;

export const saveEnrolmentStepEndpoint = {
  method: 'PUT',
  path: '/savings/plans/:planId/enrolment',
  access: 'member',
  summary: 'Save the answers of one enrolment step',
  params: savingsPlanParamsSchema,
  body: enrolmentStepSchema,
  response: enrolmentSchema,
} satisfies Endpoint;

export const confirmEnrolmentEndpoint = {
  method: 'POST',
  path: '/savings/plans/:planId/enrolment/confirm',
  access: 'member',
  summary: 'Enrol with the saved answers; repeating it changes nothing',
  params: savingsPlanParamsSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;
