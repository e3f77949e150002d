import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/** Just below Jest's timeout, so that only a hang reaches it. */
export const STEP_TIMEOUT_MS = 50_000;

export async function waitUntil(condition: () => unknown): Promise<void> {
  const startTime = performance.now();
  while (!(await condition())) {
    if (performance.now() - startTime > STEP_TIMEOUT_MS) {
      throw new Error(`The condition was still false after ${STEP_TIMEOUT_MS} ms: ${condition}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
