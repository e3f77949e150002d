import { COSTS } from '../costs';
import { findJoinedLetterReadings } from './joinedLetterReadings';
import { findKeywordReadings } from './keywordReadings';
import { pruneOneLetterWords } from './oneLetterWords';
import { hasReading, type Reading, type Sentence, type Terminal } from './reading';
import { findSpelledLetterReadings } from './spelledLetterReadings';
import { findSymbolReadings } from './symbolReadings';

/** For each token index, every reading that starts there. */
export type Lattice = Reading[][];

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

export function buildLattice(sentence: Sentence): Lattice {
  const keywords = pruneOneLetterWords(sentence.tokens, findKeywordReadings(sentence));
  const spelledLetters = findSpelledLetterReadings(sentence, keywords);
  const isQuestion = keywords.some((readings) => hasReading(readings, ['question']));

  let coveredEnd = 0;
  return keywords.map((keywordReadings, index) => {
    const readings = [
      ...keywordReadings,
      ...spelledLetters[index],
      ...findJoinedLetterReadings(sentence, keywords, index),
      ...findSymbolReadings(sentence, index).filter(
        ({ type, value }) => !(isQuestion && type === 'trailingBlank' && value.length === 1),
      ),
    ];
    coveredEnd = Math.max(coveredEnd, ...readings.map(({ end }) => end));
    if (coveredEnd === index) {
      coveredEnd += 1;
      readings.push({ type: 'unknown', end: coveredEnd, cost: 0, value: '' });
    }
    if (sentence.vocabulary.hasVerbFinalClauses) {
      readings.push({ type: 'verbFinalOrder', end: index, cost: 0, value: '' });
    }
    return readings;
  });
}

/**
 * Returns the cost of skipping the `reading` at `start` as filler, or `null` if it is none.
 * A short unknown word is never filler by a typo: "verb" is one edit from "very".
 */
export function getFillerCost(lattice: Lattice, start: number, reading: Reading): number | null {
  if (!FILLER_TYPES.includes(reading.type)) {
    return null;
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
