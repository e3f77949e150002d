import { EMPTY_GRID, type Square } from '@word-finder/engine/board';
import {
  BOARD_SIZE,
  formatRack,
  getRuleSet,
  parseRack,
  RACK_SIZE,
  type LanguageCode,
  type RackFormat,
  type RuleSet,
} from '@word-finder/engine/rules';
import { v4 as createUuid } from 'uuid';

import type { Database } from '../../database/createDatabase';
import type { Game } from '../../database/games';
import { getNewestQuery } from '../../database/queries';

export const CENTER_SQUARE: Square = { row: (BOARD_SIZE - 1) / 2, col: (BOARD_SIZE - 1) / 2 };

/** An older Word Finder rack belongs to another turn. */
const MAX_PREFILL_AGE_MS = 30 * 60 * 1000;

export function isSameSquare(first: Square, second: Square): boolean {
  return first.row === second.row && first.col === second.col;
}

export function getGameRuleSet(
  { ruleSetId, layout }: Pick<Game, 'ruleSetId' | 'layout'>,
  language: LanguageCode,
): RuleSet {
  const ruleSet = getRuleSet(ruleSetId, language);
  return { ...ruleSet, layout: layout ?? ruleSet.layout };
}

export function getGameRackFormat({ language, blankCount }: RuleSet): RackFormat {
  return { language, maxTileCount: RACK_SIZE, maxBlankCount: blankCount, joinsDigraphs: true };
}

/** Resolves to an unsaved game with an empty board, and the recent Word Finder rack if it fits. */
export async function createGame(
  database: Database,
  dictionaryId: string,
  ruleSet: RuleSet,
): Promise<Game> {
  const query = await getNewestQuery(database, 'wordFinder');
  const isRecent = query !== undefined && Date.now() - query.createdAt < MAX_PREFILL_AGE_MS;
  const format = getGameRackFormat(ruleSet);
  const { tiles, notices } = parseRack(isRecent ? query.text : '', format);

  return {
    id: createUuid(),
    grid: EMPTY_GRID,
    rack: notices.length === 0 ? formatRack(tiles, format) : '',
    dictionaryId,
    ruleSetId: ruleSet.id,
    layout: null,
    scanId: null,
    updatedAt: Date.now(),
  };
}
