import * as v from 'valibot';
import { postalAreaCodeSchema } from '../../address';
import { createTextSchema, nameSchema, provinceSchema } from '../../fields';
import { SPECIALTIES } from '../../insurance/providers';

function createDegreesSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  const message = `Canada spans ${minimum} to ${maximum} degrees`;
  return v.pipe(v.number(), v.minValue(minimum, message), v.maxValue(maximum, message));
}

/** The limits also catch swapped coordinates and a missing minus sign. */
export const coordinatesSchema = v.object({ lat: createDegreesSchema(41, 84), lng: createDegreesSchema(-142, -52) });

/** Yields `418 555-0126` from ten digits in any punctuation, with or without the country code. */
const phoneSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s().\u2010-\u2015-]/g, '').replace(/^\+?1/, '')),
  v.regex(/^[2-9]\d{9}$/, 'expected ten digits and no extension'),
  v.transform((digits) => `${digits.slice(0, 3)} ${digits.slice(3, 6)}-${digits.slice(6)}`),
);

export const providerRowSchema = v.object({
  id: createTextSchema(100),
  name: nameSchema,
  specialty: v.picklist(SPECIALTIES),
  address: createTextSchema(200),
  province: provinceSchema,
  phone: phoneSchema,
  ...coordinatesSchema.entries,
  acceptsCard: v.boolean(),
});

export const postalAreaRowSchema = v.object({
  code: postalAreaCodeSchema,
  locality: createTextSchema(200),
  province: provinceSchema,
  ...coordinatesSchema.entries,
});

export type ProviderRow = v.InferOutput<typeof providerRowSchema>;
