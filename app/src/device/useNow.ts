import { useEffect, useState } from 'react';
import { useDevice } from './DeviceContext';

/**
 * Returns the time at which the component mounted or the app last came to the foreground. A tab stays mounted for days,
 * and React Compiler would keep the result of a `clock.now()` call in its render for that long.
 */
export function useNow(): Date {
  const device = useDevice();
  const [now, setNow] = useState(() => device.clock.now());

  useEffect(
    () =>
      device.subscribeToAppState((state) => {
        if (state === 'active') {
          setNow(device.clock.now());
        }
      }),
    [device],
  );

  return now;
}
