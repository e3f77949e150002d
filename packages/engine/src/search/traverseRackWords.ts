import { ALL_SYMBOLS_MASK } from '../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { TIER_MASK } from '../lexicon/wordInfo';
import { countBlanks } from '../rules/rackInput';
import type { Tile } from '../rules/tiles';
import type { State } from './automaton';
import type { Traversal } from './traversal';

export interface TileSupply {
  tiles: readonly Tile[];
  /** Added to the score of a word that uses all of `tiles`. */
  bingoBonus: number;
}

/** Collects the matches that `tiles` can form. A blank is used only when no real tile is left. */
export function traverseRackWords(
  traversal: Traversal,
  { tiles, bingoBonus }: TileSupply,
  isRankedByScore: boolean,
): void {
  const { automaton, acceptsWord, matches } = traversal;
  const { symbols, firstEdges, edges, wordCodes, childMasks, suffixLetters } = traversal.lexicon;
  const { symbolValues, symbolLengths, letterLengths } = traversal.index;
  const { symbolRanks, wordCodeRanks, maxSuffixRanks } = traversal.ranking;
  const bingoRank = isRankedByScore ? bingoBonus : 0;
  const tileCounts = new Uint8Array(symbols.length);
  let rackSymbols = 0;
  for (const symbol of tiles.map((tile) => symbols.indexOf(tile))) {
    if (symbol !== -1) {
      tileCounts[symbol]++;
      rackSymbols |= 1 << symbol;
    }
  }
  let blankCount = countBlanks(tiles);
  let unusedCount = tiles.length;

  function visitNode(
    node: number,
    state: State,
    lengths: number,
    word: string,
    score: number,
    rank: number,
    heldSymbols: number,
    blankMask: number,
  ): void {
    if (lengths & 1 && state.isAccepting) {
      const wordCode = wordCodes[node];
      const isBingo = unusedCount === 0 && bingoBonus > 0;
      const wordRank = rank + wordCodeRanks[wordCode] + (isBingo ? bingoRank : 0);
      if (wordRank >= matches.minRank && acceptsWord(word)) {
        const tier = wordCode & TIER_MASK;
        matches.add(
          { word, score: isBingo ? score + bingoBonus : score, blankMask, isBingo, tier },
          wordRank,
        );
      }
    }
    const playableSymbols = childMasks[node] & (blankCount > 0 ? ALL_SYMBOLS_MASK : heldSymbols);
    if (playableSymbols === 0) {
      return;
    }
    unusedCount--;
    const endEdge = firstEdges[node + 1];
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const symbolBit = 1 << symbol;
      if (!(playableSymbols & symbolBit)) {
        continue;
      }
      const child = edge >> SYMBOL_BIT_COUNT;
      const next = state.transitions[symbol] ?? automaton.addTransition(state, symbol);
      const childLengths = (lengths >> symbolLengths[symbol]) & next.lengths & letterLengths[child];
      if (
        childLengths === 0 ||
        (next.requiredLetters && next.requiredLetters & ~suffixLetters[child])
      ) {
        continue;
      }
      const tileCount = tileCounts[symbol];
      const childRank = tileCount === 0 && isRankedByScore ? rank : rank + symbolRanks[symbol];
      if (childRank + maxSuffixRanks[child] + bingoRank < matches.minRank) {
        continue;
      }
      const childWord = word + symbols[symbol];
      if (tileCount > 0) {
        tileCounts[symbol] = tileCount - 1;
        visitNode(
          child,
          next,
          childLengths,
          childWord,
          score + symbolValues[symbol],
          childRank,
          tileCount === 1 ? heldSymbols ^ symbolBit : heldSymbols,
          blankMask,
        );
        tileCounts[symbol] = tileCount;
      } else {
        blankCount--;
        visitNode(
          child,
          next,
          childLengths,
          childWord,
          score,
          childRank,
          heldSymbols,
          blankMask | ((1 << childWord.length) - (1 << word.length)),
        );
        blankCount++;
      }
    }
    unusedCount++;
  }

  visitNode(traversal.root, automaton.startState, traversal.lengths, '', 0, 0, rackSymbols, 0);
}
