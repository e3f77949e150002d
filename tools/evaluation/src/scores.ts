import {
  getWordPlacements,
  parseCells,
  parseGrid,
  scorePlay,
  type Direction,
} from '@word-finder/engine/board';
import { getRuleSet, type LanguageCode } from '@word-finder/engine/rules';
import { compareOutputs } from './comparison';
import { readJsonLines, type DatasetOptions, type Evaluation } from './dataset';

interface RecordedMove {
  rows: string[];
  word: string;
  row: number;
  col: number;
  direction: Direction;
  language: LanguageCode;
  score: number;
}

function scoreRecordedMove(move: RecordedMove): number | null {
  const grid = parseGrid(move.rows);
  const placements = getWordPlacements(grid, { ...move, cells: parseCells(move.word) });
  const play = placements && scorePlay(grid, placements, getRuleSet('classic', move.language));
  return play?.score ?? null;
}

export function evaluateScores({ path }: DatasetOptions): Evaluation {
  const moves = readJsonLines<RecordedMove>(path);
  return compareOutputs(
    moves.map((move) => ({ score: scoreRecordedMove(move) })),
    moves.map(({ score }) => ({ score })),
  );
}
