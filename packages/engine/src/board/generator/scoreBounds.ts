import { RACK_SIZE } from '../../rules/ruleSets';
import { MIN_WORD_LENGTH } from '../../rules/tiles';
import type { Anchor } from './anchors';
import type { LineSquare } from './lines';
import { getMaximaByTileCount, type RackIndex } from './rackIndex';
import type { Slot } from './slots';

export interface ScoreBounds {
  bingoBonus: number;
  /** Maps a tile count to the highest value sum of that many rack tiles. */
  maxValueSums: Float64Array;
  /** Maps a tile count to the highest value of a leave with that many tiles. */
  maxLeaveValues: Float64Array;
}

export function createScoreBounds(
  rackIndex: RackIndex,
  leaveValues: Float64Array,
  bingoBonus: number,
): ScoreBounds {
  return {
    bingoBonus,
    maxValueSums: getMaximaByTileCount(rackIndex, rackIndex.values),
    maxLeaveValues: getMaximaByTileCount(rackIndex, leaveValues),
  };
}

/**
 * Assigns the empty squares from `anchor.startSquare` onward to `slots`, with their scoring terms.
 * Returns a mask with bit `n` set if a word of `n` squares can have a value above `threshold`.
 *
 * The upper bound gives each word the most valuable rack tiles, and each premium square the single
 * most valuable one.
 */
export function prepareSlots(
  slots: readonly Slot[],
  anchor: Anchor,
  { bingoBonus, maxValueSums, maxLeaveValues }: ScoreBounds,
  threshold: number,
): number {
  const rackSize = slots.length;
  const maxTileValue = maxValueSums[1];
  let wordLengths = 0;
  let wordLength = 0;
  let tileCount = 0;
  let coversAnchor = false;
  let wordMultiplier = 1;
  let boardValue = 0;
  let premiumWeight = 0;
  let crossWordCount = 0;
  let crossScore = 0;
  let crossPremiumWeight = 0;

  for (let square: LineSquare | null = anchor.startSquare; square !== null; square = square.next) {
    if (square.allowedSymbols === 0 || (square.isEmpty && tileCount === rackSize)) {
      break;
    }
    wordLength++;
    coversAnchor ||= square === anchor.square;

    if (square.isEmpty) {
      slots[tileCount++].square = square;
      wordMultiplier *= square.wordMultiplier;
      premiumWeight += square.letterMultiplier - 1;
      if (square.crossMultiplier > 0) {
        crossWordCount++;
        crossScore += square.crossValue * square.crossMultiplier;
        crossPremiumWeight += square.letterMultiplier * square.crossMultiplier - 1;
      }
    } else {
      boardValue += square.value;
    }

    if (coversAnchor && tileCount > 0 && (square.next === null || square.next.isEmpty)) {
      const slot = slots[tileCount - 1];
      // A single tile that forms a word in both directions counts as an across play only.
      const isDuplicate = tileCount === 1 && crossWordCount === 1 && anchor.direction === 'down';
      slot.wordMultiplier = wordMultiplier;
      slot.baseScore =
        boardValue * wordMultiplier + crossScore + (tileCount === RACK_SIZE ? bingoBonus : 0);
      slot.maxScore =
        slot.baseScore +
        maxValueSums[tileCount] * wordMultiplier +
        maxValueSums[crossWordCount] +
        maxTileValue * (premiumWeight * wordMultiplier + crossPremiumWeight);
      if (
        wordLength >= MIN_WORD_LENGTH &&
        !isDuplicate &&
        slot.maxScore + maxLeaveValues[rackSize - tileCount] > threshold
      ) {
        wordLengths |= 1 << wordLength;
      }
    }
  }
  return wordLengths;
}
