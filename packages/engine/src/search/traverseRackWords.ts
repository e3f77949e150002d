import { ALL_SYMBOLS_MASK, WORD_END_BIT } from '../lexicon/lexicon';
import { getLetterMask, SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { TIER_MASK } from '../lexicon/wordInfo';
import { LANGUAGES } from '../rules/languages';
import { countBlanks } from '../rules/rackInput';
import type { Tile } from '../rules/tiles';
import type { State } from './automaton';
import type { Ranking } from './ranking';
import { createSubsetSums, HALF_BIT_COUNT, HALF_MASK } from './subsetSums';
import { createSuffixCheck, type Traversal } from './traversal';

export interface TileSupply {
  tiles: readonly Tile[];
  /** Added to the score of a word that uses all of `tiles`. */
  bingoBonus: number;
}

/**
 * Collects the matches that `tiles` can form. A blank is used only when no real tile is left.
 *
 * `tileCounts` holds the unused real tiles by symbol, and `heldSymbols` is its nonzero entries.
 * `maxRank` bounds the rank of a word that uses every tile. A held tile that occurs in no suffix of
 * a node lowers that bound and rules out the bingo bonus, which is how most edges are skipped.
 */
export function traverseRackWords(traversal: Traversal, { tiles, bingoBonus }: TileSupply): void {
  const { lexicon, automaton, acceptsWord, ranking, matches } = traversal;
  const { language, symbols, firstEdges, edges, wordCodes, childMasks, suffixLetters } = lexicon;
  const { symbolValues, symbolLengths } = traversal.index;
  const { symbolRanks, blankRanks, wordCodeRanks, maxSuffixRanks } = ranking;
  const bingoRank = ranking.includesBingoBonus ? bingoBonus : 0;
  const maxBlankRank = Math.max(...blankRanks);
  const digraphLetters = getLetterMask(LANGUAGES[language].digraphs.join(''), language);
  const { tileCounts, rackSymbols } = countTiles(tiles, symbols);
  const { lowSums, highSums } = createSubsetSums(symbolRanks, rackSymbols);
  const mayMatch = createSuffixCheck(traversal);
  let blankCount = countBlanks(tiles);
  let blankMask = 0;
  let maxRank = getMaxRankWithoutBlanks(tileCounts, ranking) + blankCount * maxBlankRank;

  /** A blank can be any symbol, unless every blank is needed for a letter that `state` requires. */
  function addBlankSymbols(heldSymbols: number, state: State): number {
    let playableSymbols = heldSymbols;
    for (let blankIndex = 0; blankIndex < blankCount; blankIndex++) {
      const missingLetters = state.requiredLetters & ~(playableSymbols | digraphLetters);
      if (missingLetters === 0) {
        return ALL_SYMBOLS_MASK;
      }
      const firstMissingLetter = missingLetters & -missingLetters;
      playableSymbols |= firstMissingLetter;
    }
    return playableSymbols;
  }

  function addWord(
    node: number,
    word: string,
    score: number,
    rank: number,
    heldSymbols: number,
  ): void {
    const isBingo = heldSymbols === 0 && blankCount === 0 && bingoBonus > 0;
    const wordCode = wordCodes[node];
    const wordRank = rank + wordCodeRanks[wordCode] + (isBingo ? bingoRank : 0);
    if (wordRank >= matches.minRank && acceptsWord(word)) {
      const tier = wordCode & TIER_MASK;
      const totalScore = isBingo ? score + bingoBonus : score;
      matches.add({ word, score: totalScore, blankMask, isBingo, tier }, wordRank);
    }
  }

  /** `symbol` leads to `node`. `score`, `rank` and `heldSymbols` already account for its tile. */
  function visitNode(
    node: number,
    symbol: number,
    parentState: State,
    prefix: string,
    score: number,
    rank: number,
    heldSymbols: number,
  ): void {
    const state = parentState.transitions[symbol] ?? automaton.addTransition(parentState, symbol);
    const playableSymbols = blankCount > 0 ? addBlankSymbols(heldSymbols, state) : heldSymbols;
    const continuations = childMasks[node] & (playableSymbols | WORD_END_BIT);
    if (
      continuations === 0 ||
      rank + maxSuffixRanks[node] + bingoRank < matches.minRank ||
      !mayMatch(node, state, playableSymbols | digraphLetters)
    ) {
      return;
    }

    const word = prefix + symbols[symbol];
    if (continuations >= WORD_END_BIT && state.isAccepting) {
      addWord(node, word, score, rank, heldSymbols);
    }
    if (continuations !== WORD_END_BIT) {
      visitEdges(node, continuations, state, word, score, rank, heldSymbols);
    }
  }

  /** Plays a tile on each edge of `node` whose symbol is in `playableSymbols`. */
  function visitEdges(
    node: number,
    playableSymbols: number,
    state: State,
    word: string,
    score: number,
    rank: number,
    heldSymbols: number,
  ): void {
    const endEdge = firstEdges[node + 1];
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const symbolBit = playableSymbols & (1 << symbol);
      if (symbolBit === 0) {
        continue;
      }
      const child = edge >> SYMBOL_BIT_COUNT;
      const { minRank } = matches;
      if (minRank > 0) {
        const absentSymbols = heldSymbols & ~(symbolBit | suffixLetters[child]);
        const absentRank =
          lowSums[absentSymbols & HALF_MASK] + highSums[absentSymbols >> HALF_BIT_COUNT];
        if (maxRank - absentRank < minRank && absentSymbols !== 0) {
          continue;
        }
      }

      const tileCount = tileCounts[symbol];
      if (tileCount > 0) {
        const childScore = score + symbolValues[symbol];
        const childSymbols = tileCount > 1 ? heldSymbols : heldSymbols ^ symbolBit;
        tileCounts[symbol] = tileCount - 1;
        visitNode(child, symbol, state, word, childScore, rank + symbolRanks[symbol], childSymbols);
        tileCounts[symbol] = tileCount;
      } else if (blankCount > 1 || childMasks[child] & (heldSymbols | WORD_END_BIT)) {
        // The last blank is played only where a held tile or the end of a word can follow it.
        const blankRank = blankRanks[symbol];
        const positionMask = ((1 << symbolLengths[symbol]) - 1) << word.length;
        blankCount--;
        blankMask ^= positionMask;
        maxRank -= maxBlankRank - blankRank;
        visitNode(child, symbol, state, word, score, rank + blankRank, heldSymbols);
        blankCount++;
        blankMask ^= positionMask;
        maxRank += maxBlankRank - blankRank;
      }
    }
  }

  const firstSymbols = addBlankSymbols(rackSymbols, automaton.startState);
  visitEdges(traversal.root, firstSymbols, automaton.startState, '', 0, 0, rackSymbols);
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

function getMaxRankWithoutBlanks(
  tileCounts: Uint8Array,
  { symbolRanks, wordCodeRanks }: Ranking,
): number {
  const tileRank = symbolRanks.reduce((sum, rank, symbol) => sum + rank * tileCounts[symbol], 0);
  return tileRank + Math.max(...wordCodeRanks);
}
