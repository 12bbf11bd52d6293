import type {
  AssetMix,
  Benefit,
  Enrolment,
  InsuranceFeature,
  InsurancePlan,
  MandateAgreement,
  MatchFormula,
  ReimbursementInputs,
  SavingsFeature,
} from '@tandem/core';
import type { FeatureRule } from '@tandem/core/back-office';
import type { JSONColumnType } from 'kysely';

// The types of the text and jsonb columns that dev/generateDatabaseTypes.ts overrides.

export type { AttachmentMimeType, BenefitCode, NotificationKind, RejectionReason, Specialty } from '@tandem/core';

export type InsuranceFeaturesColumn = JSONColumnType<FeatureRule<InsuranceFeature>[]>;
export type BenefitsColumn = JSONColumnType<Benefit[]>;
export type HsaAllotmentsColumn = JSONColumnType<InsurancePlan['hsaAllotments']>;
export type BreakdownColumn = JSONColumnType<ReimbursementInputs | null, string | null, string | null>;

export type AssetMixColumn = JSONColumnType<AssetMix>;
export type SavingsFeaturesColumn = JSONColumnType<FeatureRule<SavingsFeature>[]>;
export type MatchFormulaColumn = JSONColumnType<MatchFormula | null, string | null, string | null>;
export type EnrolmentColumn = JSONColumnType<Enrolment>;
export type MandateAgreementColumn = JSONColumnType<MandateAgreement>;
