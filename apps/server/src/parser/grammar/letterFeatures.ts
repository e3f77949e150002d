import type { WordFilter } from '@word-finder/engine/search';
import {
  matchFlag,
  mapRule,
  oneOf,
  matchOptional,
  addPenalty,
  matchSequence,
} from '../chart/combinators';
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
export const listFeature: Rule<Feature> = mapRule(letterList, (list) => ({
  present: requireLetters(list),
  absent: excludeLetters(list),
}));

const conjunctiveLetters = mapRule(letterList, (list) =>
  isDisjunction(list) ? null : list.groups.join(''),
);

const severalLetters = mapRule(conjunctiveLetters, (letters) =>
  letters.length > 1 ? letters : null,
);

/** "s and t together", "the sequence o u g h". */
const adjacentLetters = mapRule(
  oneOf(
    matchSequence({ letters: severalLetters }, 'adjacent', matchOptional('inOrder')),
    matchSequence(
      matchOptional('article'),
      matchOptional('letter', 'letters'),
      oneOf('sequence', 'adjacent'),
      {
        letters: severalLetters,
      },
    ),
  ),
  ({ letters }) => createSubstringFeature([letters]),
);

/** "a, b and c in that order". */
const orderedLetters = mapRule(
  matchSequence({ letters: severalLetters }, 'inOrder'),
  ({ letters }): Feature => ({
    present: [{ type: 'pattern', pattern: `*${[...letters].join('*')}*` }],
    absent: null,
  }),
);

/** "aer in any order". */
const unorderedLetters = mapRule(
  matchSequence({ letters: conjunctiveLetters }, 'anyOrder'),
  ({ letters }): Feature => ({ present: [{ type: 'contains', letters }], absent: null }),
);

const singleGroup = mapRule(letterList, ({ groups }) => (groups.length === 1 ? groups[0] : null));

/** "q followed by u", "q not followed by u", "q without a u after it". */
const successor = mapRule(
  oneOf(
    matchSequence(
      { letters: singleGroup },
      matchOptional('but'),
      { isNegated: negation },
      'followedBy',
      {
        next: letterList,
      },
    ),
    matchSequence(
      { letters: singleGroup },
      matchOptional('but', 'and', 'with'),
      { isNegated: matchFlag('not', 'without') },
      matchOptional('have'),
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
  matchSequence('only', matchOptional('article'), { letters: classNoun }),
  matchSequence({ letters: classNoun }, 'only'),
);
const bareClass = matchSequence({ letters: classNoun });

/** "y as the only vowel", "the only vowel is a", "no vowels except e". */
const soleClassMembers = mapRule(
  oneOf(
    matchSequence({ list: letterList }, oneOf('at', 'be'), matchOptional('article'), {
      letterClass: onlyClass,
    }),
    matchSequence({ letterClass: onlyClass }, matchOptional('be'), { list: letterList }),
    matchSequence({ letterClass: bareClass }, { list: letterList }, 'only'),
    matchSequence(
      'only',
      matchOptional('with', 'have', 'contain', 'use'),
      { list: letterList },
      {
        letterClass: bareClass,
      },
    ),
    matchSequence(
      'only',
      oneOf('with', 'have', 'contain', 'use'),
      matchOptional('article'),
      { letterClass: bareClass },
      {
        list: letterList,
      },
    ),
    matchSequence(oneOf('not', 'without'), { letterClass: bareClass }, oneOf('except', 'but'), {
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
  mapRule(letterList, ({ groups }) => (groups.join('').length > 1 ? groups.join('') : null)),
);

/** "only the letters a, b and c", "vowels only". */
const onlyLetters = mapRule(
  oneOf(
    matchSequence(
      'only',
      matchOptional('make'),
      matchOptional('with', 'have', 'contain', 'use', 'from'),
      {
        letters: permittedLetters,
      },
    ),
    matchSequence({ letters: permittedLetters }, 'only'),
    matchSequence('all', { letters: 'consonant' }),
  ),
  ({ letters }): Feature => ({
    present: [{ type: 'onlyLetters', letters: removeDuplicateLetters(letters) }],
    absent: null,
  }),
);

/** "all five vowels", "all the vowels in order". */
const allVowels = mapRule(
  matchSequence(
    oneOf(
      matchSequence('all', matchOptional('and'), matchOptional('article'), matchOptional('number')),
      matchSequence(
        'article',
        mapRule('number', (count) => count === '5' || null),
      ),
    ),
    'vowel',
    { order: matchOptional('inOrder') },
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
  addPenalty(onlyLetters, COSTS.punctuation),
  allVowels,
);
