import type { AttachmentMimeType } from '@tandem/core';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../http/ApiError';
import { reencodeImage } from './reencodeImage';
import { validatePdf } from './validatePdf';

/** Returns what to store for an upload. The content decides the type; the declared type is ignored. */
export async function sanitizeUpload(content: Buffer): Promise<{ content: Buffer; mime: AttachmentMimeType }> {
  if (content.length === 0) {
    throw new ApiError('file_empty', 'request body has 0 bytes');
  }
  const mime = (await fileTypeFromBuffer(content))?.mime;
  switch (mime) {
    case 'image/jpeg':
      return { content: await reencodeImage(content, 'jpeg'), mime };
    case 'image/png':
      return { content: await reencodeImage(content, 'png'), mime };
    case 'application/pdf':
      await validatePdf(content);
      return { content, mime };
    default:
      throw new ApiError('file_type_unsupported', `content is ${mime ?? 'unrecognized'}, expected JPEG, PNG or PDF`);
  }
}
