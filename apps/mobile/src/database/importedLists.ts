import { Q, type Database } from '@nozbe/watermelondb';
import type { LanguageCode } from '@word-finder/engine/rules';
import type { Observable } from 'rxjs';

import { defineTable, writeBatch } from './defineTable';
import { prepareFavoritesMove } from './favorites';
import { prepareGamesMove } from './games';

/** A player's own word list. Its compiled lexicon is a file in the `FileStore`. */
export interface ImportedList {
  id: string;
  name: string;
  language: LanguageCode;
  wordCount: number;
  createdAt: number;
}

export const importedListsTable = defineTable<ImportedList>('importedLists', {
  name: { type: 'string' },
  language: { type: 'string' },
  wordCount: { type: 'number' },
  createdAt: { type: 'number' },
});

export function observeImportedLists(database: Database): Observable<ImportedList[]> {
  return importedListsTable.observeRows(database, Q.sortBy('createdAt'));
}

export function saveImportedList(database: Database, list: ImportedList): Promise<void> {
  return writeBatch(database, () => [importedListsTable.prepareSave(list)]);
}

/** Deletes the list `id` and assigns its favorites and games to the dictionary `replacementId`. */
export function deleteImportedList(
  database: Database,
  id: string,
  replacementId: string,
): Promise<void> {
  return writeBatch(database, async () => [
    importedListsTable.prepareDeleteById(id),
    ...(await prepareFavoritesMove(database, id, replacementId)),
    ...(await prepareGamesMove(database, id, replacementId)),
  ]);
}
