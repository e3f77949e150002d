import type { WordFilter } from '@word-finder/engine/search';
import { removeDuplicateLetters, selectConstraints, type Constraint } from '../constraint';

/**
 * Returns the lengths that the length filters permit, or `undefined` if there is none. Overlapping
 * filters narrow each other, and disjoint ones are alternatives: "2-letter and 3-letter words".
 */
export function mergeLengths(constraints: readonly Constraint[]): number[] | undefined {
  const lengthLists = selectConstraints(constraints, 'length').map(({ lengths }) => lengths);
  if (lengthLists.length === 0) {
    return undefined;
  }
  return lengthLists.reduce((merged, lengths) => {
    const intersection = merged.filter((length) => lengths.includes(length));
    return intersection.length > 0
      ? intersection
      : [...merged, ...lengths].sort((first, second) => first - second);
  });
}

/** Returns the smallest multiset that includes both `first` and `second`. */
function uniteMultisets(first: string, second: string): string {
  return first + [...first].reduce((remaining, letter) => remaining.replace(letter, ''), second);
}

function mergeFilter(filter: WordFilter, filters: WordFilter[]): WordFilter {
  switch (filter.type) {
    case 'length':
      return { ...filter, lengths: mergeLengths(filters) ?? filter.lengths };
    case 'contains': {
      const multisets = selectConstraints(filters, 'contains').map(({ letters }) => letters);
      return { ...filter, letters: multisets.reduce(uniteMultisets) };
    }
    case 'excludes': {
      const sets = selectConstraints(filters, 'excludes').map(({ letters }) => letters);
      return { ...filter, letters: removeDuplicateLetters(sets.join('')) };
    }
    default:
      return filter;
  }
}

/** Returns `filters` without duplicates and with one `length`, `contains` and `excludes` at most. */
export function mergeFilters(filters: WordFilter[]): WordFilter[] {
  const filtersByKey = new Map(
    filters.map((filter) => {
      const isMergeable = ['length', 'contains', 'excludes'].includes(filter.type);
      return [isMergeable ? filter.type : JSON.stringify(filter), filter];
    }),
  );
  return [...filtersByKey.values()].map((filter) => mergeFilter(filter, filters));
}
