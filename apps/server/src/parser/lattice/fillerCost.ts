import { COSTS } from '../costs';
import { MAX_AFFIX_LENGTH } from './joinedLetterReadings';
import type { Lattice } from './lattice';
import { hasReading, isPreposition, type Reading, type Terminal } from './reading';

const FILLER_TYPES: Terminal[] = [
  'filler',
  'question',
  'article',
  'pronoun',
  'be',
  'at',
  'of',
  'word',
  // Reported as unrecognized, but without ending the clause around it.
  'unknown',
];
const MIN_FILLER_TYPO_LENGTH = 6;

/**
 * Returns whether the token at `index` is the preposition of "ending in". Skipping it would attach
 * the verb to the previous letter, and drop a suffix that is also a word: "with k ending in er".
 */
export function introducesAffix(lattice: Lattice, index: number): boolean {
  if (!hasReading(lattice[index - 1], ['start', 'end']) || !isPreposition(lattice[index])) {
    return false;
  }
  const precedesShortWord = lattice[index + 1]?.some(
    ({ type, value }) => type === 'joinedLetters' && value.length <= MAX_AFFIX_LENGTH,
  );
  // "with k at the end in any word".
  const followsNoun =
    hasReading(lattice[index - 2], ['article']) || isPreposition(lattice[index - 2]);
  // "die mit K beginnen in der Liste".
  const followsFinalVerb =
    hasReading(lattice[index], ['verbFinalOrder']) &&
    hasReading(lattice[index + 1], ['article']) &&
    hasReading(lattice[index + 2], ['filler', 'word', 'unknown']);
  return precedesShortWord && !followsNoun && !followsFinalVerb;
}

/**
 * Returns the cost of skipping the `reading` at `start` as filler, or `null` if it is none.
 * A short unknown word is never filler by a typo: "verb" is one edit from "very".
 */
export function getFillerCost(lattice: Lattice, start: number, reading: Reading): number | null {
  if (!FILLER_TYPES.includes(reading.type)) {
    return null;
  }
  if (introducesAffix(lattice, start)) {
    return COSTS.danglingPreposition;
  }
  const spelling = lattice[start].find(
    ({ type, end }) => end === reading.end && (type === 'joinedLetters' || type === 'singleLetter'),
  );
  const isShortTypo =
    reading.cost > 0 && spelling !== undefined && spelling.value.length < MIN_FILLER_TYPO_LENGTH;
  if (isShortTypo && reading.type !== 'word') {
    return null;
  }
  const isSingleLetter = spelling?.type === 'singleLetter' && spelling.cost === 0;
  return reading.cost + (isSingleLetter ? COSTS.singleLetterFiller : COSTS.filler);
}
