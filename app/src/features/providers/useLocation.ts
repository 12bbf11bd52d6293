import { useEffect, useState } from 'react';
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
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    // A request can take 15 seconds, and a newer one makes it resolve `unavailable`.
    let isLatestRequest = true;
    void device
      .getLocation()
      .catch((): LocationResult => ({ status: 'unavailable' }))
      .then((result) => (isLatestRequest ? setLocation(result) : undefined));
    return () => {
      isLatestRequest = false;
    };
  }, [device, requestCount]);

  return {
    location,
    refreshLocation() {
      setLocation(undefined);
      setRequestCount((count) => count + 1);
    },
  };
}
