import * as v from 'valibot';
import { centsSchema } from '../fields';

export const CLAIM_TYPES = ['health', 'dental', 'vision', 'hsa'] as const;

export const BENEFIT_CODES = [
  'physiotherapy',
  'massage',
  'chiropractic',
  'osteopathy',
  'acupuncture',
  'psychology',
  'prescriptionDrugs',
  'basicDental',
  'majorDental',
  'eyeExam',
  'glasses',
] as const;

export type ClaimType = (typeof CLAIM_TYPES)[number];
export type BenefitCode = (typeof BENEFIT_CODES)[number];

export const CLAIM_TYPE_BY_BENEFIT: Record<BenefitCode, Exclude<ClaimType, 'hsa'>> = {
  physiotherapy: 'health',
  massage: 'health',
  chiropractic: 'health',
  osteopathy: 'health',
  acupuncture: 'health',
  psychology: 'health',
  prescriptionDrugs: 'health',
  basicDental: 'dental',
  majorDental: 'dental',
  eyeExam: 'vision',
  glasses: 'vision',
};

export const benefitSchema = v.object({
  code: v.picklist(BENEFIT_CODES),
  coveragePct: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(100)),
  /** Per visit. */
  eligibleLimitCents: v.optional(v.nullable(centsSchema), null),
  /** Per person and benefit period, like `maximumCents`. */
  deductibleCents: v.optional(centsSchema, 0),
  maximumCents: v.optional(v.nullable(centsSchema), null),
  periodMonths: v.optional(v.picklist([12, 24]), 12),
  requiresReferral: v.optional(v.boolean(), false),
});

export type Benefit = v.InferOutput<typeof benefitSchema>;
