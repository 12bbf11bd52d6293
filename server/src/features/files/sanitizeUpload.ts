import type { AttachmentMimeType } from '@tandem/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { ApiError } from '../../http/ApiError';

const MAX_INPUT_PIXEL_COUNT = 70_000_000;
const MAX_STORED_SIDE_PIXELS = 4096;

function throwCorruptImageError(): never {
  throw new ApiError('file_corrupt', 'image does not decode');
}

/** Encoding again applies the EXIF orientation and drops all metadata, including the GPS position. */
async function reencodeImage(content: Buffer, format: 'jpeg' | 'png'): Promise<Buffer> {
  // sharp's default also fails on warnings, which intact photos from some phones cause.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(throwCorruptImageError);
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new ApiError('file_too_many_pixels', `${width} x ${height} pixels exceed ${MAX_INPUT_PIXEL_COUNT}`);
  }
  return image
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer()
    .catch(throwCorruptImageError);
}

async function validatePdf(content: Buffer): Promise<void> {
  // PDF.js opens what is left of a truncated file.
  if (!content.includes('%%EOF')) {
    throw new ApiError('file_corrupt', 'PDF has no end-of-file marker');
  }
  // Loaded outside the try block, so that a failure to load is not reported as a corrupt file.
  await getResolvedPDFJS();
  try {
    // PDF.js detaches the array that it receives, so it gets a copy.
    const document = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
    await document.getPage(1).finally(() => document.loadingTask.destroy());
  } catch (error) {
    throw error instanceof Error && error.name === 'PasswordException'
      ? new ApiError('file_password_protected', 'PDF needs a password')
      : new ApiError('file_corrupt', 'PDF does not parse');
  }
}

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
