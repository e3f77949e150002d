import type { Lexicon } from '../lexicon/lexicon';
import type { Automaton } from './automaton';
import type { Ranking } from './ranking';
import type { SearchIndex } from './searchIndex';
import type { TopMatches } from './topMatches';

/**
 * The input of a depth-first traversal of the lexicon. A traversal visits words in alphabetical
 * order, which breaks ties in rank, and skips each node that cannot reach `matches.minRank`.
 */
export interface Traversal {
  lexicon: Lexicon;
  index: SearchIndex;
  root: number;
  automaton: Automaton;
  /** The length mask of the matches. */
  lengths: number;
  /** Decides on a word that `automaton` and `lengths` accept. */
  acceptsWord: (word: string) => boolean;
  ranking: Ranking;
  /** Receives the result. */
  matches: TopMatches;
}
