import { createFakeDevice, type FakeDevice } from '../dev/device/createFakeDevice';
import type { FakePhone } from '../dev/device/fakePhone';
import type { FileSystem } from '../src/device/Device';
import type * as NativeFileSystem from '../src/device/native/fileSystem';
import { convertPathToUri, convertUriToPath } from '../src/device/native/fileUri';

/** Evaluates the phone's own adapter, as a launch does, over a `disk` whose paths are absolute. */
function loadNativeFileSystem(disk: FileSystem, containerPath: string): FileSystem {
  const fs = {
    dirs: { DocumentDir: `${containerPath}/Documents`, CacheDir: `${containerPath}/Library/Caches` },
    mkdir: () => Promise.resolve(),
    exists: (path: string) => disk.exists(path),
    unlink: (path: string) => disk.delete(path),
    cp: (sourcePath: string, path: string) => disk.importFile(convertPathToUri(sourcePath), path),
  };
  let fileSystem = disk;
  jest.isolateModules(() => {
    jest.doMock('react-native-blob-util', () => ({ fs }));
    fileSystem = jest.requireActual<typeof NativeFileSystem>('../src/device/native/fileSystem').fileSystem;
  });
  return fileSystem;
}

/** Returns a device whose files go through the native adapter, into the app's container at `containerPath`. */
export function createDeviceInContainer(phone: FakePhone, containerPath: string): FakeDevice {
  const { device, controls } = createFakeDevice(phone);
  const files = loadNativeFileSystem(device.files, containerPath);

  return {
    controls,
    device: {
      ...device,
      files,
      // Like the native upload, reads the file at its URI.
      uploadFile: (transfer) => device.uploadFile({ ...transfer, path: convertUriToPath(files.getUri(transfer.path)) }),
    },
  };
}

/** Does what iOS can do between two launches: moves the container and clears the temporary directory. */
export function moveContainer(phone: FakePhone, oldPath: string, newPath: string): void {
  phone.setState(({ files }) => ({
    files: Object.fromEntries(Object.entries(files).map(([path, file]) => [path.replace(oldPath, newPath), file])),
    temporaryFiles: {},
  }));
}
