import type { ImportEndpoint, ImportResult } from '@tandem/core/back-office';
import type { CsvDefinition } from '../../csv/readCsv';
import type { DatabaseTransaction } from '../../db/Database';
import type { StoredNumber } from './leadingZeros';

export type ImportRow = Record<string, unknown>;

export interface CsvImport<Row extends ImportRow> extends CsvDefinition<Row> {
  endpoint: ImportEndpoint;
  /** The fields to compare with stored numbers, to find a lost leading zero. */
  storedNumbers: StoredNumber[];
  /** The number of the plans that the import creates, which has no stored number to be compared with. */
  createdNumber?: StoredNumber;
  /** Throws a BatchError for the rows that break a rule. `recordedCount` excludes the rows that changed nothing. */
  save: (
    transaction: DatabaseTransaction,
    rows: Row[],
    now: Date,
  ) => Promise<Pick<ImportResult, 'recordedCount' | 'removedCount'>>;
}
