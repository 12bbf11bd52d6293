import { Platform } from 'react-native';
import { assembleFakeDevice, type FakeDevice } from './assembleFakeDevice';
import { createFakePhone } from './fakePhone';

export type { FakeDevice, FakeDeviceControls } from './assembleFakeDevice';

/** For a cold start, render the app again with the same `device`, or with a new one on the same `phone`. */
export function createFakeDevice(phone = createFakePhone()): FakeDevice {
  return assembleFakeDevice(phone, Platform.OS);
}
