import { Database, type DatabaseAdapter } from '@nozbe/watermelondb';

import { TABLES } from './schema';

export type { Database };

export function createDatabase(adapter: DatabaseAdapter): Database {
  return new Database({ adapter, modelClasses: TABLES.map((table) => table.modelClass) });
}
