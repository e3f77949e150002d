import { setTimeout } from 'node:timers/promises';

import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { getFutureDate, SECOND_MS } from '../time';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export interface Job {
  name: string;
  intervalMs: number;
  /** Must be idempotent: a run that outlasts `intervalMs` overlaps one on another instance. */
  run(dependencies: Dependencies, shutdownSignal: AbortSignal): Promise<void>;
}

/** Runs `jobs` in the background. The returned function stops them and awaits any current run. */
export function startScheduler(
  dependencies: Dependencies,
  jobs: readonly Job[],
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      await runJobIfDue(dependencies, job, signal);
      await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
    }
  });

  return async () => {
    controller.abort();
    await Promise.allSettled(loops);
  };
}

/** Runs `job` unless an instance has started it within its interval. Logs a failure. */
export async function runJobIfDue(
  dependencies: Dependencies,
  job: Job,
  shutdownSignal: AbortSignal,
): Promise<void> {
  try {
    if (await claimJob(dependencies.database, job)) {
      await job.run(dependencies, shutdownSignal);
    }
  } catch (error) {
    dependencies.logger.error({ err: error, job: job.name }, 'Job failed');
  }
}

async function claimJob(database: Database, { name, intervalMs }: Job): Promise<boolean> {
  const nextRunAt = getFutureDate(intervalMs);
  const claim = await database
    .insertInto('scheduledJobs')
    .values({ name, nextRunAt })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ nextRunAt })
        .where('scheduledJobs.nextRunAt', '<=', new Date()),
    )
    .returning('name')
    .executeTakeFirst();
  return claim !== undefined;
}
