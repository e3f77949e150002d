import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import { map, oneOf, optional, penalize, repeat, sequence } from '../chart/combinators';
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

export const cardinal = map('number', Number);

const bound: Rule<Quantity> = oneOf(
  map(sequence('atLeast', { limit: cardinal }), ({ limit }) =>
    createQuantity((count) => count >= limit),
  ),
  map(sequence(oneOf('atMost', sequence('not', 'moreThan')), { limit: cardinal }), ({ limit }) =>
    createQuantity((count) => count <= limit),
  ),
  map(sequence('moreThan', { limit: cardinal }), ({ limit }) =>
    createQuantity((count) => count > limit),
  ),
  map(sequence('lessThan', { limit: cardinal }), ({ limit }) =>
    createQuantity((count) => count < limit),
  ),
);

const boundPair = map(
  sequence({ first: bound }, optional('and', 'but', 'comma'), { second: bound }),
  ({ first, second }) =>
    createQuantity((count) => first.counts.includes(count) && second.counts.includes(count)),
);

const range = map(
  oneOf(
    sequence(optional('from'), { min: cardinal }, optional(letterNoun), 'to', { max: cardinal }),
    sequence('between', { min: cardinal }, optional(letterNoun), oneOf('and', 'to'), {
      max: cardinal,
    }),
  ),
  ({ min, max }) => createQuantity((count) => count >= min && count <= max),
);

const exactCount = map(
  oneOf(
    sequence(oneOf('exactly', 'only'), { value: cardinal }),
    sequence({ value: cardinal }, 'only'),
    penalize(sequence({ value: map('article', () => 1) }, 'only'), COSTS.ambiguousLetter),
    penalize(
      sequence(oneOf('exactly', 'only'), { value: map('article', () => 1) }),
      COSTS.bareLetters,
    ),
  ),
  ({ value }) => createQuantity((count) => count === value),
);

const enumeration = map(
  sequence({ first: cardinal }, { rest: repeat(sequence(optional(listSeparator), { cardinal })) }),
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
  map(oneOf('orMore', penalize('atLeast', COSTS.uncommonForm)), () => extendUpward),
  map(oneOf('orLess', penalize('atMost', COSTS.uncommonForm)), () => extendDownward),
  map(penalize(oneOf('exactly', 'only'), COSTS.ambiguousLetter), () => ({ counts }: Quantity) => ({
    counts,
    isBare: false,
  })),
);

/** "5", "exactly two", "4 to 6", "at least 10", "2, 3 or 4", "4 or more". */
export const quantity: Rule<Quantity> = map(
  sequence(
    { base: oneOf(map(cardinal, createBareQuantity), comparison, exactCount, enumeration) },
    { qualify: optional(trailingQualifier) },
  ),
  ({ base, qualify }) => qualify?.(base) ?? base,
);

/** Matches a quantity of `unit`, whose qualifier may follow the unit: "4 letters or less". */
export function quantify<Unit>(unit: Rule<Unit>): Rule<Quantity & { unit: Unit }> {
  return map(
    sequence({ quantity }, { unit }, { qualify: optional(trailingQualifier) }),
    (match) => {
      const { counts, isBare } = match.qualify?.(match.quantity) ?? match.quantity;
      return counts.length > 0 ? { counts, isBare, unit: match.unit as Unit } : null;
    },
  );
}
