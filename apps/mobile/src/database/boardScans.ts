import { Q, type Database } from '@nozbe/watermelondb';
import type { BoardReading, CreditSource } from '@word-finder/contract';
import type { Square } from '@word-finder/engine/board';
import type { LanguageCode } from '@word-finder/engine/rules';
import type { Observable } from 'rxjs';

import { defineTable, writeBatch } from './defineTable';
import type { Game } from './games';

export type ScanFailure =
  | 'noBoard'
  | 'boardCutOff'
  | 'tooBlurred'
  | 'invalidImage'
  | 'busy'
  | 'timeout'
  | 'cancelled'
  | 'noCredit'
  | 'error';

export interface BoardScan {
  id: string;
  status: 'captured' | 'analysing' | 'confirmed' | 'done' | 'failed';
  /** A JPEG in the `FileStore`. The file is deleted when the scan is done. */
  photo: { path: string; width: number; height: number };
  language: LanguageCode;
  gameId: string;
  /** The game as it will be saved. It holds the grid and the rack under review. */
  game: Game;
  /** The current attempt. The server charges each `requestId` at most once. */
  requestId: string | null;
  /** The position of the grid in the photo, or `null` until the photo is read. */
  corners: BoardReading['corners'] | null;
  /** The squares that were read with low confidence and that the player has not checked. */
  uncertainSquares: Square[];
  usedCredit: CreditSource | null;
  failure: ScanFailure | null;
  createdAt: number;
}

export const boardScansTable = defineTable<BoardScan>('boardScans', {
  status: { type: 'string' },
  photo: { type: 'json' },
  language: { type: 'string' },
  gameId: { type: 'string' },
  game: { type: 'json' },
  requestId: { type: 'string', isOptional: true },
  corners: { type: 'json' },
  uncertainSquares: { type: 'json' },
  usedCredit: { type: 'string', isOptional: true },
  failure: { type: 'string', isOptional: true },
  createdAt: { type: 'number' },
});

export function observeUnfinishedScans(database: Database): Observable<BoardScan[]> {
  return boardScansTable.observeRows(
    database,
    Q.where('status', Q.notEq('done')),
    Q.sortBy('createdAt', Q.desc),
  );
}

export function saveScan(database: Database, scan: BoardScan): Promise<void> {
  return writeBatch(database, () => [boardScansTable.prepareSave(scan)]);
}
