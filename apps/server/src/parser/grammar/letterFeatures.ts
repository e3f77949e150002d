import type { WordFilter } from '@word-finder/engine/search';
import { flag, map, oneOf, optional, penalize, sequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { removeDuplicateLetters, removeLetters } from '../constraint';
import { COSTS } from '../costs';
import { createSubstringFeature, type Feature } from './feature';
import { classNoun, isDisjunction, letterList, negation, type LetterList } from './letters';

const BASIC_VOWELS = 'AEIOU';
/** Sequences that, after "without", are meant as a whole. Any other is a list of letters. */
const COMMON_SEQUENCE_PATTERN = /^(..|ING|SCH|GHT|[TS]?ION|OUGH)$/;

/** Returns the filters for a word that has the members of `list`. */
export function requireLetters(list: LetterList): WordFilter[] | null {
  const { groups, connective, hasSequence, hasLettersNoun } = list;
  if (isDisjunction(list)) {
    const alternatives = hasSequence ? groups : [...groups.join('')];
    return connective === 'or' ? [{ type: 'substring', alternatives }] : null;
  }
  if (!hasSequence || (hasLettersNoun && groups.length === 1)) {
    return [{ type: 'contains', letters: groups.join('') }];
  }
  return groups.map((group) =>
    group.length === 1
      ? { type: 'contains', letters: group }
      : { type: 'substring', alternatives: [group] },
  );
}

function excludeLetters({ groups, hasSequence, hasLettersNoun }: LetterList): WordFilter[] {
  return groups.map((group) =>
    hasSequence && !hasLettersNoun && COMMON_SEQUENCE_PATTERN.test(group)
      ? { type: 'substring', alternatives: [group], isNegated: true }
      : { type: 'excludes', letters: group },
  );
}

/** "q", "j or z", "ough". */
export const listFeature: Rule<Feature> = map(letterList, (list) => ({
  present: requireLetters(list),
  absent: excludeLetters(list),
}));

const conjunctiveLetters = map(letterList, (list) =>
  isDisjunction(list) ? null : list.groups.join(''),
);

const severalLetters = map(conjunctiveLetters, (letters) => (letters.length > 1 ? letters : null));

/** "s and t together", "the sequence o u g h". */
const adjacentLetters = map(
  oneOf(
    sequence({ letters: severalLetters }, 'adjacent', optional('inOrder')),
    sequence(optional('article'), optional('letter', 'letters'), oneOf('sequence', 'adjacent'), {
      letters: severalLetters,
    }),
  ),
  ({ letters }) => createSubstringFeature([letters]),
);

/** "a, b and c in that order". */
const orderedLetters = map(
  sequence({ letters: severalLetters }, 'inOrder'),
  ({ letters }): Feature => ({
    present: [{ type: 'pattern', pattern: `*${[...letters].join('*')}*` }],
    absent: null,
  }),
);

/** "aer in any order". */
const unorderedLetters = map(
  sequence({ letters: conjunctiveLetters }, 'anyOrder'),
  ({ letters }): Feature => ({ present: [{ type: 'contains', letters }], absent: null }),
);

const singleGroup = map(letterList, ({ groups }) => (groups.length === 1 ? groups[0] : null));

/** "q followed by u", "q not followed by u", "q without a u after it". */
const successor = map(
  oneOf(
    sequence({ letters: singleGroup }, optional('but'), { isNegated: negation }, 'followedBy', {
      next: letterList,
    }),
    sequence(
      { letters: singleGroup },
      optional('but', 'and', 'with'),
      { isNegated: flag('not', 'without') },
      optional('have'),
      { next: letterList },
      'follows',
    ),
  ),
  ({ letters, isNegated, next }): Feature => {
    const pair = createSubstringFeature(next.groups.map((group) => letters + group));
    return isNegated
      ? { present: [{ type: 'contains', letters }, ...(pair.absent ?? [])], absent: null }
      : pair;
  },
);

const onlyClass = oneOf(
  sequence('only', optional('article'), { letters: classNoun }),
  sequence({ letters: classNoun }, 'only'),
);
const bareClass = sequence({ letters: classNoun });

/** "y as the only vowel", "the only vowel is a", "no vowels except e". */
const soleClassMembers = map(
  oneOf(
    sequence({ list: letterList }, oneOf('at', 'be'), optional('article'), {
      letterClass: onlyClass,
    }),
    sequence({ letterClass: onlyClass }, optional('be'), { list: letterList }),
    sequence({ letterClass: bareClass }, { list: letterList }, 'only'),
    sequence(
      'only',
      optional('with', 'have', 'contain', 'use'),
      { list: letterList },
      {
        letterClass: bareClass,
      },
    ),
    sequence(
      'only',
      oneOf('with', 'have', 'contain', 'use'),
      optional('article'),
      { letterClass: bareClass },
      {
        list: letterList,
      },
    ),
    sequence(oneOf('not', 'without'), { letterClass: bareClass }, oneOf('except', 'but'), {
      list: letterList,
    }),
  ),
  ({ list, letterClass }): Feature | null => {
    const letters = list.groups.join('');
    const excludedLetters = removeLetters(letterClass.letters, letters);
    if (!excludedLetters || removeLetters(letters, `${letterClass.letters}Y`)) {
      return null;
    }
    const required: WordFilter[] = letters.length === 1 ? [{ type: 'contains', letters }] : [];
    return { present: [...required, { type: 'excludes', letters: excludedLetters }], absent: null };
  },
);

const permittedLetters = oneOf(
  classNoun,
  map(letterList, ({ groups }) => (groups.join('').length > 1 ? groups.join('') : null)),
);

/** "only the letters a, b and c", "vowels only". */
const onlyLetters = map(
  oneOf(
    sequence('only', optional('make'), optional('with', 'have', 'contain', 'use', 'from'), {
      letters: permittedLetters,
    }),
    sequence({ letters: permittedLetters }, 'only'),
    sequence('all', { letters: 'consonant' }),
  ),
  ({ letters }): Feature => ({
    present: [{ type: 'onlyLetters', letters: removeDuplicateLetters(letters) }],
    absent: null,
  }),
);

/** "all five vowels", "all the vowels in order". */
const allVowels = map(
  sequence(
    oneOf(
      sequence('all', optional('and'), optional('article'), optional('number')),
      sequence(
        'article',
        map('number', (count) => count === '5' || null),
      ),
    ),
    'vowel',
    { order: optional('inOrder') },
  ),
  ({ order }): Feature => ({
    present: [
      order === undefined
        ? { type: 'contains', letters: BASIC_VOWELS }
        : { type: 'pattern', pattern: `*${[...BASIC_VOWELS].join('*')}*` },
    ],
    absent: null,
  }),
);

/** A feature that names letters and says how they occur. */
export const qualifiedLetterFeature: Rule<Feature> = oneOf(
  adjacentLetters,
  orderedLetters,
  unorderedLetters,
  successor,
  soleClassMembers,
  penalize(onlyLetters, COSTS.punctuation),
  allVowels,
);
