import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { migrations } from '../database/migrations';
import { schema } from '../database/schema';

/** Changing the default `dbName` would abandon the database of every existing install. */
export function createSqliteAdapter(dbName = 'word-finder'): SQLiteAdapter {
  // The JSI mode requires `RCTCxxBridge`, which React Native has removed (see `patches/`).
  return new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
}
