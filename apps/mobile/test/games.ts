import { parseGrid } from '@word-finder/engine/board';

import type { Game } from '../src/database/games';

/** Returns rows for `parseGrid` that have `word` across from the center square. */
export function getCenterRows(word: string) {
  return [...Array(7).fill(''), `.......${word}`];
}

export function createTestGame(centerWord: string, overrides: Partial<Game> = {}): Game {
  return {
    id: 'game',
    grid: parseGrid(getCenterRows(centerWord)),
    rack: '',
    dictionaryId: 'en-tournament',
    ruleSetId: 'classic',
    layout: null,
    scanId: null,
    updatedAt: 0,
    ...overrides,
  };
}
