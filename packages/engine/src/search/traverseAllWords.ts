import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { TIER_MASK } from '../lexicon/wordInfo';
import type { State } from './automaton';
import { ALL_LENGTHS } from './lengthMask';
import { NO_MATCH } from './ranking';
import type { Traversal } from './traversal';

/** An odd number above `ALL_LENGTHS`, so that keys are unique and spread over the memo's slots. */
const STATE_KEY_STRIDE = ALL_LENGTHS + 40_504;

/**
 * Collects the matches of a search without a rack.
 *
 * Many prefixes lead to one node, and its matching suffixes depend only on the automaton state and
 * the remaining lengths. A direct-mapped memo keeps the rank bound that a visit found, so that a
 * later prefix skips the node unless it can reach `matches.minRank`. The memo has at least one
 * slot per node, so a slot and a key identify the node.
 */
export function traverseAllWords(traversal: Traversal): void {
  const { automaton, acceptsWord, matches } = traversal;
  const { symbols, firstEdges, edges, wordCodes, suffixLetters } = traversal.lexicon;
  const { symbolValues, symbolLengths, letterLengths, lastLetters } = traversal.index;
  const { symbolRanks, wordCodeRanks, maxSuffixRanks } = traversal.ranking;
  const slotMask = -1 >>> Math.clz32(wordCodes.length);
  const memoKeys = new Float64Array(slotMask + 1);
  const memoBounds = new Int16Array(slotMask + 1);

  /** Returns an upper bound on the rank of the matching suffixes of `node`, negative for none. */
  function visitNode(
    node: number,
    state: State,
    lengths: number,
    word: string,
    score: number,
    rank: number,
  ): number {
    let nodeBound = NO_MATCH;
    if (lengths & 1 && state.isAccepting) {
      const wordCode = wordCodes[node];
      nodeBound = wordCodeRanks[wordCode];
      if (rank + nodeBound >= matches.minRank && acceptsWord(word)) {
        const tier = wordCode & TIER_MASK;
        matches.add({ word, score, blankMask: 0, isBingo: false, tier }, rank + nodeBound);
      }
    }

    const { transitions } = state;
    const endEdge = firstEdges[node + 1];
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const child = edge >> SYMBOL_BIT_COUNT;
      const next = transitions[symbol] ?? automaton.addTransition(state, symbol);
      if (
        (next.requiredLetters && next.requiredLetters & ~suffixLetters[child]) ||
        (next.alternativeLetters && !(next.alternativeLetters & suffixLetters[child])) ||
        !(next.lastLetters & lastLetters[child])
      ) {
        continue;
      }
      const childLengths = (lengths >> symbolLengths[symbol]) & next.lengths & letterLengths[child];
      if (childLengths === 0) {
        continue;
      }

      const symbolRank = symbolRanks[symbol];
      const minBound = matches.minRank - rank - symbolRank;
      let bound = maxSuffixRanks[child];
      if (bound >= minBound) {
        const key = next.id * STATE_KEY_STRIDE + childLengths;
        const slot = (child + key) & slotMask;
        bound = memoKeys[slot] === key ? memoBounds[slot] : bound;
        if (bound >= minBound) {
          const childWord = word + symbols[symbol];
          const childScore = score + symbolValues[symbol];
          bound = visitNode(child, next, childLengths, childWord, childScore, rank + symbolRank);
          memoKeys[slot] = key;
          memoBounds[slot] = bound;
        }
      }
      nodeBound = bound + symbolRank > nodeBound ? bound + symbolRank : nodeBound;
    }
    return nodeBound;
  }

  visitNode(traversal.root, automaton.startState, traversal.lengths, '', 0, 0);
}
