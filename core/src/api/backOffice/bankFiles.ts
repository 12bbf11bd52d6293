import * as v from 'valibot';
import { createIdentifierSchema, dateSchema, uuidSchema } from '../../fields';
import type { Endpoint } from '../endpoint';
import { nextCursorSchema, serialIdSchema } from './pages';

export const MAX_BANK_FILE_ITEM_COUNT = 5000;
export const MAX_FILE_CREATION_NO = 9999;

/** An item's cross-reference number in the file, which the bank quotes when it returns the item. */
const referenceSchema = createIdentifierSchema(/^[A-Z\d]{19}$/, 'invalid');
const referencesSchema = v.pipe(v.array(referenceSchema), v.maxLength(MAX_BANK_FILE_ITEM_COUNT, 'too_long'));

const bankFileRequestSchema = v.object({
  id: uuidSchema,
  /** Defaults to today in Eastern time. */
  dueOn: v.optional(dateSchema),
  /** Defaults to the number after the previous file's. */
  fileCreationNo: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_FILE_CREATION_NO))),
  /** Exports exactly these items, to record a file that the bank received and a restored database lacks. */
  references: v.optional(referencesSchema),
});

const bankFileSchema = v.object({
  id: v.string(),
  fileCreationNo: v.number(),
  dueOn: v.string(),
  debitCount: v.number(),
  debitCents: v.number(),
  creditCount: v.number(),
  creditCents: v.number(),
  createdAt: v.string(),
  /** When the latest result was posted. */
  resultPostedAt: v.nullable(v.string()),
});

const bankFileItemSchema = v.object({
  reference: v.string(),
  planId: v.string(),
  /** A debit's id in payment events; `null` for a credit. */
  paymentId: v.nullable(v.string()),
  /** The contribution or the withdrawal; `null` for a claim's payout. */
  transactionId: v.nullable(v.string()),
  claimId: v.nullable(v.string()),
  amountCents: v.number(),
  /** `Exported`, `Settled` or `Failed`. */
  status: v.string(),
});

export type BankFileRequest = v.InferOutput<typeof bankFileRequestSchema>;
export type BankFile = v.InferOutput<typeof bankFileSchema>;
export type BankFileItem = v.InferOutput<typeof bankFileItemSchema>;

const bankFileParamsSchema = v.object({ bankFileId: uuidSchema });

export const createBankFileEndpoint = {
  method: 'POST',
  path: '/back-office/bank-files',
  access: 'backOffice',
  summary: 'Export the pending debits and payouts, 5,000 at most, as one CPA Standard 005 file',
  body: bankFileRequestSchema,
  response: bankFileSchema,
} satisfies Endpoint;

export const listBankFilesEndpoint = {
  method: 'GET',
  path: '/back-office/bank-files',
  access: 'backOffice',
  summary: 'List one page of bank files, newest first',
  query: v.object({ cursor: v.optional(serialIdSchema) }),
  response: v.object({ bankFiles: v.array(bankFileSchema), nextCursor: nextCursorSchema }),
} satisfies Endpoint;

export const downloadBankFileEndpoint = {
  method: 'GET',
  path: '/back-office/bank-files/:bankFileId/content',
  access: 'backOffice',
  summary: 'Download a bank file; its bytes never change',
  params: bankFileParamsSchema,
  response: v.never(),
  responseMediaTypes: ['text/plain'],
  isAudited: true,
} satisfies Endpoint;

export const listBankFileItemsEndpoint = {
  method: 'GET',
  path: '/back-office/bank-files/:bankFileId/items',
  access: 'backOffice',
  summary: "List one page of a bank file's items with their current status, by reference",
  params: bankFileParamsSchema,
  query: v.object({ cursor: v.optional(referenceSchema) }),
  response: v.object({ items: v.array(bankFileItemSchema), nextCursor: nextCursorSchema }),
} satisfies Endpoint;

export const postBankFileResultEndpoint = {
  method: 'POST',
  path: '/back-office/bank-files/:bankFileId/result',
  access: 'backOffice',
  summary: 'Fail the returned items and settle the others; post it again for an item that is returned later',
  params: bankFileParamsSchema,
  body: v.object({ returnedReferences: referencesSchema }),
  response: v.object({ settledCount: v.number(), failedCount: v.number() }),
} satisfies Endpoint;
