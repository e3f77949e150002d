import { createLexicon } from '../lexicon/buildLexicon';
import type { Lexicon } from '../lexicon/lexicon';
import type { LanguageCode } from '../rules/languages';
import { RACK_SIZE, type RuleSet } from '../rules/ruleSets';
import { findBoardMask, getBoardCriteria } from './boardTiles';
import { combineCriteria, compileFilters, type Criteria } from './criteria';
import { narrowToFinalDoubleLetter } from './finalDoubleLetter';
import { findMatches, type SearchOptions } from './findMatches';
import { requireImpliedCount } from './impliedCount';
import { getLengthsUpTo } from './lengthMask';
import { listPalindromes } from './palindromes';
import { getSearchIndex, type SearchIndex } from './searchIndex';
import type { TileSupply } from './traverseRackWords';
import type { WordShape } from './wordFilter';
import { getMaxWordLength, type WordQuery } from './wordQuery';
import { createSearchResult, type SearchResult } from './wordResult';

/** The search of Word Finder and Ask. */
export function findWords(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  query: WordQuery,
  options?: SearchOptions,
): SearchResult {
  const { language } = lexicon;
  const { boardTiles = [], filters = [], order = 'score', joinsDigraphs = true } = query;
  const { searchedLexicon, index } = narrowSearchSpace(lexicon, ruleSet, query);
  const request = {
    criteria: combineCriteria([
      compileFilters(filters, language),
      getBoardCriteria(query, language),
      getImpliedCriteria(query, language),
      { lengths: getLengthsUpTo(getMaxWordLength(query, language)) },
    ]),
    order,
    joinsDigraphs,
    supply: getTileSupply(lexicon, ruleSet, query),
  };
  return createSearchResult(
    findMatches(searchedLexicon, index, request, options),
    boardTiles.length > 0 ? (word) => findBoardMask(word, query, language) : undefined,
  );
}

/** A rack bounds the occurrences of each letter itself, so it gains nothing from a count. */
function getImpliedCriteria(
  { rack = [], filters = [] }: WordQuery,
  language: LanguageCode,
): Partial<Criteria> {
  const patternFilter = filters.find((filter) => filter.type === 'pattern');
  return patternFilter && rack.length === 0
    ? { constraint: requireImpliedCount(patternFilter.pattern, language) }
    : {};
}

function hasShapeFilter(
  { filters = [] }: WordQuery,
  { shape, isNegated }: { shape: WordShape; isNegated: boolean },
): boolean {
  return filters.some(
    (filter) =>
      filter.type === 'shape' && filter.shape === shape && Boolean(filter.isNegated) === isNegated,
  );
}

/** Discards, ahead of the traversal, words that fail a shape filter on which it cannot prune. */
function narrowSearchSpace(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  query: WordQuery,
): { searchedLexicon: Lexicon; index: SearchIndex } {
  const index = getSearchIndex(lexicon, ruleSet);
  if (hasShapeFilter(query, { shape: 'palindrome', isNegated: false })) {
    const palindromes = createLexicon(listPalindromes(lexicon, index), lexicon.language);
    return { searchedLexicon: palindromes, index: getSearchIndex(palindromes, ruleSet) };
  }
  if (hasShapeFilter(query, { shape: 'endsWithDoubleLetter', isNegated: false })) {
    return { searchedLexicon: lexicon, index: narrowToFinalDoubleLetter(lexicon, index) };
  }
  return { searchedLexicon: lexicon, index };
}

function getTileSupply(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  query: WordQuery,
): TileSupply | undefined {
  const { rack = [], boardTiles = [] } = query;
  if (rack.length > 0) {
    const bingoBonus = rack.length === RACK_SIZE ? ruleSet.bingoBonus : 0;
    return { tiles: rack.concat(boardTiles), bingoBonus };
  }
  // One tile of each kind prunes at the first repeated letter, which the predicate cannot do.
  return hasShapeFilter(query, { shape: 'repeatedLetter', isNegated: true })
    ? { tiles: lexicon.symbols, bingoBonus: 0 }
    : undefined;
}
