import { map, oneOf, optional, penalize, repeat, sequence } from '../chart/combinators';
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

const ordinalNumber = map('ordinal', Number);
const positionNoun = oneOf('position', letterNoun);
const cardinalIndex = map(cardinal, (position) => (position > 0 ? position - 1 : null));

const ordinalIndex: Rule<Location> = oneOf(
  map(ordinalNumber, (position) => (position > 0 ? position - 1 : null)),
  map('last', () => LAST_INDEX),
  map('secondLast', () => -2),
  map('thirdLast', () => -3),
  map('middle', () => 'middle' as const),
  map(
    sequence(
      { position: ordinalNumber },
      oneOf('last', sequence(optional(positionNoun), 'fromEnd')),
    ),
    ({ position }) => (position > 0 ? -position : null),
  ),
);

const edgeIndex = oneOf(
  map('start', () => FIRST_INDEX),
  map('end', () => LAST_INDEX),
);

/** "the first two letters", "les trois dernières lettres". */
const edgeRange: Rule<Location[]> = map(
  oneOf(
    sequence({ edge: ordinalIndex }, { count: cardinal }, optional('letters', 'position')),
    sequence({ count: cardinal }, { edge: ordinalIndex }, optional('letters', 'position')),
  ),
  ({ edge, count }) => {
    if ((edge !== FIRST_INDEX && edge !== LAST_INDEX) || count < 2 || count > 8) {
      return null;
    }
    const firstIndex = edge === FIRST_INDEX ? FIRST_INDEX : -count;
    return Array.from({ length: count }, (_, offset) => firstIndex + offset);
  },
);

const singleLocation: Rule<Location> = map(
  oneOf(
    sequence({ index: oneOf(ordinalIndex, edgeIndex) }, optional(positionNoun)),
    sequence('position', optional('position'), { index: cardinalIndex }),
    penalize(
      oneOf(
        sequence(positionNoun, optional('at', 'of'), { index: oneOf(ordinalIndex, edgeIndex) }),
        sequence(letterNoun, optional('position'), { index: cardinalIndex }),
        sequence({ index: cardinalIndex }, 'position'),
      ),
      COSTS.ambiguousLetter,
    ),
  ),
  ({ index }) => index,
);

const member = oneOf(
  map(
    sequence(optional('at'), optional('article'), { indexes: oneOf(edgeRange, singleLocation) }),
    ({ indexes }) => [indexes].flat(),
  ),
  map(penalize(sequence('at', { index: cardinalIndex }), COSTS.lastResort), ({ index }) => [index]),
);

/** A later member may be a bare number: "position 2 or 4". */
const laterMember = oneOf(
  penalize(member, COSTS.tieBreaker),
  map(penalize(cardinalIndex, COSTS.tieBreaker), (index) => [index]),
);

const firstMember = oneOf(
  map(edgeIndex, (index) => ({ indexes: [index], isVerb: true })),
  map(member, (indexes) => ({ indexes, isVerb: false })),
);

/** "starts", "at the end", "the second and fourth letters", "in position 2 or 4". */
export const locationList: Rule<LocationList> = map(
  sequence(
    { first: firstMember },
    { rest: optional(repeat(sequence({ connective: listSeparator }, { indexes: laterMember }))) },
  ),
  ({ first, rest = [] }) => ({
    locations: [first, ...rest].flatMap(({ indexes }) => indexes),
    isDisjunction: rest.some(isDisjunction),
    isVerb: first.isVerb,
  }),
);
