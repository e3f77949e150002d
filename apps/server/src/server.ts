import { SCAN_TIMEOUT_MS } from '@word-finder/contract';

import { createApp } from './app';
import type { ServerConfig } from './config';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { JOBS } from './jobs/jobs';
import { startScheduler } from './jobs/scheduler';
import { createLogger } from './logger';
import type { StoreGateways } from './purchases/storeGateway';
import type { RecognitionPool } from './scans/recognitionPool';

/**
 * Migrates the database, starts the HTTP server and the jobs, and returns the server's URL.
 * On SIGINT or SIGTERM, the process exits after its current requests and jobs have finished.
 */
export async function startServer(
  config: ServerConfig,
  storeGateways: StoreGateways,
  recognizer: RecognitionPool,
): Promise<string> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = openDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);

  const dependencies = { database, logger, recognizer, storeGateways };
  const app = await createApp(dependencies, {
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    trustedProxies: config.TRUSTED_PROXIES,
  });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const stopScheduler = startScheduler(dependencies, JOBS);

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'Shutting down');
    // Without these listeners, a second signal terminates the process at once.
    process.off('SIGINT', stopServer).off('SIGTERM', stopServer);
    // `close` waits for busy connections, which would otherwise stay open after their response.
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), SCAN_TIMEOUT_MS).unref();

    await Promise.all([app.close(), stopScheduler()]);
    await recognizer.close();
    await database.destroy();
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);

  return url;
}
