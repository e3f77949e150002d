import type { Point } from './geometry';
import { containsPoint, type Size } from './imageWarp';
import { findMaxIndex, getSum } from './probability';

const NEIGHBORHOOD = [-1, 0, 1].flatMap((y) => [-1, 0, 1].map((x) => ({ x, y })));
const NEIGHBORHOOD_CENTER_INDEX = 4;

export interface Heatmap extends Size {
  /** In row-major order. */
  values: Float32Array;
}

export interface Peak extends Point {
  score: number;
}

/** Returns the value of the pixel that contains `point`, or 0 outside `heatmap`. */
export function sampleHeatmap(heatmap: Heatmap, point: Point): number {
  return containsPoint(heatmap, point)
    ? heatmap.values[Math.floor(point.y) * heatmap.width + Math.floor(point.x)]
    : 0;
}

/** Returns the local maxima of at least `minScore`, each at the centroid of its 3×3 pixels. */
export function findPeaks(heatmap: Heatmap, minScore: number): Peak[] {
  const peaks: Peak[] = [];
  heatmap.values.forEach((score, index) => {
    if (score < minScore) {
      return;
    }
    const x = (index % heatmap.width) + 0.5;
    const y = Math.floor(index / heatmap.width) + 0.5;
    const values = NEIGHBORHOOD.map((offset) =>
      sampleHeatmap(heatmap, { x: x + offset.x, y: y + offset.y }),
    );
    if (findMaxIndex(values) === NEIGHBORHOOD_CENTER_INDEX) {
      const getCentroidOffset = (axis: keyof Point): number =>
        getSum(values.map((value, offsetIndex) => value * NEIGHBORHOOD[offsetIndex][axis])) /
        getSum(values);
      peaks.push({ x: x + getCentroidOffset('x'), y: y + getCentroidOffset('y'), score });
    }
  });
  return peaks;
}
