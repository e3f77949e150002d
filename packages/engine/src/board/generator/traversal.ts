/**
 * Move generation after Appel and Jacobson, "The World's Fastest Scrabble Program" (1988): every
 * play is a prefix of rack tiles, extended through an anchor along the DAWG. Two changes make it
 * faster. All anchors share one enumeration of the prefixes, and score bounds remove the word
 * lengths that cannot reach the ranking.
 */
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import { LANGUAGES } from '../../rules/languages';
import { getCellValue, type Placement } from '../grid';
import type { Position } from '../position';
import { findAnchors, lengthenPrefixes, type Anchor } from './anchors';
import { addCrossChecks, isPlayableWord } from './crossChecks';
import { createLines, type LineSquare } from './lines';
import { createEmptyPrefix, extendPrefixes, type Prefix } from './prefixes';
import { createRackIndex, removeTile } from './rackIndex';
import { createScoreBounds, prepareSlots } from './scoreBounds';
import { assignBlanks, createSlot, getPlacements, scoreSlots } from './slots';

export interface PlayCollector {
  /** Maps a rack subset to the value that a play gains by leaving it. */
  leaveValues: Float64Array;
  /** The traversal skips plays whose value does not exceed this. `addPlay` may raise it. */
  threshold: number;
  /** `value` is the score plus the value of the rack subset `leave`. */
  addPlay(placements: Placement[], leave: number, value: number): void;
}

/**
 * Passes each legal play whose value exceeds `collector.threshold` to `collector`, once and with
 * its best blank assignment. The order does not depend on the threshold or the order of the rack.
 */
export function generatePlays(position: Position, collector: PlayCollector): void {
  const { lexicon, ruleSet, rack } = position;
  const { firstEdges, edges, childMasks, suffixLengths, suffixLetters } = lexicon;
  const { leaveValues } = collector;
  const rackIndex = createRackIndex(position);
  const { playableSymbols, letters, fullSubset, blankSubset } = rackIndex;
  const bounds = createScoreBounds(rackIndex, leaveValues, ruleSet.bingoBonus);
  const symbolValues = lexicon.symbols.map((tile) => getCellValue(tile, ruleSet));
  const hasDigraphs = LANGUAGES[lexicon.language].digraphs.length > 0;
  const lines = createLines(position);
  addCrossChecks(lines, playableSymbols[fullSubset], position);
  const slots = rack.map(() => createSlot(lines.across[0]));
  let currentPrefix = createEmptyPrefix(lexicon, rackIndex);
  let prefixLength = 0;
  let requiresAllTiles = false;

  function collectPlay(tileCount: number, leave: number): void {
    let prefix = currentPrefix;
    for (let index = prefixLength - 1; prefix.parent !== null; index--) {
      slots[index].symbol = prefix.symbol;
      slots[index].tileBit = prefix.parent.leave ^ prefix.leave;
      prefix = prefix.parent;
    }
    const blankSlots = blankSubset & ~leave ? assignBlanks(slots, tileCount, rackIndex) : 0;
    const value = scoreSlots(slots, tileCount, blankSlots, symbolValues) + leaveValues[leave];
    if (value > collector.threshold) {
      collector.addPlay(getPlacements(slots, tileCount, blankSlots, lexicon.symbols), leave, value);
    }
  }

  function extendWord(
    square: LineSquare,
    node: number,
    candidateSymbols: number,
    subset: number,
    placedCount: number,
    lengths: number,
  ): void {
    const { next, isEmpty } = square;
    const tileCount = isEmpty ? placedCount + 1 : placedCount;
    let symbols = candidateSymbols;

    for (let edgeIndex = firstEdges[node]; symbols !== 0; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      if ((symbols & (1 << symbol)) === 0) {
        continue;
      }
      symbols ^= 1 << symbol;

      const child = edge >> SYMBOL_BIT_COUNT;
      const childLengths = suffixLengths[child] & lengths;
      if (childLengths === 0) {
        continue;
      }
      let leave = subset;
      if (isEmpty) {
        leave = removeTile(rackIndex, subset, symbol);
        const slot = slots[placedCount];
        slot.symbol = symbol;
        slot.tileBit = subset ^ leave;
      }
      if (requiresAllTiles && letters[leave] & ~suffixLetters[child]) {
        continue;
      }
      if (
        childLengths & 1 &&
        (next === null || next.isEmpty) &&
        slots[tileCount - 1].maxScore + leaveValues[leave] > collector.threshold &&
        isPlayableWord(child, position)
      ) {
        collectPlay(tileCount, leave);
      }
      if (childLengths > 1 && next !== null) {
        let nextSymbols = childMasks[child] & next.allowedSymbols;
        if (next.isEmpty) {
          nextSymbols &= playableSymbols[leave];
        }
        if (nextSymbols !== 0) {
          extendWord(next, child, nextSymbols, leave, tileCount, lengths >> 1);
        }
      }
    }
  }

  function searchAnchor(anchor: Anchor, prefixes: Prefix): void {
    const wordLengths = prepareSlots(slots, anchor, bounds, collector.threshold);
    if (wordLengths === 0) {
      return;
    }
    const { square } = anchor;
    const { allowedSymbols, isEmpty } = square;
    const lengths = (hasDigraphs ? wordLengths | -wordLengths : wordLengths) >> prefixLength;
    let count = 0;
    for (
      let s: LineSquare | null = anchor.startSquare, l = wordLengths;
      s && !(l & 1);
      l >>= 1, s = s.next
    ) {
      if (s.isEmpty) {
        count++;
      }
    }
    requiresAllTiles = count === rack.length;

    for (let prefix: Prefix | null = prefixes; prefix !== null; prefix = prefix.next) {
      const symbols = allowedSymbols & (isEmpty ? prefix.playableSymbols : prefix.childSymbols);
      if (
        symbols !== 0 &&
        suffixLengths[prefix.node] & lengths &&
        !(requiresAllTiles && letters[prefix.leave] & ~suffixLetters[prefix.node])
      ) {
        currentPrefix = prefix;
        extendWord(square, prefix.node, symbols, prefix.leave, prefixLength, lengths >> 1);
      }
    }
  }

  let anchors = findAnchors(lines);
  let prefixes: Prefix | null = currentPrefix;
  while (prefixes !== null && anchors.length > 0) {
    for (let index = 0; index < anchors.length; index++) {
      searchAnchor(anchors[index], prefixes);
    }
    anchors = lengthenPrefixes(anchors);
    prefixes = extendPrefixes(prefixes, lexicon, rackIndex);
    prefixLength++;
  }
}
