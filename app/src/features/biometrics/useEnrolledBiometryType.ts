import { useEffect, useState } from 'react';
import type { BiometryType } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';

/** Asks again on each return to the foreground, because the member may have been in the system settings. */
export function useEnrolledBiometryType(): BiometryType | undefined {
  const device = useDevice();
  const [type, setType] = useState<BiometryType>();

  useEffect(() => {
    const readType = (): void => void device.biometrics.getType().then(setType);
    readType();
    return device.subscribeToAppState((state) => (state === 'active' ? readType() : undefined));
  }, [device]);

  return type;
}
