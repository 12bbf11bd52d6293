import * as v from 'valibot';
import { centsSchema, nameSchema, uuidSchema } from '../../fields';
import { savedBeneficiarySchema } from '../../savings/beneficiaries';
import { personalInfoSchema } from '../../savings/enrolment';
import { contributionRateSchema, matchFormulaSchema } from '../../savings/payroll';
import { PERSONAL_ACCOUNT_TYPES, SAVINGS_ACCOUNT_TYPES } from '../../savings/savingsAccount';
import { SAVINGS_FEATURES } from '../../savings/savingsPlan';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { groupNoSchema, memberNoSchema } from '../plans';
import { fundIdSchema } from './funds';
import { createFeatureRulesSchema, planRecordSchema } from './plans';

const MAX_PAYS_PER_YEAR = 53;

/** Ten million dollars: well within the database's integer columns. */
export const boundedCentsSchema = v.pipe(centsSchema, v.minValue(1), v.maxValue(1_000_000_000));

const savingsGroupRecordSchema = v.object({
  groupName: nameSchema,
  allowsLinkByNumbersOnly: v.optional(v.boolean(), false),
  features: createFeatureRulesSchema(SAVINGS_FEATURES),
  matchFormula: v.optional(v.nullable(matchFormulaSchema), null),
  payrollAccountType: v.picklist(SAVINGS_ACCOUNT_TYPES),
  /** Each fund needs a price. A fund that a plan holds or allocates to cannot be removed. */
  fundIds: v.array(fundIdSchema),
  defaultFundId: fundIdSchema,
});

const savingsPlanRecordSchema = v.object({
  ...planRecordSchema.entries,
  /** Opens these accounts, besides the group's payroll account. An account is never closed. */
  accountTypes: v.optional(v.array(v.picklist(SAVINGS_ACCOUNT_TYPES)), []),
  annualSalaryCents: v.optional(v.nullable(boundedCentsSchema), null),
  paysPerYear: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PAYS_PER_YEAR)), 26),
  withdrawalsAllowed: v.optional(v.boolean(), false),
  /** Enrols a plan that is not enrolled yet, at this rate. It never overwrites the member's own choice. */
  enrolledRatePct: v.optional(v.nullable(contributionRateSchema), null),
});

export const savingsPlanRowSchema = v.object({
  groupNo: groupNoSchema,
  memberNo: memberNoSchema,
  ...savingsPlanRecordSchema.entries,
});

export type SavingsGroupRecord = v.InferOutput<typeof savingsGroupRecordSchema>;
export type SavingsPlanRow = v.InferOutput<typeof savingsPlanRowSchema>;

export const saveSavingsGroupEndpoint = {
  method: 'PUT',
  path: '/back-office/savings-groups/:groupNo',
  access: 'backOffice',
  summary: 'Create or replace a savings group',
  params: v.object({ groupNo: groupNoSchema }),
  body: savingsGroupRecordSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const getSavingsGroupEndpoint = {
  method: 'GET',
  path: saveSavingsGroupEndpoint.path,
  access: 'backOffice',
  summary: "Read a savings group's options, features and funds, in the form that PUT takes",
  params: saveSavingsGroupEndpoint.params,
  response: savingsGroupRecordSchema,
} satisfies Endpoint;

export const saveSavingsPlanEndpoint = {
  method: 'PUT',
  path: '/back-office/savings-groups/:groupNo/plans/:memberNo',
  access: 'backOffice',
  summary: 'Create or update a savings plan',
  params: v.object({ groupNo: groupNoSchema, memberNo: memberNoSchema }),
  body: savingsPlanRecordSchema,
  response: v.object({ planId: v.string() }),
} satisfies Endpoint;

export const getPersonalInfoEndpoint = {
  method: 'GET',
  path: '/back-office/savings-plans/:planId/personal-info',
  access: 'backOffice',
  summary: 'Read what a member entered at enrolment, with the social insurance number that tax slips require',
  params: v.object({ planId: uuidSchema }),
  response: personalInfoSchema,
  isAudited: true,
} satisfies Endpoint;

export const listBeneficiariesEndpoint = {
  method: 'GET',
  path: '/back-office/savings-plans/:planId/beneficiaries',
  access: 'backOffice',
  summary: "List a plan's beneficiaries",
  params: v.object({ planId: uuidSchema }),
  response: v.object({ beneficiaries: v.array(savedBeneficiarySchema) }),
} satisfies Endpoint;

export const recordBeneficiaryConsentEndpoint = {
  method: 'POST',
  path: '/back-office/savings-plans/:planId/beneficiaries/:beneficiaryId/consent',
  access: 'backOffice',
  summary: "Record an irrevocable beneficiary's consent to withdrawals and to a change of their designation",
  params: v.object({ planId: uuidSchema, beneficiaryId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const saveContributionLimitEndpoint = {
  method: 'PUT',
  path: '/back-office/contribution-limits',
  access: 'backOffice',
  summary: "Set one year's federal dollar limit for an account type",
  body: v.object({
    accountType: v.picklist(PERSONAL_ACCOUNT_TYPES),
    year: v.pipe(v.number(), v.integer(), v.minValue(2000), v.maxValue(2999)),
    limitCents: boundedCentsSchema,
  }),
  response: emptyResponseSchema,
} satisfies Endpoint;
