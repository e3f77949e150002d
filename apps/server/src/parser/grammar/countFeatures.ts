import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '@word-finder/engine/rules';
import type { WordFilter } from '@word-finder/engine/search';
import { mapRule, oneOf, matchOptional, addPenalty, matchSequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { COSTS } from '../costs';
import { createSubstringFeature, type Feature } from './feature';
import { letterClass, letterNoun } from './letters';
import {
  cardinal,
  comparison,
  createBareQuantity,
  createQuantity,
  quantifyUnit,
  quantity,
  type Quantity,
} from './quantities';

/** Limits the alternatives that "three vowels in a row" expands to. */
const MAX_RUN_ALTERNATIVE_COUNT = 729;

function invertCounts(counts: number[]): number[] {
  return createQuantity((count) => !counts.includes(count)).counts;
}

export function requireLength(counts: number[]): WordFilter[] | null {
  const lengths = counts.filter((count) => count >= MIN_WORD_LENGTH && count <= MAX_WORD_LENGTH);
  return lengths.length > 0 ? [{ type: 'length', lengths }] : null;
}

/** Returns `null` unless `counts` is one range. */
function requireCount(letters: string, counts: number[]): WordFilter[] | null {
  const minCount = counts[0];
  const maxCount = counts[counts.length - 1];
  if (maxCount - minCount + 1 !== counts.length) {
    return null;
  }
  if (maxCount === 0) {
    return [{ type: 'excludes', letters }];
  }
  return letters.length === 1 && minCount > 0 && maxCount === MAX_WORD_LENGTH
    ? [{ type: 'contains', letters: letters.repeat(minCount) }]
    : [{ type: 'letterCount', letters, minCount, maxCount }];
}

function createCountFeature(letters: string, counts: number[]): Feature {
  return {
    present: requireCount(letters, counts),
    absent: requireCount(letters, invertCounts(counts)),
  };
}

function listCountsFrom(minCount: number): number[] {
  return createQuantity((count) => count >= minCount).counts;
}

/** "with two e's" does not rule out a third. */
function createLetterCountFeature(letter: string, { counts, isBare }: Quantity): Feature | null {
  return letter.length === 1
    ? createCountFeature(letter, isBare && counts[0] > 0 ? listCountsFrom(counts[0]) : counts)
    : null;
}

const lengthUnit = oneOf(matchSequence(letterNoun, matchOptional('length')), 'length');

/** "5 letters", "length 4 to 6", "longer than 8". */
const length = mapRule(
  oneOf(
    quantifyUnit(lengthUnit),
    mapRule(
      matchSequence('length', matchOptional('of', 'be'), { quantity }, matchOptional(letterNoun)),
      (match) => match.quantity,
    ),
    addPenalty(comparison, COSTS.rareForm),
  ),
  ({ counts }): Feature => ({
    present: requireLength(counts),
    absent: requireLength(invertCounts(counts)),
  }),
);

/** "3 vowels", "at most two consonants". */
const classCount = mapRule(quantifyUnit(letterClass), ({ unit, counts }) =>
  createCountFeature(unit, counts),
);

/** "a vowel", "vowels". */
export const classFeature: Rule<Feature> = mapRule(
  matchSequence(matchOptional('article'), { letters: letterClass }),
  ({ letters }) => createCountFeature(letters, listCountsFrom(1)),
);

const countedLetter = mapRule(
  matchSequence(matchOptional('of', 'article'), matchOptional(letterNoun), {
    letter: oneOf('spelledLetters', 'pluralLetter'),
  }),
  ({ letter }) => letter,
);

const frequency: Rule<Quantity> = oneOf(
  quantifyUnit(oneOf('times')),
  mapRule(
    matchSequence(
      {
        qualifier: matchOptional(
          mapRule(oneOf('exactly', 'only'), () => 'exactly'),
          'atLeast',
        ),
      },
      {
        count: oneOf(
          mapRule('once', () => 1),
          mapRule('twice', () => 2),
        ),
      },
    ),
    ({ qualifier, count }) => ({ ...createBareQuantity(count), isBare: qualifier !== 'exactly' }),
  ),
);

/** "5 letters q" is a length and a letter, whereas "2 letters e" counts the Es. */
const letterCountWithNoun = mapRule(
  quantifyUnit(matchSequence(letterNoun, { letter: oneOf('spelledLetters', 'pluralLetter') })),
  (match) => (match.counts[0] <= 3 ? createLetterCountFeature(match.unit.letter, match) : null),
);

/** "two e's", "the letter s three times", "zweimal E". */
const letterCount = oneOf(
  mapRule(
    quantifyUnit(
      matchSequence(matchOptional('of'), { letter: oneOf('spelledLetters', 'pluralLetter') }),
    ),
    (match) => createLetterCountFeature(match.unit.letter, match),
  ),
  addPenalty(letterCountWithNoun, COSTS.rareForm),
  mapRule(
    oneOf(
      matchSequence({ letter: countedLetter }, matchOptional('repeated'), { frequency }),
      matchSequence({ frequency }, { letter: countedLetter }),
    ),
    (match) => createLetterCountFeature(match.letter, match.frequency),
  ),
  mapRule(
    addPenalty(
      oneOf(
        matchSequence('repeated', { letter: countedLetter }),
        matchSequence({ letter: countedLetter }, 'repeated'),
      ),
      COSTS.uncommonForm,
    ),
    ({ letter }) => createLetterCountFeature(letter, createBareQuantity(2)),
  ),
);

function listRuns(letters: string, runLength: number): string[] {
  return runLength === 0
    ? ['']
    : listRuns(letters, runLength - 1).flatMap((run) => [...letters].map((letter) => run + letter));
}

const runMember = oneOf('vowel', 'consonant', 'singleLetter', 'pluralLetter');

/** "two o's in a row", "three consecutive vowels". */
const run = mapRule(
  oneOf(
    matchSequence({ count: cardinal }, { letters: runMember }, 'adjacent'),
    matchSequence({ count: cardinal }, 'adjacent', { letters: runMember }),
  ),
  ({ count, letters }) =>
    count > 1 && count <= MAX_WORD_LENGTH && letters.length ** count <= MAX_RUN_ALTERNATIVE_COUNT
      ? createSubstringFeature(listRuns(letters, count))
      : null,
);

/** A feature that counts all letters of the word, or some of them. */
export const countFeature: Rule<Feature> = oneOf(length, classCount, letterCount, run);
