import type { ParseResponse } from '@word-finder/contract';
import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '@word-finder/engine/rules';
import type { WordFilter } from '@word-finder/engine/search';
import { selectConstraints } from './constraint';

type Summary = Pick<ParseResponse, 'startsWith' | 'minLen' | 'maxLen' | 'pattern' | 'mustContain'>;

function findRequiredSequence(
  filters: WordFilter[],
  type: 'startsWith' | 'endsWith' | 'substring',
): string | undefined {
  return selectConstraints(filters, type).find(
    ({ alternatives, isNegated }) => alternatives.length === 1 && !isNegated,
  )?.alternatives[0];
}

function findPattern(filters: WordFilter[]): string | undefined {
  const suffix = findRequiredSequence(filters, 'endsWith');
  const substring = findRequiredSequence(filters, 'substring');
  return (
    selectConstraints(filters, 'pattern').at(0)?.pattern ??
    (suffix && `*${suffix}`) ??
    (substring && `*${substring}*`)
  );
}

/** Returns the flat fields of the response. Every word that matches `filters` also matches them. */
export function summarizeFilters(filters: WordFilter[]): Summary {
  const lengths = selectConstraints(filters, 'length').at(0)?.lengths;
  return {
    startsWith: findRequiredSequence(filters, 'startsWith')?.toLowerCase() ?? '',
    minLen: lengths?.at(0) ?? MIN_WORD_LENGTH,
    maxLen: lengths?.at(-1) ?? MAX_WORD_LENGTH,
    pattern: findPattern(filters)?.toLowerCase() ?? '',
    mustContain: selectConstraints(filters, 'contains').at(0)?.letters.toLowerCase() ?? '',
  };
}
