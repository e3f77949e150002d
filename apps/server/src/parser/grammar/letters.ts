import { flag, map, oneOf, optional, penalize, repeat, sequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { removeDuplicateLetters, removeLetters } from '../constraint';
import { COSTS } from '../costs';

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

export const classNoun = oneOf('vowel', 'consonant');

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

const group = oneOf(spelledGroup, doubledGroup, redundantlyDoubledGroup, joinedGroup);
const memberNoun = oneOf('letter', 'sequence', penalize(classNoun, COSTS.ambiguousLetter));

const member = oneOf(
  sequence({ group }),
  sequence(optional('article'), memberNoun, { group }),
  sequence('article', {
    group: penalize(group, ({ isSequence }) => (isSequence ? COSTS.ambiguousLetter : 0)),
  }),
);

const conjunction: Rule<Connective> = oneOf(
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

/** Prices a member that is a run of letters, since Italian "p e r t" is more likely one run. */
function penalizeRun(penalty: number): typeof member {
  return penalize(member, (match) =>
    !match.group.isSequence && match.group.letters.length > 1 ? penalty : 0,
  );
}

/** A list does not change its conjunction, nor continue with commas after one. */
const laterMembers = penalize(
  repeat(sequence({ separator: memberSeparator }, { member: penalizeRun(COSTS.rareForm) })),
  (items) => {
    const isIrregular = items.some(
      ({ separator }, index) =>
        index > 0 &&
        items[index - 1].separator !== 'comma' &&
        items[index - 1].separator !== separator,
    );
    return isIrregular ? COSTS.rareForm : 0;
  },
);

const members = oneOf(
  sequence({ first: penalizeRun(COSTS.ambiguousLetter) }, { rest: laterMembers }),
  map(member, (first) => ({ first, rest: [] })),
);

const introducedMembers = sequence(
  {
    quantifier: optional(
      map('anyOf', () => 'any'),
      sequence('all', 'of'),
    ),
  },
  { noun: optional(sequence(optional('article'), 'letters')) },
  { members },
);

/** "q", "an x", "the letters a, b and c", "ing or ed", "double l". */
export const letterList: Rule<LetterList> = map(introducedMembers, (match): LetterList => {
  const { quantifier, noun } = match;
  const { first, rest } = match.members;
  const groups = [first.group, ...rest.map((item) => item.member.group)];
  const list: LetterList = {
    groups: groups.map(({ letters }) => letters),
    connective: rest.findLast(({ separator }) => separator !== 'comma')?.separator ?? 'comma',
    hasSequence: groups.some(({ isSequence }) => isSequence),
    hasLettersNoun: noun !== undefined,
  };
  if (quantifier !== 'any') {
    return list;
  }
  return list.hasSequence && rest.length > 0
    ? { ...list, connective: 'or' }
    : { ...list, connective: 'or', groups: [...list.groups.join('')], hasSequence: false };
});

export function isDisjunction({ connective }: Pick<LetterList, 'connective'>): boolean {
  return connective === 'or' || connective === 'nor';
}

const letterY = sequence(
  optional('article'),
  map('singleLetter', (letter) => letter === 'Y' || null),
);

/** "not counting y", "y counts". The value is whether Y belongs to the class. */
const isYCounted: Rule<boolean> = oneOf(
  map(oneOf(sequence('counting', letterY), sequence(letterY, 'counting')), () => true),
  map(
    oneOf(
      sequence(oneOf('not', 'without'), 'counting', letterY),
      sequence(letterY, 'not', 'counting'),
      sequence(letterY, 'counting', 'not'),
    ),
    () => false,
  ),
);

/** "vowels", "consonants", "vowels not counting y". The value is the letters of the class. */
export const letterClass: Rule<string> = oneOf(
  classNoun,
  map(
    sequence(
      { letters: classNoun },
      optional('comma'),
      { isCounted: isYCounted },
      optional(sequence(optional('article'), classNoun)),
    ),
    ({ letters, isCounted }) =>
      isCounted ? removeDuplicateLetters(`${letters}Y`) : removeLetters(letters, 'Y'),
  ),
);

export const letterNoun = oneOf('letter', 'letters');

export const negation = flag('not', penalize('nor', COSTS.ambiguousLetter));
