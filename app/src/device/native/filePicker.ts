import type { FilePicker } from '../Device';
import { deleteIfExists, TEMPORARY_DIRECTORY } from './directories';
import { mapPickerError } from './mapPickerResults';
import { deleteTemporaryPhotos, pickPhotos, takePhoto } from './photoPicker';
import { pickPdf } from './pickPdf';

export const filePicker: FilePicker = {
  takePhoto: () => takePhoto().catch(mapPickerError),
  pickPhotos: (maxCount) => pickPhotos(maxCount).catch(mapPickerError),
  pickPdf: () => pickPdf().catch(mapPickerError),

  async deleteTemporaryFiles() {
    await deleteTemporaryPhotos();
    await deleteIfExists(TEMPORARY_DIRECTORY);
  },
};
