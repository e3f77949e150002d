import {
  countPositions,
  encodeLetterColours,
  getLetterCodes,
  getPositionMask,
  MASK_COUNT,
  type Colour,
} from './feedback';
import { isCompleteRow, type GuessRow } from './puzzle';

/** What one row says about one of its letters. */
export interface Clue {
  letter: string;
  /** Whether a word satisfies the clue, by the position mask of `letter` in that word. */
  isAllowedByMask: readonly boolean[];
}

interface LetterColours {
  letter: string;
  guessMask: number;
  greenMask: number;
  yellowCount: number;
}

function getColourMask({ colours }: GuessRow, colour: Colour): number {
  return colours.reduce((mask, cell, index) => (cell === colour ? mask | (1 << index) : mask), 0);
}

function groupColoursByLetter(rows: readonly GuessRow[]): LetterColours[] {
  return rows.filter(isCompleteRow).flatMap((row) =>
    [...new Set(row.letters)].map((letter) => {
      const guessMask = getPositionMask(row.letters, letter);
      return {
        letter,
        guessMask,
        greenMask: guessMask & getColourMask(row, 'green'),
        yellowCount: countPositions(guessMask & getColourMask(row, 'yellow')),
      };
    }),
  );
}

/**
 * Returns the clues satisfied by exactly the words that reproduce the feedback of `rows`. Only the
 * count of a letter's yellow cells matters, so a gray before a yellow equals the reverse.
 */
export function createAnswerClues(rows: readonly GuessRow[]): Clue[] {
  return groupColoursByLetter(rows).map(({ letter, guessMask, greenMask, yellowCount }) => {
    const expectedCode = encodeLetterColours(guessMask, greenMask, yellowCount);
    return {
      letter,
      isAllowedByMask: getLetterCodes(guessMask).map((code) => code === expectedCode),
    };
  });
}

/** Returns the clues of hard mode: a guess keeps each green letter at its index and uses each yellow one. */
export function createHardModeClues(rows: readonly GuessRow[]): Clue[] {
  return groupColoursByLetter(rows).map(({ letter, greenMask, yellowCount }) => ({
    letter,
    isAllowedByMask: Array.from(
      { length: MASK_COUNT },
      (_, mask) =>
        (mask & greenMask) === greenMask && countPositions(mask & ~greenMask) >= yellowCount,
    ),
  }));
}

/** Returns the index of the first clue from `startIndex` on that `word` violates, or -1. */
export function findViolatedClue(word: string, clues: readonly Clue[], startIndex: number): number {
  for (let index = startIndex; index < clues.length; index++) {
    const clue = clues[index];
    if (!clue.isAllowedByMask[getPositionMask(word, clue.letter)]) {
      return index;
    }
  }
  return -1;
}

export function satisfiesClues(word: string, clues: readonly Clue[]): boolean {
  return findViolatedClue(word, clues, 0) < 0;
}
