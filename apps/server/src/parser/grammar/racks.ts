import { BLANK } from '@word-finder/engine/rules';

import type { Constraint } from '../constraint';
import { COSTS } from '../costs';
import { map, oneOf, optional, penalize, repeat, sequence, type Rule } from './combinators';
import { requireLetters } from './letterFeatures';
import { isDisjunction, letterList, letterNoun, type LetterList } from './letters';
import { cardinal } from './quantities';

/** How many letters make a list a rack, instead of required letters, after each introduction. */
const MIN_RACK_SIZES = { rack: 2, use: 4, withLettersNoun: 5, with: 6, withSequence: 7 };

/** A list of tiles with a blank among them: "qu#te", "q u blank t e". */
const listWithBlanks: Rule<LetterList> = map(
  sequence(optional(sequence(optional('article'), 'letters')), {
    items: repeat(
      sequence(optional(penalize('comma', COSTS.listComma)), {
        tiles: oneOf(
          'singleLetter',
          'typedRack',
          'joinedLetters',
          map('blank', () => BLANK),
        ),
      }),
    ),
  }),
  ({ items }) => {
    const groups = items.map(({ tiles }) => tiles);
    const tiles = groups.join('');
    return tiles.includes(BLANK) && /\p{L}/u.test(tiles)
      ? { groups, connective: 'comma', hasSequence: false, hasLettersNoun: true }
      : null;
  },
);

const tileList = oneOf(letterList, listWithBlanks);

function createCandidate(list: LetterList, minRackSize: number, blanks = ''): Constraint[] | null {
  const tiles = list.groups.join('') + blanks;
  const hasBlank = tiles.includes(BLANK);
  if (isDisjunction(list)) {
    return null;
  }
  const fallback = hasBlank ? null : requireLetters(list);
  return [{ type: 'rackCandidate', tiles, minRackSize, fallback }];
}

/** "these 7 letters", "the letters in the word". */
const tileNoun = sequence(
  optional('article'),
  optional(cardinal),
  oneOf('letters', 'rack'),
  optional('at', 'of', 'from', 'be'),
  optional(sequence(optional('article'), 'word')),
);

/** "my tiles are d o g s", "with the rack aeinst?". */
const namedRack = map(
  sequence(
    optional('with', 'use', 'from', 'possess'),
    'rack',
    optional('be', 'have', 'contain', 'of'),
    { list: tileList },
    { blanks: optional('trailingBlank') },
  ),
  ({ list, blanks }) => createCandidate(list, MIN_RACK_SIZES.rack, blanks),
);

/** "from the letters in birthday", "a e r s t on my rack". */
const sourceRack = map(
  oneOf(
    sequence('from', optional(tileNoun), { list: tileList }),
    sequence(optional('possess', 'with'), { list: tileList }, 'at', 'rack'),
  ),
  ({ list }) => createCandidate(list, MIN_RACK_SIZES.rack),
);

/** "I have q u t e", "using a, e, r and t". */
const usedRack = map(
  sequence(oneOf('possess', 'use'), optional(tileNoun), { list: tileList }),
  ({ list }) => createCandidate(list, MIN_RACK_SIZES.use),
);

/** "with the letters aelprst", "letters: a e r s t". */
const nounRack = map(sequence(optional('with', 'have'), tileNoun, { list: tileList }), ({ list }) =>
  createCandidate({ ...list, hasLettersNoun: true }, MIN_RACK_SIZES.withLettersNoun),
);

/** "with q", "with r e t a i n s", or only the letters. */
const implicitRack = map(
  oneOf(
    sequence('with', { list: letterList }),
    penalize(sequence('with', { list: listWithBlanks }), COSTS.ambiguousLetter),
    penalize(
      sequence({ list: map(letterList, (list) => (list.hasSequence ? null : list)) }),
      COSTS.bareLetters,
    ),
  ),
  ({ list }) =>
    createCandidate(list, list.hasSequence ? MIN_RACK_SIZES.withSequence : MIN_RACK_SIZES.with),
);

/** "make with qu?te", "aelprst, what can I make". */
const madeRack = map(
  oneOf(
    sequence('make', optional('word'), oneOf('with', 'of'), { list: tileList }),
    penalize(sequence({ list: tileList }, optional('comma'), 'make'), COSTS.bareLetters),
  ),
  ({ list }): Constraint[] | null => {
    const candidate = createCandidate(list, MIN_RACK_SIZES.use);
    return candidate && [...candidate, { type: 'mode', mode: 'make' }];
  },
);

/** "anagrams of listen", "nelsit unscrambled". */
const anagram = map(
  oneOf(
    sequence('anagram', optional('of', 'from', 'with', 'at'), optional(tileNoun), {
      list: tileList,
    }),
    penalize(sequence({ list: tileList }, 'anagram'), COSTS.uncommonForm),
  ),
  ({ list }): Constraint[] | null => {
    const candidate = createCandidate(list, MIN_RACK_SIZES.rack);
    return candidate && [...candidate, { type: 'mode', mode: 'anagram' }];
  },
);

/** "using all the letters", "with all 7 tiles", "using all of a e r s t". */
const allTiles = map(
  oneOf(
    sequence(optional('with', 'use', 'from'), 'all', tileNoun, { list: optional(tileList) }),
    sequence('use', optional('pronoun'), 'all', optional(cardinal), { list: optional(tileList) }),
  ),
  ({ list }): Constraint[] | null => {
    const candidate = list ? createCandidate(list, MIN_RACK_SIZES.use) : [];
    return candidate && [...candidate, { type: 'mode', mode: 'allTiles' }];
  },
);

/** "and two blanks". */
const blankCount = map(
  sequence(
    optional('with', 'use', 'possess'),
    {
      count: optional(
        cardinal,
        map('article', () => 1),
      ),
    },
    optional(letterNoun, 'rack'),
    'blank',
    optional('rack'),
  ),
  ({ count = 1 }): Constraint[] => [{ type: 'blanks', count }],
);

/** "through an e on the board". */
const boardLetters = map(
  sequence(optional('with', 'use'), { list: letterList }, 'board'),
  ({ list }): Constraint[] | null =>
    list.groups.length === 1 ? [{ type: 'boardLetters', letters: list.groups[0] }] : null,
);

/** A clause that lists tiles. `resolveRack` decides whether they are a rack or required letters. */
export const rackClause: Rule<Constraint[]> = oneOf(
  anagram,
  allTiles,
  namedRack,
  sourceRack,
  usedRack,
  nounRack,
  implicitRack,
  madeRack,
  boardLetters,
  penalize(blankCount, COSTS.blankCount),
);
