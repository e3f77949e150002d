import type { WordShape } from '@word-finder/engine/search';
import { map, oneOf, optional, penalize, sequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { concatAll } from '../constraint';
import { COSTS } from '../costs';
import { requireLength } from './countFeatures';
import { createSubstringFeature, negateFeature, type Feature } from './feature';
import { classNoun, letterNoun } from './letters';
import { cardinal, quantity } from './quantities';

function createShapeFeature(shape: WordShape): Feature {
  return {
    present: [{ type: 'shape', shape }],
    absent: [{ type: 'shape', shape, isNegated: true }],
  };
}

const REPEATED_LETTER = createShapeFeature('repeatedLetter');

const two = map(cardinal, (count) => count === 2 || null);
const twice = oneOf('twice', sequence(two, 'times'), sequence('moreThan', 'once'));
const sameLetter = oneOf(sequence('same', letterNoun), sequence(letterNoun, 'same'));

/** "two identical letters", "the same letter twice". */
export const equalLetterPair = oneOf(
  sequence(oneOf(two, twice), sameLetter),
  sequence(sameLetter, twice),
);

/** "double letters", "lettres doubles", "doppie". */
export const doubleLetterNoun = oneOf(
  sequence('double', letterNoun),
  sequence(letterNoun, 'double'),
  penalize('double', COSTS.rareForm),
);

const repeatedLetterNoun = oneOf(
  equalLetterPair,
  sequence('repeated', optional('not'), letterNoun),
  sequence(letterNoun, optional('use'), oneOf('repeated', twice)),
  penalize(oneOf('repeated', sameLetter), COSTS.rareForm),
);

const doubleLetter = map(
  oneOf(
    sequence(doubleLetterNoun, optional('adjacent')),
    sequence(repeatedLetterNoun, 'adjacent'),
    sequence(optional(two), 'adjacent', oneOf(repeatedLetterNoun, doubleLetterNoun)),
    sequence(optional(two), 'same', 'adjacent', letterNoun),
    sequence(optional(two), letterNoun, 'adjacent', 'same'),
  ),
  () => createShapeFeature('doubleLetter'),
);

/** "no repeated vowels". */
const repeatedClassMember = map(
  oneOf(sequence('repeated', { letters: classNoun }), sequence({ letters: classNoun }, 'repeated')),
  ({ letters }): Feature => ({
    present: null,
    absent: [...letters].map((letter) => ({
      type: 'letterCount',
      letters: letter,
      minCount: 0,
      maxCount: 1,
    })),
  }),
);

/** "a double vowel". The value lists the pairs. */
export const doubledClass: Rule<string[]> = map(
  oneOf(sequence('double', { letters: classNoun }), sequence({ letters: classNoun }, 'double')),
  ({ letters }) => [...letters].map((letter) => letter.repeat(2)),
);

const differentLetters = oneOf(
  sequence('different', letterNoun),
  sequence(letterNoun, optional('all'), 'different'),
);

/** "all different letters", "letters do not repeat". */
const noRepeatedLetter = map(
  oneOf(
    sequence(optional('all', 'only'), differentLetters),
    sequence('all', 'different'),
    sequence(letterNoun, 'not', 'repeated'),
    sequence(
      'all',
      letterNoun,
      optional('use'),
      optional('only', 'exactly'),
      oneOf('once', sequence('number', optional('only'), 'times')),
    ),
  ),
  () => negateFeature(REPEATED_LETTER),
);

/** "5 different letters". */
const distinctLetterCount = map(sequence({ quantity }, differentLetters), (match): Feature => ({
  present: concatAll([requireLength(match.quantity.counts), REPEATED_LETTER.absent]),
  absent: null,
}));

/** A feature of how the letters of a word relate to each other. */
export const shapeFeature: Rule<Feature> = map(
  sequence(
    optional(
      'article',
      sequence(
        'atLeast',
        map(cardinal, (count) => count === 1 || null),
      ),
    ),
    {
      feature: oneOf(
        doubleLetter,
        map(doubledClass, createSubstringFeature),
        repeatedClassMember,
        map(repeatedLetterNoun, () => REPEATED_LETTER),
        noRepeatedLetter,
        distinctLetterCount,
        map('palindrome', () => createShapeFeature('palindrome')),
      ),
    },
  ),
  ({ feature }) => feature,
);
