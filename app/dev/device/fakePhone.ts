import type { Language } from '@tandem/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BiometryType } from '../../src/device/Device';

export type RejectableCall = 'pick' | 'deleteTemporaryFiles' | 'keychainGet' | 'openStorage' | 'openUrl' | 'shareFile';

export type Permission = 'camera' | 'photoLibrary' | 'location';
export type BiometricOutcome = 'match' | 'cancelled' | 'failed' | 'lockedOut';

export interface FakeFile {
  mime: string;
  base64: string;
}

/** Everything that outlives the app's process. It is JSON, so that the preview can persist it. */
export interface PhoneState {
  storage: Record<string, string>;
  keychain: Record<string, string>;
  /** By path in the app's private directory. */
  files: Record<string, FakeFile>;
  /** The picker's copies, by URI. */
  temporaryFiles: Record<string, FakeFile>;
  hasInstallMarker: boolean;
  biometricKey?: { privateKeyHex: string; isInvalidated: boolean };

  language: Language;
  /** The text size setting. Only the preview applies it. */
  fontScale: number;
  /** Each one rejects the next time that it is made, also after a restart. */
  rejectedCalls: RejectableCall[];
  isServerReachable: boolean;
  isReportedConnected: boolean;
  permissions: Record<Permission, 'granted' | 'denied'>;
  /** Absent while the phone has no position fix. */
  location?: { lat: number; lng: number };
  /** Absent while no biometry is enrolled. */
  biometryType?: BiometryType;
  /** The outcome of a prompt for which none is queued. */
  biometricOutcome: BiometricOutcome;
  wallClockOffsetMs: number;
  monotonicClockOffsetMs: number;
}

export type FakePhone = StoreApi<PhoneState>;

const MONTREAL = { lat: 45.5019, lng: -73.5674 };

/** By default: a fresh install, in English, online, with every permission granted and no biometry enrolled. */
export function createFakePhone(overrides: Partial<PhoneState> = {}): FakePhone {
  return createStore<PhoneState>(() => ({
    storage: {},
    keychain: {},
    files: {},
    temporaryFiles: {},
    hasInstallMarker: false,
    language: 'en',
    fontScale: 1,
    rejectedCalls: [],
    isServerReachable: true,
    isReportedConnected: true,
    permissions: { camera: 'granted', photoLibrary: 'granted', location: 'granted' },
    location: MONTREAL,
    biometricOutcome: 'match',
    wallClockOffsetMs: 0,
    monotonicClockOffsetMs: 0,
    ...overrides,
  }));
}
