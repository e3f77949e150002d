import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import type { WordFilter } from '@word-finder/engine/search';
import { getNegation } from '../constraint';

/**
 * Returns the filters for `alternatives` in the middle of a word: its exact center if `wordLength`
 * has one for them, and otherwise anywhere but the first and last letter.
 */
export function resolveMiddle(
  alternatives: string[],
  isNegated: boolean,
  wordLength: number | undefined,
): WordFilter[] | null {
  const [letters] = alternatives;
  const index = ((wordLength ?? 0) - letters.length) / 2;
  const hasCenter = Number.isInteger(index) && index > 0;

  if (hasCenter && alternatives.every((alternative) => alternative.length === 1)) {
    return [{ type: 'letterAt', index, letters: alternatives.join(''), ...getNegation(isNegated) }];
  }
  if (isNegated || alternatives.length > 1) {
    return null;
  }
  const pattern = hasCenter ? '?'.repeat(index) + letters + '?'.repeat(index) : `?*${letters}*?`;
  return [{ type: 'pattern', pattern }];
}

/**
 * Returns the filter for a pattern as typed. Asterisks stand for one letter each if two are adjacent
 * or `wordLength` says so, and a final `?` beyond `wordLength` is punctuation.
 */
export function resolvePattern(text: string, wordLength: number | undefined): WordFilter[] | null {
  const hasSingleLetterStars = text.includes('**') || text.length === wordLength;
  const cells = hasSingleLetterStars ? text.replaceAll('*', '?') : text;
  const pattern = cells.length - 1 === wordLength ? cells.replace(/\?$/, '') : cells;
  return pattern.replaceAll('*', '').length <= MAX_WORD_LENGTH
    ? [{ type: 'pattern', pattern }]
    : null;
}
