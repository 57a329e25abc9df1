export default function tearDownServer() {
  return globalThis.stopTestServer();
}
