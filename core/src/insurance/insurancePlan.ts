import * as v from 'valibot';
import { planDepositsSchema } from '../deposits';
import { provinceSchema } from '../fields';
import { benefitSchema, CLAIM_TYPES } from './benefits';
import { claimSummarySchema } from './claim';

export const INSURANCE_FEATURES = [...CLAIM_TYPES, 'card', 'providerSearch', 'directDeposit'] as const;
export const DEPENDANT_RELATIONS = ['spouse', 'child', 'other'] as const;

const dependantSchema = v.object({
  id: v.string(),
  firstName: v.string(),
  name: v.string(),
  birthDate: v.string(),
  relation: v.picklist(DEPENDANT_RELATIONS),
  startsOn: v.string(),
  endsOn: v.nullable(v.string()),
});

export const paymentCardSchema = v.object({
  insurerName: v.string(),
  groupName: v.string(),
  holderName: v.string(),
  contractNo: v.string(),
  certificateNo: v.string(),
  drugCarrierCode: v.nullable(v.string()),
  dentalCarrierCode: v.nullable(v.string()),
  /** The dependants who are covered today. */
  dependants: v.array(v.pick(dependantSchema, ['name', 'relation'])),
});

export const insurancePlanSchema = v.object({
  id: v.string(),
  contractNo: v.string(),
  certificateNo: v.string(),
  groupName: v.string(),
  holderFirstName: v.string(),
  holderName: v.string(),
  province: provinceSchema,
  /** The contract's features that apply in `province`. */
  features: v.array(v.picklist(INSURANCE_FEATURES)),
  startsOn: v.string(),
  endsOn: v.nullable(v.string()),
  /** The first day of the contract's first benefit year. Benefit periods and HSA years are aligned on it. */
  benefitYearStartsOn: v.string(),
  runOutDays: v.number(),
  /** `null` without the `card` feature. */
  card: v.nullable(paymentCardSchema),
  dependants: v.array(dependantSchema),
  /** The benefits of the claim types in `features`. */
  benefits: v.array(benefitSchema),
  /** Oldest first. An HSA year has the allotment of the last entry that starts in or before it. */
  hsaAllotments: v.array(v.object({ startsOn: v.string(), allotmentCents: v.number() })),
  /** Every claim with a service date from `getClaimHistoryStart` on, latest service date first. */
  claims: v.array(claimSummarySchema),
  ...planDepositsSchema.entries,
});

export type InsuranceFeature = (typeof INSURANCE_FEATURES)[number];
export type Dependant = v.InferOutput<typeof dependantSchema>;
export type PaymentCard = v.InferOutput<typeof paymentCardSchema>;
export type InsurancePlan = v.InferOutput<typeof insurancePlanSchema>;
