import * as v from 'valibot';
import { postalAreaCodeSchema } from '../address';
import { nameSchema, provinceSchema, uuidSchema } from '../fields';
import { providerSchema, SEARCH_RADII_KM, SPECIALTIES } from '../insurance/providers';
import type { Endpoint } from './endpoint';

export const MIN_PROVIDER_NAME_LENGTH = 2;

const providerListSchema = v.object({
  providers: v.array(providerSchema),
  /** The directory is the bundled, fictional one. */
  isSampleData: v.boolean(),
});

function createDecimalTextSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.decimal(), v.transform(Number), v.minValue(minimum), v.maxValue(maximum));
}

const providerSearchSchema = v.object({
  specialty: v.picklist(SPECIALTIES),
  lat: createDecimalTextSchema(-90, 90),
  lng: createDecimalTextSchema(-180, 180),
  radiusKm: createDecimalTextSchema(1, Math.max(...SEARCH_RADII_KM)),
});

const postalAreaSchema = v.object({
  code: v.string(),
  locality: v.string(),
  province: provinceSchema,
  lat: v.number(),
  lng: v.number(),
});

export type ProviderList = v.InferOutput<typeof providerListSchema>;
export type ProviderSearch = v.InferOutput<typeof providerSearchSchema>;
export type PostalArea = v.InferOutput<typeof postalAreaSchema>;

export const searchProvidersEndpoint = {
  method: 'GET',
  path: '/providers',
  access: 'member',
  summary: 'List the providers of a specialty within a radius, nearest first',
  query: providerSearchSchema,
  response: providerListSchema,
} satisfies Endpoint;

export const getPostalAreaEndpoint = {
  method: 'GET',
  path: '/postal-areas/:code',
  access: 'member',
  summary: 'Locate a postal code by its first three characters, or by the nearest code that shares the first two',
  params: v.object({ code: postalAreaCodeSchema }),
  response: postalAreaSchema,
} satisfies Endpoint;

export const suggestProvidersEndpoint = {
  method: 'GET',
  path: '/providers/suggestions',
  access: 'member',
  summary:
    "List a few providers in the plan's province whose name has a word that starts like `name`, and its other words",
  query: v.object({ planId: uuidSchema, name: v.pipe(nameSchema, v.minLength(MIN_PROVIDER_NAME_LENGTH)) }),
  response: providerListSchema,
} satisfies Endpoint;
