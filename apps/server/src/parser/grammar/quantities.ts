import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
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
import { letterNoun, listSeparator } from './letters';

export interface Quantity {
  /** The permitted counts up to `MAX_WORD_LENGTH`, ascending. */
  counts: number[];
  /** Whether it is a number without a qualifier such as "exactly". */
  isBare: boolean;
}

const ALL_COUNTS = Array.from({ length: MAX_WORD_LENGTH + 1 }, (_, count) => count);

export function createQuantity(isPermitted: (count: number) => boolean): Quantity {
  return { counts: ALL_COUNTS.filter(isPermitted), isBare: false };
}

export function createBareQuantity(value: number): Quantity {
  return { ...createQuantity((count) => count === value), isBare: true };
}

export const cardinal = mapRule('number', Number);

const bound: Rule<Quantity> = oneOf(
  mapRule(matchSequence('atLeast', { limit: cardinal }), ({ limit }) =>
    createQuantity((count) => count >= limit),
  ),
  mapRule(
    matchSequence(oneOf('atMost', matchSequence('not', 'moreThan')), { limit: cardinal }),
    ({ limit }) => createQuantity((count) => count <= limit),
  ),
  mapRule(matchSequence('moreThan', { limit: cardinal }), ({ limit }) =>
    createQuantity((count) => count > limit),
  ),
  mapRule(matchSequence('lessThan', { limit: cardinal }), ({ limit }) =>
    createQuantity((count) => count < limit),
  ),
);

const boundPair = mapRule(
  matchSequence({ first: bound }, matchOptional('and', 'but', 'comma'), { second: bound }),
  ({ first, second }) =>
    createQuantity((count) => first.counts.includes(count) && second.counts.includes(count)),
);

const range = mapRule(
  oneOf(
    matchSequence(matchOptional('from'), { min: cardinal }, matchOptional(letterNoun), 'to', {
      max: cardinal,
    }),
    matchSequence('between', { min: cardinal }, matchOptional(letterNoun), oneOf('and', 'to'), {
      max: cardinal,
    }),
  ),
  ({ min, max }) => createQuantity((count) => count >= min && count <= max),
);

const exactCount = mapRule(
  oneOf(
    matchSequence(oneOf('exactly', 'only'), { value: cardinal }),
    matchSequence({ value: cardinal }, 'only'),
    addPenalty(
      matchSequence({ value: mapRule('article', () => 1) }, 'only'),
      COSTS.ambiguousLetter,
    ),
    addPenalty(
      matchSequence(oneOf('exactly', 'only'), { value: mapRule('article', () => 1) }),
      COSTS.bareLetters,
    ),
  ),
  ({ value }) => createQuantity((count) => count === value),
);

const enumeration = mapRule(
  matchSequence(
    { first: cardinal },
    { rest: repeatRule(matchSequence(matchOptional(listSeparator), { cardinal })) },
  ),
  ({ first, rest }) =>
    createQuantity((count) => count === first || rest.some((item) => item.cardinal === count)),
);

/** A quantity that a comparison or a range makes recognizable without its unit. */
export const comparison: Rule<Quantity> = oneOf(bound, boundPair, range);

function extendUpward({ counts }: Quantity): Quantity {
  return createQuantity((count) => count >= counts[0]);
}

function extendDownward({ counts }: Quantity): Quantity {
  return createQuantity((count) => count <= counts[counts.length - 1]);
}

/** A qualifier after the number or its unit. The value applies it. */
const trailingQualifier: Rule<(quantity: Quantity) => Quantity> = oneOf(
  mapRule(oneOf('orMore', addPenalty('atLeast', COSTS.uncommonForm)), () => extendUpward),
  mapRule(oneOf('orLess', addPenalty('atMost', COSTS.uncommonForm)), () => extendDownward),
  mapRule(
    addPenalty(oneOf('exactly', 'only'), COSTS.ambiguousLetter),
    () =>
      ({ counts }: Quantity) => ({
        counts,
        isBare: false,
      }),
  ),
);

/** "5", "exactly two", "4 to 6", "at least 10", "2, 3 or 4", "4 or more". */
export const quantity: Rule<Quantity> = mapRule(
  matchSequence(
    { base: oneOf(mapRule(cardinal, createBareQuantity), comparison, exactCount, enumeration) },
    { qualify: matchOptional(trailingQualifier) },
  ),
  ({ base, qualify }) => qualify?.(base) ?? base,
);

/** Matches a quantity of `unit`, whose qualifier may follow the unit: "4 letters or less". */
export function quantifyUnit<Unit>(unit: Rule<Unit>): Rule<Quantity & { unit: Unit }> {
  return mapRule(
    matchSequence({ quantity }, { unit }, { qualify: matchOptional(trailingQualifier) }),
    (match) => {
      const { counts, isBare } = match.qualify?.(match.quantity) ?? match.quantity;
      return counts.length > 0 ? { counts, isBare, unit: match.unit as Unit } : null;
    },
  );
}
