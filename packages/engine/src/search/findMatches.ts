import type { Lexicon } from '../lexicon/lexicon';
import { createAutomaton } from './automaton';
import type { Criteria } from './criteria';
import { createRanking, type WordOrder } from './ranking';
import type { SearchIndex } from './searchIndex';
import { TopMatches, type Match } from './topMatches';
import type { Traversal } from './traversal';
import { traverseAllWords } from './traverseAllWords';
import { traverseRackWords, type TileSupply } from './traverseRackWords';

export const MAX_RESULT_COUNT = 2000;

export interface SearchOptions {
  /** Defaults to `false`. */
  includesOffensive?: boolean;
  /** The maximum number of results. Defaults to `MAX_RESULT_COUNT`; `Infinity` returns all. */
  limit?: number;
}

export interface CappedList<Word> {
  words: Word[];
  /** Whether more words match than `words` holds. */
  isCapped: boolean;
}

interface SearchRequest {
  criteria: Criteria;
  order: WordOrder;
  /** Whether a digraph is one tile, as in a board game, or two letters, as in a puzzle. */
  joinsDigraphs: boolean;
  /** Without it, a word may use any letters. */
  supply?: TileSupply;
}

/** The search behind every tool: returns the matches of the highest rank, in order. */
export function findMatches(
  lexicon: Lexicon,
  index: SearchIndex,
  { criteria, order, joinsDigraphs, supply }: SearchRequest,
  { includesOffensive = false, limit = MAX_RESULT_COUNT }: SearchOptions = {},
): CappedList<Match> {
  const { predicates } = criteria;
  const traversal: Traversal = {
    lexicon,
    index,
    root: joinsDigraphs ? lexicon.alphabeticalTileRoot : lexicon.letterRoot,
    automaton: createAutomaton(criteria, lexicon.symbols),
    acceptsWord: (word) =>
      predicates.length === 0 || predicates.every((predicate) => predicate(word)),
    ranking: createRanking(index, order, includesOffensive),
    // One match beyond `limit` shows that the list is capped.
    matches: new TopMatches(limit + 1),
  };

  if (supply === undefined) {
    traverseAllWords(traversal);
  } else {
    traverseRackWords(traversal, supply);
  }
  return capWords(traversal.matches.toArray(), limit);
}

export function capWords<Word>(words: Word[], limit = MAX_RESULT_COUNT): CappedList<Word> {
  const isCapped = words.length > limit;
  return { words: isCapped ? words.slice(0, limit) : words, isCapped };
}
