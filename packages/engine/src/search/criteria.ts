import { ALL_SYMBOLS_MASK } from '../lexicon/lexicon';
import { getLetterMask } from '../lexicon/symbols';
import type { LanguageCode } from '../rules/languages';
import { MAX_WORD_LENGTH } from '../rules/tiles';
import {
  ACCEPT_ALL,
  intersectConstraints,
  negateConstraint,
  REJECT_ALL,
  uniteConstraints,
  type Constraint,
} from './constraint';
import { ALL_LENGTHS, getLengthMask } from './lengthMask';
import {
  requireCount,
  requireDoubleLetter,
  requireFinalDoubleLetter,
  requireInitialDoubleLetter,
  requireLetters,
  requireSameFirstAndLastLetter,
} from './letterConstraints';
import { isPalindrome } from './palindromes';
import { requirePattern, tokenizePattern } from './patternConstraint';
import type { WordFilter, WordShape } from './wordFilter';

type WordPredicate = (word: string) => boolean;

/** Filters in the form that a traversal evaluates. A word must satisfy all three parts. */
export interface Criteria {
  /** A length mask. As a part of `constraint` it would multiply the automaton's states. */
  lengths: number;
  constraint: Constraint;
  /** Conditions that need too many states as a constraint. They cannot prune a traversal. */
  predicates: WordPredicate[];
}

const REPEATED_LETTER = /(.).*\1/;

export function combineCriteria(parts: readonly Partial<Criteria>[]): Criteria {
  return parts.reduce<Criteria>(
    (criteria, part) => ({
      lengths: criteria.lengths & (part.lengths ?? ALL_LENGTHS),
      constraint: intersectConstraints(criteria.constraint, part.constraint ?? ACCEPT_ALL),
      predicates: criteria.predicates.concat(part.predicates ?? []),
    }),
    { lengths: ALL_LENGTHS, constraint: ACCEPT_ALL, predicates: [] },
  );
}

export function compileFilters(filters: readonly WordFilter[], language: LanguageCode): Criteria {
  return combineCriteria(
    filters.map((filter) => {
      const criteria = compileFilter(filter, language);
      return 'isNegated' in filter && filter.isNegated ? negateCriteria(criteria) : criteria;
    }),
  );
}

/** Precondition: the criteria consist of one constraint or one predicate. */
function negateCriteria({ constraint, predicates }: Partial<Criteria>): Partial<Criteria> {
  return {
    constraint: constraint && negateConstraint(constraint),
    predicates: predicates?.map((predicate) => (word) => !predicate(word)),
  };
}

function compileFilter(filter: WordFilter, language: LanguageCode): Partial<Criteria> {
  const letterMask = 'letters' in filter ? getLetterMask(filter.letters, language) : 0;
  const requireAnyPattern = (patterns: string[]): Constraint =>
    patterns
      .map((pattern) => requirePattern(tokenizePattern(pattern, language)))
      .reduce(uniteConstraints, REJECT_ALL);

  switch (filter.type) {
    case 'length':
      return { lengths: getLengthMask(filter.lengths) };
    case 'startsWith':
      return { constraint: requireAnyPattern(filter.alternatives.map((text) => `${text}*`)) };
    case 'endsWith':
      return { constraint: requireAnyPattern(filter.alternatives.map((text) => `*${text}`)) };
    case 'substring':
      return { constraint: requireAnyPattern(filter.alternatives.map((text) => `*${text}*`)) };
    case 'pattern':
      return { constraint: requireAnyPattern([filter.pattern]) };
    case 'contains':
      return { constraint: requireLetters(filter.letters, language) };
    case 'excludes':
      return { constraint: requireCount(letterMask, 0, 0) };
    case 'onlyLetters':
      return { constraint: requireCount(ALL_SYMBOLS_MASK & ~letterMask, 0, 0) };
    case 'letterCount':
      return { constraint: requireCount(letterMask, filter.minCount, filter.maxCount) };
    case 'letterAt':
      return { constraint: requireLetterAt(filter.index, letterMask) };
    case 'shape':
      return compileShape(filter.shape);
  }
}

function requireLetterAt(index: number, letterMask: number): Constraint {
  const gapLength = Math.min(index < 0 ? -index - 1 : index, MAX_WORD_LENGTH);
  const gap = new Array<number>(gapLength).fill(ALL_SYMBOLS_MASK);
  return requirePattern(index < 0 ? ['*', letterMask, ...gap] : [...gap, letterMask, '*']);
}

function compileShape(shape: WordShape): Partial<Criteria> {
  switch (shape) {
    case 'doubleLetter':
      return { constraint: requireDoubleLetter() };
    case 'startsWithDoubleLetter':
      return { constraint: requireInitialDoubleLetter() };
    case 'endsWithDoubleLetter':
      return { constraint: requireFinalDoubleLetter() };
    case 'sameFirstAndLastLetter':
      return { constraint: requireSameFirstAndLastLetter() };
    case 'repeatedLetter':
      return { predicates: [(word) => REPEATED_LETTER.test(word)] };
    case 'palindrome':
      return { predicates: [isPalindrome] };
  }
}
