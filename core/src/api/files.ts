import * as v from 'valibot';
import { languageSchema, uuidSchema } from '../fields';
import type { Endpoint } from './endpoint';

export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;
const ATTACHMENT_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;

export type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const receiptKeySchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^members/${UUID_PATTERN}/receipts/${UUID_PATTERN}$`)),
);

/** The response to an upload, and one attachment of a claim. */
export const attachmentSchema = v.object({
  storageKey: v.string(),
  mime: v.picklist(ATTACHMENT_MIME_TYPES),
  sizeBytes: v.number(),
});

export type Attachment = v.InferOutput<typeof attachmentSchema>;

/** The app asks for its own language, which follows the phone and can differ from the member's saved one. */
export const pdfQuerySchema = v.object({ language: v.optional(languageSchema) });

export function buildReceiptKey(memberId: string, fileId: string): string {
  return `members/${memberId}/receipts/${fileId}`;
}

export function buildFilePath(storageKey: string): string {
  return `/files/${storageKey}`;
}

export const downloadFileEndpoint = {
  method: 'GET',
  path: buildFilePath(buildReceiptKey(':memberId', ':fileId')),
  access: 'member',
  summary: 'Download a receipt',
  params: v.object({ memberId: uuidSchema, fileId: uuidSchema }),
  response: v.never(),
  responseMediaTypes: ATTACHMENT_MIME_TYPES,
} satisfies Endpoint;

export const uploadFileEndpoint = {
  method: 'PUT',
  path: downloadFileEndpoint.path,
  access: 'member',
  summary: 'Upload a receipt; its content decides its type',
  params: downloadFileEndpoint.params,
  requestMediaTypes: ATTACHMENT_MIME_TYPES,
  response: attachmentSchema,
} satisfies Endpoint;
