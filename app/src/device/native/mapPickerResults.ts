import type { PickResult } from '../Device';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { getErrorCode } from './getErrorCode';

/** `path` is a plain path on iOS and a URI on Android. The picker re-encodes every photo as JPEG. */
export function mapPickedPhotos(photos: { path: string; size: number }[]): PickResult {
  return {
    status: 'picked',
    files: photos.map((photo) => ({
      uri: convertPathToUri(convertUriToPath(photo.path)),
      mime: 'image/jpeg',
      sizeBytes: photo.size,
    })),
  };
}

/** Rethrows an `error` that is neither a cancellation nor a denied permission. */
export function mapPickerError(error: unknown): PickResult {
  switch (getErrorCode(error)) {
    case 'E_PICKER_CANCELLED':
    case 'OPERATION_CANCELED':
      return { status: 'cancelled' };
    case 'E_NO_CAMERA_PERMISSION':
    case 'E_NO_LIBRARY_PERMISSION':
      return { status: 'denied' };
    default:
      throw error;
  }
}
