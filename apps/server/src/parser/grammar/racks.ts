import { BLANK } from '@word-finder/engine/rules';
import { mapRule, oneOf, matchOptional, addPenalty, matchSequence } from '../chart/combinators';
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
const namedRack = mapRule(
  matchSequence(
    matchOptional('with', 'use', 'from', 'possess'),
    'rack',
    matchOptional('be', 'have', 'contain', 'of'),
    { list: tileList },
    { blanks: matchOptional('trailingBlank') },
  ),
  ({ list, blanks }) => createCandidate(list, MIN_RACK_SIZES.rack, blanks),
);

/** "from the letters in birthday", "a e r s t on my rack". */
const sourceRack = mapRule(
  oneOf(
    matchSequence('from', { list: anyTileList }),
    matchSequence(matchOptional('possess', 'with'), { list: tileList }, 'at', 'rack'),
  ),
  ({ list }) => createCandidate(list, MIN_RACK_SIZES.rack),
);

/** "I have q u t e", "using a, e, r and t". */
const usedRack = mapRule(
  matchSequence(oneOf('possess', 'use'), { list: anyTileList }),
  ({ list }) => createCandidate(list, MIN_RACK_SIZES.use),
);

/** "with the letters aelprst", "letters: a e r s t". */
const nounRack = mapRule(
  matchSequence(matchOptional('with', 'have'), { list: namedTileList }),
  ({ list }) => createCandidate(list, MIN_RACK_SIZES.withLettersNoun),
);

/** "with q", "with r e t a i n s", or only the letters. */
const implicitRack = mapRule(
  oneOf(
    matchSequence('with', { list: letterList }),
    matchSequence('with', {
      list: addPenalty(irregularTileList, ({ groups }) =>
        isRackLike(groups.join('')) ? COSTS.ambiguousLetter : COSTS.lastResort,
      ),
    }),
    addPenalty(matchSequence({ list: irregularTileList }), COSTS.lastResort),
    addPenalty(
      matchSequence({ list: mapRule(letterList, (list) => (list.hasSequence ? null : list)) }),
      COSTS.bareLetters,
    ),
  ),
  ({ list }) =>
    createCandidate(list, list.hasSequence ? MIN_RACK_SIZES.withSequence : MIN_RACK_SIZES.with),
);

/** "make with qu?te", "aelprst, what can I make". */
const madeRack = mapRule(
  oneOf(
    matchSequence('make', matchOptional('word'), oneOf('with', 'of'), { list: anyTileList }),
    addPenalty(
      matchSequence({ list: tileList }, matchOptional('comma', 'sentenceEnd'), 'question', 'make'),
      COSTS.bareLetters,
    ),
  ),
  ({ list }): Constraint[] | null => {
    const candidate = createCandidate(list, MIN_RACK_SIZES.use);
    return candidate && [...candidate, { type: 'mode', mode: 'make' }];
  },
);

/** "anagrams of listen", "nelsit unscrambled". */
const anagram = mapRule(
  oneOf(
    matchSequence('anagram', matchOptional('of', 'from', 'with', 'at'), { list: anyTileList }),
    addPenalty(matchSequence({ list: tileList }, 'anagram'), COSTS.uncommonForm),
  ),
  ({ list }): Constraint[] | null => {
    const candidate = createCandidate(list, MIN_RACK_SIZES.rack);
    return candidate && [...candidate, { type: 'mode', mode: 'anagram' }];
  },
);

/** "using all the letters", "with all 7 tiles", "using all of a e r s t". */
const allTiles = mapRule(
  oneOf(
    matchSequence(
      matchOptional('with', 'use', 'from'),
      'all',
      matchOptional('article'),
      { count: matchOptional(cardinal) },
      tileNoun,
      { list: matchOptional(tileList) },
    ),
    matchSequence(
      'use',
      matchOptional('pronoun'),
      'all',
      { count: matchOptional(cardinal) },
      { list: matchOptional(tileList) },
    ),
  ),
  ({ count, list }) =>
    concatAll<Constraint>([
      list ? createCandidate(list, MIN_RACK_SIZES.use) : [],
      count === undefined ? [{ type: 'mode', mode: 'allTiles' }] : requireLength([count]),
    ]),
);

/** "and two blanks". */
const blankCount = mapRule(
  matchSequence(
    matchOptional('with', 'use', 'possess'),
    {
      count: matchOptional(
        cardinal,
        mapRule('article', () => 1),
      ),
    },
    matchOptional(letterNoun, 'rack'),
    'blank',
    matchOptional('rack'),
  ),
  ({ count = 1 }): Constraint[] => [{ type: 'blanks', count }],
);

/** "through an e on the board". */
const boardLetters = mapRule(
  matchSequence(matchOptional('with', 'use'), { list: letterList }, 'board'),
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
  addPenalty(blankCount, COSTS.blankCount),
);
