import { RACK_SIZE } from '../../rules/ruleSets';
import type { Start } from './anchors';
import { assignBlanks } from './blankAssignment';
import type { TraversalContext } from './context';
import { isPlayableWord } from './dawg';
import type { LineSquare } from './lines';
import type { RackIndex } from './rackIndex';

/**
 * Returns the score of the word from `first` up to `end` and of its cross-words, without the bingo
 * bonus. A blank that repeats a rack letter scores as that letter: `assignBlanks` gives the excess.
 */
function scoreLine(first: LineSquare, end: LineSquare, { valuesBySymbol }: RackIndex): number {
  let wordValue = 0;
  let wordMultiplier = 1;
  let crossScore = 0;

  for (let square = first; square !== end; square = square.next) {
    if (square.isEmpty) {
      const points = valuesBySymbol[square.placedSymbol] * square.letterMultiplier;
      wordValue += points;
      wordMultiplier *= square.wordMultiplier;
      crossScore += (square.crossValue + points) * square.crossMultiplier;
    } else {
      wordValue += square.boardValue;
    }
  }
  return wordValue * wordMultiplier + crossScore;
}

/**
 * Scores the word that runs from `start` up to `end`, leads to `node` and leaves the rack subset
 * `leave`. Returns whether it passed the play to the collector.
 */
export function collectPlay(
  { position, collector, rackIndex, levels }: TraversalContext,
  { square: first, anchor }: Start,
  end: LineSquare,
  node: number,
  leave: number,
): boolean {
  for (let square = first, length = 0; square !== anchor; square = square.next, length++) {
    square.placedSymbol = levels[length].placedSymbol;
  }

  const isBingo = leave === 0 && position.rack.length === RACK_SIZE;
  const score = scoreLine(first, end, rackIndex) + (isBingo ? position.ruleSet.bingoBonus : 0);
  const leaveValue = collector.leaveValues[leave];
  if (score + leaveValue <= collector.threshold || !isPlayableWord(node, position)) {
    return false;
  }

  const { placements, excessScore } = assignBlanks(first, end, rackIndex, position.lexicon.symbols);
  collector.addPlay(placements, leave, score - excessScore + leaveValue);
  return true;
}
