import { BOARD_SIZE } from '@word-finder/engine/rules';

import type { ClassifiedBoard } from './classifyCells';
import { getCorners, getDistance, projectPoint, type Homography } from './geometry';
import { getMean } from './probability';

const MAX_ALIGNED_EDGE_SLOPE = 0.015;

function isAxisAligned(boardToImage: Homography): boolean {
  const corners = getCorners(BOARD_SIZE, BOARD_SIZE).map((corner) =>
    projectPoint(boardToImage, corner),
  );
  return corners.every((start, index) => {
    const end = corners[(index + 1) % corners.length];
    const deviation = Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
    return deviation < MAX_ALIGNED_EDGE_SLOPE * getDistance(start, end);
  });
}

/** Returns whether `board` has the look of a game app and no perspective. */
export function detectScreenshot({ boardToImage, predictions }: ClassifiedBoard): boolean {
  const probability = getMean(predictions.map((cell) => cell.screenshotProbability));
  return probability > 0.5 && isAxisAligned(boardToImage);
}
