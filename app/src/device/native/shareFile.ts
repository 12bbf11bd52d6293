import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { deleteIfExists, prepareDestination, TEMPORARY_DIRECTORY } from './directories';
import { getAbsolutePath } from './fileSystem';
import { convertPathToUri } from './fileUri';

// Android's share provider serves only the cache directory.
const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/shared`;

export async function shareFile(file: { path: string; fileName: string; mime: string }): Promise<void> {
  // The recipient may read the copy after the sheet closes, so it stays until the next call.
  await deleteIfExists(SHARE_DIRECTORY);
  const copyPath = `${SHARE_DIRECTORY}/${file.fileName.replaceAll('/', '-')}`;
  await prepareDestination(copyPath);
  await BlobUtil.fs.cp(getAbsolutePath(file.path), copyPath);
  await Share.open({ url: convertPathToUri(copyPath), type: file.mime, failOnCancel: false });
}
