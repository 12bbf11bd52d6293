declare const stopTestServer: () => void;

/** Jest's global teardown, which shares its global object with `startServer`. */
export default function stopServer() {
  stopTestServer();
}
