import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { v4 as createUuid } from 'uuid';

import { defineTable, writeBatch, type Operation } from './defineTable';

export interface Favorite {
  id: string;
  word: string;
  dictionaryId: string;
  createdAt: number;
}

type FavoriteKey = Pick<Favorite, 'word' | 'dictionaryId'>;

export const favoritesTable = defineTable<Favorite>('favorites', {
  word: { type: 'string', isIndexed: true },
  dictionaryId: { type: 'string' },
  createdAt: { type: 'number', isIndexed: true },
});

function queryByKey({ word, dictionaryId }: FavoriteKey): Q.Clause {
  return Q.and(Q.where('word', word), Q.where('dictionaryId', dictionaryId));
}

/** Emits the `limit` newest favorites. */
export function observeFavorites(database: Database, limit: number): Observable<Favorite[]> {
  return favoritesTable.observeRows(database, Q.sortBy('createdAt', Q.desc), Q.take(limit));
}

export function observeIsFavorite(database: Database, key: FavoriteKey): Observable<boolean> {
  return favoritesTable.observeRows(database, queryByKey(key)).pipe(map((rows) => rows.length > 0));
}

function prepareReplacement(favorite: Omit<Favorite, 'id'>): Operation[] {
  return [
    favoritesTable.prepareDelete(queryByKey(favorite)),
    favoritesTable.prepareSave({ ...favorite, id: createUuid() }),
  ];
}

/** Adds `favorite`, replacing any favorite with the same word and dictionary. */
export function saveFavorite(database: Database, favorite: Omit<Favorite, 'id'>): Promise<void> {
  return writeBatch(database, () => prepareReplacement(favorite));
}

export function deleteFavorite(database: Database, key: FavoriteKey): Promise<void> {
  return writeBatch(database, () => [favoritesTable.prepareDelete(queryByKey(key))]);
}

export function clearFavorites(database: Database): Promise<void> {
  return writeBatch(database, () => [favoritesTable.prepareDelete()]);
}

/** Returns the operations that assign the favorites of `sourceId` to the dictionary `targetId`. */
export async function prepareFavoritesMove(
  database: Database,
  sourceId: string,
  targetId: string,
): Promise<Operation[]> {
  const sourceClause = Q.where('dictionaryId', sourceId);
  const favorites = await favoritesTable.getRows(database, sourceClause);
  return [
    favoritesTable.prepareDelete(sourceClause),
    ...favorites.flatMap((favorite) => prepareReplacement({ ...favorite, dictionaryId: targetId })),
  ];
}
