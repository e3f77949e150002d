import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import { map, oneOf, optional, penalize, sequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { removeLetters } from '../constraint';
import { COSTS } from '../costs';
import { letterClass, letterList, letterNoun } from './letters';
import { pattern } from './patterns';
import type { Subject } from './placementConstraints';
import { cardinal } from './quantities';
import { doubledClass, doubleLetterNoun, equalLetterPair } from './shapeFeatures';

/** In "with e and a in the middle", the location applies to the last member only. */
export const listSubject = map(
  penalize(letterList, ({ groups, connective }) => {
    if (connective === 'and') {
      return COSTS.rareForm;
    }
    return connective === 'comma' && groups.length > 1 ? COSTS.listComma : 0;
  }),
  (list): Subject => ({ type: 'list', list }),
);

const classSubject = map(
  sequence(
    {
      count: optional(
        cardinal,
        map('article', () => 1),
      ),
    },
    { letters: letterClass },
    { exception: optional(sequence('except', { list: letterList })) },
    optional('adjacent'),
  ),
  ({ count = 1, letters, exception }): Subject | null => {
    const permittedLetters = removeLetters(letters, exception?.list.groups.join('') ?? '');
    const isValid = permittedLetters && count > 0 && count <= MAX_WORD_LENGTH;
    return isValid ? { type: 'class', letters: permittedLetters, count } : null;
  },
);

/** "two e's". */
const repeatedLetterSubject = map(
  sequence({ count: cardinal }, { letter: oneOf('spelledLetters', 'pluralLetter') }),
  ({ count, letter }): Subject | null =>
    letter.length === 1 && count > 1 && count <= MAX_WORD_LENGTH
      ? { type: 'class', letters: letter, count }
      : null,
);

const doubleLetterSubject = map(
  sequence(optional('article'), oneOf(doubleLetterNoun, equalLetterPair)),
  (): Subject => ({ type: 'doubleLetter' }),
);

export const sameLetterSubject = map(
  sequence(optional('article'), 'same', optional(letterNoun)),
  (): Subject => ({ type: 'sameLetter' }),
);

const doubledClassSubject = map(
  sequence(optional('article'), { groups: doubledClass }),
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
  map(penalize(pattern, COSTS.lastResort), (text): Subject => ({ type: 'pattern', pattern: text })),
);
