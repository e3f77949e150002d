import { Q, type Database } from '@nozbe/watermelondb';
import type { Play } from '@word-finder/engine/board';
import type { Observable } from 'rxjs';
import { v4 as createUuid } from 'uuid';

import { defineTable, writeBatch } from './defineTable';
import type { Game } from './games';

/** One play of a game's latest analysis. */
interface CoachPlay extends Pick<Play, 'word' | 'row' | 'col' | 'direction' | 'score' | 'hints'> {
  id: string;
  gameId: string;
  scanId: string | null;
  /** 0 is the best play. */
  rank: number;
}

export const coachPlaysTable = defineTable<CoachPlay>('coachPlays', {
  gameId: { type: 'string', isIndexed: true },
  scanId: { type: 'string', isOptional: true },
  rank: { type: 'number' },
  word: { type: 'string' },
  row: { type: 'number' },
  col: { type: 'number' },
  direction: { type: 'string' },
  score: { type: 'number' },
  hints: { type: 'json' },
});

/** Emits the best play of each game. */
export function observeBestPlays(database: Database): Observable<CoachPlay[]> {
  return coachPlaysTable.observeRows(database, Q.where('rank', 0));
}

export function replaceCoachPlays(
  database: Database,
  { id: gameId, scanId }: Pick<Game, 'id' | 'scanId'>,
  plays: readonly Play[],
): Promise<void> {
  return writeBatch(database, () => [
    coachPlaysTable.prepareDelete(Q.where('gameId', gameId)),
    ...plays.map((play, rank) =>
      coachPlaysTable.prepareSave({ ...play, id: createUuid(), gameId, scanId, rank }),
    ),
  ]);
}
