import type { BiometryType, SignatureResult } from '../Device';

type SignatureFailure = Exclude<SignatureResult['status'], 'signed'>;

const BIOMETRY_TYPES: Record<string, BiometryType> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Face: 'face',
  Iris: 'face',
  Fingerprint: 'fingerprint',
};

const IOS_FAILURES: Record<string, SignatureFailure> = {
  USER_CANCEL: 'cancelled',
  USER_FALLBACK: 'cancelled',
  SYSTEM_CANCEL: 'cancelled',
  BIOMETRY_LOCKOUT: 'lockedOut',
  BIOMETRY_CURRENT_SET_CHANGED: 'enrolmentChanged',
  BIOMETRY_NOT_ENROLLED: 'enrolmentChanged',
  KEY_NOT_FOUND: 'enrolmentChanged',
};

const ANDROID_FAILURES: Record<string, SignatureFailure> = {
  USER_CANCELED: 'cancelled',
  SYSTEM_CANCELED: 'cancelled',
  BIOMETRIC_TIMEOUT: 'cancelled',
  BIOMETRIC_LOCKOUT: 'lockedOut',
  BIOMETRIC_LOCKOUT_PERMANENT: 'lockedOut',
  // Android throws KeyPermanentlyInvalidatedException before the prompt. On iOS this code is any failed prompt.
  SIGNATURE_CREATION_FAILED: 'enrolmentChanged',
  NO_BIOMETRICS_ENROLLED: 'enrolmentChanged',
  KEY_NOT_FOUND: 'enrolmentChanged',
};

export function mapBiometryType(libraryType: string | null): BiometryType | undefined {
  return libraryType === null ? undefined : BIOMETRY_TYPES[libraryType];
}

export function mapSignatureResult(
  result: { success: boolean; signature?: string; errorCode?: string },
  platform: string,
): SignatureResult {
  if (result.success && result.signature !== undefined) {
    return { status: 'signed', signature: result.signature };
  }
  const failures = platform === 'ios' ? IOS_FAILURES : ANDROID_FAILURES;
  return { status: failures[result.errorCode ?? ''] ?? 'failed' };
}
