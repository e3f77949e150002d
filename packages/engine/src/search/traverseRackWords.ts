import { ALL_SYMBOLS_MASK, WORD_END_BIT } from '../lexicon/lexicon';
import { getLetterMask, SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { TIER_MASK } from '../lexicon/wordInfo';
import { countBlanks } from '../rules/rackInput';
import type { Tile } from '../rules/tiles';
import type { State } from './automaton';
import { createRackBound } from './rackBound';
import { createSuffixCheck, type Traversal } from './traversal';

export interface TileSupply {
  tiles: readonly Tile[];
  /** Added to the score of a word that uses all of `tiles`. */
  bingoBonus: number;
}

/**
 * Collects the matches that `tiles` can form. A blank is used only when no real tile is left.
 * `tileCounts` holds the unused real tiles by symbol, and `heldSymbols` is its nonzero entries.
 */
export function traverseRackWords(traversal: Traversal, { tiles, bingoBonus }: TileSupply): void {
  const { automaton, acceptsWord, matches } = traversal;
  const { language, symbols, firstEdges, edges, wordCodes, childMasks } = traversal.lexicon;
  const { symbolValues } = traversal.index;
  const { symbolRanks, blankRanks, wordCodeRanks, includesBingoBonus } = traversal.ranking;
  const bingoRank = includesBingoBonus ? bingoBonus : 0;
  const digraphLetters = getLetterMask(tiles.filter((tile) => tile.length > 1).join(''), language);
  const { tileCounts, rackSymbols } = countTiles(tiles, symbols);
  const mayReachRank = createRackBound(traversal, tileCounts);
  const mayMatch = createSuffixCheck(traversal);
  let unusedCount = tiles.length;

  function addWord(
    node: number,
    word: string,
    score: number,
    rank: number,
    blankMask: number,
  ): void {
    const isBingo = unusedCount === 0 && bingoBonus > 0;
    const wordRank = rank + wordCodeRanks[wordCodes[node]] + (isBingo ? bingoRank : 0);
    if (wordRank >= matches.minRank && acceptsWord(word)) {
      const tier = wordCodes[node] & TIER_MASK;
      const totalScore = isBingo ? score + bingoBonus : score;
      matches.add({ word, score: totalScore, blankMask, isBingo, tier }, wordRank);
    }
  }

  function visitNode(
    node: number,
    state: State,
    word: string,
    score: number,
    rank: number,
    heldSymbols: number,
    blankCount: number,
    blankMask: number,
  ): void {
    const endEdge = firstEdges[node + 1];
    unusedCount--;
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const isBlank = !(heldSymbols & (1 << symbol));
      if (isBlank && blankCount === 0) {
        continue;
      }

      const child = edge >> SYMBOL_BIT_COUNT;
      const tileCount = isBlank ? 0 : tileCounts[symbol];
      const childSymbols = tileCount === 1 ? heldSymbols ^ (1 << symbol) : heldSymbols;
      const childBlankCount = isBlank ? blankCount - 1 : blankCount;
      const playableSymbols = childBlankCount > 0 ? ALL_SYMBOLS_MASK : childSymbols;
      const continuations = childMasks[child] & (playableSymbols | WORD_END_BIT);
      if (continuations === 0) {
        continue;
      }

      const childRank = rank + (isBlank ? blankRanks[symbol] : symbolRanks[symbol]);
      const minSuffixRank = matches.minRank - childRank - bingoRank;
      if (minSuffixRank > 0 && !mayReachRank(child, minSuffixRank, childSymbols, childBlankCount)) {
        continue;
      }

      const next = state.transitions[symbol] ?? automaton.addTransition(state, symbol);
      if (!mayMatch(child, next, playableSymbols | digraphLetters)) {
        continue;
      }

      const childWord = word + symbols[symbol];
      const childScore = isBlank ? score : score + symbolValues[symbol];
      const childBlankMask = isBlank
        ? blankMask | getBitRange(word.length, childWord.length)
        : blankMask;
      if (continuations & WORD_END_BIT && next.isAccepting) {
        addWord(child, childWord, childScore, childRank, childBlankMask);
      }
      if (continuations !== WORD_END_BIT) {
        tileCounts[symbol] = isBlank ? 0 : tileCount - 1;
        visitNode(
          child,
          next,
          childWord,
          childScore,
          childRank,
          childSymbols,
          childBlankCount,
          childBlankMask,
        );
        tileCounts[symbol] = tileCount;
      }
    }
    unusedCount++;
  }

  visitNode(traversal.root, automaton.startState, '', 0, 0, rackSymbols, countBlanks(tiles), 0);
}

function countTiles(
  tiles: readonly Tile[],
  symbols: readonly Tile[],
): { tileCounts: Uint8Array; rackSymbols: number } {
  const tileCounts = new Uint8Array(symbols.length);
  let rackSymbols = 0;
  for (const tile of tiles) {
    const symbol = symbols.indexOf(tile);
    if (symbol !== -1) {
      tileCounts[symbol]++;
      rackSymbols |= 1 << symbol;
    }
  }
  return { tileCounts, rackSymbols };
}

function getBitRange(start: number, end: number): number {
  return (1 << end) - (1 << start);
}
