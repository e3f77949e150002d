import { randomBytes } from 'node:crypto';

import { readDevelopmentConfig } from '../dev/config';
import { createDatabaseIfMissing, describeConnectionError } from '../dev/databaseAdministration';

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function generateDatabaseUrl(): URL {
  const url = new URL(readDevelopmentConfig().DATABASE_URL);
  url.pathname = `/word_finder_test_${randomBytes(8).toString('hex')}`;
  return url;
}

/** Creates an empty database and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const url = generateDatabaseUrl();
  try {
    await createDatabaseIfMissing(url.href);
  } catch (error) {
    throw new Error(
      `${describeConnectionError(url.href, error)} The server's tests need it: ` +
        'start it, or set DATABASE_URL to a user that may create databases.',
      { cause: error },
    );
  }
  return url.href;
}
