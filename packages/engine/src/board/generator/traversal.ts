/**
 * Move generation after Appel and Jacobson, "The World's Fastest Scrabble Program" (1988): a play
 * is a prefix of rack tiles, extended through an anchor along the DAWG. Here all anchors share one
 * enumeration of the prefixes, and score bounds prune the plays that cannot exceed a threshold.
 */
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import type { Position } from '../position';
import { createTraversalContext, type PlayCollector } from './context';
import { createStartVisitor } from './extension';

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
  const { playableSymbols, subsetsBySymbol, blankSubset, fullSubset } = context.rackIndex;
  const { tileRoot, firstEdges, edges, childMasks } = position.lexicon;
  const visitStarts = createStartVisitor(context);

  /** Visits the prefix of `length` tiles that leads to `node` and leaves the rack subset `subset`. */
  function visitPrefix(node: number, subset: number, length: number): void {
    const level = levels[length];
    const childSymbols = childMasks[node];
    let symbols = childSymbols & playableSymbols[subset];

    // Plays with a cross-word tend to score more, so they come first to raise the threshold.
    if (symbols !== 0) {
      visitStarts(level.hookStarts, symbols, node, subset, length);
    }
    if (childSymbols & level.boardSymbols) {
      visitStarts(level.tileStarts, childSymbols, node, subset, length);
    }

    // This loop has the same form as that of `extendWord`, where a comment explains it.
    for (let edgeIndex = firstEdges[node]; symbols !== 0; edgeIndex++) {
      let edge = edges[edgeIndex];
      while ((symbols & (1 << edge)) === 0) {
        edge = edges[++edgeIndex];
      }
      symbols -= 1 << edge;

      const symbol = edge & SYMBOL_MASK;
      const tiles = subset & subsetsBySymbol[symbol] || subset & blankSubset;
      level.placedSymbol = symbol;
      visitPrefix(edge >> SYMBOL_BIT_COUNT, subset - (tiles & -tiles), length + 1);
    }
  }

  visitPrefix(tileRoot, fullSubset, 0);
}
