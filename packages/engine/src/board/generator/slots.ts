import type { Tile } from '../../rules/tiles';
import type { Placement } from '../grid';
import { NO_SYMBOL, type LineSquare } from './lines';
import type { RackIndex } from './rackIndex';

/**
 * The mutable state for the n-th tile of the play under construction. The traversal reuses one
 * slot for each rack tile, so it allocates nothing for a play that misses the ranking.
 */
export interface Slot {
  square: LineSquare;
  symbol: number;
  /** The rack subset that holds only the placed tile. */
  tileBit: number;
  // The remaining fields describe a play whose last tile is in this slot.
  wordMultiplier: number;
  /** The part of the score that comes from board tiles and the bingo bonus. */
  baseScore: number;
  /** An upper bound of the score. */
  maxScore: number;
}

export function createSlot(square: LineSquare): Slot {
  return { square, symbol: NO_SYMBOL, tileBit: 0, wordMultiplier: 1, baseScore: 0, maxScore: 0 };
}

/** Returns how many times the value of a tile on `square` counts, in both of its words. */
function getWeight(square: LineSquare, wordMultiplier: number): number {
  return square.letterMultiplier * (wordMultiplier + square.crossMultiplier);
}

/**
 * Returns a mask with bit `i` set if slot `i` holds a blank in the highest-scoring assignment.
 * Where a blank and a tile stand for the same letter, the blank takes the square of lower weight.
 */
export function assignBlanks(
  slots: readonly Slot[],
  tileCount: number,
  { blankSubset, subsetsBySymbol }: RackIndex,
): number {
  const { wordMultiplier } = slots[tileCount - 1];
  let blankSlots = 0;

  for (let index = 0; index < tileCount; index++) {
    const { tileBit, symbol } = slots[index];
    if ((tileBit & blankSubset) === 0) {
      continue;
    }
    // The traversal places the tiles of a letter before its blanks, so they are in earlier slots.
    let bestIndex = index;
    for (let other = 0; other < index && subsetsBySymbol[symbol] !== 0; other++) {
      if (
        slots[other].symbol === symbol &&
        (blankSlots & (1 << other)) === 0 &&
        getWeight(slots[other].square, wordMultiplier) <
          getWeight(slots[bestIndex].square, wordMultiplier)
      ) {
        bestIndex = other;
      }
    }
    blankSlots |= 1 << bestIndex;
  }
  return blankSlots;
}

/** Returns the score of the play in the first `tileCount` of `slots`. */
export function scoreSlots(
  slots: readonly Slot[],
  tileCount: number,
  blankSlots: number,
  symbolValues: readonly number[],
): number {
  const { wordMultiplier, baseScore } = slots[tileCount - 1];
  let score = baseScore;
  for (let index = 0; index < tileCount; index++) {
    if ((blankSlots & (1 << index)) === 0) {
      const { square, symbol } = slots[index];
      score += symbolValues[symbol] * getWeight(square, wordMultiplier);
    }
  }
  return score;
}

export function getPlacements(
  slots: readonly Slot[],
  tileCount: number,
  blankSlots: number,
  symbols: readonly Tile[],
): Placement[] {
  return slots.slice(0, tileCount).map(({ square, symbol }, index) => ({
    row: square.row,
    col: square.col,
    cell: blankSlots & (1 << index) ? symbols[symbol].toLowerCase() : symbols[symbol],
  }));
}
