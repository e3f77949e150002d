import {
  getConsonants,
  getVowels,
  MAX_WORD_LENGTH,
  MIN_WORD_LENGTH,
  type LanguageCode,
} from '@word-finder/engine/rules';
import type { WordFilter } from '@word-finder/engine/search';
import type { TFunction } from 'i18next';

import type { FilterOfType } from './filterDefaults';

export const ALTERNATIVE_SEPARATOR = '/';

const MAX_LISTED_ALTERNATIVE_COUNT = 5;

function describeAlternatives(alternatives: readonly string[]): string {
  const ellipsis = alternatives.length > MAX_LISTED_ALTERNATIVE_COUNT ? '…' : '';
  return alternatives.slice(0, MAX_LISTED_ALTERNATIVE_COUNT).join(ALTERNATIVE_SEPARATOR) + ellipsis;
}

/** Describes a choice of one among `letters`. */
function describeLetterSet(letters: string, language: LanguageCode, t: TFunction): string {
  if (letters === getVowels(language)) {
    return t('filters.labels.vowel');
  }
  if (letters === getConsonants(language)) {
    return t('filters.labels.consonant');
  }
  return [...letters].join(ALTERNATIVE_SEPARATOR);
}

function describeLengths(lengths: readonly number[], t: TFunction): string {
  const min = Math.min(...lengths);
  const max = Math.max(...lengths);
  if (min === max || lengths.length <= max - min) {
    return t('filters.labels.length', { lengths: lengths.join(ALTERNATIVE_SEPARATOR) });
  }
  if (max === MAX_WORD_LENGTH) {
    return t('filters.labels.length', { lengths: `${min}+` });
  }
  return min === MIN_WORD_LENGTH
    ? t('filters.labels.maxLength', { max })
    : t('filters.labels.length', { lengths: `${min}–${max}` });
}

function describeCountRange({ minCount, maxCount }: FilterOfType<'letterCount'>): string {
  if (minCount === maxCount) {
    return String(minCount);
  }
  return maxCount >= MAX_WORD_LENGTH ? `${minCount}+` : `${minCount}–${maxCount}`;
}

function describePosition(index: number, t: TFunction): string {
  if (index === -1) {
    return t('filters.labels.lastPosition');
  }
  return index < 0
    ? t('filters.labels.positionFromEnd', { position: -index })
    : t('filters.labels.position', { position: index + 1 });
}

/** Returns the label of the chip for `filter`. */
export function describeFilter(filter: WordFilter, language: LanguageCode, t: TFunction): string {
  const labels =
    'isNegated' in filter && filter.isNegated ? 'filters.negatedLabels' : 'filters.labels';

  switch (filter.type) {
    case 'length':
      return describeLengths(filter.lengths, t);
    case 'pattern':
      return t('filters.labels.pattern', { pattern: filter.pattern });
    case 'startsWith':
    case 'endsWith':
    case 'substring':
      return t(`${labels}.${filter.type}`, {
        letters: describeAlternatives(filter.alternatives),
      });
    case 'contains':
    case 'excludes':
    case 'onlyLetters':
      return t(`filters.labels.${filter.type}`, { letters: [...filter.letters].join(' ') });
    case 'letterAt':
      return t(`${labels}.letterAt`, {
        position: describePosition(filter.index, t),
        letters: describeLetterSet(filter.letters, language, t),
      });
    case 'letterCount':
      return `${describeCountRange(filter)} × ${describeLetterSet(filter.letters, language, t)}`;
    case 'shape':
      return t(`${labels}.${filter.shape}`);
  }
}
