import { BOARD_SIZE } from '@word-finder/engine/rules';

import { CELL_CENTERS, getCellIndex } from './boardGrid';
import {
  chainHomographies,
  createRotation,
  createTranslation,
  invertHomography,
  projectPoint,
  type Homography,
  type Point,
} from './geometry';

const HALF_SIZE = BOARD_SIZE / 2;

export interface BoardLocation {
  /** Board coordinates span 0 to 15 on both axes. */
  boardToImage: Homography;
  /** Where each cell appears, in board coordinates. A tile's top is displaced from its square. */
  cellCenters: Point[];
}

/** Turns the board's axes clockwise by `quarterTurns`. */
export function rotateLocation(location: BoardLocation, quarterTurns: number): BoardLocation {
  const rotatedToOriginal = chainHomographies(
    createTranslation(-HALF_SIZE, -HALF_SIZE),
    createRotation((quarterTurns * Math.PI) / 2),
    createTranslation(HALF_SIZE, HALF_SIZE),
  );
  const originalToRotated = invertHomography(rotatedToOriginal);
  return {
    boardToImage: chainHomographies(rotatedToOriginal, location.boardToImage),
    cellCenters: CELL_CENTERS.map((center) => {
      const originalIndex = getCellIndex(projectPoint(rotatedToOriginal, center));
      return projectPoint(originalToRotated, location.cellCenters[originalIndex]);
    }),
  };
}

/** Turns the board's axes so that its rows run as nearly as possible along the image's rows. */
export function alignWithImage(location: BoardLocation): BoardLocation {
  const left = projectPoint(location.boardToImage, { x: 0, y: HALF_SIZE });
  const right = projectPoint(location.boardToImage, { x: BOARD_SIZE, y: HALF_SIZE });
  const rowRadians = Math.atan2(right.y - left.y, right.x - left.x);
  return rotateLocation(location, -Math.round(rowRadians / (Math.PI / 2)));
}
