import { getDistance } from 'geolib';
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

export const SEARCH_RADII_KM = [5, 25, 50] as const;

/** A search returns at most this many providers, the nearest ones. */
export const MAX_PROVIDER_COUNT = 100;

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

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface NearbyProvider extends Provider {
  distanceMeters: number;
}

export function sortProvidersByDistance(providers: Provider[], origin: Coordinates): NearbyProvider[] {
  return providers
    .map((provider) => ({ ...provider, distanceMeters: getDistance(origin, provider) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
