import type { LineError } from '@tandem/core';
import { parse } from 'csv-parse/sync';
import { ApiError } from '../http/ApiError';
import type { Column, Columns } from './Column';
import { createFileError } from './createFileError';
import { toMatchKey } from './toMatchKey';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 30;
const MAX_HEADER_LENGTH = 10_000;

export interface Header {
  line: number;
  delimiter: string;
  cells: string[];
  /** The index in `cells` of each field that the file has. */
  indexByField: Map<string, number>;
  ignoredColumns: string[];
}

function splitLine(lineText: string, delimiter: string): string[] {
  const options = { delimiter, relax_quotes: true, skip_records_with_error: true };
  return (parse(lineText.slice(0, MAX_HEADER_LENGTH), options)[0] ?? []).map((cell) => cell.trim());
}

function isColumnName({ name, aliases = [] }: Column, cell: string): boolean {
  return [name, ...aliases].map(toMatchKey).includes(toMatchKey(cell));
}

function buildHeader(line: number, lineText: string, delimiter: string, columns: Columns): Header {
  const cells = splitLine(lineText, delimiter);
  const indexByField = new Map<string, number>();
  for (const [field, column] of Object.entries(columns)) {
    const index = cells.findIndex((cell) => isColumnName(column, cell));
    if (index >= 0) {
      indexByField.set(field, index);
    }
  }
  const fieldIndexes = new Set(indexByField.values());
  const ignoredColumns = cells.filter((cell, index) => cell !== '' && !fieldIndexes.has(index));
  return { line, delimiter, cells, indexByField, ignoredColumns };
}

function listColumnErrors({ line, indexByField, ignoredColumns }: Header, columns: Columns): LineError[] {
  return Object.entries(columns).flatMap(([field, column]) => {
    const location = { line, column: column.name };
    if (indexByField.has(field)) {
      const isRepeated = ignoredColumns.some((cell) => isColumnName(column, cell));
      return isRepeated ? [{ ...location, message: 'column appears more than once' }] : [];
    }
    if (!column.isOptional) {
      return [{ ...location, message: 'column is missing' }];
    }
    // Ignoring a misspelled optional column would drop its values.
    const message = `column is missing, and may be misspelled as one of ${ignoredColumns.join(', ')}; rename or remove those`;
    return ignoredColumns.length > 0 ? [{ ...location, message }] : [];
  });
}

/** Sorting a sheet with its header moves data rows above the header, where they would pass for a title. */
function listTitleErrors(lineTexts: string[], header: Header, columns: Columns): LineError[] {
  const requiredCount = Object.values(columns).filter(({ isOptional }) => !isOptional).length;
  return lineTexts.slice(0, header.line - 1).flatMap((lineText, index) => {
    const isData = splitLine(lineText, header.delimiter).filter(Boolean).length >= requiredCount;
    return isData ? [{ line: index + 1, column: null, message: `row is above the header (line ${header.line})` }] : [];
  });
}

/** Returns the line and delimiter that name the most of `columns`. What precedes it is a title or a `sep=` line. */
export function findHeader(text: string, columns: Columns): Header {
  const lineTexts = text.split('\n', MAX_HEADER_LINE);
  const header = lineTexts
    .flatMap((lineText, index) => DELIMITERS.map((delimiter) => buildHeader(index + 1, lineText, delimiter, columns)))
    .reduce((best, candidate) => (candidate.indexByField.size > best.indexByField.size ? candidate : best));
  if (header.indexByField.size === 0) {
    const names = Object.values(columns).map(({ name }) => name);
    const message = `file has no header in its first ${MAX_HEADER_LINE} lines; expected a CSV file with the columns ${names.join(', ')}`;
    throw new ApiError('validation_failed', message);
  }
  const errors = [...listTitleErrors(lineTexts, header, columns), ...listColumnErrors(header, columns)];
  if (errors.length > 0) {
    throw createFileError(errors);
  }
  return header;
}
