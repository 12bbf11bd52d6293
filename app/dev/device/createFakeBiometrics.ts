import { p256 } from '@noble/curves/nist';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils';
import type { PlatformOSType } from 'react-native';
import type { Biometrics, BiometryType, SignatureResult } from '../../src/device/Device';
import { encodeBase64 } from './base64';
import type { LifecycleControls } from './createFakeLifecycle';
import type { BiometricOutcome, FakePhone } from './fakePhone';

export interface BiometricControls {
  /** `undefined` removes the enrolment. */
  setBiometryType: (biometryType: BiometryType | undefined) => void;
  /** Sets the outcomes of the next prompts, in order. */
  queueBiometricOutcomes: (...outcomes: BiometricOutcome[]) => void;
  /** Adds a face or a finger, which invalidates the app's key. */
  changeBiometricEnrolment: () => void;
}

/** The DER encoding of a P-256 SubjectPublicKeyInfo up to its uncompressed point (RFC 5480). */
const SPKI_PREFIX = hexToBytes('3059301306072a8648ce3d020106082a8648ce3d030107034200');

export function createFakeBiometrics(
  phone: FakePhone,
  { showSystemView }: LifecycleControls,
  platform: PlatformOSType,
): { biometrics: Biometrics; controls: BiometricControls } {
  const queuedOutcomes: BiometricOutcome[] = [];
  let isLockedOut = false;

  function showPrompt(): BiometricOutcome {
    // Android draws the prompt over the app without pausing it.
    if (platform === 'ios') {
      showSystemView();
    }
    return queuedOutcomes.shift() ?? phone.getState().biometricOutcome;
  }

  function signPayload(payload: string): SignatureResult {
    const { biometricKey, biometryType } = phone.getState();
    if (!biometryType || !biometricKey || biometricKey.isInvalidated) {
      return { status: 'enrolmentChanged' };
    }
    const outcome = showPrompt();
    isLockedOut = outcome === 'lockedOut';
    if (outcome !== 'match') {
      return { status: outcome };
    }
    const signature = p256.sign(sha256(utf8ToBytes(payload)), hexToBytes(biometricKey.privateKeyHex));
    return { status: 'signed', signature: encodeBase64(signature.toBytes('der')) };
  }

  return {
    biometrics: {
      // iOS reports no biometry during a lockout.
      getType: () => Promise.resolve(isLockedOut && platform === 'ios' ? undefined : phone.getState().biometryType),
      createKey() {
        if (!phone.getState().biometryType) {
          return Promise.reject(new Error('createKey requires an enrolled biometry'));
        }
        const privateKey = p256.utils.randomSecretKey();
        phone.setState({ biometricKey: { privateKeyHex: bytesToHex(privateKey), isInvalidated: false } });
        return Promise.resolve(encodeBase64(concatBytes(SPKI_PREFIX, p256.getPublicKey(privateKey, false))));
      },
      deleteKey() {
        phone.setState({ biometricKey: undefined });
        return Promise.resolve();
      },
      sign: (payload) => Promise.resolve(signPayload(payload)),
    },
    controls: {
      setBiometryType: (biometryType) => phone.setState({ biometryType }),
      queueBiometricOutcomes(...outcomes) {
        queuedOutcomes.push(...outcomes);
      },
      changeBiometricEnrolment: () =>
        phone.setState(({ biometricKey }) => ({
          biometricKey: biometricKey && { ...biometricKey, isInvalidated: true },
        })),
    },
  };
}
