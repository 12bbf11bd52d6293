import { describe, expect, it } from 'vitest';
import { parseCents, parseDecimal, parseDegrees, parsePercent } from './numberCells';
import { parseDate } from './parseDate';
import { createChoiceParser, createListParser, parseIdentifier, parseText, parseYesNo } from './textCells';

function expectCellError(result: unknown, reasonPart: string): void {
  expect(result).toHaveProperty('reason', expect.stringContaining(reasonPart));
}

describe('parseCents', () => {
  it.each([
    '1234.50',
    '1234,5',
    '1.234,50',
    '$1,234.50',
    '1 234,50 $',
    '1\u00a0234,50\u00a0$',
    '1\u202f234,50',
    'CAD 1234.50',
  ])('reads %s', (text) => {
    expect(parseCents(text, {})).toBe(123_450);
  });

  it('reads a grouping comma with decimalSeparator=period', () => {
    expect(parseCents('1,234', { decimalSeparator: 'period' })).toBe(123_400);
  });

  it.each([
    ['1,234', 'ambiguous'],
    ['1.234', 'more than two decimals'],
    ['1.23E+11', 'scientific notation'],
    ['-$5.00', 'negative'],
    ['(5.00)', 'negative'],
    ['12 34', 'not a number'],
    ['$', 'not a number'],
    ['5 €', 'not a number'],
  ])('refuses %s', (text, reasonPart) => {
    expectCellError(parseCents(text, {}), reasonPart);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['1 523,481726', '1523.481726'],
    ['1,523.481726', '1523.481726'],
    ['0,125', '0.125'],
    ['.5', '0.5'],
  ])('reads %s', (text, expected) => {
    expect(parseDecimal(text, {})).toBe(expected);
  });

  it('reads three decimals with decimalSeparator=comma', () => {
    expect(parseDecimal('12,481', { decimalSeparator: 'comma' })).toBe('12.481');
  });
});

it('reads a comma in a coordinate as its decimal separator', () => {
  expect(parseDegrees('-63,575')).toBe(-63.575);
});

describe('parsePercent', () => {
  it.each([
    ['4,5 %', 4.5],
    ['4', 4],
    ['0.5%', 0.5],
  ])('reads %s', (text, expected) => {
    expect(parsePercent(text, {})).toBe(expected);
  });

  it('refuses what can be a fraction', () => {
    expectCellError(parsePercent('0.04', {}), 'ambiguous');
  });
});

describe('parseDate', () => {
  it.each([
    '2026-02-14',
    '2026/2/14',
    '20260214',
    '2026-02-14 00:00:00',
    '14/02/2026',
    '2/14/2026',
    '14-Feb-2026',
    '14 févr. 2026',
    'February 14, 2026',
  ])('reads %s', (text) => {
    expect(parseDate(text, {})).toBe('2026-02-14');
  });

  it.each([
    ['dmy', '2026-02-01'],
    ['mdy', '2026-01-02'],
  ] as const)('reads 01/02/2026 with dateOrder=%s', (dateOrder, expected) => {
    expect(parseDate('01/02/2026', { dateOrder })).toBe(expected);
  });

  it.each([
    ['01/02/2026', 'can be 2026-02-01 or 2026-01-02'],
    ['14-Feb-26', 'two digits'],
    ['46067', 'serial number'],
    ['2026-02-30', 'not a date'],
  ])('refuses %s', (text, reasonPart) => {
    expectCellError(parseDate(text, {}), reasonPart);
  });
});

describe('parseIdentifier', () => {
  it.each(['00123', '="00123"', "'00123"])('keeps the leading zeros of %s', (text) => {
    expect(parseIdentifier(text)).toBe('00123');
  });

  it.each(['1.23457E+11', '1,23457E+11', '1E+11'])('refuses %s', (text) => {
    expectCellError(parseIdentifier(text), 'scientific notation');
  });
});

it('composes accents and collapses spaces in text', () => {
  expect(parseText('Le\u0301o\u00a0 Roy')).toBe('Léo Roy');
});

it.each([
  ['Oui', true],
  ['VRAI', true],
  ['TRUE', true],
  ['non', false],
  ['0', false],
])('reads %s as a yes or a no', (text, expected) => {
  expect(parseYesNo(text)).toBe(expected);
});

it('reads a list of choices and their synonyms', () => {
  const parseList = createListParser(createChoiceParser(['RRSP', 'TFSA'], { CELI: 'TFSA' }));

  expect(parseList('rrsp, Céli', {})).toEqual(['RRSP', 'TFSA']);
});
