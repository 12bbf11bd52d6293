import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { LineError } from '@tandem/core';
import { MAX_IMPORT_ROW_COUNT } from '@tandem/core/back-office';
import { CsvError, parse } from 'csv-parse';
import { ApiError } from '../http/ApiError';
import type { Header } from './findHeader';

const SLICE_LENGTH = 16 * 1024;

/** Yields to the event loop between slices, so that other requests are served during a large import. */
async function* sliceText(text: string): AsyncGenerator<string> {
  let startOffset = 0;
  while (startOffset < text.length) {
    // A slice ends with a line, because one that split a surrogate pair would not encode.
    const endOffset = text.indexOf('\n', startOffset + SLICE_LENGTH) + 1 || text.length;
    yield text.slice(startOffset, endOffset);
    startOffset = endOffset;
    await setImmediate();
  }
}

/** Counts the lines that have more than delimiters, before any time is spent on parsing them. */
function assertWithinRowLimit(rowsText: string): void {
  const filledLine = /[^\s,;|"][^\n]*/g;
  for (let rowCount = 1; filledLine.test(rowsText); rowCount += 1) {
    if (rowCount > MAX_IMPORT_ROW_COUNT) {
      throw new ApiError('payload_too_large', `file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
    }
  }
}

function countLineBreaks(cells: string[]): number {
  return (
    cells
      .filter((cell) => cell.includes('\n'))
      .join('')
      .split('\n').length - 1
  );
}

/**
 * Passes each record below `header` that is not blank to `onRecord`, with the line on which it starts. `text` has only
 * `\n` line breaks. A misplaced quote ends the reading, because later records have no reliable boundaries, and is returned.
 */
export async function readRecords(
  text: string,
  header: Header,
  onRecord: (cells: string[], line: number) => void,
): Promise<LineError | undefined> {
  const headerEndOffset = text.split('\n', header.line).join('\n').length + 1;
  const rowsText = text.slice(headerEndOffset);
  assertWithinRowLimit(rowsText);
  let nextLine = header.line + 1;
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    // Trimming would consume a tab delimiter.
    trim: header.delimiter !== '\t',
    on_record: (record) => {
      const cells = record.map((cell) => cell.trim());
      if (cells.some(Boolean)) {
        onRecord(cells, nextLine);
      }
      nextLine += 1 + countLineBreaks(record);
      return null;
    },
  });
  try {
    await pipeline(sliceText(rowsText), parser.resume());
    return undefined;
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const column = typeof error.index === 'number' ? header.cells[error.index] : undefined;
    const message = `quote is misplaced or not closed (${error.code}); the lines below were not read`;
    return { line: nextLine, column: column ?? null, message };
  }
}
