import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 50_000;

export async function waitUntil(condition: () => unknown): Promise<void> {
  const startTime = performance.now();
  while (!(await condition())) {
    if (performance.now() - startTime > TIMEOUT_MS) {
      throw new Error(`The condition was still false after ${TIMEOUT_MS} ms: ${condition}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
