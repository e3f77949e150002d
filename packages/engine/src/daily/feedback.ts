/**
 * A feedback code is a base-3 number whose digit `index` is the index in `COLOURS` of that cell.
 * A position mask has bit `index` set where a word holds a given letter. The colours of one letter
 * depend only on its masks in the guess and in the answer, so a code is a sum over distinct letters.
 */
export const WORD_LENGTH = 5;

export const COLOURS = ['gray', 'yellow', 'green'] as const;
export type Colour = (typeof COLOURS)[number];

export const FEEDBACK_CODE_COUNT = COLOURS.length ** WORD_LENGTH;
export const ALL_GREEN_CODE = FEEDBACK_CODE_COUNT - 1;
export const MASK_COUNT = 1 << WORD_LENGTH;

const DIGIT_VALUES = Array.from({ length: WORD_LENGTH }, (_, index) => COLOURS.length ** index);

export function getPositionMask(word: string, letter: string): number {
  let mask = 0;
  for (let index = word.indexOf(letter); index >= 0; index = word.indexOf(letter, index + 1)) {
    mask |= 1 << index;
  }
  return mask;
}

export function countPositions(mask: number): number {
  return mask === 0 ? 0 : (mask & 1) + countPositions(mask >> 1);
}

/** Returns one letter's term of a code. Up to `yellowCount` cells are yellow, leftmost first. */
export function encodeLetterColours(
  guessMask: number,
  greenMask: number,
  yellowCount: number,
): number {
  let code = 0;
  let remainingYellowCount = yellowCount;
  for (let index = 0; index < WORD_LENGTH; index++) {
    if (greenMask & (1 << index)) {
      code += COLOURS.indexOf('green') * DIGIT_VALUES[index];
    } else if (guessMask & (1 << index) && remainingYellowCount > 0) {
      code += COLOURS.indexOf('yellow') * DIGIT_VALUES[index];
      remainingYellowCount--;
    }
  }
  return code;
}

const letterCodesByGuessMask: number[][] = [];

/** Returns the terms of the letter at `guessMask`, indexed by that letter's mask in the answer. */
export function getLetterCodes(guessMask: number): readonly number[] {
  letterCodesByGuessMask[guessMask] ??= Array.from({ length: MASK_COUNT }, (_, answerMask) =>
    encodeLetterColours(guessMask, guessMask & answerMask, countPositions(answerMask & ~guessMask)),
  );
  return letterCodesByGuessMask[guessMask];
}

/** Returns the colours that a puzzle shows for `guess` when its solution is `answer`. */
export function getFeedback(guess: string, answer: string): Colour[] {
  let code = 0;
  for (const letter of new Set(guess)) {
    code += getLetterCodes(getPositionMask(guess, letter))[getPositionMask(answer, letter)];
  }
  return DIGIT_VALUES.map((value) => COLOURS[Math.floor(code / value) % COLOURS.length]);
}
