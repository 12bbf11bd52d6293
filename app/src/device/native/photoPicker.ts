import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import type { PickResult } from '../Device';
import { deleteIfExists, getParentDirectory } from './directories';
import { mapPickedPhotos } from './mapPickerResults';
import { requestPermission } from './permissions';

// Re-encoding converts HEIC to JPEG and drops the GPS position.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: 0.8,
  compressImageMaxWidth: 2400,
  compressImageMaxHeight: 2400,
} as const;

export async function takePhoto(): Promise<PickResult> {
  if (!(await requestPermission('camera'))) {
    return { status: 'denied' };
  }
  return mapPickedPhotos([await ImagePicker.openCamera(PHOTO_OPTIONS)]);
}

export async function pickPhotos(maxCount: number): Promise<PickResult> {
  const photos = await ImagePicker.openPicker({
    ...PHOTO_OPTIONS,
    multiple: true,
    maxFiles: maxCount,
    // The default label is in English only.
    loadingLabelText: '',
  });
  return mapPickedPhotos(photos);
}

export async function deleteTemporaryPhotos(): Promise<void> {
  if (Platform.OS === 'ios') {
    await ImagePicker.clean();
    return;
  }
  // On Android, clean() misses most copies, and up to Android 10 it prompts for the storage permission.
  const { CacheDir, PictureDir } = BlobUtil.fs.dirs;
  // PictureDir is Android/data/<package>/files/Pictures, not the member's gallery.
  const externalAppDirectory = getParentDirectory(getParentDirectory(PictureDir));
  await deleteIfExists(`${CacheDir}/react-native-image-crop-picker`);
  await deleteIfExists(`${externalAppDirectory}/cache/temp`);
  await deleteIfExists(PictureDir);
}
