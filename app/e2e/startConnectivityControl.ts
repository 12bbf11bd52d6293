import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import ports from './ports.json';

export interface ConnectivityControl {
  /** Resolves once the running app has applied `state`, which also holds for later launches. */
  setState(state: 'online' | 'offline'): Promise<void>;
  stop(): Promise<void>;
}

/** Runs in the spec. Call it before `device.launchApp()`: the app connects once, at launch. */
export async function startConnectivityControl(): Promise<ConnectivityControl> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: ports.connectivityControl });
  let currentState = 'online';
  server.on('connection', (socket) => socket.send(currentState));
  await once(server, 'listening');

  return {
    async setState(state) {
      currentState = state;
      for (const socket of server.clients) {
        socket.send(state);
        await once(socket, 'message');
      }
    },

    async stop() {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
      await once(server, 'close');
    },
  };
}
