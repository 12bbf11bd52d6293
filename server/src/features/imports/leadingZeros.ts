import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { DB } from '../../db/schema';

/** A field of a row that is also a column of `table`, where it is unique within `scopeField`. */
export interface StoredNumber {
  table: keyof DB;
  field: string;
  scopeField?: string;
}

interface NumberError {
  rowIndex: number;
  field: string;
  message: string;
}

interface ScopedNumber {
  scope: string;
  number: string;
}

const REMEDY = 'format the column as Text and enter the value again';

/** Returns the numbers of `rows` that have only digits. Excel leaves the others as they are. */
function listNumerals(
  rows: Record<string, unknown>[],
  { field, scopeField }: StoredNumber,
): (ScopedNumber & { rowIndex: number })[] {
  return rows.flatMap((row, rowIndex) => {
    const number = String(row[field]);
    return /^\d+$/.test(number) ? [{ rowIndex, number, scope: scopeField ? String(row[scopeField]) : '' }] : [];
  });
}

/** Finds the rows whose number is not stored, although the same number with leading zeros is. */
export async function findLostZeros(
  transaction: DatabaseTransaction,
  rows: Record<string, unknown>[],
  storedNumber: StoredNumber,
): Promise<NumberError[]> {
  const { table, field, scopeField } = storedNumber;
  const numerals = listNumerals(rows, storedNumber).filter(({ number }) => !number.startsWith('0'));
  if (numerals.length === 0) {
    return [];
  }
  // An unqualified column belongs to the innermost table.
  const { rows: paddedNumbers } = await sql<ScopedNumber>`
    SELECT scope, number
    FROM (SELECT ${scopeField ? sql.id(scopeField) : sql`''::text`} AS scope, ${sql.id(field)} AS number FROM ${sql.id(table)}) padded
    WHERE number LIKE '0%' AND ltrim(number, '0') = ANY (${[...new Set(numerals.map(({ number }) => number))]})
      AND NOT EXISTS (
        SELECT FROM ${sql.id(table)}
        WHERE ${sql.id(field)} = ltrim(padded.number, '0') AND ${scopeField ? sql.id(scopeField) : sql`''`} = padded.scope
      )
  `.execute(transaction);
  const paddedByKey = new Map(
    paddedNumbers.map(({ scope, number }) => [`${scope}/${number.replace(/^0+/, '')}`, number]),
  );
  return numerals.flatMap(({ rowIndex, scope, number }) => {
    const padded = paddedByKey.get(`${scope}/${number}`);
    return padded
      ? [{ rowIndex, field, message: `"${number}" has lost the leading zeros of ${padded}; ${REMEDY}` }]
      : [];
  });
}

/** Finds the numbers that are shorter than another of their scope, in a file where none starts with a zero. */
export function findShortNumbers(rows: Record<string, unknown>[], storedNumber: StoredNumber): NumberError[] {
  const numerals = listNumerals(rows, storedNumber);
  if (numerals.some(({ number }) => number.startsWith('0'))) {
    return [];
  }
  const maxLengthByScope = new Map<string, number>();
  for (const { scope, number } of numerals) {
    maxLengthByScope.set(scope, Math.max(number.length, maxLengthByScope.get(scope) ?? 0));
  }
  return numerals
    .filter(({ scope, number }) => number.length !== maxLengthByScope.get(scope))
    .map(({ rowIndex, number }) => ({
      rowIndex,
      field: storedNumber.field,
      message: `"${number}" is shorter than other numbers and may have lost leading zeros; ${REMEDY}, or pass allowShortNumbers=true`,
    }));
}
