import {
  BiometricStrength,
  createKeys,
  deleteKeys,
  isSensorAvailable,
  signWithOptions,
} from '@sbaiahmed1/react-native-biometrics';
import { Platform } from 'react-native';
import { getSupportedBiometryType } from 'react-native-keychain';
import type { Biometrics } from '../Device';
import { mapBiometryType, mapSignatureResult } from './mapBiometricResults';

const KEY_ALIAS = 'ca.tandem.app.biometricKey';

export const biometrics: Biometrics = {
  // The biometrics library does not name Android's sensor, and accepts a weak one.
  getType: async () => mapBiometryType(await getSupportedBiometryType()),

  async createKey() {
    // Without Strong, the iOS key survives an enrolment change.
    const { publicKey } = await createKeys(KEY_ALIAS, 'ec256', BiometricStrength.Strong, false);
    return publicKey;
  },

  async deleteKey() {
    await deleteKeys(KEY_ALIAS);
  },

  async sign(payload, prompt) {
    // An iPhone reports a lockout during signing as an ordinary failure, so the sensor is asked first.
    const sensor = await isSensorAvailable();
    if (sensor.errorCode === 'BIOMETRY_LOCKOUT') {
      return { status: 'lockedOut' };
    }
    const result = await signWithOptions({
      keyAlias: KEY_ALIAS,
      data: payload,
      promptTitle: prompt.title,
      // Android's default subtitle is in English only.
      promptSubtitle: '',
      cancelButtonText: prompt.cancelLabel,
      biometricStrength: BiometricStrength.Strong,
      disableDeviceFallback: true,
    });
    return mapSignatureResult(result, Platform.OS);
  },
};
