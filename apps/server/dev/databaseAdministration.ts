import { Client, DatabaseError, escapeIdentifier } from 'pg';

const MAINTENANCE_DATABASE_PATH = '/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_ERROR_CODE)) {
      throw error;
    }
    const { identifier, maintenanceUrl } = parseDatabaseUrl(databaseUrl);
    await executeStatement(maintenanceUrl, `CREATE DATABASE ${identifier}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const { identifier, maintenanceUrl } = parseDatabaseUrl(databaseUrl);
  await executeStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

/** Returns one sentence that names the host and the cause, without the password. */
export function describeConnectionError(databaseUrl: string, error: unknown): string {
  // The `AggregateError` of a host with several addresses has a code and an empty message.
  const { message, code } = error as NodeJS.ErrnoException;
  return `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}).`;
}

function parseDatabaseUrl(databaseUrl: string): { identifier: string; maintenanceUrl: string } {
  const url = new URL(databaseUrl);
  const identifier = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = MAINTENANCE_DATABASE_PATH;
  return { identifier, maintenanceUrl: url.href };
}

async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
