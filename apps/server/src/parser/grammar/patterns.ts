import {
  foldRule,
  mapRule,
  oneOf,
  matchOptional,
  addPenalty,
  matchSequence,
} from '../chart/combinators';
import type { Rule } from '../chart/rule';
import type { Constraint } from '../constraint';
import { COSTS } from '../costs';
import { cardinal } from './quantities';

interface Cells {
  text: string;
  hasWildcard: boolean;
}

const MIN_SPACED_PATTERN_LENGTH = 3;
const MAX_JOINED_CELL_LENGTH = 4;
const MAX_WILDCARD_COUNT = 14;

const countedBlanks = mapRule(matchSequence({ count: cardinal }, 'blank'), ({ count }) =>
  count <= MAX_WILDCARD_COUNT ? '?'.repeat(count) : null,
);

const cell = oneOf(
  'singleLetter',
  'wildcard',
  mapRule(oneOf('blank', 'anyLetter'), () => '?'),
  mapRule('star', () => '*'),
  countedBlanks,
  mapRule('joinedLetters', (letters) =>
    letters.length <= MAX_JOINED_CELL_LENGTH ? letters : null,
  ),
);

function createCells(text: string): Cells {
  return { text, hasWildcard: /[?*]/.test(text) };
}

function concatCells(head: Cells, tail: Cells): Cells {
  return { text: head.text + tail.text, hasWildcard: head.hasWildcard || tail.hasWildcard };
}

const laterCell = mapRule(
  matchSequence(matchOptional(addPenalty('comma', COSTS.listComma), 'followedBy'), { text: cell }),
  ({ text }) => createCells(text),
);

/** "s _ _ r _ e", "see blank tee", "b, two blanks, k". */
const spacedPattern = mapRule(
  matchSequence({ first: cell }, { rest: foldRule(laterCell, concatCells) }),
  ({ first, rest }) => {
    const { text, hasWildcard } = concatCells(createCells(first), rest);
    return hasWildcard && text.length >= MIN_SPACED_PATTERN_LENGTH ? text : null;
  },
);

/** The value has `?` for one letter and `*` as typed. */
export const pattern: Rule<string> = oneOf(
  'typedPattern',
  addPenalty(spacedPattern, COSTS.rareForm),
);

/** After "matching", a final question mark is a wildcard. */
const patternWithFinalWildcard = mapRule(
  matchSequence('pattern', { letters: 'joinedLetters' }, { blanks: 'trailingBlank' }),
  ({ letters, blanks }) => ({ text: letters + '?'.repeat(blanks.length) }),
);

/** Players list the blanks of a rack last: "I have aeinst?" is a rack, and "I have s?a?e" is not. */
export function isRackLike(cells: string): boolean {
  return /^\p{L}+[?#]{1,2}$/u.test(cells);
}

const wholeWordPattern = mapRule(
  oneOf(
    matchSequence(matchOptional('with', 'have'), matchOptional('pattern'), { text: pattern }),
    matchSequence('possess', {
      text: mapRule(pattern, (text) => (isRackLike(text) ? null : text)),
    }),
    matchSequence('pattern', { text: 'wildcard' }),
    patternWithFinalWildcard,
  ),
  ({ text }): Constraint[] => [{ type: 'rawPattern', pattern: text }],
);

/** "containing a?b". */
const containedPattern = mapRule(
  matchSequence('contain', { text: 'typedPattern' }),
  ({ text }): Constraint[] | null =>
    /^[?*]|[?*]$/.test(text) ? null : [{ type: 'pattern', pattern: `*${text}*` }],
);

export const patternClause: Rule<Constraint[]> = oneOf(wholeWordPattern, containedPattern);
