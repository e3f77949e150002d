import { getKindProbabilities } from './cellClasses';
import type { ClassifiedBoard } from './classifyCells';
import { projectPoint } from './geometry';
import { containsPoint, type Size } from './imageWarp';
import type { LetterReader, Reading } from './letterReading';
import { runContextModel } from './models';

/** Returns each cell's value in the format of `RecognizedBoard.grid`, in row-major order. */
export async function readCells(
  board: ClassifiedBoard,
  imageSize: Size,
  isScreenshot: boolean,
  readLetter: LetterReader,
): Promise<Reading[]> {
  const kindLogits = await runContextModel(board.predictions);
  return board.predictions.map(({ letterLogits }, index) => {
    if (!containsPoint(imageSize, projectPoint(board.boardToImage, board.cellCenters[index]))) {
      return { value: '', confidence: 0 };
    }
    const { empty, letter, blank, assignedBlank } = getKindProbabilities(kindLogits[index]);
    if (letter + assignedBlank < Math.max(empty, blank)) {
      return blank > empty ? { value: '?', confidence: blank } : { value: '', confidence: empty };
    }
    const { value, confidence } = readLetter(letterLogits);
    if (!isScreenshot) {
      return { value, confidence: confidence * (letter + assignedBlank) };
    }
    return assignedBlank > letter
      ? { value: value.toLowerCase(), confidence: confidence * assignedBlank }
      : { value, confidence: confidence * letter };
  });
}
