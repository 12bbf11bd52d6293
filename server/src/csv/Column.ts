import type { ImportOptions } from '@tandem/core/back-office';

/** Why a cell cannot be read. `reason` continues a sentence that starts with the cell's text. */
export class CellError {
  constructor(readonly reason: string) {}
}

export type CellFormat = Pick<ImportOptions, 'dateOrder' | 'decimalSeparator'>;

/** Converts the text of a cell, trimmed and not blank, to the value that the row's schema validates. */
export type CellParser = (text: string, format: CellFormat) => CellError | string | number | boolean | unknown[];

export interface Column {
  name: string;
  aliases?: string[];
  parse: CellParser;
  /** The file may leave its cells blank, or omit it. */
  isOptional?: true;
}

/** The columns of a file, by the field of the row that each one fills. */
export type Columns = Record<string, Column>;
