import { startApiServer } from '../dev/stack/startApiServer';

/** Jest's global set-up. The server has a free port and its own database, with demo data that tests only read. */
export default async function startServer() {
  const server = startApiServer(['dev/temporaryServer.ts', '--demo']);
  process.env.TEST_API_URL = await server.url;
  Object.assign(globalThis, { stopTestServer: server.stop });
}
