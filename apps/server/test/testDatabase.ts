import { randomBytes } from 'node:crypto';

import { readDevelopmentConfig } from '../dev/config';
import { createDatabaseIfMissing, describeConnectionError } from '../dev/databaseAdministration';

/** Creates an empty database on the server of `DATABASE_URL` and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const url = new URL(readDevelopmentConfig().DATABASE_URL);
  url.pathname = `/word_finder_test_${randomBytes(8).toString('hex')}`;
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
