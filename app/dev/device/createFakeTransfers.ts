import type { Device, FileTransfer } from '../../src/device/Device';
import { decodeBase64, encodeBase64 } from './base64';
import { writeFile } from './createFakeStorage';
import type { FakePhone } from './fakePhone';

/** Transfers files through `network.fetch`, so that connectivity and interceptors apply to them. */
export function createFakeTransfers(
  phone: FakePhone,
  network: Pick<Device, 'fetch'>,
): Pick<Device, 'uploadFile' | 'downloadFile'> {
  async function sendTransfer(transfer: FileTransfer, init: RequestInit): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), transfer.inactivityTimeoutMs);
    try {
      return await network.fetch(transfer.url, { ...init, headers: transfer.headers, signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async uploadFile(transfer) {
      const file = phone.getState().files[transfer.path];
      if (!file) {
        throw new Error(`path (${transfer.path}) does not exist`);
      }
      // `fetch` reports no progress; a held upload stays at one half.
      if (phone.getState().isServerReachable) {
        transfer.onProgress?.(0.5);
      }
      const response = await sendTransfer(transfer, { method: 'PUT', body: decodeBase64(file.base64) });
      transfer.onProgress?.(1);
      return { status: response.status, body: await response.text(), retryAfter: response.headers.get('Retry-After') };
    },
    async downloadFile(transfer) {
      const response = await sendTransfer(transfer, { method: 'GET' });
      if (response.status !== 200) {
        return { status: response.status, body: await response.text() };
      }
      writeFile(phone, transfer.path, {
        mime: response.headers.get('Content-Type') ?? 'application/octet-stream',
        base64: encodeBase64(new Uint8Array(await response.arrayBuffer())),
      });
      transfer.onProgress?.(1);
      return { status: 200, body: '' };
    },
  };
}
