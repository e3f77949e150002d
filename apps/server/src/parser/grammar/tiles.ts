import { BLANK, RACK_SIZE } from '@word-finder/engine/rules';
import {
  foldRule,
  mapRule,
  oneOf,
  matchOptional,
  addPenalty,
  matchSequence,
} from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { MAX_BLANK_COUNT } from '../constraint';
import { COSTS } from '../costs';
import { letterList, type LetterList } from './letters';
import { cardinal } from './quantities';

const tile = oneOf(
  'singleLetter',
  mapRule('blank', () => BLANK),
);

/** "two e's", "2 blanks". */
const countedTiles = mapRule(
  matchSequence({ count: cardinal }, { symbol: oneOf(tile, 'pluralLetter') }),
  ({ count, symbol }) => {
    const maxCount = symbol === BLANK ? MAX_BLANK_COUNT : RACK_SIZE;
    return count > 1 && count <= maxCount
      ? { tiles: symbol.repeat(count), isIrregular: true }
      : null;
  },
);

const uncountedTiles = mapRule(oneOf(tile, 'typedRack', 'joinedLetters'), (tiles) => ({
  tiles,
  isIrregular: tiles.includes(BLANK),
}));

const tileGroup = mapRule(
  oneOf(
    matchSequence({ group: oneOf(countedTiles, uncountedTiles) }),
    addPenalty(
      matchSequence(
        oneOf('comma', matchSequence(matchOptional('comma'), 'and')),
        matchOptional('article'),
        {
          group: oneOf(countedTiles, uncountedTiles),
        },
      ),
      COSTS.tieBreaker,
    ),
  ),
  ({ group }) => group,
);

const tileGroups = foldRule(tileGroup, (head, tail) => ({
  tiles: head.tiles + tail.tiles,
  isIrregular: head.isIrregular || tail.isIrregular,
}));

/** A list of tiles that has a blank or a count: "qu#te", "q u blank t e", "two e's and an r". */
export const irregularTileList: Rule<LetterList> = mapRule(tileGroups, ({ tiles, isIrregular }) =>
  isIrregular && /\p{L}/u.test(tiles)
    ? { groups: [tiles], connective: 'comma', hasSequence: false, hasLettersNoun: true }
    : null,
);

export const tileList = oneOf(letterList, irregularTileList);

export const tileNoun = oneOf('letters', 'rack');

/** "these 3 letters: a, b, c", "the letters in the word garden". Any other number is a length. */
export const namedTileList: Rule<LetterList> = mapRule(
  matchSequence(
    matchOptional('article'),
    { count: matchOptional(cardinal) },
    tileNoun,
    matchOptional('at', 'of', 'from', 'be'),
    matchOptional(matchSequence(matchOptional('article'), 'word')),
    { list: tileList },
  ),
  ({ count, list }) => {
    const tiles = list.groups.join('');
    const isTileCount = count === undefined || (count === tiles.length && !tiles.includes(BLANK));
    return isTileCount ? { ...list, hasLettersNoun: true } : null;
  },
);

export const anyTileList = oneOf(namedTileList, tileList);
