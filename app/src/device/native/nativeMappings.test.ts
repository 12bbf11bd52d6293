import { convertPathToUri, convertUriToPath } from './fileUri';
import { mapBiometryType, mapSignatureResult } from './mapBiometricResults';
import { mapLocaleToLanguage } from './mapLocaleToLanguage';
import { mapLocationError } from './mapLocationError';
import { mapPickedPhotos, mapPickerError } from './mapPickerResults';
import { monitorTransfer } from './monitorTransfer';

describe('mapSignatureResult', () => {
  it('returns the signature of a successful prompt', () => {
    expect(mapSignatureResult({ success: true, signature: 'MEUCIQ==' }, 'ios')).toEqual({
      status: 'signed',
      signature: 'MEUCIQ==',
    });
  });

  it.each([
    ['ios', 'USER_CANCEL', 'cancelled'],
    ['ios', 'AUTHENTICATION_FAILED', 'failed'],
    ['ios', 'SIGNATURE_CREATION_FAILED', 'failed'],
    ['ios', 'BIOMETRY_LOCKOUT', 'lockedOut'],
    ['ios', 'BIOMETRY_CURRENT_SET_CHANGED', 'enrolmentChanged'],
    ['ios', 'KEY_NOT_FOUND', 'enrolmentChanged'],
    ['android', 'USER_CANCELED', 'cancelled'],
    ['android', 'SYSTEM_CANCELED', 'cancelled'],
    ['android', 'BIOMETRIC_ERROR', 'failed'],
    ['android', 'BIOMETRIC_LOCKOUT', 'lockedOut'],
    ['android', 'BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
    ['android', 'SIGNATURE_CREATION_FAILED', 'enrolmentChanged'],
    ['android', 'KEY_NOT_FOUND', 'enrolmentChanged'],
  ])('on %s maps %s to %s', (platform, errorCode, status) => {
    expect(mapSignatureResult({ success: false, errorCode }, platform)).toEqual({ status });
  });
});

describe('mapBiometryType', () => {
  it.each([
    ['FaceID', 'faceId'],
    ['TouchID', 'touchId'],
    ['Face', 'face'],
    ['Fingerprint', 'fingerprint'],
    [null, undefined],
  ])('maps %s to %s', (libraryType, expected) => {
    expect(mapBiometryType(libraryType)).toBe(expected);
  });
});

describe('mapPickedPhotos', () => {
  it.each(['/tmp/a.jpg', 'file:///tmp/a.jpg'])('returns a file URI for the path %s', (path) => {
    expect(mapPickedPhotos([{ path, size: 2048 }])).toEqual({
      status: 'picked',
      files: [{ uri: 'file:///tmp/a.jpg', mime: 'image/jpeg', sizeBytes: 2048 }],
    });
  });
});

describe('mapPickerError', () => {
  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['OPERATION_CANCELED', 'cancelled'],
    ['E_NO_CAMERA_PERMISSION', 'denied'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ])('maps %s to %s', (code, status) => {
    expect(mapPickerError({ code })).toEqual({ status });
  });

  it('rethrows an error with another code', () => {
    const error = Object.assign(new Error('Cannot find image data'), { code: 'E_NO_IMAGE_DATA_FOUND' });

    expect(() => mapPickerError(error)).toThrow('Cannot find image data');
  });
});

describe('mapLocationError', () => {
  it.each([
    ['UNAUTHORIZED', 'denied'],
    ['UNAVAILABLE', 'unavailable'],
    ['TIMEOUT', 'unavailable'],
    ['CANCELLED', 'unavailable'],
  ])('maps %s to %s', (code, status) => {
    expect(mapLocationError({ code })).toEqual({ status });
  });

  it('rethrows an error without a code', () => {
    expect(() => mapLocationError(new Error('module is missing'))).toThrow('module is missing');
  });
});

describe('mapLocaleToLanguage', () => {
  it.each([
    ['fr-CA', 'fr'],
    ['fr_FR', 'fr'],
    ['en-US', 'en'],
    ['es-MX', 'en'],
  ])('maps %s to %s', (locale, language) => {
    expect(mapLocaleToLanguage(locale)).toBe(language);
  });
});

describe('file URIs', () => {
  it('percent-encodes each segment of a path', () => {
    expect(convertPathToUri('/cache/Relevé #1.pdf')).toBe('file:///cache/Relev%C3%A9%20%231.pdf');
  });

  it.each([
    ['file:///cache/Relev%C3%A9%201.pdf', '/cache/Relevé 1.pdf'],
    ['/cache/100%.pdf', '/cache/100%.pdf'],
  ])('converts %s to the path %s', (uri, path) => {
    expect(convertUriToPath(uri)).toBe(path);
  });
});

describe('monitorTransfer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('aborts after inactivityTimeoutMs without progress', () => {
    const abort = jest.fn();
    monitorTransfer({ inactivityTimeoutMs: 15_000 }, abort);

    jest.advanceTimersByTime(15_000);

    expect(abort).toHaveBeenCalledTimes(1);
  });

  it('restarts the timeout on progress', () => {
    const abort = jest.fn();
    const monitor = monitorTransfer({ inactivityTimeoutMs: 15_000 }, abort);

    jest.advanceTimersByTime(14_000);
    monitor.reportProgress(1, 4);
    jest.advanceTimersByTime(14_000);

    expect(abort).not.toHaveBeenCalled();
  });

  it('does not abort a stopped transfer', () => {
    const abort = jest.fn();

    monitorTransfer({ inactivityTimeoutMs: 15_000 }, abort).stop();
    jest.advanceTimersByTime(15_000);

    expect(abort).not.toHaveBeenCalled();
  });

  it('reports a fraction only when the total length is known', () => {
    const onProgress = jest.fn();
    const monitor = monitorTransfer({ inactivityTimeoutMs: 15_000, onProgress }, jest.fn());

    monitor.reportProgress(100, -1);
    monitor.reportProgress(100, 400);

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});
