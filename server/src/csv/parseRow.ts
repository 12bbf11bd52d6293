import { toFieldErrorCode, type FieldErrorCode } from '@tandem/core';
import * as v from 'valibot';
import { CellError, type CellFormat, type Column, type Columns } from './Column';

const MAX_QUOTED_LENGTH = 40;
const FORMULA_ERROR = /^#(?:N\/A|[A-Z\d/]+[!?]|#+)$/;
const LEADING_ZERO_HINT = 'Excel drops leading zeros unless the column is formatted as Text';

const REASON_BY_CODE: Partial<Record<FieldErrorCode, string>> = {
  too_long: 'is too long',
  invalid_characters: 'has a line break or another control character',
  email_invalid: 'is not an email address',
  contract_no_invalid: `is not 6 to 10 digits; ${LEADING_ZERO_HINT}`,
  certificate_no_invalid: `is not 6 to 12 letters or digits; ${LEADING_ZERO_HINT}`,
  amount_invalid: 'is out of range or has too many decimals',
  claim_amount_out_of_range: 'is not between $0.01 and $10,000',
  date_invalid: 'is before the start date',
  postal_code_invalid: 'is not the first three characters of a postal code',
  contribution_rate_invalid: 'is not a percent from 0 to 30 with at most two decimals',
};

export interface RowDefinition<Row> {
  columns: Columns;
  rowSchema: v.GenericSchema<unknown, Row>;
}

export type RowResult<Row> = { row: Row } | { messageByField: Map<string, string> };

function parseCell(text: string, column: Column, format: CellFormat): unknown {
  if (FORMULA_ERROR.test(text)) {
    return new CellError('is an Excel error value');
  }
  if (text.includes('\uFFFD')) {
    return new CellError('has a replacement character, left by an earlier conversion with the wrong encoding');
  }
  return text === '' ? undefined : column.parse(text, format);
}

function describeIssue({ input, message }: v.GenericIssue): string {
  if (input instanceof CellError) {
    return input.reason;
  }
  return REASON_BY_CODE[toFieldErrorCode(message)] ?? `is invalid (${message})`;
}

function quoteCell(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

/** Converts the cells of one record and validates the result. `getText` returns a field's cell, or `''`. */
export function parseRow<Row>(
  { columns, rowSchema }: RowDefinition<Row>,
  getText: (field: string) => string,
  format: CellFormat,
): RowResult<Row> {
  const input: Record<string, unknown> = {};
  for (const [field, column] of Object.entries(columns)) {
    input[field] = parseCell(getText(field), column, format);
  }
  // No schema accepts a CellError, so each one comes back as the input of an issue.
  const result = v.safeParse(rowSchema, input, { abortPipeEarly: true });
  if (result.success) {
    return { row: result.output };
  }
  const messageByField = new Map<string, string>();
  for (const issue of result.issues) {
    const field = String(issue.path?.[0].key);
    const text = getText(field);
    messageByField.set(field, text === '' ? 'value is required' : `${quoteCell(text)} ${describeIssue(issue)}`);
  }
  return { messageByField };
}
