import { compareWords, type LanguageCode } from '@word-finder/engine/rules';

export interface PrefixGroup {
  prefix: string;
  words: string[];
}

/** Returns the groups in alphabetical order. Each preserves the order of `words`. */
export function groupByPrefix(
  words: readonly string[],
  prefixLength: number,
  language: LanguageCode,
): PrefixGroup[] {
  return [...new Set(words.map((word) => word.slice(0, prefixLength)))]
    .sort((first, second) => compareWords(first, second, language))
    .map((prefix) => ({ prefix, words: words.filter((word) => word.startsWith(prefix)) }));
}
