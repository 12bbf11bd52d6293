import * as v from 'valibot';
import { uuidSchema } from '../fields';
import { allocationSchema } from '../savings/allocation';
import { beneficiaryListSchema } from '../savings/beneficiaries';
import { goalFieldsSchema } from '../savings/goals';
import { contributionRateSchema } from '../savings/payroll';
import { emptyResponseSchema, type Endpoint } from './endpoint';

// `GET /home` returns what these endpoints write. Each is safe to repeat, so the outbox can send it.

export const savingsPlanParamsSchema = v.object({ planId: uuidSchema });

const goalParamsSchema = v.object({ planId: uuidSchema, goalId: uuidSchema });

export const saveContributionRateEndpoint = {
  method: 'PUT',
  path: '/savings/plans/:planId/contribution-rate',
  access: 'member',
  summary: 'Change the percent of pay that payroll deducts',
  params: savingsPlanParamsSchema,
  body: v.object({ contributionRatePct: contributionRateSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const saveGoalEndpoint = {
  method: 'PUT',
  path: '/savings/plans/:planId/goals/:goalId',
  access: 'member',
  summary: 'Add or replace a goal',
  params: goalParamsSchema,
  body: goalFieldsSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const deleteGoalEndpoint = {
  method: 'DELETE',
  path: '/savings/plans/:planId/goals/:goalId',
  access: 'member',
  summary: 'Delete a goal, if it exists',
  params: goalParamsSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const saveBeneficiariesEndpoint = {
  method: 'PUT',
  path: '/savings/plans/:planId/beneficiaries',
  access: 'member',
  summary: 'Replace the list of beneficiaries',
  params: savingsPlanParamsSchema,
  body: v.object({ beneficiaries: beneficiaryListSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const saveAllocationEndpoint = {
  method: 'PUT',
  path: '/savings/plans/:planId/allocation',
  access: 'member',
  summary: 'Replace the allocation of new money, and optionally move the current balance to it',
  params: savingsPlanParamsSchema,
  body: v.object({
    allocation: allocationSchema,
    /** A new UUID also moves the balance of every account, once. */
    transferId: v.optional(v.nullable(uuidSchema), null),
  }),
  response: emptyResponseSchema,
} satisfies Endpoint;
