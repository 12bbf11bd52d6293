import * as v from 'valibot';
import { createIdentifierSchema, nameSchema, provinceSchema } from './fields';

/** Yields `G1R4P5`. Canada Post uses none of D, F, I, O, Q and U, and neither W nor Z as the first letter. */
export const postalCodeSchema = createIdentifierSchema(
  /^[ABCEGHJ-NPRSTVXY]\d[ABCEGHJ-NPRSTV-Z]\d[ABCEGHJ-NPRSTV-Z]\d$/,
  'postal_code_invalid',
);

/** Yields `G1R`, the postal area, from a postal code that is complete or has at least its first three characters. */
export const postalAreaCodeSchema = v.pipe(
  createIdentifierSchema(
    /^[ABCEGHJ-NPRSTVXY]\d[ABCEGHJ-NPRSTV-Z](\d([ABCEGHJ-NPRSTV-Z]\d?)?)?$/,
    'postal_code_invalid',
  ),
  v.transform((postalCode) => postalCode.slice(0, 3)),
);

export const addressSchema = v.object({
  street: nameSchema,
  /** An apartment or suite; blank text yields `null`. */
  unit: v.pipe(
    v.nullable(v.string()),
    v.transform((text) => (text?.trim() === '' ? null : text)),
    v.nullable(nameSchema),
  ),
  city: nameSchema,
  province: provinceSchema,
  postalCode: postalCodeSchema,
});

export type Address = v.InferOutput<typeof addressSchema>;

/** `G1R 4P5`. */
export function formatPostalCode(postalCode: string): string {
  return `${postalCode.slice(0, 3)} ${postalCode.slice(3)}`;
}

/** Returns the two lines of a mailing label. */
export function formatAddressLines({ street, unit, city, province, postalCode }: Address): [string, string] {
  return [unit === null ? street : `${street}, ${unit}`, `${city} ${province} ${formatPostalCode(postalCode)}`];
}
