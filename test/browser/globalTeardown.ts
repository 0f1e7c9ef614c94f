export default async function tearDownServer() {
  globalThis.stopServer?.();
}
