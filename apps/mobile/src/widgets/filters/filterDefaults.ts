import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import type { WordFilter } from '@word-finder/engine/search';

export type FilterType = WordFilter['type'];
export type FilterOfType<Type extends FilterType> = Extract<WordFilter, { type: Type }>;

/** The value with which the editor of each type opens, in the order in which types are offered. */
export const INITIAL_FILTERS: { [Type in FilterType]: FilterOfType<Type> } = {
  length: { type: 'length', lengths: [] },
  startsWith: { type: 'startsWith', alternatives: [] },
  endsWith: { type: 'endsWith', alternatives: [] },
  contains: { type: 'contains', letters: '' },
  excludes: { type: 'excludes', letters: '' },
  pattern: { type: 'pattern', pattern: '' },
  substring: { type: 'substring', alternatives: [] },
  letterAt: { type: 'letterAt', index: 1, letters: '' },
  letterCount: { type: 'letterCount', letters: '', minCount: 2, maxCount: MAX_WORD_LENGTH },
  onlyLetters: { type: 'onlyLetters', letters: '' },
  shape: { type: 'shape', shape: 'doubleLetter' },
};

/** Returns whether `filter` has a value. A filter without one is omitted from the search. */
export function isFilterSet(filter: WordFilter): boolean {
  switch (filter.type) {
    case 'length':
      return filter.lengths.length > 0;
    case 'pattern':
      return filter.pattern !== '';
    case 'shape':
      return true;
    default:
      return 'letters' in filter ? filter.letters !== '' : filter.alternatives.length > 0;
  }
}
