import { getKindProbabilities } from './cellClasses';
import type { ClassifiedBoard } from './classifyCells';
import { projectPoint } from './geometry';
import { containsPoint, type Size } from './imageWarp';
import type { LetterReader, Reading } from './letterReading';
import { runContextModel } from './models';
import { applySigmoid } from './probability';

/** Divides the log-odds of a reading: models trained on renders are overconfident on photos. */
const CONFIDENCE_TEMPERATURE = 2.8;

function readCell(kindLogits: readonly number[], letterReading: Reading): Reading {
  const { empty, letter, blank } = getKindProbabilities(kindLogits);
  if (letter > Math.max(empty, blank)) {
    return { value: letterReading.value, confidence: letter * letterReading.confidence };
  }
  return blank > empty ? { value: '?', confidence: blank } : { value: '', confidence: empty };
}

function calibrateConfidence(probability: number): number {
  return applySigmoid(Math.log(probability / (1 - probability)) / CONFIDENCE_TEMPERATURE);
}

/** Returns each cell's value in the format of `RecognizedBoard.grid`, in row-major order. */
export async function readCells(
  board: ClassifiedBoard,
  imageSize: Size,
  readLetter: LetterReader,
): Promise<Reading[]> {
  const kindLogits = await runContextModel(board.predictions);
  return board.predictions.map(({ letterLogits }, index) => {
    if (!containsPoint(imageSize, projectPoint(board.boardToImage, board.cellCenters[index]))) {
      return { value: '', confidence: 0 };
    }
    const { value, confidence } = readCell(kindLogits[index], readLetter(letterLogits));
    return { value, confidence: calibrateConfidence(confidence) };
  });
}
