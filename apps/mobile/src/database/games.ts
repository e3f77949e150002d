import { Q, type Database } from '@nozbe/watermelondb';
import type { Grid } from '@word-finder/engine/board';
import type { Layout, RuleSetId } from '@word-finder/engine/rules';
import { map, type Observable } from 'rxjs';

import { boardScansTable } from './boardScans';
import { coachPlaysTable } from './coachPlays';
import { defineTable, writeBatch, type Operation } from './defineTable';

export interface Game {
  id: string;
  grid: Grid;
  /** Text for `parseRack`. */
  rack: string;
  dictionaryId: string;
  ruleSetId: RuleSetId;
  /** The premium squares of a screenshot, if they differ from those of the rule set. */
  layout: Layout | null;
  /** The latest scan of the board, or `null` for a typed board. */
  scanId: string | null;
  updatedAt: number;
}

export const gamesTable = defineTable<Game>('games', {
  grid: { type: 'json' },
  rack: { type: 'string' },
  dictionaryId: { type: 'string' },
  ruleSetId: { type: 'string' },
  layout: { type: 'json' },
  scanId: { type: 'string', isOptional: true },
  updatedAt: { type: 'number' },
});

/** Emits the most recently changed game first. */
export function observeGames(database: Database): Observable<Game[]> {
  return gamesTable.observeRows(database, Q.sortBy('updatedAt', Q.desc));
}

export function observeGame(database: Database, id: string): Observable<Game | undefined> {
  return gamesTable.observeRows(database, Q.where('id', id)).pipe(map(([game]) => game));
}

export function saveGame(database: Database, game: Game): Promise<void> {
  return writeBatch(database, () => [gamesTable.prepareSave({ ...game, updatedAt: Date.now() })]);
}

/** Also deletes the game's plays and finished scans. */
export function deleteGame(database: Database, id: string): Promise<void> {
  return writeBatch(database, () => [
    gamesTable.prepareDeleteById(id),
    coachPlaysTable.prepareDelete(Q.where('gameId', id)),
    boardScansTable.prepareDelete(Q.where('gameId', id), Q.where('status', 'done')),
  ]);
}

/** Returns the operations that assign the games of `sourceId` to the dictionary `targetId`. */
export async function prepareGamesMove(
  database: Database,
  sourceId: string,
  targetId: string,
): Promise<Operation[]> {
  const games = await gamesTable.getRows(database, Q.where('dictionaryId', sourceId));
  return games.map((game) => gamesTable.prepareSave({ ...game, dictionaryId: targetId }));
}
