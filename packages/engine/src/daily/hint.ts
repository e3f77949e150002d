import { foldText } from '../rules/folding';
import type { LanguageCode } from '../rules/languages';
import { findWeightedCandidates } from './candidates';
import { sumWeights } from './prior';
import { isCompleteRow, isSolved, type DailyPuzzle, type GuessRow } from './puzzle';
import { selectHighest } from './selectHighest';

// Hermes has no \p{L}.
const LATIN_WORDS = /[A-Za-z\u00c0-\u024f]+/g;
/** A word that holds this many of the answer's first letters reveals it: DANCING reveals DANCE. */
const STEM_LENGTH = 4;
/** So does a word of this length that starts the answer: FOG reveals FOGGY. */
const MIN_PREFIX_LENGTH = 3;

export interface DailyHint {
  /** The likeliest candidate. */
  word: string;
  letter: string;
  letterIndex: number;
  /** Whether `word` is the only candidate. */
  isCertain: boolean;
}

/** Returns the indexes of the letters of `word` that `rows` reveal least about. */
function findUnrevealedIndexes(word: string, rows: readonly GuessRow[]): number[] {
  const foundLetters = rows.flatMap(({ letters, colours }) =>
    [...letters].filter((_, index) => colours[index] !== 'gray'),
  );
  const allIndexes = [...word].map((_, index) => index);
  const nonGreenIndexes = allIndexes.filter((index) =>
    rows.every(({ colours }) => colours[index] !== 'green'),
  );
  const unfoundIndexes = nonGreenIndexes.filter((index) => !foundLetters.includes(word[index]));
  return [unfoundIndexes, nonGreenIndexes].find((indexes) => indexes.length > 0) ?? allIndexes;
}

/**
 * Returns a hint for the likeliest candidate, or `null` if `puzzle` is solved or has no candidate.
 * Its letter is the unrevealed one that is likeliest to be right should the answer be another word.
 */
export function createHint(puzzle: DailyPuzzle): DailyHint | null {
  const candidates = findWeightedCandidates(puzzle);
  if (candidates.length === 0 || isSolved(puzzle.rows)) {
    return null;
  }
  const [{ word }] = candidates;
  const indexes = findUnrevealedIndexes(word, puzzle.rows.filter(isCompleteRow));
  const [letterIndex] = selectHighest(indexes, 1, (index) =>
    sumWeights(candidates.filter((candidate) => candidate.word[index] === word[index])),
  );
  return { word, letter: word[letterIndex], letterIndex, isCertain: candidates.length === 1 };
}

/** Replaces each word of `gloss` that would reveal `answer` with an ellipsis. */
export function maskAnswer(gloss: string, answer: string, language: LanguageCode): string {
  return gloss.replace(LATIN_WORDS, (word) => {
    const foldedWord = foldText(word, language);
    const isPrefix = foldedWord.length >= MIN_PREFIX_LENGTH && answer.startsWith(foldedWord);
    return isPrefix || foldedWord.includes(answer.slice(0, STEM_LENGTH)) ? '…' : word;
  });
}
