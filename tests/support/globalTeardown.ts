export default async function stopTestBackend() {
  await globalThis.backend.stop();
}
