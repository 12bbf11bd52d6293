import * as v from 'valibot';
import { dateSchema, emailSchema, nameSchema, provinceSchema, uuidSchema } from '../../fields';
import type { Province } from '../../provinces';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { certificateNoSchema, contractNoSchema, groupNoSchema, memberNoSchema, planNumbersSchema } from '../plans';
import { nextCursorSchema } from './pages';

/** A feature of a contract or savings group. Without `provinces` it applies in all of them. */
export interface FeatureRule<Feature extends string> {
  feature: Feature;
  provinces?: Province[];
}

export function createFeatureRulesSchema<Feature extends string>(
  features: readonly Feature[],
): v.GenericSchema<FeatureRule<Feature>[]> {
  return v.array(v.object({ feature: v.picklist(features), provinces: v.optional(v.array(provinceSchema)) }));
}

/** The fields that insurance and savings plans share. */
export const planRecordSchema = v.object({
  holderFirstName: nameSchema,
  holderLastName: nameSchema,
  /** May be `null` only under a contract or savings group with `allowsLinkByNumbersOnly`. */
  holderEmail: v.optional(v.nullable(emailSchema), null),
  province: provinceSchema,
  startsOn: dateSchema,
  endsOn: v.optional(v.nullable(dateSchema), null),
});

export type PlanRecord = v.InferOutput<typeof planRecordSchema>;

/** A plan must match every filter that is given. */
const planQuerySchema = v.object({
  contractNo: v.optional(contractNoSchema),
  certificateNo: v.optional(certificateNoSchema),
  groupNo: v.optional(groupNoSchema),
  memberNo: v.optional(memberNoSchema),
  /** The holder's email or the linked member's. */
  email: v.optional(emailSchema),
  cursor: v.optional(uuidSchema),
});

export type PlanQuery = v.InferOutput<typeof planQuerySchema>;

export const listPlansEndpoint = {
  method: 'GET',
  path: '/back-office/plans',
  access: 'backOffice',
  summary: "List one page of plans, by their numbers or by the holder's or the linked member's email",
  query: planQuerySchema,
  response: v.object({
    plans: v.array(
      v.object({
        planId: v.string(),
        numbers: planNumbersSchema,
        ...planRecordSchema.entries,
        memberId: v.nullable(v.string()),
        memberEmail: v.nullable(v.string()),
      }),
    ),
    nextCursor: nextCursorSchema,
  }),
} satisfies Endpoint;

export const endCoverageEndpoint = {
  method: 'PUT',
  path: '/back-office/plans/:planId/end',
  access: 'backOffice',
  summary: "Set a plan's last day of coverage; null reinstates it",
  params: v.object({ planId: uuidSchema }),
  body: v.object({ endsOn: v.nullable(dateSchema) }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const removePlanLinkEndpoint = {
  method: 'DELETE',
  path: '/back-office/plans/:planId/link',
  access: 'backOffice',
  summary: 'Unlink a plan from its member and clear its deposit account',
  params: v.object({ planId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
