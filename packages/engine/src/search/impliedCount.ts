import { getLetterMask } from '../lexicon/symbols';
import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { MAX_WORD_LENGTH } from '../rules/tiles';
import { ACCEPT_ALL, type Constraint } from './constraint';
import { requireCount } from './letterConstraints';

/** With fewer occurrences, the pass that counts a letter can cost more than it saves. */
const MIN_OCCURRENCE_COUNT = 4;

/**
 * Returns a count that `pattern` implies, such as five As for `*A*A*A*A*A*`, or `ACCEPT_ALL`. It
 * changes no result, but skips the nodes whose suffixes have the letter too few times. A pattern
 * without a leading `*` visits too few nodes to need that.
 *
 * `substitutesByLetter` has the other letters of a word that can supply a letter of `pattern`.
 */
export function requireImpliedCount(
  pattern: string,
  language: LanguageCode,
  substitutesByLetter: Record<string, string | undefined> = {},
): Constraint {
  if (!pattern.startsWith('*')) {
    return ACCEPT_ALL;
  }
  for (const letter of LANGUAGES[language].letters) {
    const occurrenceCount = pattern.split(letter).length - 1;
    if (occurrenceCount >= MIN_OCCURRENCE_COUNT) {
      const letterMask = getLetterMask(letter + (substitutesByLetter[letter] ?? ''), language);
      return requireCount(letterMask, occurrenceCount, MAX_WORD_LENGTH);
    }
  }
  return ACCEPT_ALL;
}
