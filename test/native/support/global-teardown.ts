export default function tearDownServers() {
  return globalThis.stopTestServers();
}
