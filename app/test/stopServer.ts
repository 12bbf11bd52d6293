declare const stopTestServer: () => Promise<void>;

/** Jest's global teardown, which shares its global object with `startServer`. */
export default async function stopServer() {
  await stopTestServer();
}
