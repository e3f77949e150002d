import type { Lexicon } from '../lexicon/lexicon';
import type { RuleSet } from '../rules/ruleSets';
import type { SearchOptions } from './findMatches';
import { findWords } from './findWords';
import type { WordQuery } from './wordQuery';

export interface FilterToDrop {
  filterIndex: number;
  /** The number of results without that filter. */
  wordCount: number;
  isCapped: boolean;
}

/**
 * For a `query` without results, returns the last filter whose removal gives some, or `null` if
 * removing one filter is not enough.
 */
export function findFilterToDrop(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  query: WordQuery,
  options?: SearchOptions,
): FilterToDrop | null {
  const { filters = [] } = query;
  for (let filterIndex = filters.length - 1; filterIndex >= 0; filterIndex--) {
    const otherFilters = filters.filter((_, index) => index !== filterIndex);
    // Alphabetical order is the cheapest, because the traversal stops at the cap.
    const relaxedQuery: WordQuery = { ...query, filters: otherFilters, order: 'alphabet' };
    const { words, isCapped } = findWords(lexicon, ruleSet, relaxedQuery, options);
    if (words.length > 0) {
      return { filterIndex, wordCount: words.length, isCapped };
    }
  }
  return null;
}
