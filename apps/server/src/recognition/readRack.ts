import { BLANK, BOARD_SIZE, RACK_SIZE } from '@word-finder/engine/rules';

import { getColorDistance } from './appearance';
import { getKindProbabilities, getLetterProbability } from './cellClasses';
import { cropCell, type CellRegion } from './cellCrop';
import { getDistance, projectPoint, type Homography } from './geometry';
import { findPeaks, sampleHeatmap, type Peak } from './heatmap';
import type { ImagePyramid } from './imageWarp';
import type { LetterReader } from './letterReading';
import { inspectView } from './locatorView';
import { runClassifier } from './models';
import { findMaxIndex, getMean, getSum } from './probability';

/** The part of the screen that is searched, in board coordinates. */
const SEARCH_AREA = { x: -1.5, y: BOARD_SIZE - 3, width: BOARD_SIZE + 3, height: 14 };
const SEARCH_PIXELS_PER_CELL = 14;
const MIN_PEAK_SCORE = 0.3;
/** Fractions of a tile's size. */
const MAX_ROW_DEVIATION = 0.25;
const MIN_TILE_SPACING = 0.6;
const MAX_EMPTY_PROBABILITY = 0.95;
const MAX_COLOR_DISTANCE = 0.25;

type RackTile = CellRegion & Peak;
type RackSlot = CellRegion & { isDetected: boolean };

/** Returns the row of `candidates` with the highest total score, from left to right. */
function selectRow(candidates: readonly RackTile[]): RackTile[] {
  const distinctTiles = candidates
    .filter(
      (tile) =>
        !candidates.some(
          (other) =>
            other.score > tile.score && getDistance(other, tile) < MIN_TILE_SPACING * other.size,
        ),
    )
    .sort((first, second) => second.score - first.score);
  const rows = distinctTiles.map(({ y, size }) =>
    distinctTiles
      .filter((tile) => Math.abs(tile.y - y) < MAX_ROW_DEVIATION * size)
      .slice(0, RACK_SIZE),
  );
  const rowScores = rows.map((row) => getSum(row.map(({ score }) => score ** 2)));
  return rows[findMaxIndex(rowScores)].sort((first, second) => first.x - second.x);
}

async function detectTiles(pyramid: ImagePyramid, boardToImage: Homography): Promise<RackTile[]> {
  const { rackTileCenters, rackTileSizes, heatmapToPlane } = await inspectView(pyramid, {
    ...SEARCH_AREA,
    planeToImage: boardToImage,
    pixelsPerUnit: SEARCH_PIXELS_PER_CELL,
  });
  const candidates = findPeaks(rackTileCenters, MIN_PEAK_SCORE)
    .map((peak) => ({
      ...projectPoint(heatmapToPlane, peak),
      score: peak.score,
      size: sampleHeatmap(rackTileSizes, peak) / SEARCH_PIXELS_PER_CELL,
    }))
    .filter(({ y }) => y > BOARD_SIZE);
  return candidates.length > 0 ? selectRow(candidates) : [];
}

/** Returns every evenly spaced slot that can belong to one rack with `tiles`, from left to right. */
function listSlots(tiles: readonly RackTile[]): RackSlot[] {
  const meanSize = getMean(tiles.map((tile) => tile.size));
  const tileIndexes = [0];
  for (let index = 1; index < tiles.length; index++) {
    tileIndexes.push(
      tileIndexes[index - 1] + Math.round((tiles[index].x - tiles[index - 1].x) / meanSize),
    );
  }
  const lastIndex = tileIndexes[tiles.length - 1];
  const size = lastIndex > 0 ? (tiles[tiles.length - 1].x - tiles[0].x) / lastIndex : meanSize;
  const firstX = getMean(tiles.map(({ x }, index) => x - tileIndexes[index] * size));
  const y = getMean(tiles.map((tile) => tile.y));
  const spareCount = Math.max(0, RACK_SIZE - 1 - lastIndex);
  return Array.from({ length: lastIndex + 1 + 2 * spareCount }, (_, index) => ({
    x: firstX + (index - spareCount) * size,
    y,
    size,
    isDetected: tileIndexes.includes(index - spareCount),
  }));
}

/** Returns the tiles of the rack below a screenshot's board, or `null` if there are none. */
export async function readRack(
  pyramid: ImagePyramid,
  boardToImage: Homography,
  readLetter: LetterReader,
): Promise<string[] | null> {
  const tiles = await detectTiles(pyramid, boardToImage);
  if (tiles.length === 0) {
    return null;
  }
  const slots = listSlots(tiles);
  const predictions = await runClassifier(
    slots.map((slot) => cropCell(pyramid, boardToImage, slot)),
  );
  const detectedTiles = predictions.filter((_, index) => slots[index].isDetected);
  const letterTiles = detectedTiles.filter(
    ({ kindLogits }) => getLetterProbability(kindLogits) > 0.5,
  );
  const referenceTiles = letterTiles.length > 0 ? letterTiles : detectedTiles;
  // The locator confuses blanks with empty slots. Only a blank has the color of the other tiles.
  const rack = predictions
    .filter(({ kindLogits }) => getKindProbabilities(kindLogits).empty < MAX_EMPTY_PROBABILITY)
    .filter((slot) =>
      referenceTiles.some((tile) => getColorDistance(slot, tile) < MAX_COLOR_DISTANCE),
    )
    .map(({ kindLogits, letterLogits }) =>
      getLetterProbability(kindLogits) > 0.5 ? readLetter(letterLogits).value : BLANK,
    );
  return rack.length > 0 ? rack.slice(0, RACK_SIZE) : null;
}
