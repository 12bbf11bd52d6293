import GetLocation from 'react-native-get-location';
import type { LocationResult } from '../Device';
import { mapLocationError } from './mapLocationError';
import { requestPermission } from './permissions';

const LOCATION_TIMEOUT_MS = 15_000;

export async function getLocation(): Promise<LocationResult> {
  if (!(await requestPermission('location'))) {
    return { status: 'denied' };
  }
  try {
    const position = await GetLocation.getCurrentPosition({ enableHighAccuracy: false, timeout: LOCATION_TIMEOUT_MS });
    return { status: 'found', lat: position.latitude, lng: position.longitude };
  } catch (error) {
    return mapLocationError(error);
  }
}
