import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import type { Start } from './anchors';
import { collectPlay } from './collectPlay';
import type { TraversalContext } from './context';
import { BIT_COUNTS, HALF_MASK_BIT_COUNT, LOWER_HALF_MASK } from './dawg';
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
    const { next, isEmpty } = square;
    const lengths = wordLengths >> length;
    const childMask = childMasks[node];
    const firstEdge = firstEdges[node];

    // The steps are inline because Hermes inlines no function call.
    while (symbols !== 0) {
      const symbolBit = symbols & -symbols;
      symbols -= symbolBit;

      // Edges ascend by symbol, so the offset of an edge is the number of lower symbols.
      const lowerSymbols = childMask & (symbolBit - 1);
      const edgeOffset =
        lowerSymbols &&
        BIT_COUNTS[lowerSymbols & LOWER_HALF_MASK] +
          BIT_COUNTS[lowerSymbols >> HALF_MASK_BIT_COUNT];
      const edge = edges[firstEdge + edgeOffset];
      const child = edge >> SYMBOL_BIT_COUNT;
      const childLengths = suffixLengths[child] & lengths;
      if (childLengths === 0) {
        continue;
      }

      let leave = subset;
      if (isEmpty) {
        // Take one rack tile of the letter, or else one blank.
        const symbol = edge & SYMBOL_MASK;
        const tiles = subset & subsetsBySymbol[symbol] || subset & blankSubset;
        leave -= tiles & -tiles;
        square.placedSymbol = symbol;
      }
      const pendingLetters = requiredLetters && requiredLetters & letters[leave];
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
    const nodeLengths = suffixLengths[node] << length;
    const absentSymbols = ~suffixLetters[node];
    const unplayableLetters = letters[subset] & absentSymbols;
    for (let start = starts; start !== null; start = start.next) {
      const anchorSymbols = symbols & start.anchorSymbols;
      if (anchorSymbols !== 0) {
        const bounds = (start.bounds ??= getStartBounds(start, rackBounds, collector.threshold));
        if (
          bounds.wordLengths & nodeLengths &&
          !(bounds.requiredLetters & unplayableLetters) &&
          !(bounds.boardSymbols & absentSymbols)
        ) {
          currentStart = start;
          ({ wordLengths, requiredLetters } = bounds);
          extendWord(start.anchor, anchorSymbols, node, subset, length + 1);
        }
      }
    }
  };
}
