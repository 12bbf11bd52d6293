import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { getPort } from '../getPort';

export interface SmtpRelay {
  url: string;
  /** While unavailable, every connection is closed, also in the middle of a message. */
  setAvailable(isAvailable: boolean): void;
  close(): void;
}

/** Forwards TCP connections to the local inbox at `inboxUrl`. It keeps its port during an outage. */
export async function startSmtpRelay(inboxUrl: string): Promise<SmtpRelay> {
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(new URL(inboxUrl).port), '127.0.0.1'), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(value: boolean): void {
    isAvailable = value;
    if (!isAvailable) {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  return {
    url: `smtp://127.0.0.1:${getPort(server)}`,
    setAvailable,
    close() {
      setAvailable(false);
      server.close();
    },
  };
}
