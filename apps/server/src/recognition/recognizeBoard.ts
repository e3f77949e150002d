import { UNCERTAIN_CELL_THRESHOLD } from '@word-finder/contract';
import { BOARD_SIZE, type LanguageCode } from '@word-finder/engine/rules';

import { splitIntoRows } from './boardGrid';
import { classifyCells } from './classifyCells';
import {
  chainHomographies,
  createScaling,
  getCorners,
  projectPoint,
  type Homography,
} from './geometry';
import { decodeImage } from './imageDecoding';
import { validateImage } from './imageValidation';
import { createPyramid, type RgbImage, type Size } from './imageWarp';
import { createLetterReader, type Reading } from './letterReading';
import { locateBoard } from './locateBoard';
import { markBlanks } from './markBlanks';
import { getMean } from './probability';
import { readCells } from './readCells';
import { poolSquares, readLayout } from './readLayout';
import { readRack } from './readRack';
import { detectScreenshot } from './screenshotDetection';
import type { RecognitionResult, RecognizedBoard } from './recognitionResult';

const MIN_BOARD_CONFIDENCE = 0.78;
const MAX_UNCERTAIN_CELL_COUNT = 12;

function isUncertain({ confidence }: Reading): boolean {
  return confidence < UNCERTAIN_CELL_THRESHOLD;
}

function getBoardConfidence(cells: readonly Reading[]): number {
  const relevantCells = cells.filter((cell) => cell.value !== '' || isUncertain(cell));
  return getMean((relevantCells.length > 0 ? relevantCells : cells).map((cell) => cell.confidence));
}

function isTooBlurred(cells: readonly Reading[]): boolean {
  return (
    getBoardConfidence(cells) < MIN_BOARD_CONFIDENCE &&
    cells.filter(isUncertain).length > MAX_UNCERTAIN_CELL_COUNT
  );
}

function getRelativeCorners(
  boardToImage: Homography,
  { width, height }: Size,
): RecognizedBoard['corners'] {
  const boardToFractions = chainHomographies(boardToImage, createScaling(1 / width, 1 / height));
  const [topLeft, topRight, bottomRight, bottomLeft] = getCorners(BOARD_SIZE, BOARD_SIZE).map(
    (corner) => projectPoint(boardToFractions, corner),
  );
  return [topLeft, topRight, bottomRight, bottomLeft];
}

async function recognizeImage(image: RgbImage, language: LanguageCode): Promise<RecognitionResult> {
  const pyramid = createPyramid(image);
  const location = await locateBoard(pyramid);
  if (typeof location === 'string') {
    return { status: 'refused', reason: location };
  }

  const readLetter = createLetterReader(language);
  const board = await classifyCells(pyramid, location, readLetter);
  const readings = await readCells(board, image, readLetter);
  if (isTooBlurred(readings)) {
    return { status: 'refused', reason: 'tooBlurred' };
  }

  const isScreenshot = detectScreenshot(board);
  const cells = isScreenshot ? await markBlanks(pyramid, board.boardToImage, readings) : readings;
  const squares = board.predictions.map((square, index) => (cells[index].value ? null : square));
  return {
    status: 'recognized',
    board: {
      grid: splitIntoRows(cells.map((cell) => cell.value)),
      corners: getRelativeCorners(board.boardToImage, image),
      confidence: getBoardConfidence(cells),
      cellConfidences: splitIntoRows(cells.map((cell) => cell.confidence)),
      rack: isScreenshot ? await readRack(pyramid, board.boardToImage, readLetter) : null,
      layout: isScreenshot ? readLayout(poolSquares(squares)) : null,
    },
  };
}

/**
 * Reads the board in a photo or a screenshot, using only the letters of `language`.
 *
 * An image that cannot be read is refused with a reason. `disableOnnxTelemetry` must have been called.
 */
export async function recognizeBoard(
  imageBytes: Uint8Array,
  language: LanguageCode,
): Promise<RecognitionResult> {
  const reason = await validateImage(imageBytes);
  if (reason) {
    return { status: 'refused', reason };
  }
  const image = await decodeImage(imageBytes).catch(() => null);
  return image ? recognizeImage(image, language) : { status: 'refused', reason: 'corruptImage' };
}
