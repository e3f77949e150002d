import { findBoardWords } from '@word-finder/engine/board';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { combineLatest } from 'rxjs';
import { v4 as createUuid } from 'uuid';

import { observeUnfinishedScans, type BoardScan } from '../../database/boardScans';
import { observeGames, type Game } from '../../database/games';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFocusedObservable } from '../../navigation/useFocusedObservable';
import { useServices } from '../../state/services';
import { useActivateDictionary } from '../../state/dictionaries';

/** A game, or a scan that has not become a game yet. */
export type SavedEntry = Game | BoardScan;

interface SavedGames {
  games: Game[];
  scans: BoardScan[];
  /** Activates the entry's dictionary and opens its screen. */
  openEntry(entry: SavedEntry): Promise<void>;
}

const TITLE_WORD_COUNT = 2;

export function isScan(entry: SavedEntry): entry is BoardScan {
  return 'photo' in entry;
}

/** A game is named after the longest words on its board. */
export function getEntryTitle(entry: SavedEntry, t: TFunction): string {
  if (isScan(entry)) {
    return entry.corners === null ? t('games.unreadPhoto') : t('games.uncheckedPhoto');
  }
  const words = findBoardWords(entry.grid)
    .map(({ word }) => word)
    .sort((first, second) => second.length - first.length);
  return words.slice(0, TITLE_WORD_COUNT).join(', ') || t('board.empty');
}

/** Assigns `scan` to a new game if its own was changed after the photo, so that no turn is lost. */
function detachOutdatedScan(scan: BoardScan, games: readonly Game[]): BoardScan {
  if (!games.some(({ id, updatedAt }) => id === scan.gameId && updatedAt > scan.createdAt)) {
    return scan;
  }
  const gameId = createUuid();
  return { ...scan, gameId, game: { ...scan.game, id: gameId } };
}

/** Returns `undefined` until the database is read. */
export function useSavedGames(): SavedGames | undefined {
  const { database } = useServices();
  const navigation = useAppNavigation();
  const activateDictionary = useActivateDictionary();
  const entries = useFocusedObservable(
    useMemo(
      () =>
        combineLatest({ games: observeGames(database), scans: observeUnfinishedScans(database) }),
      [database],
    ),
  );

  async function openEntry(entry: SavedEntry): Promise<void> {
    await activateDictionary((isScan(entry) ? entry.game : entry).dictionaryId);
    if (isScan(entry)) {
      navigation.navigate('scan', { scan: detachOutdatedScan(entry, entries?.games ?? []) });
    } else {
      navigation.navigate('plays', { gameId: entry.id });
    }
  }

  return entries && { ...entries, openEntry };
}
