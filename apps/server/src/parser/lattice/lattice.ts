import { findJoinedLetterReadings } from './joinedLetterReadings';
import { findKeywordReadings } from './keywordReadings';
import { pruneOneLetterWords } from './oneLetterWords';
import { hasReading, type Reading, type Sentence } from './reading';
import { findSpelledLetterReadings } from './spelledLetterReadings';
import { findSymbolReadings } from './symbolReadings';

/** For each token index, every reading that starts there. */
export type Lattice = Reading[][];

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
