import type { Benefit, InsuranceFeature, InsurancePlan, ReimbursementInputs } from '@tandem/core';
import type { FeatureRule } from '@tandem/core/back-office';
import type { JSONColumnType } from 'kysely';

// The types of the text and jsonb columns that dev/generateDatabaseTypes.ts overrides.

export type { AttachmentMimeType, BenefitCode, NotificationKind, RejectionReason } from '@tandem/core';

export type InsuranceFeaturesColumn = JSONColumnType<FeatureRule<InsuranceFeature>[]>;
export type BenefitsColumn = JSONColumnType<Benefit[]>;
export type HsaAllotmentsColumn = JSONColumnType<InsurancePlan['hsaAllotments']>;
export type BreakdownColumn = JSONColumnType<ReimbursementInputs | null, string | null, string | null>;
