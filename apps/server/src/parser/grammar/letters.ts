import { removeDuplicateLetters, removeLetters } from '../constraint';
import { COSTS } from '../costs';
import { map, oneOf, optional, penalize, repeat, sequence, type Rule } from './combinators';

type Connective = 'comma' | 'and' | 'or' | 'nor';

export interface LetterList {
  /** The members, each with its spelled letters joined: "I N G or ed" has `ING` and `ED`. */
  groups: string[];
  /** The last conjunction, or `comma` if there is none. */
  connective: Connective;
  /** Whether a member is a run of adjacent letters ("ing") instead of separate ones ("i n g"). */
  hasSequence: boolean;
  /** Whether the word "letters" introduces the list. */
  hasLettersNoun: boolean;
}

const spelledGroup = map('spelledLetters', (letters) => ({ letters, isSequence: false }));
const joinedGroup = map('joinedLetters', (letters) => ({ letters, isSequence: true }));

// "Double V" is the name of W.
const doubledGroup = map(
  oneOf(
    sequence('double', optional('letter', 'vowel', 'consonant'), {
      letter: oneOf('singleLetter', 'pluralLetter'),
    }),
    penalize(sequence({ letter: 'singleLetter' }, 'double'), COSTS.ambiguousLetter),
  ),
  ({ letter }) => (letter === 'V' ? null : { letters: letter.repeat(2), isSequence: true }),
);

const redundantlyDoubledGroup = map(sequence('double', { group: joinedGroup }), ({ group }) =>
  /^(.)\1$/.test(group.letters) ? group : null,
);

/** After an article, even an ambiguous name is a letter: "la be". */
const namedGroup = map(
  penalize(sequence(oneOf('article', 'letter'), { letter: 'letterName' }), COSTS.ambiguousLetter),
  ({ letter }) => ({ letters: letter, isSequence: false }),
);

const member = sequence(
  optional('article'),
  optional('letter', 'sequence', penalize(oneOf('vowel', 'consonant'), COSTS.ambiguousLetter)),
  { group: oneOf(doubledGroup, redundantlyDoubledGroup, spelledGroup, joinedGroup, namedGroup) },
);

export const conjunction: Rule<Connective> = oneOf(
  map('and', () => 'and' as const),
  map('or', () => 'or' as const),
  map('nor', () => 'nor' as const),
);

export const listSeparator: Rule<Connective> = oneOf(
  map(sequence(optional('comma'), { connective: conjunction }), ({ connective }) => connective),
  map(penalize('comma', COSTS.listComma), () => 'comma' as const),
);

/** A disjunction may repeat the preposition: "with j or with z". */
const memberSeparator = oneOf(
  listSeparator,
  map(sequence({ connective: listSeparator }, oneOf('with', 'at', 'of')), ({ connective }) =>
    connective === 'or' || connective === 'nor' ? connective : null,
  ),
);

const members = sequence(
  { noun: optional(sequence(optional('article'), 'letters')) },
  { first: member },
  { rest: optional(repeat(sequence({ separator: memberSeparator }, { member }))) },
);

/** An irregular list is more likely one run of letters ("a e i o u") or two clauses. */
const regularMembers = penalize(members, ({ first, rest = [] }) => {
  const isRun = ({ group }: typeof first): boolean => !group.isSequence && group.letters.length > 1;
  const irregularities = rest.filter(({ separator, member }, index) => {
    const previousSeparator = rest[index - 1]?.separator ?? 'comma';
    return isRun(member) || (previousSeparator !== 'comma' && separator !== previousSeparator);
  });
  const firstRunCost = rest.length > 0 && isRun(first) ? COSTS.ambiguousLetter : 0;
  return firstRunCost + irregularities.length * COSTS.rareForm;
});

/** "q", "an x", "the letters a, b and c", "ing or ed", "double l". */
export const letterList: Rule<LetterList> = map(regularMembers, ({ noun, first, rest = [] }) => {
  const groups = [first.group, ...rest.map(({ member }) => member.group)];
  return {
    groups: groups.map(({ letters }) => letters),
    connective: rest.findLast(({ separator }) => separator !== 'comma')?.separator ?? 'comma',
    hasSequence: groups.some(({ isSequence }) => isSequence),
    hasLettersNoun: noun !== undefined,
  };
});

export function isDisjunction({ connective }: Pick<LetterList, 'connective'>): boolean {
  return connective === 'or' || connective === 'nor';
}

const classAdjustment = oneOf(
  map(sequence(oneOf('not', 'without'), 'counting', { list: letterList }), ({ list }) => ({
    list,
    isCounted: false,
  })),
  map(sequence('counting', { list: letterList }), ({ list }) => ({ list, isCounted: true })),
  map(
    sequence({ list: letterList }, { before: optional('not') }, 'counting', {
      after: optional('not'),
    }),
    ({ list, before, after }) => ({ list, isCounted: (before ?? after) === undefined }),
  ),
);

/** "vowels", "consonants", "vowels not counting y". The value is the letters of the class. */
export const letterClass: Rule<string> = oneOf(
  'vowel',
  'consonant',
  map(
    sequence(
      { letters: oneOf('vowel', 'consonant') },
      optional('comma'),
      { adjustment: classAdjustment },
      optional(sequence(optional('article'), oneOf('vowel', 'consonant'))),
    ),
    ({ letters, adjustment: { list, isCounted } }) =>
      isCounted
        ? removeDuplicateLetters(letters + list.groups.join(''))
        : removeLetters(letters, list.groups.join('')) || null,
  ),
);

export const letterNoun = oneOf('letter', 'letters');

/** Matches an optional negation. The value is whether one is present. */
export const negation: Rule<boolean> = map(
  optional('not', penalize('nor', COSTS.ambiguousLetter)),
  (keyword) => keyword !== undefined,
);
