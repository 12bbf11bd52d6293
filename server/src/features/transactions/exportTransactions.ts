import { Readable } from 'node:stream';
import { transactionRecordSchema, type TransactionRecordFilter } from '@tandem/core/back-office';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Database } from '../../db/Database';
import { runOwnerTransaction } from '../../db/transactions';
import type { DownloadableFile } from '../../http/sendFile';
import { listTransactionRecords } from './listTransactionRecords';

const CHUNK_ROW_COUNT = 2000;

const CSV_OPTIONS: Options = {
  columns: Object.keys(transactionRecordSchema.entries),
  record_delimiter: 'windows',
  // A spreadsheet evaluates a cell that starts with =, +, - or @.
  escape_formulas: true,
  // French Excel splits an unquoted cell at a semicolon.
  quoted_match: ';',
};

/** Each chunk has its own transaction, so a slow download holds no connection. */
async function* generateCsv(database: Database, filter: TransactionRecordFilter): AsyncGenerator<string> {
  // Excel reads a file without a byte order mark as Windows-1252.
  yield stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  let cursor: string | undefined;
  do {
    const page = await runOwnerTransaction(database, (transaction) =>
      listTransactionRecords(transaction, filter, cursor, CHUNK_ROW_COUNT),
    );
    yield stringify(page.rows, CSV_OPTIONS);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}

export function exportTransactions(database: Database, filter: TransactionRecordFilter): DownloadableFile {
  const content = Readable.from(generateCsv(database, filter), { objectMode: false });
  return { content, mime: 'text/csv; charset=utf-8', fileName: 'transactions.csv' };
}
