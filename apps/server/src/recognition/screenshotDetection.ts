import { BOARD_SIZE } from '@word-finder/engine/rules';

import type { ClassifiedBoard } from './classifyCells';
import { getCorners, getDistance, projectPoint, type Homography } from './geometry';
import { getMean } from './probability';

const MAX_ALIGNED_EDGE_SLOPE = 0.015;
const MIN_ALIGNED_PROBABILITY = 0.5;
/** A grid in perspective is rarely a photo of a screen, so it takes more evidence. */
const MIN_UNALIGNED_PROBABILITY = 0.9;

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

/** Returns whether `board` was drawn by a game app. */
export function detectScreenshot({ boardToImage, predictions }: ClassifiedBoard): boolean {
  const probability = getMean(predictions.map((cell) => cell.screenshotProbability));
  return (
    probability >
    (isAxisAligned(boardToImage) ? MIN_ALIGNED_PROBABILITY : MIN_UNALIGNED_PROBABILITY)
  );
}
