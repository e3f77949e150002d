import { CELL_CENTERS } from './boardGrid';
import { rotateLocation, type BoardLocation } from './boardLocation';
import { getLetterProbability } from './cellClasses';
import { cropCell } from './cellCrop';
import { getDistance, type Homography, type Point } from './geometry';
import type { ImagePyramid } from './imageWarp';
import type { LetterReader } from './letterReading';
import { runClassifier, type CellPrediction } from './models';
import { applySoftmax, averageVectors, findMaxIndex } from './probability';

const MAX_RECHECK_CONFIDENCE = 0.995;
const MAX_RECHECK_COUNT = 30;
const PARALLAX_RADIUS_CELLS = 3;
/** A letter that was detected this far from its expected centre is rechecked at any confidence. */
const MAX_CENTER_DEVIATION_CELLS = 0.17;
/** The crops of a recheck: `blend` runs from the detected centre, 0, to the expected centre, 1. */
const RECHECK_CROPS = [
  { blend: 0, x: 0.03, y: 0.03, size: 1.06 },
  { blend: 0.4, x: -0.04, y: 0.03, size: 0.94 },
  { blend: 0.7, x: 0.03, y: -0.04, size: 0.94 },
  { blend: 1, x: -0.02, y: -0.02, size: 1.03 },
];
const SUFFICIENT_UPRIGHT_PROBABILITY = 0.8;
/** High, because turned tiles are rare and N, Z, M and W resemble each other when turned. */
const MIN_TURNED_TILE_ODDS_RATIO = 30;

export interface ClassifiedBoard extends BoardLocation {
  predictions: CellPrediction[];
}

async function predictCells(
  pyramid: ImagePyramid,
  location: BoardLocation,
): Promise<ClassifiedBoard> {
  const crops = location.cellCenters.map((center) =>
    cropCell(pyramid, location.boardToImage, { ...center, size: 1 }),
  );
  return { ...location, predictions: await runClassifier(crops) };
}

/** Returns the rotation of most text on the board in quarter turns, or 0 if there is no text. */
function findTextRotation(predictions: readonly CellPrediction[]): number {
  // A physical board's print may face another player, so only a screenshot's labels count.
  const weights = predictions.map(
    ({ kindLogits, premiumProbabilities: [plain], screenshotProbability }) => {
      const hasText =
        Math.max(getLetterProbability(kindLogits), screenshotProbability * (1 - plain)) > 0.8;
      return Number(hasText);
    },
  );
  const votes = predictions.map(({ rotationProbabilities }) =>
    rotationProbabilities.map((probability) => Math.log(probability + 0.001)),
  );
  return weights.includes(1) ? findMaxIndex(averageVectors(votes, weights)) : 0;
}

function getConfidence(
  { kindLogits, letterLogits, rotationProbabilities }: CellPrediction,
  readLetter: LetterReader,
): number {
  const kindConfidence = Math.max(...applySoftmax(kindLogits));
  if (getLetterProbability(kindLogits) < 0.5) {
    return kindConfidence;
  }
  return Math.min(
    kindConfidence,
    readLetter(letterLogits).confidence,
    2 * rotationProbabilities[0],
  );
}

/** Returns where a tile on the cell at `index` would appear, given the parallax of nearby tiles. */
function getExpectedTileCenter(
  board: BoardLocation,
  letterProbabilities: readonly number[],
  index: number,
): Point {
  const center = CELL_CENTERS[index];
  const [xOffset, yOffset] = averageVectors(
    board.cellCenters.map(({ x, y }, otherIndex) => [
      x - CELL_CENTERS[otherIndex].x,
      y - CELL_CENTERS[otherIndex].y,
    ]),
    CELL_CENTERS.map(
      (other, otherIndex) =>
        letterProbabilities[otherIndex] /
        (PARALLAX_RADIUS_CELLS ** 2 + getDistance(center, other) ** 2),
    ),
  );
  return { x: center.x + xOffset, y: center.y + yOffset };
}

function getUprightOdds({ rotationProbabilities: [upright] }: CellPrediction): number {
  return upright / (1 - upright);
}

/** Averages the predictions for several crops of a cell, turned upright if its tile is not. */
async function recheckCell(
  pyramid: ImagePyramid,
  boardToImage: Homography,
  detected: Point,
  expected: Point,
): Promise<CellPrediction> {
  const regions = RECHECK_CROPS.map(({ blend, x, y, size }) => ({
    x: detected.x + blend * (expected.x - detected.x) + x,
    y: detected.y + blend * (expected.y - detected.y) + y,
    size,
  }));
  const predictAverage = async (quarterTurns: number): Promise<CellPrediction> => {
    const predictions = await runClassifier(
      regions.map((region) => cropCell(pyramid, boardToImage, region, quarterTurns)),
    );
    return {
      ...predictions[0],
      kindLogits: averageVectors(predictions.map((crop) => crop.kindLogits)),
      letterLogits: averageVectors(predictions.map((crop) => crop.letterLogits)),
      rotationProbabilities: averageVectors(predictions.map((crop) => crop.rotationProbabilities)),
    };
  };
  const prediction = await predictAverage(0);
  const [uprightProbability, ...turnedProbabilities] = prediction.rotationProbabilities;
  if (uprightProbability > SUFFICIENT_UPRIGHT_PROBABILITY) {
    return prediction;
  }
  const turnedPrediction = await predictAverage(1 + findMaxIndex(turnedProbabilities));
  const oddsRatio = getUprightOdds(turnedPrediction) / getUprightOdds(prediction);
  return oddsRatio > MIN_TURNED_TILE_ODDS_RATIO ? turnedPrediction : prediction;
}

/** Turns `location` so that the board's text is upright, and classifies its cells. */
export async function classifyCells(
  pyramid: ImagePyramid,
  location: BoardLocation,
  readLetter: LetterReader,
): Promise<ClassifiedBoard> {
  let board = await predictCells(pyramid, location);
  const quarterTurns = findTextRotation(board.predictions);
  if (quarterTurns !== 0) {
    board = await predictCells(pyramid, rotateLocation(location, quarterTurns));
  }

  const letterProbabilities = board.predictions.map(({ kindLogits }) =>
    getLetterProbability(kindLogits),
  );
  const doubtfulCells = board.predictions
    .map((prediction, index) => ({
      index,
      confidence: getConfidence(prediction, readLetter),
      detected: board.cellCenters[index],
      expected: getExpectedTileCenter(board, letterProbabilities, index),
    }))
    .filter(
      ({ index, confidence, detected, expected }) =>
        confidence < MAX_RECHECK_CONFIDENCE ||
        letterProbabilities[index] * getDistance(detected, expected) > MAX_CENTER_DEVIATION_CELLS,
    )
    .sort((first, second) => first.confidence - second.confidence)
    .slice(0, MAX_RECHECK_COUNT);
  for (const { index, detected, expected } of doubtfulCells) {
    board.predictions[index] = await recheckCell(pyramid, board.boardToImage, detected, expected);
  }
  return board;
}
