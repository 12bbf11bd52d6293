import type { LineError } from '@tandem/core';
import { ApiError } from '../http/ApiError';
import type { CellFormat } from './Column';
import { findHeader, type Header } from './findHeader';
import { parseRow, type RowDefinition } from './parseRow';
import { readRecords } from './readRecords';

/** Beyond this many errors a row reports only its first, which bounds the size of the response. */
const MAX_DETAILED_ERROR_COUNT = 1000;

export interface CsvDefinition<Row> extends RowDefinition<Row> {
  /** The fields that identify a row. The last one is reported when two rows have the same values. */
  keyFields: (keyof Row & string)[];
}

export interface CsvFile<Row> {
  /** The rows that passed their schema. */
  rows: Row[];
  /** The errors of the other rows. */
  errors: LineError[];
  ignoredColumns: string[];
  /** Gives the line and column of an error that a later check finds in `rows`. */
  locateError: (error: { rowIndex: number; field: string; message: string }) => LineError;
}

function findStrayCellMessage(cells: string[], header: Header): string | undefined {
  const hasStrayCell = cells.length > header.cells.length || cells.some((cell, index) => cell && !header.cells[index]);
  return hasStrayCell
    ? `row has a cell with no column name; a value that contains ${JSON.stringify(header.delimiter)} needs quotes`
    : undefined;
}

/** Reads the result of `decodeCsv`, as English or French Excel saved it. Throws when the whole file is unusable. */
export async function readCsv<Row>(
  text: string,
  definition: CsvDefinition<Row>,
  format: CellFormat,
): Promise<CsvFile<Row>> {
  const header = findHeader(text, definition.columns);
  const getCell = (cells: string[], field: string): string => cells[header.indexByField.get(field) ?? -1] ?? '';
  const getColumnName = (field: string): string =>
    getCell(header.cells, field) || (definition.columns[field]?.name ?? field);
  const rows: Row[] = [];
  const rowLines: number[] = [];
  const errors: LineError[] = [];
  const lineByKey = new Map<string, number>();

  function addRow(row: Row, line: number): void {
    const key = JSON.stringify(definition.keyFields.map((field) => row[field]));
    const earlierLine = lineByKey.get(key);
    if (earlierLine === undefined) {
      lineByKey.set(key, line);
      rows.push(row);
      rowLines.push(line);
    } else {
      const names = definition.keyFields.map(getColumnName);
      errors.push({
        line,
        column: names.at(-1) ?? null,
        message: `line ${earlierLine} has the same ${names.join(', ')}`,
      });
    }
  }

  function addRecord(cells: string[], line: number): void {
    const strayCellMessage = findStrayCellMessage(cells, header);
    if (strayCellMessage !== undefined) {
      errors.push({ line, column: null, message: strayCellMessage });
      return;
    }
    const result = parseRow(definition, (field) => getCell(cells, field), format);
    if ('row' in result) {
      addRow(result.row, line);
      return;
    }
    const rowErrors = [...result.messageByField].map(([field, message]) => ({
      line,
      column: getColumnName(field),
      message,
    }));
    errors.push(...(errors.length < MAX_DETAILED_ERROR_COUNT ? rowErrors : rowErrors.slice(0, 1)));
  }

  const quoteError = await readRecords(text, header, addRecord);
  if (quoteError) {
    errors.push(quoteError);
  } else if (rows.length === 0 && errors.length === 0) {
    throw new ApiError('validation_failed', `file has no row below its header (line ${header.line})`);
  }
  return {
    rows,
    errors,
    ignoredColumns: header.ignoredColumns,
    locateError: ({ rowIndex, field, message }) => ({
      line: rowLines[rowIndex] ?? header.line,
      column: getColumnName(field),
      message,
    }),
  };
}
