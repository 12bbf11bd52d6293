import type { PlatformOSType } from 'react-native';
import type { FilePicker, PickedFile, PickResult } from '../../src/device/Device';
import type { LifecycleControls } from './createFakeLifecycle';
import type { FakePhone } from './fakePhone';
import { createReceiptPdf, createReceiptPhoto, type PickableFile } from './sampleReceipts';

export interface PickerControls {
  /** Sets the outcome of the next camera, gallery or PDF pick. Without one, a pick returns one new sample receipt. */
  queuePick: (outcome: PickableFile[] | 'cancelled') => void;
}

export function createFakePicker(
  phone: FakePhone,
  { showSystemView }: LifecycleControls,
  platform: PlatformOSType,
): { picker: FilePicker; controls: PickerControls } {
  const queuedOutcomes: (PickableFile[] | 'cancelled')[] = [];

  function createTemporaryFile({ mime, base64, sizeBytes }: PickableFile): PickedFile {
    const uri = `file:///tmp/${crypto.randomUUID()}`;
    phone.setState(({ temporaryFiles }) => ({ temporaryFiles: { ...temporaryFiles, [uri]: { mime, base64 } } }));
    return { uri, mime, sizeBytes: sizeBytes ?? atob(base64).length };
  }

  function pickFiles(createDefaultFile: () => PickableFile): Promise<PickResult> {
    showSystemView();
    const outcome = queuedOutcomes.shift() ?? [createDefaultFile()];
    return Promise.resolve(
      outcome === 'cancelled' ? { status: 'cancelled' } : { status: 'picked', files: outcome.map(createTemporaryFile) },
    );
  }

  function pickPhotos(permission: 'camera' | 'photoLibrary'): Promise<PickResult> {
    // The gallery needs no permission from Android 11.
    const needsPermission = permission === 'camera' || platform !== 'android';
    if (needsPermission && phone.getState().permissions[permission] === 'denied') {
      showSystemView();
      return Promise.resolve({ status: 'denied' });
    }
    return pickFiles(createReceiptPhoto);
  }

  return {
    picker: {
      takePhoto: () => pickPhotos('camera'),
      // Like older Android pickers, ignores `maxCount`.
      pickPhotos: () => pickPhotos('photoLibrary'),
      pickPdf: () => pickFiles(createReceiptPdf),
      deleteTemporaryFiles() {
        phone.setState({ temporaryFiles: {} });
        return Promise.resolve();
      },
    },
    controls: {
      queuePick(outcome) {
        queuedOutcomes.push(outcome);
      },
    },
  };
}
