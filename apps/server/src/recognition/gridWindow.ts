import { BOARD_SIZE } from '@word-finder/engine/rules';

import {
  chainHomographies,
  createTranslation,
  projectPoint,
  type Homography,
  type Point,
} from './geometry';
import { getSum } from './probability';

/** At a low angle the nearest cell can be a diagonal one. These undo each such choice of axes. */
const AXIS_SHEARS: readonly Homography[] = [
  [1, 0, 0, 0, 1, 0, 0, 0, 1],
  [1, 1, -0.5, 0, 1, 0, 0, 0, 1],
  [1, -1, 0.5, 0, 1, 0, 0, 0, 1],
  [1, 0, 0, 1, 1, -0.5, 0, 0, 1],
  [1, 0, 0, -1, 1, 0.5, 0, 0, 1],
];
const MIN_OFFSET = 1 - BOARD_SIZE;
const OFFSETS = Array.from({ length: 2 * BOARD_SIZE - 1 }, (_, index) => MIN_OFFSET + index);

export interface GridWindow {
  boardToImage: Homography;
  /** The amount by which this window's evidence exceeds that of the next best window. */
  margin: number;
}

/**
 * Returns the 15×15 cells of a lattice that have the most evidence, among those with cell (0, 0).
 *
 * `getEvidence` is positive at an image point that looks like a cell, and negative elsewhere.
 */
export function selectGridWindow(
  latticeToImage: Homography,
  getEvidence: (imagePoint: Point) => number,
): GridWindow {
  const windows = AXIS_SHEARS.flatMap((shear) => {
    const shearedToImage = chainHomographies(shear, latticeToImage);
    const evidence = OFFSETS.map((y) =>
      OFFSETS.map((x) => getEvidence(projectPoint(shearedToImage, { x: x + 0.5, y: y + 0.5 }))),
    );
    return OFFSETS.slice(0, BOARD_SIZE).flatMap((x, column) => {
      const rowSums = evidence.map((row) => getSum(row.slice(column, column + BOARD_SIZE)));
      return OFFSETS.slice(0, BOARD_SIZE).map((y, row) => ({
        shearedToImage,
        x,
        y,
        score: getSum(rowSums.slice(row, row + BOARD_SIZE)),
      }));
    });
  });
  const [best, nextBest] = windows.sort((first, second) => second.score - first.score);
  return {
    boardToImage: chainHomographies(createTranslation(best.x, best.y), best.shearedToImage),
    margin: best.score - nextBest.score,
  };
}
