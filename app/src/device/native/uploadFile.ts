import type { FileTransfer, HttpResult } from '../Device';
import { fileSystem } from './fileSystem';
import { monitorTransfer } from './monitorTransfer';

// React Native streams a `{ uri }` body from disk. The DOM types, which the tests load, lack this overload.
declare global {
  interface XMLHttpRequest {
    send(body: { uri: string }): void;
  }
}

export async function uploadFile(transfer: FileTransfer): Promise<HttpResult> {
  // iOS never completes a request whose body is missing.
  if (!(await fileSystem.exists(transfer.path))) {
    throw new Error(`upload source ${transfer.path} does not exist`);
  }

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', transfer.url);
    // Android refuses a body without a Content-Type. A later value replaces this one.
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    for (const [name, value] of Object.entries(transfer.headers)) {
      request.setRequestHeader(name, value);
    }

    const monitor = monitorTransfer(transfer, () => request.abort());
    request.upload.onprogress = (event) => monitor.reportProgress(event.loaded, event.total);
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        retryAfter: request.getResponseHeader('Retry-After'),
      });
    // Follows every outcome. After `load` the promise is already resolved.
    request.onloadend = () => {
      monitor.stop();
      reject(new Error(`PUT ${transfer.url} received no response`));
    };
    request.send({ uri: fileSystem.getUri(transfer.path) });
  });
}
