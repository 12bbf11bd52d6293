import type { Device, LocationResult } from '../../src/device/Device';
import type { LifecycleControls } from './createFakeLifecycle';
import type { FakeFile, FakePhone, Permission, PhoneState } from './fakePhone';

interface SharedFile extends FakeFile {
  fileName: string;
}

export interface SystemControls {
  setPermission: (permission: Permission, status: 'granted' | 'denied') => void;
  /** `undefined` leaves the phone without a position fix. */
  setLocation: (location: PhoneState['location']) => void;
  /** Keeps position requests pending until the returned function is called. */
  holdLocation: () => () => void;
  isBrightnessMaximized: () => boolean;
  listSharedFiles: () => SharedFile[];
  listOpenedUrls: () => string[];
  countSettingsOpenings: () => number;
}

type SystemCapabilities = Pick<
  Device,
  'getLanguage' | 'getLocation' | 'maximizeBrightness' | 'restoreBrightness' | 'shareFile' | 'openUrl' | 'openSettings'
>;

function getLocationResult({ permissions, location }: PhoneState): LocationResult {
  if (permissions.location === 'denied') {
    return { status: 'denied' };
  }
  return location ? { status: 'found', ...location } : { status: 'unavailable' };
}

export function createFakeSystem(
  phone: FakePhone,
  { showSystemView }: LifecycleControls,
): { device: SystemCapabilities; controls: SystemControls } {
  const sharedFiles: SharedFile[] = [];
  const openedUrls: string[] = [];
  let settingsOpeningCount = 0;
  let isBrightnessMaximized = false;
  let isLocationHeld = false;
  let resolvePendingLocation: ((result: LocationResult) => void) | undefined;

  function getLocation(): Promise<LocationResult> {
    const result = getLocationResult(phone.getState());
    if (result.status === 'denied') {
      showSystemView();
    }
    if (!isLocationHeld) {
      return Promise.resolve(result);
    }
    // The native library cancels a pending request.
    resolvePendingLocation?.({ status: 'unavailable' });
    return new Promise((resolve) => {
      resolvePendingLocation = resolve;
    });
  }

  return {
    device: {
      getLanguage: () => phone.getState().language,
      getLocation,
      maximizeBrightness() {
        isBrightnessMaximized = true;
        return Promise.resolve();
      },
      restoreBrightness() {
        isBrightnessMaximized = false;
        return Promise.resolve();
      },
      shareFile({ path, fileName, mime }) {
        const file = phone.getState().files[path];
        if (!file) {
          return Promise.reject(new Error(`path (${path}) does not exist`));
        }
        sharedFiles.push({ fileName, mime, base64: file.base64 });
        return Promise.resolve();
      },
      openUrl(url) {
        openedUrls.push(url);
        return Promise.resolve();
      },
      openSettings() {
        settingsOpeningCount += 1;
        return Promise.resolve();
      },
    },
    controls: {
      setPermission: (permission, status) =>
        phone.setState(({ permissions }) => ({ permissions: { ...permissions, [permission]: status } })),
      setLocation: (location) => phone.setState({ location }),
      holdLocation() {
        isLocationHeld = true;
        return () => {
          isLocationHeld = false;
          resolvePendingLocation?.(getLocationResult(phone.getState()));
        };
      },
      isBrightnessMaximized: () => isBrightnessMaximized,
      listSharedFiles: () => [...sharedFiles],
      listOpenedUrls: () => [...openedUrls],
      countSettingsOpenings: () => settingsOpeningCount,
    },
  };
}
