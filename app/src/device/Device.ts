import type { AttachmentMimeType, Clock, Language } from '@tandem/core';

type Unsubscribe = () => void;

interface DeviceClock extends Clock {
  /** Unaffected by changes to the wall clock; may stop while the phone sleeps. */
  getMonotonicMs(): number;
}

/** Synchronous storage, encrypted at rest. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  listKeys(): string[];
}

export interface Keychain {
  /** Resolves `undefined` only when the item is missing; rejects when the keychain cannot be read. */
  get(name: string): Promise<string | undefined>;
  set(name: string, value: string): Promise<void>;
  delete(name: string): Promise<void>;
}

/** Files in the app's private directory. Each `path` is relative to it, because iOS moves that directory. */
export interface FileSystem {
  /** Copies a picked file to `path`, creating parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
  /** Returns a URI that an image or the PDF view can display. */
  getUri(path: string): string;
}

export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  /** Relative to the app's private directory. */
  path: string;
  /** The transfer rejects after this long without progress. */
  inactivityTimeoutMs: number;
  onProgress?: (fraction: number) => void;
}

export interface HttpResult {
  status: number;
  /** Empty for a successful download. */
  body: string;
  /** The `Retry-After` header. A download does not report it. */
  retryAfter?: string | null;
}

export interface PickedFile {
  /** Temporary: pass it to `FileSystem.importFile` at once. */
  uri: string;
  mime: AttachmentMimeType;
  sizeBytes: number;
}

export type PickResult = { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | { status: 'denied' };

/** Each method asks for the permission that it needs, and rejects when the picked file cannot be read. */
export interface FilePicker {
  takePhoto(): Promise<PickResult>;
  /** Android's older pickers ignore `maxCount`. From Android 11 the result is never `denied`. */
  pickPhotos(maxCount: number): Promise<PickResult>;
  pickPdf(): Promise<PickResult>;
  /** Deletes the temporary copies of picked files. */
  deleteTemporaryFiles(): Promise<void>;
}

export type LocationResult = { status: 'found'; lat: number; lng: number } | { status: 'denied' | 'unavailable' };

export const BIOMETRY_TYPES = ['faceId', 'touchId', 'face', 'fingerprint'] as const;

export type BiometryType = (typeof BIOMETRY_TYPES)[number];

export type SignatureResult =
  /** `signature` is base64 DER ECDSA over the SHA-256 of the UTF-8 payload. */
  { status: 'signed'; signature: string } | { status: 'cancelled' | 'failed' | 'lockedOut' | 'enrolmentChanged' };

/** A hardware P-256 key that needs a biometric match to sign, and that an enrolment change invalidates. */
export interface Biometrics {
  /** Resolves `undefined` when no strong biometry is enrolled, and on iOS also during a lockout. */
  getType(): Promise<BiometryType | undefined>;
  /** Replaces the key and resolves its public half as base64 SPKI DER. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
  sign(payload: string, prompt: { title: string; cancelLabel: string }): Promise<SignatureResult>;
}

export type AppState = 'active' | 'inactive' | 'background';

/** Every native capability. The entry point injects it. */
export interface Device {
  /** Shown in the list of sessions, such as "iPhone" or "Pixel 9". */
  name: string;
  appVersion: string;
  clock: DeviceClock;
  keychain: Keychain;
  files: FileSystem;
  picker: FilePicker;
  biometrics: Biometrics;
  getLanguage(): Language;
  createUuid(): string;
  /** Call before any use of `keychain`: after a reinstall it deletes the items that the keychain retained. */
  openStorage(): Promise<KeyValueStore>;
  /** Resolves a hex key from a slow password hash. */
  derivePasswordKey(password: string, salt: string): Promise<string>;

  /** Like the two transfers, resolves for every HTTP status and rejects when no response arrives. */
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Sends the file with `PUT`. */
  uploadFile(transfer: FileTransfer): Promise<HttpResult>;
  /** Creates the file, and its parent directories, only for a complete response with status 200. */
  downloadFile(transfer: FileTransfer): Promise<HttpResult>;
  /** `isConnected` is a hint; only a request's result shows whether the server is reachable. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToAppState(listener: (state: AppState) => void): Unsubscribe;

  /** Asks for the permission when needed. Takes up to 15 seconds; a second call makes the first `unavailable`. */
  getLocation(): Promise<LocationResult>;
  /** On iOS the level is system-wide: restore it on blur and whenever the app is not `active`. */
  maximizeBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
  /** Opens the share sheet for a private file; the recipient sees `fileName`. */
  shareFile(file: { path: string; fileName: string; mime: string }): Promise<void>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}
