import fc from 'fast-check';
import type { Colour } from '../src/daily/feedback';
import type { GuessRow } from '../src/daily/puzzle';

const COLOURS_BY_SYMBOL: Record<string, Colour> = { G: 'green', Y: 'yellow', '-': 'gray' };

/** Four letters make repeated letters the usual case. */
export const wordArbitrary = fc.string({
  unit: fc.constantFrom(...'ABCD'),
  minLength: 5,
  maxLength: 5,
});
export const wordListArbitrary = fc.uniqueArray(wordArbitrary, {
  minLength: 1,
  maxLength: 60,
  size: 'max',
});

/** `feedback` has G for green, Y for yellow and - for gray. */
export function createRow(letters: string, feedback: string): GuessRow {
  return { letters, colours: [...feedback].map((symbol) => COLOURS_BY_SYMBOL[symbol]) };
}

export function getReferenceFeedback(guess: string, answer: string): Colour[] {
  const unmatchedLetters = [...answer].filter((letter, index) => letter !== guess[index]);
  return [...guess].map((letter, index) => {
    if (letter === answer[index]) {
      return 'green';
    }
    if (!unmatchedLetters.includes(letter)) {
      return 'gray';
    }
    unmatchedLetters.splice(unmatchedLetters.indexOf(letter), 1);
    return 'yellow';
  });
}

export function playGuess(guess: string, answer: string): GuessRow {
  return { letters: guess, colours: getReferenceFeedback(guess, answer) };
}
