import type { Lexicon } from '../lexicon/lexicon';
import type { Automaton, State } from './automaton';
import type { Ranking } from './ranking';
import type { SearchIndex } from './searchIndex';
import { getSuffixCounts } from './suffixCounts';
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

export function createSuffixCheck({ lexicon, index, automaton }: Traversal): SuffixCheck {
  const { suffixLetters } = lexicon;
  const { letterLengths, lastLetters } = index;
  const { letterCount } = automaton.startState;
  // Counting costs a pass over the lexicon. Letters that may not occur at all prune without it.
  const countedLetters = letterCount !== null && letterCount.counts > 1 ? letterCount.letters : 0;
  const suffixCounts = countedLetters === 0 ? null : getSuffixCounts(lexicon, countedLetters);

  return (node, state, usableLetters) => {
    if (state.hasLetterRequirements) {
      const letters = suffixLetters[node] & usableLetters;
      if (
        (letters & state.requiredLetters) !== state.requiredLetters ||
        (state.alternativeLetters !== 0 && !(letters & state.alternativeLetters)) ||
        !(lastLetters[node] & state.lastLetters) ||
        (suffixCounts !== null &&
          state.letterCount?.letters === countedLetters &&
          !(suffixCounts[node] & state.letterCount.counts))
      ) {
        return false;
      }
    }
    return (letterLengths[node] & state.lengths) > 0;
  };
}
