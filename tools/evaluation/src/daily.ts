import {
  getFeedback,
  isSolved,
  MAX_ROW_COUNT,
  rankGuessesByEntropy,
  type GuessRow,
} from '@word-finder/engine/daily';
import { runSteps, type Lexicon } from '@word-finder/engine/lexicon';
import { foldText } from '@word-finder/engine/rules';
import { readLines, type DatasetOptions, type Evaluation } from './dataset';
import { readBundledDictionary, readWordList } from './lexicons';

const DEFAULT_DICTIONARY_ID = 'en-tournament';

/** Also what an unsolved game counts as. */
const MAX_GUESS_COUNT = 10;

/** Returns `undefined` when no word matches `rows`. */
type Strategy = (rows: readonly GuessRow[]) => string | undefined;

/** Plays the first "Fewest guesses" suggestion. Games share their first rows, so it caches by rows. */
function createStrategy(lexicon: Lexicon): Strategy {
  const guessesByRows = new Map<string, string | undefined>();
  return (rows) => {
    const key = JSON.stringify(rows);
    if (!guessesByRows.has(key)) {
      guessesByRows.set(key, runSteps(rankGuessesByEntropy({ lexicon, rows })).at(0)?.word);
    }
    return guessesByRows.get(key);
  };
}

function playGame(answer: string, chooseGuess: Strategy): GuessRow[] {
  const rows: GuessRow[] = [];
  while (!isSolved(rows) && rows.length < MAX_GUESS_COUNT) {
    const letters = chooseGuess(rows);
    if (letters === undefined) {
      break;
    }
    rows.push({ letters, colours: getFeedback(letters, answer) });
  }
  return rows;
}

export function evaluateDaily({ path, wordsPath }: DatasetOptions): Evaluation {
  const lexicon =
    wordsPath === undefined
      ? readBundledDictionary(DEFAULT_DICTIONARY_ID)
      : readWordList(wordsPath, 'en');
  const strategy = createStrategy(lexicon);
  const games = readLines(path).map((answer) => playGame(foldText(answer, 'en'), strategy));
  const guessCounts = games.map((rows) => (isSolved(rows) ? rows.length : MAX_GUESS_COUNT));

  return {
    outputs: games.map((rows) => ({ guesses: rows.map(({ letters }) => letters) })),
    summary: {
      Games: games.length,
      'Mean guesses': (guessCounts.reduce((sum, count) => sum + count, 0) / games.length).toFixed(
        3,
      ),
      'Over six': guessCounts.filter((count) => count > MAX_ROW_COUNT).length,
      Unsolved: games.filter((rows) => !isSolved(rows)).length,
    },
  };
}
