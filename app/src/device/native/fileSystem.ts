import BlobUtil from 'react-native-blob-util';
import type { FileSystem } from '../Device';
import { deleteIfExists, prepareDestination, PRIVATE_DIRECTORY } from './directories';
import { convertPathToUri, convertUriToPath } from './fileUri';

export function getAbsolutePath(path: string): string {
  return `${PRIVATE_DIRECTORY}/files/${path}`;
}

export const fileSystem: FileSystem = {
  async importFile(sourceUri, path) {
    const destinationPath = getAbsolutePath(path);
    await prepareDestination(destinationPath);
    await BlobUtil.fs.cp(convertUriToPath(sourceUri), destinationPath);
  },

  async writeText(path, text) {
    const destinationPath = getAbsolutePath(path);
    await prepareDestination(destinationPath);
    await BlobUtil.fs.writeFile(destinationPath, text, 'utf8');
  },

  exists: (path) => BlobUtil.fs.exists(getAbsolutePath(path)),
  delete: (path) => deleteIfExists(getAbsolutePath(path)),
  getUri: (path) => convertPathToUri(getAbsolutePath(path)),
};
