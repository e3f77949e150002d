import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createDatabase, type Database } from '../src/database/createDatabase';
import { migrations } from '../src/database/migrations';
import { schema } from '../src/database/schema';

const AUTOSAVE_INTERVAL_MS = 50;

/** Creates the app's real tables on LokiJS, in IndexedDB if `isPersistent` and otherwise in memory. */
export function createLokiDatabase({ isPersistent }: { isPersistent: boolean }): Database {
  return createDatabase(
    new LokiJSAdapter({
      dbName: 'word-finder',
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: isPersistent, autosaveInterval: AUTOSAVE_INTERVAL_MS },
    }),
  );
}
