import {
  matchFlag,
  mapRule,
  oneOf,
  matchOptional,
  addPenalty,
  repeatRule,
  matchSequence,
} from '../chart/combinators';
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

const spelledGroup = mapRule('spelledLetters', (letters) => ({ letters, isSequence: false }));
const joinedGroup = mapRule('joinedLetters', (letters) => ({ letters, isSequence: true }));

// "Double V" is the name of W.
const doubledGroup = mapRule(
  oneOf(
    matchSequence('double', matchOptional('letter', 'vowel', 'consonant'), {
      letter: oneOf('singleLetter', 'pluralLetter'),
    }),
    addPenalty(matchSequence({ letter: 'singleLetter' }, 'double'), COSTS.ambiguousLetter),
  ),
  ({ letter }) => (letter === 'V' ? null : { letters: letter.repeat(2), isSequence: true }),
);

const redundantlyDoubledGroup = mapRule(
  matchSequence('double', { group: joinedGroup }),
  ({ group }) => (/^(.)\1$/.test(group.letters) ? group : null),
);

const group = oneOf(spelledGroup, doubledGroup, redundantlyDoubledGroup, joinedGroup);
const memberNoun = oneOf('letter', 'sequence', addPenalty(classNoun, COSTS.ambiguousLetter));

const member = oneOf(
  matchSequence({ group }),
  matchSequence(matchOptional('article'), memberNoun, { group }),
  matchSequence('article', {
    group: addPenalty(group, ({ isSequence }) => (isSequence ? COSTS.ambiguousLetter : 0)),
  }),
);

const conjunction: Rule<Connective> = oneOf(
  mapRule('and', () => 'and' as const),
  mapRule('or', () => 'or' as const),
  mapRule('nor', () => 'nor' as const),
);

export const listSeparator: Rule<Connective> = oneOf(
  mapRule(
    matchSequence(matchOptional('comma'), { connective: conjunction }),
    ({ connective }) => connective,
  ),
  mapRule(addPenalty('comma', COSTS.listComma), () => 'comma' as const),
);

/** A disjunction may repeat the preposition: "with j or with z". */
const memberSeparator = oneOf(
  listSeparator,
  mapRule(
    matchSequence({ connective: listSeparator }, oneOf('with', 'at', 'of')),
    ({ connective }) => (connective === 'or' || connective === 'nor' ? connective : null),
  ),
);

/** Prices a member that is a run of letters, since Italian "p e r t" is more likely one run. */
function penalizeRun(penalty: number): typeof member {
  return addPenalty(member, (match) =>
    !match.group.isSequence && match.group.letters.length > 1 ? penalty : 0,
  );
}

/** A list does not change its conjunction, nor continue with commas after one. */
const laterMembers = addPenalty(
  repeatRule(
    matchSequence({ separator: memberSeparator }, { member: penalizeRun(COSTS.rareForm) }),
  ),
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
  matchSequence({ first: penalizeRun(COSTS.ambiguousLetter) }, { rest: laterMembers }),
  mapRule(member, (first) => ({ first, rest: [] })),
);

const introducedMembers = matchSequence(
  {
    quantifier: matchOptional(
      mapRule('anyOf', () => 'any'),
      matchSequence('all', 'of'),
    ),
  },
  { noun: matchOptional(matchSequence(matchOptional('article'), 'letters')) },
  { members },
);

/** "q", "an x", "the letters a, b and c", "ing or ed", "double l". */
export const letterList: Rule<LetterList> = mapRule(introducedMembers, (match): LetterList => {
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

const letterY = matchSequence(
  matchOptional('article'),
  mapRule('singleLetter', (letter) => letter === 'Y' || null),
);

/** "not counting y", "y counts". The value is whether Y belongs to the class. */
const isYCounted: Rule<boolean> = oneOf(
  mapRule(
    oneOf(matchSequence('counting', letterY), matchSequence(letterY, 'counting')),
    () => true,
  ),
  mapRule(
    oneOf(
      matchSequence(oneOf('not', 'without'), 'counting', letterY),
      matchSequence(letterY, 'not', 'counting'),
      matchSequence(letterY, 'counting', 'not'),
    ),
    () => false,
  ),
);

/** "vowels", "consonants", "vowels not counting y". The value is the letters of the class. */
export const letterClass: Rule<string> = oneOf(
  classNoun,
  mapRule(
    matchSequence(
      { letters: classNoun },
      matchOptional('comma'),
      { isCounted: isYCounted },
      matchOptional(matchSequence(matchOptional('article'), classNoun)),
    ),
    ({ letters, isCounted }) =>
      isCounted ? removeDuplicateLetters(`${letters}Y`) : removeLetters(letters, 'Y'),
  ),
);

export const letterNoun = oneOf('letter', 'letters');

export const negation = matchFlag('not', addPenalty('nor', COSTS.ambiguousLetter));
