import * as v from 'valibot';
import { addressSchema } from '../address';
import { shiftDate, type IsoDate } from '../dates';
import { createIdentifierSchema, dateSchema, nameSchema } from '../fields';
import type { SavingsFeature } from './savingsPlan';

export const ENROLMENT_STEPS = [
  'personalInfo',
  'goal',
  'beneficiaries',
  'investments',
  'contributionRate',
  'confirm',
] as const;

export type EnrolmentStep = (typeof ENROLMENT_STEPS)[number];

const MIN_AGE_YEARS = 14;
const MAX_AGE_YEARS = 110;

const FEATURE_BY_STEP: Partial<Record<EnrolmentStep, SavingsFeature>> = {
  goal: 'goals',
  beneficiaries: 'beneficiaries',
  investments: 'investments',
};

function hasValidLuhnChecksum(digits: string): boolean {
  const checksum = Array.from(digits, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit : digit * 2))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 === 0;
}

/** A social insurance number. */
export const sinSchema = v.pipe(
  createIdentifierSchema(/^(?!0{9})\d{9}$/, 'sin_invalid'),
  v.check(hasValidLuhnChecksum, 'sin_invalid'),
);

export const personalInfoSchema = v.object({
  legalName: nameSchema,
  birthDate: dateSchema,
  address: addressSchema,
  /** `null` keeps the number saved earlier, which the server never returns. */
  sin: v.nullable(sinSchema),
});

export type PersonalInfo = v.InferOutput<typeof personalInfoSchema>;

/** The field error of a refused date is `birth_date_out_of_range`. */
export function isBirthDateAllowed(birthDate: IsoDate, today: IsoDate): boolean {
  return (
    birthDate <= shiftDate(today, { years: -MIN_AGE_YEARS }) && birthDate > shiftDate(today, { years: -MAX_AGE_YEARS })
  );
}

/** Returns the steps in order, without those whose feature the plan lacks. */
export function listEnrolmentSteps(features: SavingsFeature[]): EnrolmentStep[] {
  return ENROLMENT_STEPS.filter((step) => {
    const feature = FEATURE_BY_STEP[step];
    return feature === undefined || features.includes(feature);
  });
}

/** Returns the step at which an enrolment resumes. */
export function getNextEnrolmentStep(features: SavingsFeature[], completedSteps: EnrolmentStep[]): EnrolmentStep {
  return listEnrolmentSteps(features).find((step) => !completedSteps.includes(step)) ?? 'confirm';
}
