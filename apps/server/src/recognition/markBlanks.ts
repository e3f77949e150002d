import { CELL_CENTERS } from './boardGrid';
import { VALUE_CLASSES } from './cellClasses';
import { cropCell, TILE_FACE_SIZE } from './cellCrop';
import type { Homography } from './geometry';
import type { ImagePyramid } from './imageWarp';
import type { Reading } from './letterReading';
import { runValueModel } from './models';
import { averageVectors, getMean } from './probability';

const ZERO_VALUE_INDEX = VALUE_CLASSES.indexOf(0);
const NO_VALUE_INDEX = VALUE_CLASSES.indexOf(null);
/** Blanks are rarer in a real game than in the training set. */
const PRIOR_ODDS_RATIO = 0.5;
const CROP_SCALES = [0.96, 1.03];

/**
 * Returns the probability that each tile of one board is a blank.
 *
 * `tiles` holds probabilities of `VALUE_CLASSES`. A missing value marks a blank only in a game
 * that shows the values of its other tiles.
 */
export function getBlankProbabilities(tiles: readonly (readonly number[])[]): number[] {
  const showsValues = getMean(tiles.map((tile) => tile[NO_VALUE_INDEX])) < 0.5;
  return tiles.map((tile) => {
    const probability = tile[ZERO_VALUE_INDEX] + (showsValues ? tile[NO_VALUE_INDEX] : 0);
    const weight = PRIOR_ODDS_RATIO * probability;
    return weight / (weight + 1 - probability);
  });
}

/** Returns a screenshot's `cells` with the letters of blanks in lowercase. */
export async function markBlanks(
  pyramid: ImagePyramid,
  boardToImage: Homography,
  cells: readonly Reading[],
): Promise<Reading[]> {
  const markedCells = [...cells];
  const tileIndexes = [...cells.keys()].filter((index) => cells[index].value !== '');
  const tiles: number[][] = [];
  for (const index of tileIndexes) {
    const crops = CROP_SCALES.map((scale) =>
      cropCell(pyramid, boardToImage, { ...CELL_CENTERS[index], size: scale * TILE_FACE_SIZE }),
    );
    tiles.push(averageVectors(await runValueModel(crops)));
  }
  const blankProbabilities = getBlankProbabilities(tiles);
  for (const [tileIndex, cellIndex] of tileIndexes.entries()) {
    const { value, confidence } = cells[cellIndex];
    const probability = blankProbabilities[tileIndex];
    markedCells[cellIndex] = {
      value: probability > 0.5 ? value.toLowerCase() : value,
      confidence: confidence * Math.max(probability, 1 - probability),
    };
  }
  return markedCells;
}
