import { createRequire } from 'node:module';
import { postalAreaCodeSchema, type PostalArea, type Province } from '@tandem/core';
import { coordinatesSchema } from '@tandem/core/back-office';
import * as v from 'valibot';
import { normalizeLocality } from './normalizeLocality';

const PROVINCE_BY_NAME: Record<string, Province> = {
  Alberta: 'AB',
  'British Columbia': 'BC',
  Manitoba: 'MB',
  'New Brunswick': 'NB',
  'Newfoundland and Labrador': 'NL',
  'Nova Scotia': 'NS',
  'Northwest Territory': 'NT',
  'Nunavut Territory': 'NU',
  Ontario: 'ON',
  'Prince Edward Island': 'PE',
  Quebec: 'QC',
  Saskatchewan: 'SK',
  Yukon: 'YT',
};

const packageSchema = v.object({ codes: v.record(v.string(), v.unknown()) });

const rowSchema = v.object({
  zip: postalAreaCodeSchema,
  city: v.string(),
  state: v.string(),
  latitude: coordinatesSchema.entries.lat,
  longitude: coordinatesSchema.entries.lng,
});

function parsePostalArea(row: unknown): PostalArea | undefined {
  const result = v.safeParse(rowSchema, row, { abortEarly: true });
  if (!result.success) {
    return undefined;
  }
  const { zip, city, state, latitude, longitude } = result.output;
  const province = PROVINCE_BY_NAME[state];
  return province && { code: zip, locality: normalizeLocality(city), province, lat: latitude, lng: longitude };
}

/** Returns the Canadian areas of the `zipcodes` package, without the few rows whose columns are shifted. */
export function loadPostalAreas(): PostalArea[] {
  // The package parses 5 MB of data, so only the first migration loads it.
  const { codes } = v.parse(packageSchema, createRequire(import.meta.url)('zipcodes'));
  const canadianCodes = Object.keys(codes).filter((code) => /^[A-Z]/.test(code));
  return canadianCodes.flatMap((code) => parsePostalArea(codes[code]) ?? []);
}
