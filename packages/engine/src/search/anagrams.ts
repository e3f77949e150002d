import type { Lexicon } from '../lexicon/lexicon';
import type { RuleSet } from '../rules/ruleSets';
import { MIN_WORD_LENGTH, type Tile } from '../rules/tiles';
import { combineCriteria } from './criteria';
import { findMatches, type SearchOptions } from './findMatches';
import { getLengthsFrom, getLengthsUpTo } from './lengthMask';
import { getSearchIndex } from './searchIndex';
import { createSearchResult, type SearchResult } from './wordResult';

export const MIN_SCRAMBLE_LENGTH = 3;

/**
 * Returns the words that `letters` (single letters and blanks) can form, longest first. An exact
 * anagram is as long as `letters`.
 */
export function findAnagrams(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  letters: readonly Tile[],
  { minLength = MIN_WORD_LENGTH, ...options }: SearchOptions & { minLength?: number } = {},
): SearchResult {
  const lengths = getLengthsFrom(minLength) & getLengthsUpTo(letters.length);
  const matches = findMatches(
    lexicon,
    getSearchIndex(lexicon, ruleSet),
    {
      criteria: combineCriteria([{ lengths }]),
      order: 'length',
      joinsDigraphs: false,
      supply: { tiles: letters, bingoBonus: 0 },
    },
    options,
  );
  return createSearchResult(matches);
}

export function findScrambleWords(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  letters: readonly Tile[],
  options?: SearchOptions,
): SearchResult {
  return findAnagrams(lexicon, ruleSet, letters, { ...options, minLength: MIN_SCRAMBLE_LENGTH });
}
