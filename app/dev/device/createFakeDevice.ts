import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { version as appVersion } from '../../package.json';
import type { Device } from '../../src/device/Device';
import { addRejections, type RejectionControls } from './addRejections';
import { createFakeBiometrics, type BiometricControls } from './createFakeBiometrics';
import { createFakeLifecycle, type LifecycleControls } from './createFakeLifecycle';
import { createFakeNetwork, type NetworkControls } from './createFakeNetwork';
import { createFakePicker, type PickerControls } from './createFakePicker';
import { createFakeStorage, type StorageControls } from './createFakeStorage';
import { createFakeSystem, type SystemControls } from './createFakeSystem';
import { createFakeTransfers } from './createFakeTransfers';
import { createFakePhone, type PhoneState } from './fakePhone';

export interface FakeDeviceControls
  extends
    BiometricControls,
    LifecycleControls,
    NetworkControls,
    PickerControls,
    RejectionControls,
    StorageControls,
    SystemControls {
  /** Returns everything that the phone holds. */
  getPhoneState: () => PhoneState;
}

export interface FakeDevice {
  device: Device;
  controls: FakeDeviceControls;
}

/** For a cold start, render the app again with the same `device`, or with a new one on the same `phone`. */
export function createFakeDevice(phone = createFakePhone()): FakeDevice {
  const storage = createFakeStorage(phone);
  const network = createFakeNetwork(phone);
  const lifecycle = createFakeLifecycle(phone);
  const system = createFakeSystem(phone, lifecycle.controls);
  const { picker, controls: pickerControls } = createFakePicker(phone, lifecycle.controls);
  const { biometrics, controls: biometricControls } = createFakeBiometrics(phone, lifecycle.controls);

  const { device, controls: rejectionControls } = addRejections({
    name: 'Simulated phone',
    appVersion,
    picker,
    biometrics,
    createUuid: () => crypto.randomUUID(),
    // One iteration: the fake protects nothing.
    derivePasswordKey: (password, salt) => Promise.resolve(bytesToHex(pbkdf2(sha256, password, salt, { c: 1 }))),
    ...storage.device,
    ...network.device,
    ...createFakeTransfers(phone, network.device),
    ...system.device,
    ...lifecycle.device,
  });

  return {
    device,
    controls: {
      getPhoneState: phone.getState,
      ...storage.controls,
      ...network.controls,
      ...system.controls,
      ...lifecycle.controls,
      ...pickerControls,
      ...biometricControls,
      ...rejectionControls,
    },
  };
}
