import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { addressSchema, postalCodeSchema } from './address';

describe('postalCodeSchema', () => {
  it.each([' g1r4p5', 'G1R 4P5', 'g1r-4p5'])('accepts "%s"', (text) => {
    expect(v.parse(postalCodeSchema, text)).toBe('G1R4P5');
  });

  it.each(['G1R', 'D1R 4P5', 'G1R 4O5', '90210'])('refuses "%s"', (text) => {
    expect(v.safeParse(postalCodeSchema, text).issues?.[0].message).toBe('postal_code_invalid');
  });
});

describe('addressSchema', () => {
  it('turns a blank unit into null', () => {
    const address = { street: '12 rue Cartier', unit: ' ', city: 'Québec', province: 'QC', postalCode: 'G1R4P5' };

    expect(v.parse(addressSchema, address).unit).toBeNull();
  });
});
