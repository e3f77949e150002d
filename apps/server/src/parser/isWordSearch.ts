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
  'typedRack',
  'wildcard',
  'blank',
  'prefix',
  'suffix',
  'pattern',
  'contain',
  'make',
  'bingo',
];

/**
 * Returns whether a text is a word search. Ordinary sentences contain clauses by accident, such as
 * "starts in a" in "who starts in a game with 4 players", so in a text that does not name the topic,
 * the clauses and hints must outweigh the unrecognized words.
 */
export function isWordSearch(
  lattice: Lattice,
  clauseCount: number,
  unrecognizedWordCount: number,
): boolean {
  const hasAny = (...types: Terminal[]): boolean =>
    lattice.some((readings) => hasReading(readings, types));
  if (hasAny(...TOPIC_TERMINALS)) {
    return clauseCount > 0 || unrecognizedWordCount === 0;
  }
  const hasAffixPhrase = hasAny('start', 'end') && hasAny('with', 'at');
  const hintCount = HINT_TERMINALS.filter((type) => hasAny(type)).length + Number(hasAffixPhrase);
  return hintCount > 0 && clauseCount + hintCount > unrecognizedWordCount + 1;
}
