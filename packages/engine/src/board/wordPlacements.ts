import {
  EMPTY_CELL,
  getCell,
  getCellLetter,
  isOnBoard,
  offsetSquare,
  UNKNOWN_BLANK,
  type Cell,
  type Direction,
  type Grid,
  type Placement,
  type Square,
} from './grid';

export interface PlacedWord extends Square {
  direction: Direction;
  /** The cells of the whole word, those already on the board included. */
  cells: readonly Cell[];
}

/**
 * Returns the new tiles that put `word` on `grid`, or `null` if `word` extends past the board or
 * differs from a letter on it.
 */
export function getWordPlacements(grid: Grid, word: PlacedWord): Placement[] | null {
  const placements: Placement[] = [];

  for (const [index, cell] of word.cells.entries()) {
    const square = offsetSquare(word, word.direction, index);
    const boardCell = getCell(grid, square);
    if (!isOnBoard(square)) {
      return null;
    }
    if (boardCell === EMPTY_CELL) {
      placements.push({ ...square, cell });
    } else if (boardCell !== UNKNOWN_BLANK && getCellLetter(boardCell) !== getCellLetter(cell)) {
      return null;
    }
  }

  return placements;
}
