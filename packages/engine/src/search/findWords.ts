import { createLexicon } from '../lexicon/buildLexicon';
import type { Lexicon } from '../lexicon/lexicon';
import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { countBlanks } from '../rules/rackInput';
import { RACK_SIZE, type RuleSet } from '../rules/ruleSets';
import type { Tile } from '../rules/tiles';
import { findBoardMask, getBoardCriteria } from './boardTiles';
import { combineCriteria, compileFilters } from './criteria';
import { narrowToFinalDoubleLetter } from './finalDoubleLetter';
import { findMatches, type SearchOptions } from './findMatches';
import { getLengthsUpTo } from './lengthMask';
import { listPalindromes } from './palindromes';
import type { WordOrder } from './ranking';
import { getSearchIndex, type SearchIndex } from './searchIndex';
import type { TileSupply } from './traverseRackWords';
import type { WordFilter, WordShape } from './wordFilter';
import { createSearchResult, type SearchResult } from './wordResult';

export interface WordQuery {
  /** If it is empty or absent, a word may use any letters. */
  rack?: readonly Tile[];
  /** Tiles to play through. A word uses all of them, at any positions, and at least one more. */
  boardTiles?: readonly Tile[];
  filters?: readonly WordFilter[];
  /** Defaults to `score`. */
  order?: WordOrder;
}

/** The Word Finder search. A digraph is one tile, and two single tiles never replace it. */
export function findWords(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  query: WordQuery,
  options?: SearchOptions,
): SearchResult {
  const { language } = lexicon;
  const { boardTiles = [], filters = [], order = 'score' } = query;
  const { searchedLexicon, index } = narrowSearchSpace(lexicon, ruleSet, query);
  const request = {
    criteria: combineCriteria([
      compileFilters(filters, language),
      getBoardCriteria(boardTiles, language),
      { lengths: getLengthsUpTo(getMaxWordLength(query, language)) },
    ]),
    order,
    joinsDigraphs: true,
    supply: getTileSupply(lexicon, ruleSet, query),
  };
  return createSearchResult(
    findMatches(searchedLexicon, index, request, options),
    boardTiles.length > 0 ? (word) => findBoardMask(word, boardTiles, language) : undefined,
  );
}

/** Returns the most letters that the tiles of `query` can spell. A blank can be a digraph. */
export function getMaxWordLength(
  { rack = [], boardTiles = [] }: WordQuery,
  language: LanguageCode,
): number {
  if (rack.length === 0) {
    return Infinity;
  }
  const letterCount = rack.concat(boardTiles).join('').length;
  return LANGUAGES[language].digraphs.length > 0 ? letterCount + countBlanks(rack) : letterCount;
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
