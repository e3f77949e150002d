import type { LanguageCode } from '@word-finder/engine/rules';
import { v4 as createUuid } from 'uuid';

import { boardScansTable, saveScan, type BoardScan } from '../../../database/boardScans';
import { writeBatch, type Operation } from '../../../database/defineTable';
import { gamesTable, type Game } from '../../../database/games';
import {
  getDeliveredResponse,
  prepareCancellationsDelete,
  scanCancellationsTable,
} from '../../../database/scanCancellations';
import type { Photo } from '../../../services/camera';
import type { Services } from '../../../services/services';
import { writeFileWithRow } from '../../../services/writeFileWithRow';

/** Saves `photo` and its scan, or neither. */
export async function createScan(
  { database, files }: Services,
  { base64, width, height }: Photo,
  game: Game,
  language: LanguageCode,
): Promise<BoardScan> {
  const id = createUuid();
  const scan: BoardScan = {
    id,
    status: 'captured',
    photo: { path: `photos/${id}.jpg`, width, height },
    language,
    gameId: game.id,
    game,
    requestId: null,
    corners: null,
    uncertainSquares: [],
    usedCredit: null,
    failure: null,
    createdAt: Date.now(),
  };

  await writeFileWithRow(files, scan.photo.path, base64, () => saveScan(database, scan));
  return scan;
}

/** A request that produced no board is cancelled, because the server may have charged it. */
function prepareCancellation({ id: scanId, requestId, corners }: BoardScan): Operation[] {
  return requestId !== null && corners === null
    ? [scanCancellationsTable.prepareSave({ id: requestId, scanId, deliveredResponse: null })]
    : [];
}

/** Also saves the cancellation of `scan`, unless that would overwrite a delivered response. */
export function saveFailedScan({ database }: Services, scan: BoardScan): Promise<void> {
  return writeBatch(database, async () => {
    const isDelivered = (await getDeliveredResponse(database, scan.id)) !== null;
    return [boardScansTable.prepareSave(scan), ...(isDelivered ? [] : prepareCancellation(scan))];
  });
}

/** Saves the game of `scan`. The photo is deleted first, so that an interruption cannot orphan it. */
export async function finishScan({ database, files }: Services, scan: BoardScan): Promise<void> {
  await saveScan(database, scan);
  await files.deleteFile(scan.photo.path);
  await writeBatch(database, () => [
    gamesTable.prepareSave({ ...scan.game, updatedAt: Date.now() }),
    boardScansTable.prepareSave({ ...scan, status: 'done' }),
    prepareCancellationsDelete(scan.id),
  ]);
}

export async function deleteScan({ database, files }: Services, scan: BoardScan): Promise<void> {
  await files.deleteFile(scan.photo.path);
  await writeBatch(database, () => [
    boardScansTable.prepareDeleteById(scan.id),
    ...prepareCancellation(scan),
  ]);
}
