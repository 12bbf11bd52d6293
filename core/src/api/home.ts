import * as v from 'valibot';
import { languageSchema, provinceSchema } from '../fields';
import { insurancePlanSchema } from '../insurance/insurancePlan';
import { savingsPlanSchema } from '../savings/savingsPlan';
import type { Endpoint } from './endpoint';

const memberSchema = v.object({
  id: v.string(),
  email: v.string(),
  /** From the first linked plan; `null` without one. */
  firstName: v.nullable(v.string()),
  language: languageSchema,
  province: v.nullable(provinceSchema),
  termsVersion: v.string(),
});

const homeSchema = v.object({
  member: memberSchema,
  insurer: v.object({ name: v.string(), phone: v.string() }),
  /** The days between accepting a mandate and its first debit. */
  mandateNoticeDays: v.number(),
  unreadNotificationCount: v.number(),
  insurancePlans: v.array(insurancePlanSchema),
  savingsPlans: v.array(savingsPlanSchema),
});

export type Home = v.InferOutput<typeof homeSchema>;

export const getHomeEndpoint = {
  method: 'GET',
  path: '/home',
  access: 'member',
  summary: 'Read everything that Home shows and that must work offline',
  response: homeSchema,
} satisfies Endpoint;
