import { NO_NODE, WORD_END_BIT, type Lexicon } from '../../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import type { Position } from '../position';
import { BIT_COUNTS, HALF_MASK_BIT_COUNT, isPlayableWord, LOWER_HALF_MASK } from './dawg';
import type { Intersection, LineSquare } from './lines';

/** Follows the run of tiles that starts at `firstSquare` from `startNode`. Can return `NO_NODE`. */
function followRun(lexicon: Lexicon, startNode: number, firstSquare: LineSquare): number {
  let node = startNode;
  for (let square = firstSquare; !square.isEmpty; square = square.next) {
    const childMask = lexicon.childMasks[node];
    if ((childMask & square.boardSymbols) === 0) {
      return NO_NODE;
    }
    // Edges ascend by symbol, so the offset of an edge is the number of lower symbols.
    const lowerSymbols = childMask & (square.boardSymbols - 1);
    const edgeOffset =
      BIT_COUNTS[lowerSymbols & LOWER_HALF_MASK] + BIT_COUNTS[lowerSymbols >> HALF_MASK_BIT_COUNT];
    node = lexicon.edges[lexicon.firstEdges[node] + edgeOffset] >> SYMBOL_BIT_COUNT;
  }
  return node;
}

/** Returns those of `symbols` that complete a word on `gap`. The tiles before it lead to `node`. */
function filterSymbols(symbols: number, node: number, gap: LineSquare, position: Position): number {
  const { lexicon } = position;
  const { firstEdges, edges, childMasks } = lexicon;
  const { next } = gap;
  const continuationBit = next.isEmpty ? WORD_END_BIT : next.boardSymbols;
  let untriedSymbols = symbols & childMasks[node];
  let validSymbols = 0;

  for (let edgeIndex = firstEdges[node]; untriedSymbols !== 0; edgeIndex++) {
    const edge = edges[edgeIndex];
    const symbolBit = untriedSymbols & (1 << (edge & SYMBOL_MASK));
    untriedSymbols -= symbolBit;
    if (symbolBit !== 0 && childMasks[edge >> SYMBOL_BIT_COUNT] & continuationBit) {
      const endNode = followRun(lexicon, edge >> SYMBOL_BIT_COUNT, next);
      if (endNode !== NO_NODE && isPlayableWord(endNode, position)) {
        validSymbols |= symbolBit;
      }
    }
  }
  return validSymbols;
}

/** `gap` is the empty `square` in the line of the other direction. */
function addCrossCheck(
  square: LineSquare,
  gap: LineSquare,
  rackSymbols: number,
  position: Position,
): void {
  let crossValue = 0;
  let firstSquare = gap;
  while (!firstSquare.previous.isEmpty) {
    firstSquare = firstSquare.previous;
    crossValue += firstSquare.boardValue;
  }
  for (let following = gap.next; !following.isEmpty; following = following.next) {
    crossValue += following.boardValue;
  }

  const node = followRun(position.lexicon, position.lexicon.tileRoot, firstSquare);
  square.allowedSymbols = node === NO_NODE ? 0 : filterSymbols(rackSymbols, node, gap, position);
  square.crossMultiplier = square.wordMultiplier;
  square.crossValue = crossValue;
}

/**
 * Sets the cross-check of each empty square next to a tile: those of `rackSymbols` that form a word
 * with the adjacent tiles of the other direction.
 */
export function addCrossChecks(
  intersections: readonly Intersection[],
  rackSymbols: number,
  position: Position,
): void {
  for (const { across, down } of intersections) {
    if (across.isEmpty && !(down.previous.isEmpty && down.next.isEmpty)) {
      addCrossCheck(across, down, rackSymbols, position);
    }
    if (down.isEmpty && !(across.previous.isEmpty && across.next.isEmpty)) {
      addCrossCheck(down, across, rackSymbols, position);
    }
  }
}
