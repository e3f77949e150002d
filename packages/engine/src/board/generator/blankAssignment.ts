import type { Tile } from '../../rules/tiles';
import type { Placement } from '../grid';
import type { LineSquare } from './lines';
import type { RackIndex } from './rackIndex';

interface BlankAssignment {
  placements: Placement[];
  /** The points that `scoreLine` counts for blanks. */
  excessScore: number;
}

/** Returns how many times the value of a tile on `square` counts, in both of its words. */
function getWeight(square: LineSquare, first: LineSquare, end: LineSquare): number {
  let wordMultiplier = 1;
  for (let other = first; other !== end; other = other.next) {
    wordMultiplier *= other.isEmpty ? other.wordMultiplier : 1;
  }
  return square.letterMultiplier * (wordMultiplier + square.crossMultiplier);
}

/** Counts the placements of the same letter with a higher weight, or an equal one before `square`. */
function countPreferredSquares(square: LineSquare, first: LineSquare, end: LineSquare): number {
  let count = 0;
  for (let other = first; other !== end; other = other.next) {
    if (other.placedSymbol === square.placedSymbol && other.isEmpty && other !== square) {
      const difference = getWeight(other, first, end) - getWeight(square, first, end);
      const isEarlier = other.row < square.row || other.col < square.col;
      count += difference > 0 || (difference === 0 && isEarlier) ? 1 : 0;
    }
  }
  return count;
}

/**
 * Returns the highest-scoring blank assignment for the word from `first` up to `end`. The rack's
 * tiles of a letter take the squares of highest weight, and blanks take the rest.
 */
export function assignBlanks(
  first: LineSquare,
  end: LineSquare,
  { tileCounts, subsetsBySymbol, valuesBySymbol, blankSubset }: RackIndex,
  symbols: readonly Tile[],
): BlankAssignment {
  const placements: Placement[] = [];
  let excessScore = 0;

  for (let square = first; square !== end; square = square.next) {
    if (square.isEmpty) {
      const { row, col, placedSymbol } = square;
      const tile = symbols[placedSymbol];
      const isBlank =
        blankSubset !== 0 &&
        countPreferredSquares(square, first, end) >= tileCounts[subsetsBySymbol[placedSymbol]];
      if (isBlank) {
        excessScore += valuesBySymbol[placedSymbol] * getWeight(square, first, end);
      }
      placements.push({ row, col, cell: isBlank ? tile.toLowerCase() : tile });
    }
  }
  return { placements, excessScore };
}
