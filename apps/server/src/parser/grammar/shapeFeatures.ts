import type { WordShape } from '@word-finder/engine/search';
import { mapRule, oneOf, matchOptional, addPenalty, matchSequence } from '../chart/combinators';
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

const two = mapRule(cardinal, (count) => count === 2 || null);
const twice = oneOf('twice', matchSequence(two, 'times'), matchSequence('moreThan', 'once'));
const sameLetter = oneOf(matchSequence('same', letterNoun), matchSequence(letterNoun, 'same'));

/** "two identical letters", "the same letter twice". */
export const equalLetterPair = oneOf(
  matchSequence(oneOf(two, twice), sameLetter),
  matchSequence(sameLetter, twice),
);

/** "double letters", "lettres doubles", "doppie". */
export const doubleLetterNoun = oneOf(
  matchSequence('double', letterNoun),
  matchSequence(letterNoun, 'double'),
  addPenalty('double', COSTS.rareForm),
);

const repeatedLetterNoun = oneOf(
  equalLetterPair,
  matchSequence('repeated', matchOptional('not'), letterNoun),
  matchSequence(letterNoun, matchOptional('use'), oneOf('repeated', twice)),
  addPenalty(oneOf('repeated', sameLetter), COSTS.rareForm),
);

const doubleLetter = mapRule(
  oneOf(
    matchSequence(doubleLetterNoun, matchOptional('adjacent')),
    matchSequence(repeatedLetterNoun, 'adjacent'),
    matchSequence(matchOptional(two), 'adjacent', oneOf(repeatedLetterNoun, doubleLetterNoun)),
    matchSequence(matchOptional(two), 'same', 'adjacent', letterNoun),
    matchSequence(matchOptional(two), letterNoun, 'adjacent', 'same'),
  ),
  () => createShapeFeature('doubleLetter'),
);

/** "no repeated vowels". */
const repeatedClassMember = mapRule(
  oneOf(
    matchSequence('repeated', { letters: classNoun }),
    matchSequence({ letters: classNoun }, 'repeated'),
  ),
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
export const doubledClass: Rule<string[]> = mapRule(
  oneOf(
    matchSequence('double', { letters: classNoun }),
    matchSequence({ letters: classNoun }, 'double'),
  ),
  ({ letters }) => [...letters].map((letter) => letter.repeat(2)),
);

const differentLetters = oneOf(
  matchSequence('different', letterNoun),
  matchSequence(letterNoun, matchOptional('all'), 'different'),
);

/** "all different letters", "letters do not repeat". */
const noRepeatedLetter = mapRule(
  oneOf(
    matchSequence(matchOptional('all', 'only'), differentLetters),
    matchSequence('all', 'different'),
    matchSequence(letterNoun, 'not', 'repeated'),
    matchSequence(
      'all',
      letterNoun,
      matchOptional('use'),
      matchOptional('only', 'exactly'),
      oneOf('once', matchSequence('number', matchOptional('only'), 'times')),
    ),
  ),
  () => negateFeature(REPEATED_LETTER),
);

/** "5 different letters". */
const distinctLetterCount = mapRule(
  matchSequence({ quantity }, differentLetters),
  (match): Feature => ({
    present: concatAll([requireLength(match.quantity.counts), REPEATED_LETTER.absent]),
    absent: null,
  }),
);

/** A feature of how the letters of a word relate to each other. */
export const shapeFeature: Rule<Feature> = mapRule(
  matchSequence(
    matchOptional(
      'article',
      matchSequence(
        'atLeast',
        mapRule(cardinal, (count) => count === 1 || null),
      ),
    ),
    {
      feature: oneOf(
        doubleLetter,
        mapRule(doubledClass, createSubstringFeature),
        repeatedClassMember,
        mapRule(repeatedLetterNoun, () => REPEATED_LETTER),
        noRepeatedLetter,
        distinctLetterCount,
        mapRule('palindrome', () => createShapeFeature('palindrome')),
      ),
    },
  ),
  ({ feature }) => feature,
);
