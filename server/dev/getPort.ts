import type { Server } from 'node:net';

/** `listener` must be listening on TCP. */
export function getPort(listener: Server): number {
  const address = listener.address();
  if (address === null || typeof address === 'string') {
    throw new TypeError('listener has no TCP address');
  }
  return address.port;
}
