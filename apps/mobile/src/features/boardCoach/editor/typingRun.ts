import {
  getCellLetter,
  isBlankCell,
  offsetSquare,
  placeTiles,
  UNKNOWN_BLANK,
  type Cell,
  type Direction,
  type Grid,
  type Square,
} from '@word-finder/engine/board';
import {
  BOARD_SIZE,
  formatRack,
  parseRack,
  type LanguageCode,
  type RackFormat,
  type Tile,
} from '@word-finder/engine/rules';

/** The letters typed since a square was selected. Deleting one restores that cell of `baseGrid`. */
export interface TypingRun {
  start: Square;
  direction: Direction;
  baseGrid: Grid;
  tiles: Tile[];
}

/** Precedes the input's text, so that a backspace with nothing typed still changes the text. */
const TEXT_PREFIX = ' ';

function getRemainingSquareCount({ start, direction }: TypingRun): number {
  return BOARD_SIZE - (direction === 'across' ? start.col : start.row);
}

function getRunFormat(run: TypingRun, language: LanguageCode): RackFormat {
  return {
    language,
    maxTileCount: getRemainingSquareCount(run),
    maxBlankCount: 0,
    joinsDigraphs: true,
  };
}

export function getRunText(run: TypingRun, language: LanguageCode): string {
  return TEXT_PREFIX + formatRack(run.tiles, getRunFormat(run, language));
}

export function replaceRunText(run: TypingRun, text: string, language: LanguageCode): TypingRun {
  return { ...run, tiles: parseRack(text, getRunFormat(run, language)).tiles };
}

/** Returns the square of the next letter, or the last square of the line if it is full. */
export function getCursorSquare(run: TypingRun): Square {
  return offsetSquare(
    run.start,
    run.direction,
    Math.min(run.tiles.length, getRemainingSquareCount(run) - 1),
  );
}

/** Returns the square that the blank and erase keys change: the last typed one, or the selected one. */
export function getEditedSquare(run: TypingRun): Square {
  return offsetSquare(run.start, run.direction, Math.max(run.tiles.length - 1, 0));
}

/** A blank stays a blank if its own letter is typed over it, or if it has no letter yet. */
function getTypedCell(tile: Tile, previousCell: Cell): Cell {
  const staysBlank =
    previousCell === UNKNOWN_BLANK ||
    (isBlankCell(previousCell) && getCellLetter(previousCell) === tile);
  return staysBlank ? tile.toLowerCase() : tile;
}

export function applyRun({ start, direction, baseGrid, tiles }: TypingRun): Grid {
  const placements = tiles.map((tile, index) => {
    const { row, col } = offsetSquare(start, direction, index);
    return { row, col, cell: getTypedCell(tile, baseGrid[row][col]) };
  });
  return placeTiles(baseGrid, placements);
}
