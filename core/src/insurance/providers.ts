import * as v from 'valibot';
import type { BenefitCode } from './benefits';

export const SPECIALTIES = [
  'physio',
  'dental',
  'pharmacy',
  'vision',
  'psychology',
  'massage',
  'chiro',
  'osteo',
  'acupuncture',
] as const;

export type Specialty = (typeof SPECIALTIES)[number];

/** The benefit that a visit usually falls under. The claim form preselects it. */
export const BENEFIT_BY_SPECIALTY: Record<Specialty, BenefitCode> = {
  physio: 'physiotherapy',
  dental: 'basicDental',
  pharmacy: 'prescriptionDrugs',
  vision: 'eyeExam',
  psychology: 'psychology',
  massage: 'massage',
  chiro: 'chiropractic',
  osteo: 'osteopathy',
  acupuncture: 'acupuncture',
};

export const providerSchema = v.object({
  id: v.string(),
  name: v.string(),
  specialty: v.picklist(SPECIALTIES),
  address: v.string(),
  phone: v.string(),
  lat: v.number(),
  lng: v.number(),
  /** Whether the provider bills the plan directly through the payment card. */
  acceptsCard: v.boolean(),
});

export type Provider = v.InferOutput<typeof providerSchema>;
