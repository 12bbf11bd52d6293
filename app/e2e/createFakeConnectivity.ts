import type { Device } from '../src/device/Device';
import ports from './ports.json';

type Connectivity = Pick<Device, 'fetch' | 'uploadFile' | 'downloadFile' | 'subscribeToConnectivity'>;

/** Runs in the app. Fails every request while the spec's `ConnectivityControl` says "offline". */
export function createFakeConnectivity(device: Device): Connectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  const socket = new WebSocket(`ws://127.0.0.1:${ports.connectivityControl}`);
  let isConnected = true;

  socket.addEventListener('message', (event) => {
    isConnected = event.data === 'online';
    listeners.forEach((listener) => listener(isConnected));
    socket.send('applied');
  });

  // The first message is the state at launch. The socket closes at once when a spec starts no control.
  const initialization = new Promise((resolve) => {
    socket.addEventListener('message', resolve);
    socket.addEventListener('close', resolve);
  });

  async function sendIfConnected<Result>(send: () => Promise<Result>): Promise<Result> {
    await initialization;
    if (!isConnected) {
      throw new TypeError('Network request failed');
    }
    return send();
  }

  return {
    fetch: (url, init) => sendIfConnected(() => device.fetch(url, init)),
    uploadFile: (transfer) => sendIfConnected(() => device.uploadFile(transfer)),
    downloadFile: (transfer) => sendIfConnected(() => device.downloadFile(transfer)),
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
}
