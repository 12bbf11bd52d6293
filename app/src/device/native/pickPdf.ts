import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { PickResult } from '../Device';
import { createUuid } from './cryptography';
import { deleteIfExists, getParentDirectory, prepareDestination, TEMPORARY_DIRECTORY } from './directories';
import { convertPathToUri, convertUriToPath } from './fileUri';

export async function pickPdf(): Promise<PickResult> {
  const [{ uri }] = await pick({ type: types.pdf });
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'receipt.pdf' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  // The library copies into a new random directory, which nothing would delete later.
  const copyPath = convertUriToPath(copy.localUri);
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${createUuid()}.pdf`;
  await prepareDestination(temporaryPath);
  await BlobUtil.fs.mv(copyPath, temporaryPath);
  await deleteIfExists(getParentDirectory(copyPath));

  // The size that pick() reports can be null.
  const { size } = await BlobUtil.fs.stat(temporaryPath);
  return {
    status: 'picked',
    files: [{ uri: convertPathToUri(temporaryPath), mime: 'application/pdf', sizeBytes: size }],
  };
}
