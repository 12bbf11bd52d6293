import BlobUtil from 'react-native-blob-util';
import type { Device, FilePicker, PickResult } from '../src/device/Device';
import { prepareDestination, TEMPORARY_DIRECTORY } from '../src/device/native/directories';
import { convertPathToUri } from '../src/device/native/fileUri';

// A plain 60 × 80 PNG.
const PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAADwAAABQAQMAAAB/BIQQAAAAA1BMVEXs6eAoNL7DAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQoz2NgGAWjYPgAAALQAAGOX/gHAAAAAElFTkSuQmCC';

/** The camera and the gallery each return one photo at once, as a real temporary file. */
export function createFakePhotoPicker(device: Device): FilePicker {
  async function pickPhoto(): Promise<PickResult> {
    const photoPath = `${TEMPORARY_DIRECTORY}/${device.createUuid()}.png`;
    await prepareDestination(photoPath);
    await BlobUtil.fs.writeFile(photoPath, PHOTO_BASE64, 'base64');
    const { size } = await BlobUtil.fs.stat(photoPath);
    return { status: 'picked', files: [{ uri: convertPathToUri(photoPath), mime: 'image/png', sizeBytes: size }] };
  }

  return { ...device.picker, takePhoto: pickPhoto, pickPhotos: pickPhoto };
}
