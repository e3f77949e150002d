import { ALL_SYMBOLS_MASK } from '../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { TIER_MASK } from '../lexicon/wordInfo';
import type { State } from './automaton';
import { NO_MATCH } from './ranking';
import { createSuffixCheck, type Traversal } from './traversal';

/** A large odd number, which spreads the states of one node over the memo. */
const STATE_SLOT_STRIDE = 40_503;

/**
 * Collects the matches of a search without a rack.
 *
 * Many prefixes lead to one node, and its matching suffixes depend only on the automaton state. A
 * direct-mapped memo keeps the best known bound on their rank, so that a later prefix skips the
 * node unless it can reach `matches.minRank`. The memo has at least one slot per node, so a slot
 * and a state identify the node.
 */
export function traverseAllWords(traversal: Traversal): void {
  const { automaton, acceptsWord, matches } = traversal;
  const { symbols, firstEdges, edges, wordCodes } = traversal.lexicon;
  const { symbolValues, memoStateIds, memoBounds } = traversal.index;
  const { symbolRanks, wordCodeRanks, maxSuffixRanks } = traversal.ranking;
  const mayMatch = createSuffixCheck(traversal);
  const slotMask = memoStateIds.length - 1;
  memoStateIds.fill(0);

  /** Returns an upper bound on the rank of the matching suffixes of `node`, negative for none. */
  function visitNode(
    node: number,
    state: State,
    word: string,
    score: number,
    rank: number,
  ): number {
    let nodeBound = state.isAccepting ? wordCodeRanks[wordCodes[node]] : NO_MATCH;
    if (rank + nodeBound >= matches.minRank && acceptsWord(word)) {
      const tier = wordCodes[node] & TIER_MASK;
      matches.add({ word, score, blankMask: 0, isBingo: false, tier }, rank + nodeBound);
    }

    const { transitions } = state;
    const endEdge = firstEdges[node + 1];
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const child = edge >> SYMBOL_BIT_COUNT;
      const next = transitions[symbol] ?? automaton.addTransition(state, symbol);
      const stateId = next.id;
      const slot = (child + stateId * STATE_SLOT_STRIDE) & slotMask;
      if (memoStateIds[slot] !== stateId) {
        memoStateIds[slot] = stateId;
        memoBounds[slot] = mayMatch(child, next, ALL_SYMBOLS_MASK)
          ? maxSuffixRanks[child]
          : NO_MATCH;
      }
      let bound = memoBounds[slot];
      if (bound < 0) {
        continue;
      }

      const symbolRank = symbolRanks[symbol];
      if (rank + symbolRank + bound >= matches.minRank) {
        const childWord = word + symbols[symbol];
        const childScore = score + symbolValues[symbol];
        bound = visitNode(child, next, childWord, childScore, rank + symbolRank);
        // A descendant may have overwritten the slot.
        memoStateIds[slot] = stateId;
        memoBounds[slot] = bound;
      }
      if (symbolRank + bound > nodeBound) {
        nodeBound = symbolRank + bound;
      }
    }
    return nodeBound;
  }

  visitNode(traversal.root, automaton.startState, '', 0, 0);
}
