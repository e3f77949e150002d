import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { SECOND_MS } from '../time';
import type { Schema } from './schema';

/** The connection pool or one of its transactions. */
export type Database = Kysely<Schema>;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15 * SECOND_MS,
    // Releases the row locks of an instance that stops responding inside a transaction.
    idle_in_transaction_session_timeout: 15 * SECOND_MS,
  });

  // A lost connection emits `error` on the pool if it is idle, and on the client if it is in use.
  // Without a listener, either event terminates the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));

  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
