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
  valueSumsWithoutTopTile: Int32Array;
  /** The highest sum of the bingo bonus and the leave value. */
  bonuses: Float64Array;
  /** The letter of the most valuable tile, as a mask. */
  topLetter: number;
  allLetters: number;
}

function getPrefixSums(values: Int32Array): Int32Array {
  const sums = new Int32Array(RACK_SIZE + 1);
  values.forEach((value, index) => {
    sums[index + 1] = sums[index] + value;
  });
  return sums;
}

export function getRackBounds(
  { rack, ruleSet }: Position,
  { fullSubset, tileCounts, letters }: RackIndex,
  leaveValues: Float64Array,
): RackBounds {
  const values = Int32Array.from(rack, (tile) => getCellValue(tile, ruleSet));
  const topLetter = letters[1 << values.indexOf(Math.max(...values))];
  values.sort().reverse();

  const bonuses = new Float64Array(RACK_SIZE + 1).fill(-Infinity);
  for (let leave = 0; leave < fullSubset; leave++) {
    const tileCount = tileCounts[fullSubset - leave];
    if (leaveValues[leave] > bonuses[tileCount]) {
      bonuses[tileCount] = leaveValues[leave];
    }
  }
  bonuses[RACK_SIZE] += ruleSet.bingoBonus;

  return {
    rackSize: rack.length,
    valueSums: getPrefixSums(values),
    valueSumsWithoutTopTile: getPrefixSums(values.subarray(1)),
    bonuses,
    topLetter,
    allLetters: letters[fullSubset],
  };
}

/**
 * Returns an upper bound of the points from `tileCount` rack tiles. It takes the most valuable
 * tiles, and counts the top one `premiums` more times for the premium squares.
 */
function getMaxPoints(
  valueSums: Int32Array,
  tileCount: number,
  wordMultiplier: number,
  crossWordCount: number,
  premiums: number,
): number {
  return (
    valueSums[tileCount] * wordMultiplier + valueSums[crossWordCount] + valueSums[1] * premiums
  );
}

/** Compares `threshold` with an upper bound of the value of each legal word length from `start`. */
export function getStartBounds(
  start: Start,
  { rackSize, valueSums, valueSumsWithoutTopTile, bonuses, topLetter, allLetters }: RackBounds,
  threshold: number,
): StartBounds {
  let { square } = start;
  const prefixLength = start.anchor.row - square.row + (start.anchor.col - square.col);
  const minWordLength = prefixLength > 0 ? prefixLength + 1 : MIN_WORD_LENGTH;
  const isDown = square.direction === 'down';
  const bounds = {
    threshold,
    wordLengths: 0,
    requiredLetters: allLetters,
    boardSymbols: 0,
    maxPartialValue: -Infinity,
  };
  let wordLength = 0;
  let boardSymbols = 0;
  let boardValue = 0;
  let wordMultiplier = 1;
  let letterPremiums = 0;
  let crossWordCount = 0;
  let crossScore = 0;
  let crossWeight = 0;

  for (let tileCount = 0; tileCount <= rackSize; tileCount++) {
    for (; square.boardSymbols !== 0; square = square.next) {
      boardSymbols |= square.boardSymbols;
      boardValue += square.boardValue;
      wordLength++;
    }

    // A single tile that forms a word in both directions counts as an across play only.
    const isDuplicate = isDown && tileCount === 1 && crossWordCount === 1;
    const isLegal = tileCount > 0 && wordLength >= minWordLength && square.isEmpty && !isDuplicate;
    if (isLegal) {
      const boardScore = boardValue * wordMultiplier + crossScore;
      const bonus = bonuses[tileCount];
      const premiums = letterPremiums * wordMultiplier + crossWeight - crossWordCount;
      const maxPoints = getMaxPoints(
        valueSums,
        tileCount,
        wordMultiplier,
        crossWordCount,
        premiums,
      );
      const maxValue = boardScore + maxPoints + bonus;
      if (tileCount < rackSize && maxValue > bounds.maxPartialValue) {
        bounds.maxPartialValue = maxValue;
      }
      if (maxValue > threshold) {
        if (bounds.wordLengths === 0) {
          bounds.boardSymbols = boardSymbols;
        }
        bounds.wordLengths |= 1 << wordLength;
        if (tileCount < rackSize && bounds.requiredLetters !== 0) {
          const maxPointsWithoutTopTile = getMaxPoints(
            valueSumsWithoutTopTile,
            tileCount,
            wordMultiplier,
            crossWordCount,
            premiums,
          );
          bounds.requiredLetters =
            boardScore + maxPointsWithoutTopTile + bonus > threshold ? 0 : topLetter;
        }
      }
    }

    if (square.allowedSymbols === 0) {
      break;
    }
    const { letterMultiplier, crossMultiplier } = square;
    wordMultiplier *= square.wordMultiplier;
    letterPremiums += letterMultiplier - 1;
    if (crossMultiplier > 0) {
      crossWordCount++;
      crossScore += square.crossValue * crossMultiplier;
      crossWeight += letterMultiplier * crossMultiplier;
    }
    square = square.next;
    wordLength++;
  }
  return bounds;
}
