import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../../http/ApiError';
import { runExclusively } from './runExclusively';

/** What a camera writes. It is decoded row by row, at 3 or 4 bytes a pixel. */
export const MAX_BASELINE_JPEG_PIXEL_COUNT = 70_000_000;
/** A progressive JPEG or an interlaced PNG is decoded whole. A 16-bit PNG may have half as many. */
export const MAX_OTHER_PIXEL_COUNT = 13_000_000;
/** The decoder holds hundreds of rows at once. */
export const MAX_SIDE_PIXELS = 16_384;
const MAX_STORED_SIDE_PIXELS = 4096;
/** Above the app's own photos, which are at most 2,400 pixels a side. */
const MAX_CONCURRENT_PIXEL_COUNT = 6_000_000;

// Each image is read once, so the cache would only retain decoded pixels.
sharp.cache(false);

function throwCorruptImageError(): never {
  throw new ApiError('file_corrupt', 'image does not decode');
}

function isBaselineJpeg({ format, isProgressive }: Metadata): boolean {
  return format === 'jpeg' && !isProgressive;
}

function getMaxPixelCount(metadata: Metadata): number {
  if (isBaselineJpeg(metadata)) {
    return MAX_BASELINE_JPEG_PIXEL_COUNT;
  }
  return metadata.depth === 'ushort' ? MAX_OTHER_PIXEL_COUNT / 2 : MAX_OTHER_PIXEL_COUNT;
}

function assertWithinPixelLimits(metadata: Metadata): void {
  const { width, height } = metadata;
  const maxPixelCount = getMaxPixelCount(metadata);
  if (width * height > maxPixelCount || Math.max(width, height) > MAX_SIDE_PIXELS) {
    const message = `${width} x ${height} pixels exceed ${maxPixelCount} in all or ${MAX_SIDE_PIXELS} a side`;
    throw new ApiError('file_too_many_pixels', message);
  }
}

/** Encoding again applies the EXIF orientation and drops all metadata, including the GPS position. */
export async function reencodeImage(content: Buffer, format: 'jpeg' | 'png'): Promise<Buffer> {
  // sharp's default also fails on warnings, which intact photos from some phones cause.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const metadata = await image.metadata().catch(throwCorruptImageError);
  assertWithinPixelLimits(metadata);
  const encode = (): Promise<Buffer> =>
    image
      .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      // Optimized Huffman tables would need the whole output in memory.
      .toFormat(format, { optimiseCoding: false })
      .toBuffer()
      .catch(throwCorruptImageError);
  const isSmallPhoto = isBaselineJpeg(metadata) && metadata.width * metadata.height <= MAX_CONCURRENT_PIXEL_COUNT;
  return isSmallPhoto ? encode() : runExclusively(encode);
}
