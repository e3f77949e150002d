import { createLexicon } from '../lexicon/buildLexicon';
import type { Lexicon } from '../lexicon/lexicon';
import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { countBlanks } from '../rules/rackInput';
import { RACK_SIZE, type RuleSet } from '../rules/ruleSets';
import { splitIntoTiles, type Tile } from '../rules/tiles';
import { combineCriteria, compileFilters, type Criteria } from './criteria';
import { findMatches, type SearchOptions } from './findMatches';
import { getLengthsFrom, getLengthsUpTo } from './lengthMask';
import { requireLetters } from './letterConstraints';
import { listPalindromes } from './palindromes';
import type { WordOrder } from './ranking';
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
  // The palindrome predicate cannot prune, so the search is restricted to the few that exist.
  const searchedLexicon = hasShapeFilter(query, 'palindrome', false)
    ? createLexicon(listPalindromes(lexicon), language)
    : lexicon;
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
    findMatches(searchedLexicon, ruleSet, request, options),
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
  shape: WordShape,
  isNegated: boolean,
): boolean {
  return filters.some(
    (filter) =>
      filter.type === 'shape' && filter.shape === shape && Boolean(filter.isNegated) === isNegated,
  );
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
  return hasShapeFilter(query, 'repeatedLetter', true)
    ? { tiles: lexicon.symbols, bingoBonus: 0 }
    : undefined;
}

export function getBoardCriteria(
  boardTiles: readonly Tile[],
  language: LanguageCode,
): Partial<Criteria> {
  const letters = boardTiles.join('');
  const needsTileCheck = letters !== '' && LANGUAGES[language].digraphs.length > 0;
  return {
    lengths: getLengthsFrom(letters.length + 1),
    constraint: requireLetters(letters, language),
    predicates: needsTileCheck ? [(word) => findBoardMask(word, boardTiles, language) !== 0] : [],
  };
}

/**
 * Returns a mask of the letter indexes of the first occurrences of `boardTiles` in `word`, or 0 if
 * `word` lacks one. Blanks take the last occurrences, so the two never overlap.
 */
function findBoardMask(word: string, boardTiles: readonly Tile[], language: LanguageCode): number {
  const unusedTiles = boardTiles.slice();
  let mask = 0;
  let letterIndex = 0;
  for (const tile of splitIntoTiles(word, language)) {
    if (unusedTiles.includes(tile)) {
      unusedTiles.splice(unusedTiles.indexOf(tile), 1);
      mask |= ((1 << tile.length) - 1) << letterIndex;
    }
    letterIndex += tile.length;
  }
  return unusedTiles.length === 0 ? mask : 0;
}
