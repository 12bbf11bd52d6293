import type { Device, FileSystem, Keychain, KeyValueStore } from '../../src/device/Device';
import { encodeBase64 } from './base64';
import type { FakeFile, FakePhone } from './fakePhone';

export interface StorageControls {
  /** Deletes the app's data. As on iOS, the keychain survives until the app next opens its storage. */
  reinstallApp: () => void;
  /** Deletes a file or a directory without the app's knowledge. */
  deleteFile: (path: string) => void;
  listFilePaths: () => string[];
}

type StorageCapabilities = Pick<Device, 'openStorage' | 'keychain' | 'files'>;

/** A URI that no image or PDF view can decode. */
const MISSING_FILE_URI = 'data:,';

function omitKeys<Value>(record: Record<string, Value>, isOmitted: (key: string) => boolean): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !isOmitted(key)));
}

function isWithinPath(filePath: string, path: string): boolean {
  return filePath === path || filePath.startsWith(`${path}/`);
}

export function writeFile(phone: FakePhone, path: string, file: FakeFile): void {
  phone.setState(({ files }) => ({ files: { ...files, [path]: file } }));
}

function deleteFile(phone: FakePhone, path: string): void {
  phone.setState(({ files }) => ({ files: omitKeys(files, (filePath) => isWithinPath(filePath, path)) }));
}

function createKeyValueStore(phone: FakePhone): KeyValueStore {
  return {
    get: (key) => phone.getState().storage[key],
    set: (key, value) => phone.setState(({ storage }) => ({ storage: { ...storage, [key]: value } })),
    delete: (key) => phone.setState(({ storage }) => ({ storage: omitKeys(storage, (other) => other === key) })),
    listKeys: () => Object.keys(phone.getState().storage),
  };
}

function createKeychain(phone: FakePhone): Keychain {
  return {
    get: (name) => Promise.resolve(phone.getState().keychain[name]),
    set(name, value) {
      phone.setState(({ keychain }) => ({ keychain: { ...keychain, [name]: value } }));
      return Promise.resolve();
    },
    delete(name) {
      phone.setState(({ keychain }) => ({ keychain: omitKeys(keychain, (other) => other === name) }));
      return Promise.resolve();
    },
  };
}

function createFileSystem(phone: FakePhone): FileSystem {
  return {
    importFile(sourceUri, path) {
      const file = phone.getState().temporaryFiles[sourceUri];
      if (!file) {
        return Promise.reject(new Error(`sourceUri (${sourceUri}) does not exist`));
      }
      writeFile(phone, path, file);
      return Promise.resolve();
    },
    writeText(path, text) {
      writeFile(phone, path, { mime: 'text/plain', base64: encodeBase64(new TextEncoder().encode(text)) });
      return Promise.resolve();
    },
    exists: (path) =>
      Promise.resolve(Object.keys(phone.getState().files).some((filePath) => isWithinPath(filePath, path))),
    delete(path) {
      deleteFile(phone, path);
      return Promise.resolve();
    },
    getUri(path) {
      const file = phone.getState().files[path];
      return file ? `data:${file.mime};base64,${file.base64}` : MISSING_FILE_URI;
    },
  };
}

export function createFakeStorage(phone: FakePhone): { device: StorageCapabilities; controls: StorageControls } {
  return {
    device: {
      keychain: createKeychain(phone),
      files: createFileSystem(phone),
      openStorage() {
        if (!phone.getState().hasInstallMarker) {
          phone.setState({ keychain: {}, biometricKey: undefined, hasInstallMarker: true });
        }
        return Promise.resolve(createKeyValueStore(phone));
      },
    },
    controls: {
      reinstallApp: () => phone.setState({ storage: {}, files: {}, temporaryFiles: {}, hasInstallMarker: false }),
      deleteFile: (path) => deleteFile(phone, path),
      listFilePaths: () => Object.keys(phone.getState().files),
    },
  };
}
