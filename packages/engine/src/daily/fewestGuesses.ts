import { lookupWord } from '../lexicon/lexicon';
import { listPuzzleWords } from './candidates';
import { createAnswerClues, createHardModeClues, satisfiesClues, type Clue } from './clues';
import { searchGuesses, type RatedGuess, type SearchLimits } from './guessSearch';
import { DAILY_MODELS } from './model';
import type { WeightedWord } from './prior';
import { isCompleteRow, SUGGESTION_COUNT, type DailyPuzzle, type Suggestion } from './puzzle';
import { flatMapChunks, runInTimeSlices, type Pausable } from './scheduling';

const SEARCH_LIMITS: SearchLimits = { sampleSize: 300, probeCount: 150, resultCount: 10 };
const WORD_CHUNK_SIZE = 2000;
const MIN_STRENGTH = 0.1;

function filterWords(
  words: readonly WeightedWord[],
  clues: readonly Clue[],
): Pausable<WeightedWord[]> {
  return flatMapChunks(words, WORD_CHUNK_SIZE, (chunk) =>
    chunk.filter(({ word }) => satisfiesClues(word, clues)),
  );
}

function findOpenings({ lexicon }: DailyPuzzle, isHardMode: boolean): RatedGuess[] {
  const { openings, hardModeOpenings } = DAILY_MODELS[lexicon.language];
  return (isHardMode ? hardModeOpenings : openings).filter(
    ({ word }) => lookupWord(lexicon, word)?.isOffensive === false,
  );
}

function* rateGuesses(puzzle: DailyPuzzle, isHardMode: boolean): Pausable<RatedGuess[]> {
  const rowIndex = puzzle.rows.filter(isCompleteRow).length;
  const openings = rowIndex === 0 ? findOpenings(puzzle, isHardMode) : [];
  if (openings.length >= SUGGESTION_COUNT) {
    return openings;
  }

  const words = listPuzzleWords(puzzle);
  const candidates = yield* filterWords(words, createAnswerClues(puzzle.rows));
  if (candidates.length === 0) {
    return [];
  }
  const allowedGuesses = isHardMode
    ? yield* filterWords(words, createHardModeClues(puzzle.rows))
    : words;
  return yield* searchGuesses({ candidates, allowedGuesses, rowIndex, isHardMode }, SEARCH_LIMITS);
}

/**
 * Returns the guesses that are expected to solve `puzzle` in the fewest rows, best first. Each
 * `next()` runs for one time slice; the result does not depend on where the slices end.
 */
export function* rankGuessesByEntropy(
  puzzle: DailyPuzzle,
  { isHardMode = false }: { isHardMode?: boolean } = {},
): Pausable<Suggestion[]> {
  const guesses = yield* runInTimeSlices(rateGuesses(puzzle, isHardMode));
  const clues = createAnswerClues(puzzle.rows);
  return guesses.slice(0, SUGGESTION_COUNT).map(({ word, cost }) => ({
    word,
    isCandidate: satisfiesClues(word, clues),
    strength: Math.max(MIN_STRENGTH, 1 - (cost - guesses[0].cost)),
  }));
}
