import * as v from 'valibot';
import { dateSchema, emailSchema, nameSchema, provinceSchema, uuidSchema } from '../../fields';
import type { Province } from '../../provinces';
import { emptyResponseSchema, type Endpoint } from '../endpoint';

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

export const removePlanLinkEndpoint = {
  method: 'DELETE',
  path: '/back-office/plans/:planId/link',
  access: 'backOffice',
  summary: 'Unlink a plan from its member and clear its deposit account',
  params: v.object({ planId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
