import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import { mapRule, oneOf, matchOptional, addPenalty, matchSequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { removeLetters } from '../constraint';
import { COSTS } from '../costs';
import { letterClass, letterList, letterNoun } from './letters';
import { pattern } from './patterns';
import type { Subject } from './placementConstraints';
import { cardinal } from './quantities';
import { doubledClass, doubleLetterNoun, equalLetterPair } from './shapeFeatures';

/** In "with e and a in the middle", the location applies to the last member only. */
export const listSubject = mapRule(
  addPenalty(letterList, ({ groups, connective }) => {
    if (connective === 'and') {
      return COSTS.rareForm;
    }
    return connective === 'comma' && groups.length > 1 ? COSTS.listComma : 0;
  }),
  (list): Subject => ({ type: 'list', list }),
);

const classSubject = mapRule(
  matchSequence(
    {
      count: matchOptional(
        cardinal,
        mapRule('article', () => 1),
      ),
    },
    { letters: letterClass },
    { exception: matchOptional(matchSequence('except', { list: letterList })) },
    matchOptional('adjacent'),
  ),
  ({ count = 1, letters, exception }): Subject | null => {
    const permittedLetters = removeLetters(letters, exception?.list.groups.join('') ?? '');
    const isValid = permittedLetters && count > 0 && count <= MAX_WORD_LENGTH;
    return isValid ? { type: 'class', letters: permittedLetters, count } : null;
  },
);

/** "two e's". */
const repeatedLetterSubject = mapRule(
  matchSequence({ count: cardinal }, { letter: oneOf('spelledLetters', 'pluralLetter') }),
  ({ count, letter }): Subject | null =>
    letter.length === 1 && count > 1 && count <= MAX_WORD_LENGTH
      ? { type: 'class', letters: letter, count }
      : null,
);

const doubleLetterSubject = mapRule(
  matchSequence(matchOptional('article'), oneOf(doubleLetterNoun, equalLetterPair)),
  (): Subject => ({ type: 'doubleLetter' }),
);

export const sameLetterSubject = mapRule(
  matchSequence(matchOptional('article'), 'same', matchOptional(letterNoun)),
  (): Subject => ({ type: 'sameLetter' }),
);

const doubledClassSubject = mapRule(
  matchSequence(matchOptional('article'), { groups: doubledClass }),
  ({ groups }): Subject => ({
    type: 'list',
    list: { groups, connective: 'or', hasSequence: true, hasLettersNoun: false },
  }),
);

export const subject: Rule<Subject> = oneOf(
  classSubject,
  doubledClassSubject,
  repeatedLetterSubject,
  doubleLetterSubject,
  sameLetterSubject,
  listSubject,
  mapRule(addPenalty(pattern, COSTS.lastResort), (text): Subject => ({
    type: 'pattern',
    pattern: text,
  })),
);
