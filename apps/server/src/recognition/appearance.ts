import { CHANNEL_COUNT } from './imageWarp';
import type { CellPrediction } from './models';

/** Returns the relative difference between two cells' colors: 0.1 is about 10% in one channel. */
export function getColorDistance(first: CellPrediction, second: CellPrediction): number {
  let squaredDistance = 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    squaredDistance += (first.appearance[channel] - second.appearance[channel]) ** 2;
  }
  return Math.sqrt(squaredDistance);
}
