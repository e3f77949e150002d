import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { sql } from 'kysely';

import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import { getFutureDate, MINUTE_MS } from '../time';
import type { App } from './routeSchema';

interface WindowState {
  current: number;
  ttl: number;
}

/** Limits the requests of each IP address. The counts are in PostgreSQL, so instances share them. */
export async function registerRateLimit(
  app: App,
  database: Database,
  limitPerMinute: number,
): Promise<void> {
  class PostgresStore implements FastifyRateLimitStore {
    incr(key: string, callback: (error: Error | null, state?: WindowState) => void): void {
      recordHit(database, key).then(
        (state) => callback(null, state),
        (error: unknown) => {
          app.log.error({ err: error }, 'Rate limit query failed');
          callback(new ApiError('service_unavailable', 'The database is unavailable.'));
        },
      );
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await app.register(rateLimit, {
    store: PostgresStore,
    max: limitPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: () =>
      new ApiError(
        'rate_limited',
        `The limit is ${limitPerMinute} requests per minute for each IP address.`,
      ),
  });
}

async function recordHit(database: Database, key: string): Promise<WindowState> {
  const newExpiry = getFutureDate(MINUTE_MS);
  const isExpired = sql`rate_limits.expires_at <= ${new Date()}`;
  const { hitCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({ key, hitCount: 1, expiresAt: newExpiry })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hitCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.hit_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN ${newExpiry} ELSE rate_limits.expires_at END`,
      }),
    )
    .returning(['hitCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return { current: hitCount, ttl: expiresAt.getTime() - Date.now() };
}
