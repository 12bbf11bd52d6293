import { Linking, Platform } from 'react-native';
import { version } from '../../../app.json';
import type { Device } from '../Device';
import { subscribeToAppState } from './appState';
import { biometrics } from './biometrics';
import { createBrightnessControl } from './brightness';
import { subscribeToConnectivity } from './connectivity';
import { createUuid, derivePasswordKey } from './cryptography';
import { downloadFile } from './downloadFile';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { keychain } from './keychain';
import { getLocation } from './location';
import { mapLocaleToLanguage } from './mapLocaleToLanguage';
import { openStorage } from './openStorage';
import { shareFile } from './shareFile';
import { uploadFile } from './uploadFile';

// React Native defines this global but does not declare its type.
declare const performance: { now(): number };

export function createNativeDevice(): Device {
  return {
    name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    appVersion: version,
    clock: { now: () => new Date(), getMonotonicMs: () => performance.now() },
    keychain,
    files: fileSystem,
    picker: filePicker,
    biometrics,
    getLanguage: () => mapLocaleToLanguage(new Intl.DateTimeFormat().resolvedOptions().locale),
    createUuid,
    openStorage,
    derivePasswordKey,

    fetch: (url, init) => globalThis.fetch(url, init),
    uploadFile,
    downloadFile,
    subscribeToConnectivity,
    subscribeToAppState,

    getLocation,
    ...createBrightnessControl(),
    shareFile,
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
  };
}
