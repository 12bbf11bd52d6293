import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';

function ignoreBrightnessError(): void {
  // The card is usable at any brightness, and the member can do nothing about the failure.
}

/** Raises the brightness while the screen is in front. On iOS the setting is system-wide, so leaving the app restores it. */
export function useMaximumBrightness(): void {
  const device = useDevice();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => device.subscribeToAppState((state) => setIsAppActive(state === 'active')), [device]);

  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return undefined;
    }
    device.maximizeBrightness().catch(ignoreBrightnessError);
    return () => {
      device.restoreBrightness().catch(ignoreBrightnessError);
    };
  }, [device, isFocused, isAppActive]);
}
