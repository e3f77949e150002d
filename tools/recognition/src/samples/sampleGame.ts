import {
  getCellLetter,
  isBlankCell,
  parseCells,
  parseGrid,
  UNKNOWN_BLANK,
} from '@word-finder/engine/board';
import { BLANK, type RuleSet } from '@word-finder/engine/rules';

import type { PlacedTile, Position } from '../position';

/** A position as text, in the notation of the engine's `parseCells`. */
export interface SampleGame {
  rows: string[];
  rack: string | null;
}

export function createPosition(
  { rows, rack }: SampleGame,
  { layout, tileValues }: RuleSet,
): Position {
  const createTile = (cell: string): PlacedTile => ({
    letter: getCellLetter(cell),
    value: tileValues[cell] ?? 0,
    isBlank: cell === BLANK || cell === UNKNOWN_BLANK || isBlankCell(cell),
  });
  return {
    layout,
    cells: parseGrid(rows)
      .flat()
      .map((cell) => (cell === '' ? null : createTile(cell))),
    rack: parseCells(rack ?? '').map(createTile),
  };
}
