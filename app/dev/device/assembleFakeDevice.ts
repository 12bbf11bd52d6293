import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { PlatformOSType } from 'react-native';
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
import type { FakePhone, PhoneState } from './fakePhone';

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
  setPhoneState: (changes: Partial<PhoneState>) => void;
}

export interface FakeDevice {
  device: Device;
  controls: FakeDeviceControls;
}

/** Loads no part of React Native, so it also runs on plain Node. */
export function assembleFakeDevice(phone: FakePhone, platform: PlatformOSType): FakeDevice {
  const storage = createFakeStorage(phone);
  const network = createFakeNetwork(phone);
  const lifecycle = createFakeLifecycle(phone, platform);
  const system = createFakeSystem(phone, lifecycle.controls);
  const { picker, controls: pickerControls } = createFakePicker(phone, lifecycle.controls, platform);
  const { biometrics, controls: biometricControls } = createFakeBiometrics(phone, lifecycle.controls, platform);

  const { device, controls: rejectionControls } = addRejections(phone, {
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
      setPhoneState: phone.setState,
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
