import type { Lexicon } from '../lexicon/lexicon';
import { combineCriteria, compileFilters } from './criteria';
import { capWords, findMatches, type CappedList, type SearchOptions } from './findMatches';
import { getLengthsFrom } from './lengthMask';
import { getSearchIndex } from './searchIndex';

export const HONEYCOMB_LETTER_COUNT = 7;
export const MIN_HONEYCOMB_LENGTH = 4;
const PANGRAM_BONUS = 7;

export interface HoneycombQuery {
  /** `HONEYCOMB_LETTER_COUNT` distinct letters, including `centerLetter`. */
  letters: readonly string[];
  centerLetter: string;
}

export interface HoneycombWord {
  word: string;
  points: number;
  tier: number;
  /** Whether the word uses every letter. */
  isPangram: boolean;
  /** Whether the word uses every letter exactly once. */
  isPerfectPangram: boolean;
}

export interface HoneycombResult extends CappedList<HoneycombWord> {
  /** Includes the words beyond the cap, and excludes hidden words. */
  totals: { wordCount: number; points: number; pangramCount: number };
}

/** Returns the words of `letters` that contain `centerLetter`, the most common first. */
export function findHoneycombWords(
  lexicon: Lexicon,
  query: HoneycombQuery,
  options: SearchOptions = {},
): HoneycombResult {
  return summarizeWords(listHoneycombWords(lexicon, query, options), options);
}

/** Returns the words of `findHoneycombWords`: perfect pangrams, other pangrams, then the rest. */
export function findPangramWords(
  lexicon: Lexicon,
  query: HoneycombQuery,
  options: SearchOptions = {},
): HoneycombResult {
  const words = listHoneycombWords(lexicon, query, options);
  const perfectPangrams = words.filter((entry) => entry.isPerfectPangram);
  const otherPangrams = words.filter((entry) => entry.isPangram && !entry.isPerfectPangram);
  const otherWords = words.filter((entry) => !entry.isPangram);
  return summarizeWords(perfectPangrams.concat(otherPangrams, otherWords), options);
}

function listHoneycombWords(
  lexicon: Lexicon,
  { letters, centerLetter }: HoneycombQuery,
  { includesOffensive }: SearchOptions,
): HoneycombWord[] {
  const letterCriteria = compileFilters(
    [
      { type: 'onlyLetters', letters: letters.join('') },
      { type: 'contains', letters: centerLetter },
    ],
    lexicon.language,
  );
  const criteria = combineCriteria([
    letterCriteria,
    { lengths: getLengthsFrom(MIN_HONEYCOMB_LENGTH) },
  ]);
  const matches = findMatches(
    lexicon,
    getSearchIndex(lexicon),
    { criteria, order: 'commonness', joinsDigraphs: false },
    { includesOffensive, limit: Infinity },
  );

  return matches.words.map(({ word, tier }) => {
    const isPangram =
      word.length >= letters.length && letters.every((letter) => word.includes(letter));
    const lengthPoints = word.length === MIN_HONEYCOMB_LENGTH ? 1 : word.length;
    return {
      word,
      points: lengthPoints + (isPangram ? PANGRAM_BONUS : 0),
      tier,
      isPangram,
      isPerfectPangram: isPangram && word.length === letters.length,
    };
  });
}

function summarizeWords(words: HoneycombWord[], { limit }: SearchOptions): HoneycombResult {
  return {
    ...capWords(words, limit),
    totals: {
      wordCount: words.length,
      points: words.reduce((sum, { points }) => sum + points, 0),
      pangramCount: words.filter((entry) => entry.isPangram).length,
    },
  };
}
