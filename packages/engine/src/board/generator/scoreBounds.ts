import { RACK_SIZE } from '../../rules/ruleSets';
import { MIN_WORD_LENGTH } from '../../rules/tiles';
import { getCellValue } from '../grid';
import type { Position } from '../position';
import type { Start, StartBounds } from './anchors';
import type { RackIndex } from './rackIndex';

/** The most that a rack can contribute to a play. The arrays are indexed by placed tile count. */
export interface RackBounds {
  rackSize: number;
  /** The value sum of that many of the most valuable tiles. */
  valueSums: Int32Array;
  /** The highest sum of the bingo bonus and the leave value. */
  bonuses: Float64Array;
  /** The letter of the most valuable tile, as a mask. */
  topLetter: number;
  allLetters: number;
}

export function getRackBounds(
  { rack, ruleSet }: Position,
  { fullSubset, tileCounts, letters }: RackIndex,
  leaveValues: Float64Array,
): RackBounds {
  const values = Int32Array.from(rack, (tile) => getCellValue(tile, ruleSet));
  const topLetter = letters[1 << values.indexOf(Math.max(...values))];
  const valueSums = new Int32Array(RACK_SIZE + 1);
  values
    .sort()
    .reverse()
    .forEach((value, index) => {
      valueSums[index + 1] = valueSums[index] + value;
    });

  const bonuses = new Float64Array(RACK_SIZE + 1).fill(-Infinity);
  for (let leave = 0; leave < fullSubset; leave++) {
    const tileCount = tileCounts[fullSubset - leave];
    if (leaveValues[leave] > bonuses[tileCount]) {
      bonuses[tileCount] = leaveValues[leave];
    }
  }
  bonuses[RACK_SIZE] += ruleSet.bingoBonus;

  return { rackSize: rack.length, valueSums, bonuses, topLetter, allLetters: letters[fullSubset] };
}

/**
 * Computes an upper bound for each legal word length from `start`. The bound fills the word with
 * the most valuable rack tiles, and applies every premium to the single most valuable one.
 */
export function getStartBounds(
  start: Start,
  { rackSize, valueSums, bonuses, topLetter, allLetters }: RackBounds,
  threshold: number,
): StartBounds {
  const { anchor } = start;
  const topValue = valueSums[1];
  let wordLengths = 0;
  let requiredLetters = allLetters;
  let coversAnchor = false;
  let wordLength = 0;
  let tileCount = 0;
  let boardValue = 0;
  let wordMultiplier = 1;
  let letterPremiums = 0;
  let crossWordCount = 0;
  let crossScore = 0;
  let crossPremiums = 0;

  for (let { square } = start; square.allowedSymbols !== 0; square = square.next) {
    if (!square.isEmpty) {
      boardValue += square.boardValue;
    } else if (tileCount === rackSize) {
      break;
    } else {
      const { letterMultiplier, crossMultiplier } = square;
      tileCount++;
      wordMultiplier *= square.wordMultiplier;
      letterPremiums += letterMultiplier - 1;
      if (crossMultiplier > 0) {
        crossWordCount++;
        crossScore += square.crossValue * crossMultiplier;
        crossPremiums += letterMultiplier * crossMultiplier - 1;
      }
    }
    wordLength++;
    coversAnchor ||= square === anchor;

    // A single tile that forms a word in both directions counts as an across play only.
    const isDuplicate = tileCount === 1 && crossWordCount === 1 && square.direction === 'down';
    if (coversAnchor && square.next.isEmpty && wordLength >= MIN_WORD_LENGTH && !isDuplicate) {
      const deficit = threshold - boardValue * wordMultiplier - crossScore - bonuses[tileCount];
      const premiums = letterPremiums * wordMultiplier + crossPremiums;
      const maxPoints =
        valueSums[tileCount] * wordMultiplier + valueSums[crossWordCount] + topValue * premiums;
      if (maxPoints > deficit) {
        wordLengths |= 1 << wordLength;
        if (tileCount < rackSize && requiredLetters !== 0) {
          const maxPointsWithoutTopTile =
            (valueSums[tileCount + 1] - topValue) * wordMultiplier +
            (valueSums[crossWordCount + 1] - topValue) +
            (valueSums[2] - topValue) * premiums;
          requiredLetters = maxPointsWithoutTopTile > deficit ? 0 : topLetter;
        }
      }
    }
  }
  return { threshold, wordLengths, requiredLetters };
}
