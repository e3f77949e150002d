import { BLANK } from '@word-finder/engine/rules';
import { map, oneOf, optional, penalize, sequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { concatAll, type Constraint } from '../constraint';
import { COSTS } from '../costs';
import { requireLength } from './countFeatures';
import { requireLetters } from './letterFeatures';
import { isDisjunction, letterList, letterNoun, type LetterList } from './letters';
import { isRackLike } from './patterns';
import { cardinal } from './quantities';
import { anyTileList, irregularTileList, namedTileList, tileList, tileNoun } from './tiles';

/** How many letters make a list a rack, instead of required letters, after each introduction. */
const MIN_RACK_SIZES = { rack: 2, use: 4, withLettersNoun: 5, with: 6, withSequence: 7 };

function createCandidate(list: LetterList, minRackSize: number, blanks = ''): Constraint[] | null {
  const tiles = list.groups.join('') + blanks;
  const hasBlank = tiles.includes(BLANK);
  if (isDisjunction(list)) {
    return null;
  }
  const fallback = hasBlank ? null : requireLetters(list);
  return [{ type: 'rackCandidate', tiles, minRackSize, fallback }];
}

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
    sequence('from', { list: anyTileList }),
    sequence(optional('possess', 'with'), { list: tileList }, 'at', 'rack'),
  ),
  ({ list }) => createCandidate(list, MIN_RACK_SIZES.rack),
);

/** "I have q u t e", "using a, e, r and t". */
const usedRack = map(sequence(oneOf('possess', 'use'), { list: anyTileList }), ({ list }) =>
  createCandidate(list, MIN_RACK_SIZES.use),
);

/** "with the letters aelprst", "letters: a e r s t". */
const nounRack = map(sequence(optional('with', 'have'), { list: namedTileList }), ({ list }) =>
  createCandidate(list, MIN_RACK_SIZES.withLettersNoun),
);

/** "with q", "with r e t a i n s", or only the letters. */
const implicitRack = map(
  oneOf(
    sequence('with', { list: letterList }),
    sequence('with', {
      list: penalize(irregularTileList, ({ groups }) =>
        isRackLike(groups.join('')) ? COSTS.ambiguousLetter : COSTS.lastResort,
      ),
    }),
    penalize(sequence({ list: irregularTileList }), COSTS.lastResort),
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
    sequence('make', optional('word'), oneOf('with', 'of'), { list: anyTileList }),
    penalize(
      sequence({ list: tileList }, optional('comma', 'sentenceEnd'), 'question', 'make'),
      COSTS.bareLetters,
    ),
  ),
  ({ list }): Constraint[] | null => {
    const candidate = createCandidate(list, MIN_RACK_SIZES.use);
    return candidate && [...candidate, { type: 'mode', mode: 'make' }];
  },
);

/** "anagrams of listen", "nelsit unscrambled". */
const anagram = map(
  oneOf(
    sequence('anagram', optional('of', 'from', 'with', 'at'), { list: anyTileList }),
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
    sequence(
      optional('with', 'use', 'from'),
      'all',
      optional('article'),
      { count: optional(cardinal) },
      tileNoun,
      { list: optional(tileList) },
    ),
    sequence(
      'use',
      optional('pronoun'),
      'all',
      { count: optional(cardinal) },
      { list: optional(tileList) },
    ),
  ),
  ({ count, list }) =>
    concatAll<Constraint>([
      list ? createCandidate(list, MIN_RACK_SIZES.use) : [],
      count === undefined ? [{ type: 'mode', mode: 'allTiles' }] : requireLength([count]),
    ]),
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
