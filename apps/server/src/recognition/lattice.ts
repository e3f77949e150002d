import {
  chainHomographies,
  createTranslation,
  fitHomography,
  getDistance,
  invertHomography,
  projectPoint,
  type Homography,
  type Point,
  type PointPair,
} from './geometry';
import type { Peak } from './heatmap';

const SEED_COUNT = 12;
/** The distances from the seed, in cells, within which peaks are matched before each refit. */
const GROWTH_RADII = [1, 2, 3, 5, 8, 14];
const MIN_MATCH_COUNT = 7;
const SUFFICIENT_MATCH_RATE = 0.9;
const GROWTH_TOLERANCE_CELLS = 0.3;
const MIN_AXIS_ANGLE_SINE = 0.6;

/** A cell's centre in lattice coordinates, and the peak that was detected for it. */
export interface LatticeMatch extends PointPair {
  target: Peak;
}

/** Returns each cell's nearest peak within `toleranceCells`. Cell centres lie at integers plus 0.5. */
export function matchPeaks(
  peaks: readonly Peak[],
  latticeToImage: Homography,
  toleranceCells: number,
): LatticeMatch[] {
  const imageToLattice = invertHomography(latticeToImage);
  const matchesByCell = new Map<string, LatticeMatch & { distance: number }>();
  for (const target of peaks) {
    const point = projectPoint(imageToLattice, target);
    const source = { x: Math.floor(point.x) + 0.5, y: Math.floor(point.y) + 0.5 };
    const distance = getDistance(point, source);
    const key = `${source.x},${source.y}`;
    if (distance < (matchesByCell.get(key)?.distance ?? toleranceCells)) {
      matchesByCell.set(key, { source, target, distance });
    }
  }
  return [...matchesByCell.values()];
}

/** Returns the unmirrored affine lattice that `seed`, as cell (0, 0), spans with its nearest peaks. */
function createSeedLattice(peaks: readonly Peak[], seed: Peak): Homography | null {
  const [xAxis, ...otherOffsets] = peaks
    .filter((peak) => peak !== seed)
    .map((peak) => ({ x: peak.x - seed.x, y: peak.y - seed.y, length: getDistance(peak, seed) }))
    .sort((first, second) => first.length - second.length);
  const getCrossProduct = ({ x, y }: Point): number => xAxis.x * y - xAxis.y * x;
  const yAxis = otherOffsets.find(
    (offset) =>
      Math.abs(getCrossProduct(offset)) > MIN_AXIS_ANGLE_SINE * xAxis.length * offset.length,
  );
  if (!yAxis) {
    return null;
  }
  const sign = Math.sign(getCrossProduct(yAxis));
  const axesToImage = [xAxis.x, sign * yAxis.x, seed.x, xAxis.y, sign * yAxis.y, seed.y, 0, 0, 1];
  return chainHomographies(createTranslation(-0.5, -0.5), axesToImage);
}

function growLattice(peaks: readonly Peak[], seed: Peak): LatticeMatch[] {
  let latticeToImage = createSeedLattice(peaks, seed);
  if (!latticeToImage) {
    return [];
  }
  let matches: LatticeMatch[] = [];
  for (const radius of GROWTH_RADII) {
    matches = matchPeaks(peaks, latticeToImage, GROWTH_TOLERANCE_CELLS).filter(
      ({ source }) => Math.max(Math.abs(source.x - 0.5), Math.abs(source.y - 0.5)) <= radius,
    );
    if (matches.length < MIN_MATCH_COUNT) {
      return [];
    }
    latticeToImage = fitHomography(matches);
  }
  return matches;
}

/**
 * Returns the transform to the image from the unit lattice that passes through the most `peaks`.
 *
 * The lattice has no bounds, and one of its axes may be a diagonal of the board's grid.
 */
export function findLattice(peaks: readonly Peak[]): Homography | null {
  const seedInterval = Math.ceil(peaks.length / (2 * SEED_COUNT));
  const seeds = peaks
    .toSorted((first, second) => second.score - first.score)
    .filter((_, index) => index % seedInterval === 0)
    .slice(0, SEED_COUNT);
  let bestMatches: LatticeMatch[] = [];
  for (const seed of seeds) {
    const matches = growLattice(peaks, seed);
    if (matches.length > bestMatches.length) {
      bestMatches = matches;
    }
    if (bestMatches.length >= SUFFICIENT_MATCH_RATE * peaks.length) {
      break;
    }
  }
  return bestMatches.length > 0 ? fitHomography(bestMatches) : null;
}
