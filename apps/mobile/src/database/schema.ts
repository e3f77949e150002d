import { appSchema } from '@nozbe/watermelondb';

import { dailySessionsTable } from './dailySessions';
import { entitlementsTable } from './entitlements';
import { favoritesTable } from './favorites';
import { importedListsTable } from './importedLists';
import { queriesTable } from './queries';
import { settingsTable } from './settings';

export const TABLES = [
  dailySessionsTable,
  entitlementsTable,
  favoritesTable,
  importedListsTable,
  queriesTable,
  settingsTable,
];

/** A change to any table needs a new `version` and a step in `migrations`. */
export const schema = appSchema({ version: 1, tables: TABLES.map((table) => table.schema) });
