import type { LocationResult } from '../Device';
import { getErrorCode } from './getErrorCode';

/** Rethrows an `error` that the location library does not document. */
export function mapLocationError(error: unknown): LocationResult {
  switch (getErrorCode(error)) {
    case 'UNAUTHORIZED':
      return { status: 'denied' };
    case 'UNAVAILABLE':
    case 'TIMEOUT':
    case 'CANCELLED':
      return { status: 'unavailable' };
    default:
      throw error;
  }
}
