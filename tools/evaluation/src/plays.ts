import { countPlays, findTopPlays, parseCells, parseGrid } from '@word-finder/engine/board';
import { getRuleSet } from '@word-finder/engine/rules';
import { compareOutputs } from './comparison';
import { readJsonLines, type DatasetOptions, type Evaluation } from './dataset';
import { readBundledDictionary, readWordList } from './lexicons';

interface SolvedPosition {
  rows: string[];
  rack: string;
  playCount: number;
  topScores: number[];
}

export function evaluatePlays({ path, wordsPath }: DatasetOptions): Evaluation {
  const lexicon =
    wordsPath === undefined
      ? readBundledDictionary('en-tournament')
      : readWordList(wordsPath, 'en');
  const ruleSet = getRuleSet('classic', 'en');
  const solvedPositions = readJsonLines<SolvedPosition>(path);

  const outputs = solvedPositions.map(({ rows, rack }) => {
    const position = { grid: parseGrid(rows), rack: parseCells(rack), ruleSet, lexicon };
    return {
      playCount: countPlays(position),
      topScores: findTopPlays(position).map(({ score }) => score),
    };
  });
  return compareOutputs(
    outputs,
    solvedPositions.map(({ playCount, topScores }) => ({ playCount, topScores })),
  );
}
