import {
  mapRule,
  oneOf,
  matchOptional,
  addPenalty,
  repeatRule,
  matchSequence,
} from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { COSTS } from '../costs';
import { isDisjunction, letterNoun, listSeparator } from './letters';
import { cardinal } from './quantities';

/** A letter index, negative from the end of the word, or the middle of the word. */
export type Location = number | 'middle';

export interface LocationList {
  locations: Location[];
  isDisjunction: boolean;
  /** Whether it starts with a verb such as "ends", whose letters usually follow it. */
  isVerb: boolean;
}

export const FIRST_INDEX = 0;
export const LAST_INDEX = -1;

const ordinalNumber = mapRule('ordinal', Number);
const positionNoun = oneOf('position', letterNoun);
const cardinalIndex = mapRule(cardinal, (position) => (position > 0 ? position - 1 : null));

const ordinalIndex: Rule<Location> = oneOf(
  mapRule(ordinalNumber, (position) => (position > 0 ? position - 1 : null)),
  mapRule('last', () => LAST_INDEX),
  mapRule('secondLast', () => -2),
  mapRule('thirdLast', () => -3),
  mapRule('middle', () => 'middle' as const),
  mapRule(
    matchSequence(
      { position: ordinalNumber },
      oneOf('last', matchSequence(matchOptional(positionNoun), 'fromEnd')),
    ),
    ({ position }) => (position > 0 ? -position : null),
  ),
);

const edgeIndex = oneOf(
  mapRule('start', () => FIRST_INDEX),
  mapRule('end', () => LAST_INDEX),
);

/** "the first two letters", "les trois dernières lettres". */
const edgeRange: Rule<Location[]> = mapRule(
  oneOf(
    matchSequence(
      { edge: ordinalIndex },
      { count: cardinal },
      matchOptional('letters', 'position'),
    ),
    matchSequence(
      { count: cardinal },
      { edge: ordinalIndex },
      matchOptional('letters', 'position'),
    ),
  ),
  ({ edge, count }) => {
    if ((edge !== FIRST_INDEX && edge !== LAST_INDEX) || count < 2 || count > 8) {
      return null;
    }
    const firstIndex = edge === FIRST_INDEX ? FIRST_INDEX : -count;
    return Array.from({ length: count }, (_, offset) => firstIndex + offset);
  },
);

const singleLocation: Rule<Location> = mapRule(
  oneOf(
    matchSequence({ index: oneOf(ordinalIndex, edgeIndex) }, matchOptional(positionNoun)),
    matchSequence('position', matchOptional('position'), { index: cardinalIndex }),
    addPenalty(
      oneOf(
        matchSequence(positionNoun, matchOptional('at', 'of'), {
          index: oneOf(ordinalIndex, edgeIndex),
        }),
        matchSequence(letterNoun, matchOptional('position'), { index: cardinalIndex }),
        matchSequence({ index: cardinalIndex }, 'position'),
      ),
      COSTS.ambiguousLetter,
    ),
  ),
  ({ index }) => index,
);

const member = oneOf(
  mapRule(
    matchSequence(matchOptional('at'), matchOptional('article'), {
      indexes: oneOf(edgeRange, singleLocation),
    }),
    ({ indexes }) => [indexes].flat(),
  ),
  mapRule(
    addPenalty(matchSequence('at', { index: cardinalIndex }), COSTS.lastResort),
    ({ index }) => [index],
  ),
);

/** A later member may be a bare number: "position 2 or 4". */
const laterMember = oneOf(
  addPenalty(member, COSTS.tieBreaker),
  mapRule(addPenalty(cardinalIndex, COSTS.tieBreaker), (index) => [index]),
);

const firstMember = oneOf(
  mapRule(edgeIndex, (index) => ({ indexes: [index], isVerb: true })),
  mapRule(member, (indexes) => ({ indexes, isVerb: false })),
);

/** "starts", "at the end", "the second and fourth letters", "in position 2 or 4". */
export const locationList: Rule<LocationList> = mapRule(
  matchSequence(
    { first: firstMember },
    {
      rest: matchOptional(
        repeatRule(matchSequence({ connective: listSeparator }, { indexes: laterMember })),
      ),
    },
  ),
  ({ first, rest = [] }) => ({
    locations: [first, ...rest].flatMap(({ indexes }) => indexes),
    isDisjunction: rest.some(isDisjunction),
    isVerb: first.isVerb,
  }),
);
