import { getBrightnessLevel, setBrightnessLevel } from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';
import type { Device } from '../Device';

const MAXIMUM_LEVEL = 1;
const ANDROID_SYSTEM_LEVEL = -1;

/** Android's level applies to the app's window. The iOS level is system-wide, so it is saved and restored. */
export function createBrightnessControl(): Pick<Device, 'maximizeBrightness' | 'restoreBrightness'> {
  // A promise, so that a restore that is called while the level is being read still runs last.
  let originalLevel: Promise<number> | undefined;

  return {
    async maximizeBrightness() {
      originalLevel ??= Platform.OS === 'ios' ? getBrightnessLevel() : Promise.resolve(ANDROID_SYSTEM_LEVEL);
      await originalLevel;
      await setBrightnessLevel(MAXIMUM_LEVEL);
    },

    async restoreBrightness() {
      const level = originalLevel;
      originalLevel = undefined;
      if (level) {
        await setBrightnessLevel(await level);
      }
    },
  };
}
