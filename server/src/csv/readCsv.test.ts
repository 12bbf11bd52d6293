import { centsSchema, nameSchema } from '@tandem/core';
import { MAX_IMPORT_ROW_COUNT } from '@tandem/core/back-office';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { decodeCsv } from './decodeCsv';
import { parseCents } from './numberCells';
import { readCsv, type CsvDefinition } from './readCsv';
import { parseText } from './textCells';

const rowSchema = v.object({ name: nameSchema, amountCents: centsSchema, city: v.optional(nameSchema) });

const DEFINITION: CsvDefinition<v.InferOutput<typeof rowSchema>> = {
  columns: {
    name: { name: 'last_name', parse: parseText },
    amountCents: { name: 'amount', parse: parseCents },
    city: { name: 'city', parse: parseText, isOptional: true },
  },
  rowSchema,
  keyFields: ['name'],
};

async function readFile(text: string) {
  return readCsv(await decodeCsv(Buffer.from(text)), DEFINITION, {});
}

function matchError(line: number, column: string | null, messagePart: string): unknown {
  return { line, column, message: expect.stringContaining(messagePart) as unknown };
}

it.each([
  ['commas', 'last_name,amount\nCôté,1234.50\n'],
  ['semicolons and a decimal comma', 'last_name;amount\r\nCôté;1 234,50 $\r\n'],
  ['tabs', 'last_name\tcity\tamount\nCôté\t\t1234.50'],
  ['a BOM', '\uFEFFlast_name,amount\nCôté,1234.50'],
  ['a sep= line', 'sep=;\nlast_name;amount\nCôté;1234,50'],
  ['a title row', '"Payroll, June",\n\nlast_name,amount\nCôté,1234.50'],
  ['other header case, spacing and order', ' AMOUNT ,"Last Name"\n"1,234.50", Côté '],
  ['blank rows', 'last_name,amount\n,\n\nCôté,1234.50\n,\n'],
  ['trailing empty columns', 'last_name,amount,,\nCôté,1234.50,,'],
  ['carriage returns alone', 'last_name,amount\rCôté,1234.50\r'],
])('reads a file with %s', async (_variant, text) => {
  expect(await readFile(text)).toMatchObject({ rows: [{ name: 'Côté', amountCents: 123_450 }], errors: [] });
});

it('lists the columns that it ignores', async () => {
  expect(await readFile('last_name,amount,city,Notes\nRoy,5,,new')).toMatchObject({
    ignoredColumns: ['Notes'],
    errors: [],
  });
});

describe('a bad row', () => {
  it('has its physical line, after a title, a blank line and a cell of two lines', async () => {
    const { errors } = await readFile('Payroll\r\nlast_name,Amount,city,notes\r\n\r\nRoy,5,,"one\r\ntwo"\r\nLi,five,,');

    expect(errors).toEqual([{ line: 6, column: 'Amount', message: '"five" is not a number' }]);
  });

  it('has an error for each bad cell', async () => {
    const { errors } = await readFile('last_name,amount\n,-5');

    expect(errors).toEqual([matchError(2, 'last_name', 'required'), matchError(2, 'amount', 'negative')]);
  });

  it.each([
    ['Li,12,50', null, 'needs quotes'],
    ['Roy,6', 'last_name', 'line 2 has the same last_name'],
    ['#N/A,6', 'last_name', 'Excel error value'],
    ['C\uFFFDt\uFFFD,6', 'last_name', 'wrong encoding'],
    ['L\0i,6', 'last_name', 'control character'],
    ['Li,"6\nWu,7', 'amount', 'quote is misplaced or not closed'],
  ])('is reported for %j', async (row, column, messagePart) => {
    const { errors } = await readFile(`last_name,amount\nRoy,5\n${row}`);

    expect(errors).toEqual([matchError(3, column, messagePart)]);
  });
});

describe('a file', () => {
  it.each([
    ['last_name\nRoy', 'amount', 'column is missing'],
    ['last_name,amount,Amount,city\nRoy,5,6,', 'amount', 'more than once'],
    ['last_name,amount,town\nRoy,5,Laval', 'city', 'misspelled'],
    ['Li,6\nlast_name,amount\nRoy,5', null, 'above the header'],
  ])('is refused for the header of %j', async (text, column, messagePart) => {
    await expect(readFile(text)).rejects.toHaveProperty('details.lines', [matchError(1, column, messagePart)]);
  });

  it.each([
    ['', 'no header'],
    ['Roy,5', 'no header'],
    ['last_name,amount\n', 'no row'],
  ])('is refused when it is %j', async (text, messagePart) => {
    await expect(readFile(text)).rejects.toThrow(messagePart);
  });

  it('is refused above the row limit', async () => {
    const text = `last_name,amount\n${'R,5\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`;

    await expect(readFile(text)).rejects.toHaveProperty('code', 'payload_too_large');
  });
});
