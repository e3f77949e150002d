import type { Lexicon } from '../lexicon/lexicon';
import type { Automaton, State } from './automaton';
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
  /** Decides on a word that `automaton` accepts. */
  acceptsWord: (word: string) => boolean;
  ranking: Ranking;
  /** Receives the result. */
  matches: TopMatches;
}

/** Returns `false` if no suffix of `node` that uses only `usableLetters` satisfies `state`. */
type SuffixCheck = (node: number, state: State, usableLetters: number) => boolean;

export function createSuffixCheck({ lexicon, index }: Traversal): SuffixCheck {
  const { suffixLetters } = lexicon;
  const { letterLengths, lastLetters } = index;

  return (node, state, usableLetters) => {
    if (state.hasLetterRequirements) {
      const letters = suffixLetters[node] & usableLetters;
      if (
        (letters & state.requiredLetters) !== state.requiredLetters ||
        (state.alternativeLetters !== 0 && !(letters & state.alternativeLetters)) ||
        !(lastLetters[node] & state.lastLetters)
      ) {
        return false;
      }
    }
    return (letterLengths[node] & state.lengths) > 0;
  };
}
