import { MAX_WORD_LENGTH, type LanguageCode, type RackFormat } from '@word-finder/engine/rules';
import {
  findConflict,
  findFilterToDrop,
  findWords,
  type Conflict,
  type FilterToDrop,
  type SearchResult,
  type WordFilter,
  type WordQuery,
} from '@word-finder/engine/search';

import type { SearchContext } from '../../state/useSearch';

export type FilteredQuery = WordQuery & { filters: WordFilter[] };

export interface FilteredResult extends SearchResult {
  query: FilteredQuery;
  bingoBonus: number;
  /** The causes of an empty result. Both are `null` if there are words. */
  conflict: Conflict | null;
  filterToDrop: FilterToDrop | null;
}

const MAX_BLANK_COUNT = 2;

export function getRackFormat(language: LanguageCode): RackFormat {
  return {
    language,
    maxTileCount: MAX_WORD_LENGTH,
    maxBlankCount: MAX_BLANK_COUNT,
    joinsDigraphs: true,
  };
}

/** The format of the puzzle tools, which count plain letters. */
export function getLettersFormat(language: LanguageCode): RackFormat {
  return { ...getRackFormat(language), joinsDigraphs: false };
}

/** The search of Word Finder and Ask. */
export function runFilteredSearch(
  { lexicon, ruleSet, options }: SearchContext,
  query: FilteredQuery,
): FilteredResult {
  const result = findWords(lexicon, ruleSet, query, options);
  const isEmpty = result.words.length === 0;

  return {
    ...result,
    query,
    bingoBonus: ruleSet.bingoBonus,
    conflict: isEmpty ? findConflict(query, lexicon.language) : null,
    filterToDrop: isEmpty ? findFilterToDrop(lexicon, ruleSet, query, options) : null,
  };
}
