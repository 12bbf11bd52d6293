import * as v from 'valibot';
import type { Endpoint } from '../endpoint';
import { batchResultSchema } from './batches';

export const MAX_IMPORT_BYTES = 32 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;

const flagSchema = v.optional(v.picklist(['true', 'false']));

/** Strict, so that a misspelled `dryRun` does not run the import. */
const importQuerySchema = v.strictObject({
  dryRun: flagSchema,
  /** How to read a date such as 01/02/2026. */
  dateOrder: v.optional(v.picklist(['dmy', 'mdy'])),
  /** How to read a number such as 1,234. */
  decimalSeparator: v.optional(v.picklist(['period', 'comma'])),
  /** Confirms that numeric certificate or member numbers of different lengths have lost no leading zero. */
  allowShortNumbers: flagSchema,
});

const importResultSchema = v.object({
  isDryRun: v.boolean(),
  ...batchResultSchema.entries,
  /** Only from an import that replaces a whole table. */
  removedCount: v.optional(v.number()),
  ignoredColumns: v.array(v.string()),
});

export type ImportOptions = v.InferOutput<typeof importQuerySchema>;
export type ImportResult = v.InferOutput<typeof importResultSchema>;

const IMPORT_ENDPOINT_FIELDS = {
  method: 'POST',
  access: 'backOffice',
  query: importQuerySchema,
  body: v.string(),
  requestMediaTypes: ['text/csv'],
  response: importResultSchema,
} satisfies Partial<Endpoint>;

export type ImportEndpoint = typeof IMPORT_ENDPOINT_FIELDS & Pick<Endpoint, 'path' | 'summary'>;

function createImportEndpoint(name: string, summary: string): ImportEndpoint {
  return { ...IMPORT_ENDPOINT_FIELDS, path: `/back-office/imports/${name}`, summary };
}

export const importInsurancePlansEndpoint = createImportEndpoint(
  'insurance-plans',
  'Create or update insurance plans from a CSV file',
);
export const importDependantsEndpoint = createImportEndpoint(
  'dependants',
  'Create or update dependants from a CSV file',
);
export const importSavingsPlansEndpoint = createImportEndpoint(
  'savings-plans',
  'Create or update savings plans from a CSV file',
);
export const importOpeningHoldingsEndpoint = createImportEndpoint(
  'opening-holdings',
  'Transfer in the fund units that the previous system held, from a CSV file',
);
export const importPaidClaimsEndpoint = createImportEndpoint(
  'paid-claims',
  'Record the claims that the previous system paid, from a CSV file',
);
export const importPayrollContributionsEndpoint = createImportEndpoint(
  'payroll-contributions',
  'Invest payroll deductions and employer contributions from a CSV file',
);
export const importFundPricesEndpoint = createImportEndpoint('fund-prices', 'Append unit prices from a CSV file');
export const importProvidersEndpoint = createImportEndpoint(
  'providers',
  'Replace the provider directory with a CSV file',
);
export const importPostalAreasEndpoint = createImportEndpoint(
  'postal-areas',
  'Replace the postal areas with a CSV file',
);
