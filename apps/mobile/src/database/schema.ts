import { appSchema } from '@nozbe/watermelondb';

import { dailyAllowancesTable, entitlementsTable } from './balance';
import { boardScansTable } from './boardScans';
import { coachPlaysTable } from './coachPlays';
import { dailySessionsTable } from './dailySessions';
import { favoritesTable } from './favorites';
import { gamesTable } from './games';
import { importedListsTable } from './importedLists';
import { queriesTable } from './queries';
import { scanCancellationsTable } from './scanCancellations';
import { settingsTable } from './settings';

export const TABLES = [
  boardScansTable,
  coachPlaysTable,
  dailyAllowancesTable,
  dailySessionsTable,
  entitlementsTable,
  favoritesTable,
  gamesTable,
  importedListsTable,
  queriesTable,
  scanCancellationsTable,
  settingsTable,
];

/** A change to any table needs a new `version` and a step in `migrations`. */
export const schema = appSchema({ version: 1, tables: TABLES.map((table) => table.schema) });
