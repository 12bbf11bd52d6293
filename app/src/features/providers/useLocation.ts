import { useCallback, useEffect, useState } from 'react';
import type { LocationResult } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';

interface PhoneLocation {
  /** `undefined` while the phone is looking for its position. */
  location: LocationResult | undefined;
  refreshLocation: () => void;
}

/** Reads the position on mount and on request. It is not a query, whose automatic refetch would prompt again. */
export function useLocation(): PhoneLocation {
  const device = useDevice();
  const [location, setLocation] = useState<LocationResult>();
  const readLocation = useCallback(() => {
    device.getLocation().then(setLocation, () => setLocation({ status: 'unavailable' }));
  }, [device]);

  useEffect(readLocation, [readLocation]);

  return {
    location,
    refreshLocation() {
      setLocation(undefined);
      readLocation();
    },
  };
}
