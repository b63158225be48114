import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

export async function waitUntil(description: string, isReady: () => Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isReady())) {
    if (Date.now() > deadline)
      throw new Error(`timeout of ${TIMEOUT_MS} ms waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
