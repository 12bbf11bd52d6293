import * as v from 'valibot';
import { planDepositsSchema } from '../deposits';
import { provinceSchema } from '../fields';
import { savedBeneficiarySchema } from './beneficiaries';
import { ENROLMENT_STEPS } from './enrolment';
import { fundSchema } from './fund';
import { goalSchema } from './goals';
import { mandateSchema } from './mandate';
import { matchFormulaSchema } from './payroll';
import { SAVINGS_ACCOUNT_TYPES, savingsAccountSchema } from './savingsAccount';
import { transactionSummarySchema } from './transaction';

export const SAVINGS_FEATURES = [
  'enrolment',
  'contributions',
  'withdrawals',
  'goals',
  'beneficiaries',
  'investments',
  'statements',
] as const;

/** `shortfall`: a debit was returned after its money had left the account. */
const WITHDRAWAL_BLOCKS = ['irrevocableBeneficiary', 'shortfall'] as const;

export const savingsPlanSchema = v.object({
  id: v.string(),
  groupNo: v.string(),
  memberNo: v.string(),
  groupName: v.string(),
  holderName: v.string(),
  /** The member's province, which decides `features` and tax withholding. */
  province: provinceSchema,
  /** The plan's own province, which decides its dates. */
  planProvince: provinceSchema,
  features: v.array(v.picklist(SAVINGS_FEATURES)),
  /** The last day on which the plan accepts contributions. */
  endsOn: v.nullable(v.string()),

  enrolled: v.boolean(),
  /** The steps saved so far by a member who is not enrolled yet. */
  completedEnrolmentSteps: v.array(v.picklist(ENROLMENT_STEPS)),

  contributionRatePct: v.number(),
  annualSalaryCents: v.nullable(v.number()),
  paysPerYear: v.number(),
  matchFormula: v.nullable(matchFormulaSchema),
  /** The account that receives payroll deductions. */
  payrollAccountType: v.picklist(SAVINGS_ACCOUNT_TYPES),

  /** The date of every balance in this plan. */
  valuationDate: v.string(),
  balanceCents: v.number(),
  /** The change in balance over the past year, less net deposits. */
  yearGrowthCents: v.number(),
  /** Evenly spaced balances over the past year, ending with `balanceCents`. Fewer than two make no line. */
  sparklineCents: v.array(v.number()),
  accounts: v.array(savingsAccountSchema),
  /** The latest few, newest first. */
  recentTransactions: v.array(transactionSummarySchema),

  /** The funds that the group offers, lowest risk first. */
  funds: v.array(fundSchema),
  /** All in the group's default fund until the member chooses. */
  allocation: v.array(v.object({ fundId: v.string(), pct: v.number() })),
  /** In order of target date. */
  goals: v.array(goalSchema),
  beneficiaries: v.array(savedBeneficiarySchema),

  /** The member's latest mandate, in any status. It is the same in each of their plans. */
  mandate: v.nullable(mandateSchema),
  /** When false, the app shows no Withdraw action. */
  withdrawalsAllowed: v.boolean(),
  /** Why a plan that allows withdrawals refuses them for now. */
  withdrawalBlock: v.nullable(v.picklist(WITHDRAWAL_BLOCKS)),
  ...planDepositsSchema.entries,
});

export type SavingsFeature = (typeof SAVINGS_FEATURES)[number];
export type WithdrawalBlock = (typeof WITHDRAWAL_BLOCKS)[number];
export type SavingsPlan = v.InferOutput<typeof savingsPlanSchema>;
