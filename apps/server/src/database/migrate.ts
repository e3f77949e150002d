import { Migrator, type Migration } from 'kysely';

import type { Database } from './database';
import { createLedger } from './migrations/0001-createLedger';

/** Applied in the order of their keys. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-createLedger': createLedger,
};

/** Applies pending migrations under an advisory lock, so instances may start concurrently. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
