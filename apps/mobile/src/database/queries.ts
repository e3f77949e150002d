import { Q, type Database } from '@nozbe/watermelondb';
import type { WordFilter, WordOrder } from '@word-finder/engine/search';
import type { Observable } from 'rxjs';
import { v4 as createUuid } from 'uuid';

import { defineTable, writeBatch, type Operation } from './defineTable';

export type QueryTool =
  | 'wordFinder'
  | 'anagram'
  | 'scramble'
  | 'crossword'
  | 'honeycomb'
  | 'pangram'
  | 'verifier'
  | 'ask';

/** Everything that a tool needs to repeat a search, besides its main text. */
export interface QueryOptions {
  filters?: WordFilter[];
  boardLetters?: string;
  /** The rack that Ask derived from its text. */
  rack?: string;
  order?: WordOrder;
  /** The word length of a crossword entry. */
  length?: number;
}

export interface QueryInput {
  text: string;
  options: QueryOptions;
}

export interface Query extends QueryInput {
  id: string;
  tool: QueryTool;
  dictionaryId: string;
  createdAt: number;
}

type NewQuery = Omit<Query, 'id'>;

/** Two queries within this interval can be stages of typing one input. */
const TYPING_INTERVAL_MS = 60_000;

export const queriesTable = defineTable<Query>('queries', {
  tool: { type: 'string' },
  text: { type: 'string', isIndexed: true },
  options: { type: 'json' },
  dictionaryId: { type: 'string' },
  createdAt: { type: 'number', isIndexed: true },
});

function queryNewest(limit: number): Q.Clause[] {
  return [Q.sortBy('createdAt', Q.desc), Q.take(limit)];
}

function queryEqual({ tool, text, options, dictionaryId }: NewQuery): Q.Where {
  return Q.and(
    Q.where('text', text),
    Q.where('tool', tool),
    Q.where('options', JSON.stringify(options)),
    Q.where('dictionaryId', dictionaryId),
  );
}

/** Emits the `limit` newest queries. */
export function observeQueries(database: Database, limit: number): Observable<Query[]> {
  return queriesTable.observeRows(database, ...queryNewest(limit));
}

/** Resolves to the newest query of `tool`, if it has one. */
export async function getNewestQuery(
  database: Database,
  tool: QueryTool,
): Promise<Query | undefined> {
  const [query] = await queriesTable.getRows(database, Q.where('tool', tool), ...queryNewest(1));
  return query;
}

/** Returns whether `draft` can be an incomplete form of `query`. */
function isDraftOf(draft: NewQuery, query: NewQuery): boolean {
  return (
    draft.tool === query.tool &&
    draft.dictionaryId === query.dictionaryId &&
    query.text.startsWith(draft.text) &&
    Math.abs(query.createdAt - draft.createdAt) < TYPING_INTERVAL_MS
  );
}

function prepareReplacement(query: NewQuery, replacedRows: Q.Where): Operation[] {
  return [
    queriesTable.prepareDelete(replacedRows),
    queriesTable.prepareSave({ ...query, id: createUuid() }),
  ];
}

/** Adds `query`, replacing an equal query. */
export function saveQuery(database: Database, query: NewQuery): Promise<void> {
  return writeBatch(database, () => prepareReplacement(query, queryEqual(query)));
}

/**
 * Like `saveQuery`, but stores no stage of typing: `query` replaces the newest row if it extends
 * or refines that row, and is ignored if it only shortens it.
 */
export function recordQuery(database: Database, query: NewQuery): Promise<void> {
  return writeBatch(database, async () => {
    const [newest] = await queriesTable.getRows(database, ...queryNewest(1));
    if (newest && isDraftOf(newest, query)) {
      return prepareReplacement(query, Q.or(queryEqual(query), Q.where('id', newest.id)));
    }
    return newest && isDraftOf(query, newest) ? [] : prepareReplacement(query, queryEqual(query));
  });
}

export function deleteQuery(database: Database, { id }: Query): Promise<void> {
  return writeBatch(database, () => [queriesTable.prepareDeleteById(id)]);
}

export function clearQueries(database: Database): Promise<void> {
  return writeBatch(database, () => [queriesTable.prepareDelete()]);
}
