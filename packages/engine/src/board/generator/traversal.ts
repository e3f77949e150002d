/**
 * Move generation after Appel and Jacobson, "The World's Fastest Scrabble Program" (1988): a play
 * is a prefix of rack tiles, extended through an anchor along the DAWG. Here all anchors share one
 * enumeration of the prefixes, and score bounds prune the plays that cannot exceed a threshold.
 */
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import type { Position } from '../position';
import { createTraversalContext, type PlayCollector } from './context';
import { createStartVisitor } from './extension';
import { prunePartialStarts } from './partialStarts';

/**
 * Passes the legal plays to `collector`, each once and with its best blank assignment. Their order
 * depends on neither the threshold nor the order of the rack.
 */
export function generatePlays(position: Position, collector: PlayCollector): void {
  if (position.rack.length === 0) {
    return;
  }
  const context = createTraversalContext(position, collector);
  const { levels } = context;
  const { playableSymbols, letters, subsetsBySymbol, blankSubset, fullSubset } = context.rackIndex;
  const { tileRoot, firstEdges, edges, childMasks, suffixLengths, suffixLetters } =
    position.lexicon;
  const visitStarts = createStartVisitor(context);
  const rackLengthBit = 1 << position.rack.length;
  let prunedThreshold = -Infinity;

  /** Without a blank, there are too few prefixes for the pruning to save time. */
  function updatePartialStarts(): void {
    if (blankSubset !== 0 && collector.threshold > prunedThreshold) {
      prunedThreshold = collector.threshold;
      prunePartialStarts(context);
    }
  }

  /** Visits the prefix of `length` tiles that leads to `node` and leaves the rack subset `subset`. */
  function visitPrefix(node: number, subset: number, length: number): void {
    const level = levels[length];
    const childSymbols = childMasks[node];
    let symbols = childSymbols & playableSymbols[subset];
    let { starts } = level;
    if (symbols === 0 && (childSymbols & starts.boardSymbols) === 0) {
      return;
    }

    // Every play with this prefix is partial if its words are too short, or lack a rack letter.
    const wordLengths = suffixLengths[node] << length;
    if (wordLengths < rackLengthBit || letters[subset] & ~suffixLetters[node]) {
      if ((wordLengths & level.partialWordLengths) === 0) {
        return;
      }
      starts = level.partialStarts;
    }

    // Plays with a cross-word tend to score more, so they come first to raise the threshold.
    if (symbols & starts.hookSymbols) {
      visitStarts(starts.hookStarts, symbols, node, subset, length);
    }
    if (childSymbols & starts.boardSymbols) {
      visitStarts(starts.tileStarts, childSymbols, node, subset, length);
    }

    // `1 << edge` is the bit of the edge's symbol, because a shift uses only the low five bits.
    for (let edgeIndex = firstEdges[node]; symbols !== 0; edgeIndex++) {
      let edge = edges[edgeIndex];
      while ((symbols & (1 << edge)) === 0) {
        edge = edges[++edgeIndex];
      }
      symbols -= 1 << edge;

      if (length === 0) {
        updatePartialStarts();
      }
      const symbol = edge & SYMBOL_MASK;
      const tiles = subset & subsetsBySymbol[symbol] || subset & blankSubset;
      level.placedSymbol = symbol;
      visitPrefix(edge >> SYMBOL_BIT_COUNT, subset - (tiles & -tiles), length + 1);
    }
  }

  visitPrefix(tileRoot, fullSubset, 0);
}
