import { ALL_SYMBOLS_MASK } from '../lexicon/lexicon';
import { ALL_LENGTHS } from './lengthMask';

/**
 * Necessary conditions on a suffix, as bit masks. A search compares them with a node's suffix masks
 * to skip the node. They may be looser than their constraint, never stricter.
 */
export interface SuffixRequirements {
  lengths: number;
  /** The suffix contains all of these letters. */
  requiredLetters: number;
  /** The suffix contains at least one of these letters. 0 is no condition. */
  alternativeLetters: number;
  /** The suffix is empty or ends with one of these letters. */
  lastLetters: number;
  /** `counts` has the bit for the suffix's total occurrences of `letters`. */
  letterCount: { letters: number; counts: number } | null;
}

/**
 * A condition on the remaining letters of a word. `derive` returns the condition that remains after
 * one more letter (Brzozowski, "Derivatives of Regular Expressions", 1964).
 */
export interface Constraint extends SuffixRequirements {
  /** Constraints with equal keys accept the same suffixes. */
  key: string;
  /** Whether the word may end here. */
  isAccepting: boolean;
  /** All letters outside this mask have the same derivative. */
  significantLetters: number;
  derive: (symbol: number) => Constraint;
}

type ConstraintDefinition = Omit<Constraint, keyof SuffixRequirements> &
  Partial<SuffixRequirements>;

export function createConstraint(definition: ConstraintDefinition): Constraint {
  return {
    key: definition.key,
    isAccepting: definition.isAccepting,
    significantLetters: definition.significantLetters,
    derive: definition.derive,
    lengths: definition.lengths ?? ALL_LENGTHS,
    requiredLetters: definition.requiredLetters ?? 0,
    alternativeLetters: definition.alternativeLetters ?? 0,
    lastLetters: definition.lastLetters ?? ALL_SYMBOLS_MASK,
    letterCount: definition.letterCount ?? null,
  };
}

export const ACCEPT_ALL: Constraint = createConstraint({
  key: 'all',
  isAccepting: true,
  significantLetters: 0,
  derive: () => ACCEPT_ALL,
});

export const REJECT_ALL: Constraint = createConstraint({
  key: 'none',
  isAccepting: false,
  significantLetters: 0,
  derive: () => REJECT_ALL,
  lengths: 0,
});

export function negateConstraint(operand: Constraint): Constraint {
  if (operand === ACCEPT_ALL || operand === REJECT_ALL) {
    return operand === ACCEPT_ALL ? REJECT_ALL : ACCEPT_ALL;
  }
  return createConstraint({
    key: `!${operand.key}`,
    isAccepting: !operand.isAccepting,
    significantLetters: operand.significantLetters,
    derive: (symbol) => negateConstraint(operand.derive(symbol)),
  });
}

export function intersectConstraints(left: Constraint, right: Constraint): Constraint {
  if (left === ACCEPT_ALL || right === REJECT_ALL) {
    return right;
  }
  if (right === ACCEPT_ALL || left === REJECT_ALL) {
    return left;
  }
  return createConstraint({
    key: `(${left.key}&${right.key})`,
    isAccepting: left.isAccepting && right.isAccepting,
    significantLetters: left.significantLetters | right.significantLetters,
    derive: (symbol) => intersectConstraints(left.derive(symbol), right.derive(symbol)),
    lengths: left.lengths & right.lengths,
    requiredLetters: left.requiredLetters | right.requiredLetters,
    alternativeLetters: left.alternativeLetters || right.alternativeLetters,
    lastLetters: left.lastLetters & right.lastLetters,
    letterCount: left.letterCount ?? right.letterCount,
  });
}

export function uniteConstraints(left: Constraint, right: Constraint): Constraint {
  if (left === REJECT_ALL || right === ACCEPT_ALL) {
    return right;
  }
  if (right === REJECT_ALL || left === ACCEPT_ALL) {
    return left;
  }
  const leftLetters = left.alternativeLetters || left.requiredLetters;
  const rightLetters = right.alternativeLetters || right.requiredLetters;
  return createConstraint({
    key: `(${left.key}|${right.key})`,
    isAccepting: left.isAccepting || right.isAccepting,
    significantLetters: left.significantLetters | right.significantLetters,
    derive: (symbol) => uniteConstraints(left.derive(symbol), right.derive(symbol)),
    lengths: left.lengths | right.lengths,
    requiredLetters: left.requiredLetters & right.requiredLetters,
    alternativeLetters: leftLetters !== 0 && rightLetters !== 0 ? leftLetters | rightLetters : 0,
    lastLetters: left.lastLetters | right.lastLetters,
  });
}
