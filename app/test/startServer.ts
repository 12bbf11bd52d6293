import { startApiServer } from '../dev/stack/startApiServer';

/** Jest's global set-up. The server has its own database and a free port. */
export default async function startServer() {
  const server = startApiServer(['dev/temporaryServer.ts']);
  process.env.TEST_API_URL = await server.url;
  Object.assign(globalThis, { stopTestServer: server.stop });
}
