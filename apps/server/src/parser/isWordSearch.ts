import type { Lattice } from './lattice/lattice';
import { hasReading, type Terminal } from './lattice/reading';

/** These occur only in text about word games. */
const TOPIC_TERMINALS: Terminal[] = [
  'word',
  'vowel',
  'consonant',
  'anagram',
  'palindrome',
  'rack',
  'dailyPuzzle',
  'honeycomb',
  'pangram',
];

/** These are typical of a word search, but occur in other text too. */
const HINT_TERMINALS: Terminal[] = [
  'letter',
  'letters',
  'length',
  'spelledLetters',
  'typedPattern',
  'wildcard',
  'blank',
  'prefix',
  'suffix',
  'pattern',
  'contain',
  'make',
  'bingo',
];

function hasHint(lattice: Lattice): boolean {
  const hasAny = (types: Terminal[]): boolean =>
    lattice.some((readings) => hasReading(readings, types));
  return hasAny(HINT_TERMINALS) || (hasAny(['start', 'end']) && hasAny(['with', 'at']));
}

/**
 * Returns whether a text is a word search. Ordinary sentences contain clauses by accident, such as
 * "starts in a" in "who starts in a game with 4 players", so a text that does not name the topic
 * must yield more constraints than unrecognized words.
 */
export function isWordSearch(
  lattice: Lattice,
  constraintCount: number,
  unrecognizedWordCount: number,
): boolean {
  if (constraintCount === 0) {
    return false;
  }
  return (
    lattice.some((readings) => hasReading(readings, TOPIC_TERMINALS)) ||
    (hasHint(lattice) && constraintCount > unrecognizedWordCount)
  );
}
