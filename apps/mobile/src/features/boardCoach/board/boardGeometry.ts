import { BOARD_SIZE } from '@word-finder/engine/rules';

/** The margins beside the squares, in squares. The leading one holds the coordinates. */
export const LEADING_MARGIN = 0.65;
const TRAILING_MARGIN = 0.15;

/** Returns the distance between adjacent squares on a board of `boardSize` points. */
export function getSquarePitch(boardSize: number): number {
  return boardSize / (LEADING_MARGIN + BOARD_SIZE + TRAILING_MARGIN);
}

/** Returns the distance from the board's center to the center of row or column `index`. */
export function getOffsetFromCenter(index: number, boardSize: number): number {
  return (LEADING_MARGIN + index + 0.5) * getSquarePitch(boardSize) - boardSize / 2;
}
