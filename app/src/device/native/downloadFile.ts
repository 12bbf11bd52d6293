import BlobUtil from 'react-native-blob-util';
import type { FileTransfer, HttpResult } from '../Device';
import { createUuid } from './cryptography';
import { deleteIfExists, prepareDestination } from './directories';
import { getAbsolutePath } from './fileSystem';
import { monitorTransfer } from './monitorTransfer';

export async function downloadFile(transfer: FileTransfer): Promise<HttpResult> {
  const destinationPath = getAbsolutePath(transfer.path);
  // The library writes error responses and incomplete bodies to its file too.
  const partialPath = `${destinationPath}.${createUuid()}.part`;
  await prepareDestination(partialPath);

  try {
    const status = await saveResponseBody(transfer, partialPath);
    if (status !== 200) {
      return { status, body: await readTextIfExists(partialPath) };
    }
    await prepareDestination(destinationPath);
    await BlobUtil.fs.mv(partialPath, destinationPath);
    return { status, body: '' };
  } finally {
    await deleteIfExists(partialPath);
  }
}

/** Resolves the HTTP status. */
async function saveResponseBody(transfer: FileTransfer, absolutePath: string): Promise<number> {
  const task = BlobUtil.config({ path: absolutePath }).fetch('GET', transfer.url, transfer.headers);
  const monitor = monitorTransfer(transfer, () => void task.cancel());
  try {
    const response = await task.progress(monitor.reportProgress);
    return response.info().status;
  } finally {
    monitor.stop();
  }
}

async function readTextIfExists(absolutePath: string): Promise<string> {
  return (await BlobUtil.fs.exists(absolutePath)) ? String(await BlobUtil.fs.readFile(absolutePath, 'utf8')) : '';
}
