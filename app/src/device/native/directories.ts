import BlobUtil from 'react-native-blob-util';

/** Holds everything that the app persists outside the keychain. It is excluded from backups. */
export const PRIVATE_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/private`;

/** Holds the copies of picked PDFs and of shared files. */
export const TEMPORARY_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/temporary`;

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

/** Also creates missing parents. An existing directory is not an error. */
export async function createDirectory(absolutePath: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(absolutePath);
  } catch (error) {
    // Android reports EUNSPECIFIED instead of EEXIST when a concurrent call creates the directory first.
    if (!(await BlobUtil.fs.isDir(absolutePath))) {
      throw error;
    }
  }
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await BlobUtil.fs.exists(absolutePath)) {
    await BlobUtil.fs.unlink(absolutePath);
  }
}

/** Call before `cp` or `mv`: both need the parent directory, and on iOS neither overwrites. */
export async function prepareDestination(absolutePath: string): Promise<void> {
  await createDirectory(getParentDirectory(absolutePath));
  await deleteIfExists(absolutePath);
}
