import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyPercent, formatAmount, formatShortAmount, parseAmountCents } from './money';

const LOCALES = ['en-CA', 'fr-CA'] as const;

describe.each(LOCALES)('parseAmountCents in %s', (locale) => {
  it.each([
    ['19.99', 1999],
    ['45,50', 4550],
    ['45.5', 4550],
    ['45', 4500],
    ['.5', 50],
    [' $ 12 ', 1200],
    ['$1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1 234,56 $', 123_456],
    ['1\u202f234,56\u00a0$', 123_456],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text, locale)).toBe(expectedCents);
  });

  it.each(['', '$', '.', 'abc', '-5', '1e3', '1.234', '12.345', '1,23,45', '12 34'])('refuses %j', (text) => {
    expect(parseAmountCents(text, locale)).toBeNull();
  });

  it('reads back every formatted amount', () => {
    const property = fc.property(fc.nat(), (amountCents) => {
      expect(parseAmountCents(formatAmount(amountCents, locale), locale)).toBe(amountCents);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('parseAmountCents with a comma before three digits', () => {
  it('reads a group separator in English', () => {
    expect(parseAmountCents('1,234', 'en-CA')).toBe(123_400);
  });

  it('refuses it in French, where it has two readings', () => {
    expect(parseAmountCents('1,234', 'fr-CA')).toBeNull();
  });
});

describe('formatAmount', () => {
  it.each([
    [123_450, 'en-CA', '$1,234.50'],
    [4550, 'fr-CA', '45,50\u00a0$'],
    [-500, 'en-CA', '−$5.00'],
    [-0, 'en-CA', '$0.00'],
  ] as const)('formats %i cents in %s as %s', (amountCents, locale, expectedText) => {
    expect(formatAmount(amountCents, locale)).toBe(expectedText);
  });
});

describe('formatShortAmount', () => {
  it.each([
    [9000, '$90'],
    [9050, '$90.50'],
  ])('formats %i cents as %s', (amountCents, expectedText) => {
    expect(formatShortAmount(amountCents, 'en-CA')).toBe(expectedText);
  });
});

describe('applyPercent', () => {
  it.each([
    [1001, 50, 501],
    [1003, 80, 802],
    [10_000, 1.15, 115],
  ])('rounds %i cents at %d percent half up to %i', (amountCents, pct, expectedCents) => {
    expect(applyPercent(amountCents, pct)).toBe(expectedCents);
  });
});
