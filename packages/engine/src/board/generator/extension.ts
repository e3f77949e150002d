import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import type { Start } from './anchors';
import { collectPlay } from './collectPlay';
import type { TraversalContext } from './context';
import type { LineSquare } from './lines';
import { getStartBounds } from './scoreBounds';

/**
 * Extends a prefix through the anchor of each of `starts` that allows one of `symbols`. The prefix
 * has `length` tiles, leads to `node` and leaves the rack subset `subset`.
 */
type StartVisitor = (
  starts: Start | null,
  symbols: number,
  node: number,
  subset: number,
  length: number,
) => void;

export function createStartVisitor(context: TraversalContext): StartVisitor {
  const { collector, rackBounds } = context;
  const { playableSymbols, letters, subsetsBySymbol, blankSubset } = context.rackIndex;
  const { firstEdges, edges, childMasks, suffixLengths, suffixLetters } = context.position.lexicon;

  // The start of the word that `extendWord` is building, and the bounds of that start.
  let currentStart: Start;
  let wordLengths = 0;
  let requiredLetters = 0;

  /** A rejected play shows that the bounds may be stale. Updating them only then is cheapest. */
  function finishWord(end: LineSquare, node: number, leave: number): void {
    const isCollected = collectPlay(context, currentStart, end, node, leave);
    if (!isCollected && currentStart.bounds?.threshold !== collector.threshold) {
      currentStart.bounds = getStartBounds(currentStart, rackBounds, collector.threshold);
      ({ wordLengths, requiredLetters } = currentStart.bounds);
    }
  }

  /** Tries each of `symbols` on `square`, which gives the word `length` squares. */
  function extendWord(
    square: LineSquare,
    symbols: number,
    node: number,
    subset: number,
    length: number,
  ): void {
    const { next } = square;
    const usableSubset = square.isEmpty ? subset : 0;
    const lengths = wordLengths >> length;

    // `1 << edge` is the bit of the edge's symbol, because a shift uses only the low five bits.
    // The steps are inline because Hermes inlines no function call.
    for (let edgeIndex = firstEdges[node]; symbols !== 0; edgeIndex++) {
      let edge = edges[edgeIndex];
      while ((symbols & (1 << edge)) === 0) {
        edge = edges[++edgeIndex];
      }
      symbols -= 1 << edge;

      const child = edge >> SYMBOL_BIT_COUNT;
      const childLengths = suffixLengths[child] & lengths;
      if (childLengths === 0) {
        continue;
      }

      // Take one rack tile of the letter, or else one blank. A board tile takes neither.
      const symbol = edge & SYMBOL_MASK;
      const tiles = usableSubset & subsetsBySymbol[symbol] || usableSubset & blankSubset;
      const leave = subset - (tiles & -tiles);
      const pendingLetters = requiredLetters && requiredLetters & letters[leave];
      square.placedSymbol = symbol;
      if (childLengths & 1 && pendingLetters === 0) {
        finishWord(next, child, leave);
      }
      if (childLengths > 1 && !(pendingLetters && pendingLetters & ~suffixLetters[child])) {
        const nextSymbols =
          childMasks[child] & (next.boardSymbols || next.allowedSymbols & playableSymbols[leave]);
        if (nextSymbols !== 0) {
          extendWord(next, nextSymbols, child, leave, length + 1);
        }
      }
    }
  }

  return (starts, symbols, node, subset, length) => {
    for (let start = starts; start !== null; start = start.next) {
      const anchorSymbols = symbols & start.anchor.allowedSymbols;
      if (anchorSymbols !== 0) {
        const bounds = (start.bounds ??= getStartBounds(start, rackBounds, collector.threshold));
        const pendingLetters = bounds.requiredLetters && bounds.requiredLetters & letters[subset];
        if (
          (bounds.wordLengths >> length) & suffixLengths[node] &&
          !(pendingLetters && pendingLetters & ~suffixLetters[node])
        ) {
          currentStart = start;
          ({ wordLengths, requiredLetters } = bounds);
          extendWord(start.anchor, anchorSymbols, node, subset, length + 1);
        }
      }
    }
  };
}
