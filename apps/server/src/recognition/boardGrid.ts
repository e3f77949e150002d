import { BOARD_SIZE } from '@word-finder/engine/rules';

import type { Point } from './geometry';

export const CELL_COUNT = BOARD_SIZE * BOARD_SIZE;
export const CENTER_CELL_INDEX = (CELL_COUNT - 1) / 2;

/** The centre of each cell in board coordinates, in row-major order. */
export const CELL_CENTERS: readonly Point[] = Array.from({ length: CELL_COUNT }, (_, index) => ({
  x: (index % BOARD_SIZE) + 0.5,
  y: Math.floor(index / BOARD_SIZE) + 0.5,
}));

export function splitIntoRows<Value>(cells: readonly Value[]): Value[][] {
  return Array.from({ length: BOARD_SIZE }, (_, row) =>
    cells.slice(row * BOARD_SIZE, (row + 1) * BOARD_SIZE),
  );
}

/** Returns the indexes of the cells that share an edge with the cell at `index`. */
export function getNeighborIndexes(index: number): number[] {
  const column = index % BOARD_SIZE;
  return [
    index - BOARD_SIZE,
    index + BOARD_SIZE,
    ...(column > 0 ? [index - 1] : []),
    ...(column < BOARD_SIZE - 1 ? [index + 1] : []),
  ].filter((neighborIndex) => neighborIndex >= 0 && neighborIndex < CELL_COUNT);
}

/** Returns the index of the cell that contains `point`, which must lie on the grid. */
export function getCellIndex({ x, y }: Point): number {
  return Math.floor(y) * BOARD_SIZE + Math.floor(x);
}
