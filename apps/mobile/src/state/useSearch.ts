import type { Lexicon } from '@word-finder/engine/lexicon';
import type { RuleSet } from '@word-finder/engine/rules';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useDictionary, useRuleSet } from './dictionaries';
import { useLexicon } from './lexicon';
import { useSettings } from './settings';

export interface SearchContext {
  lexicon: Lexicon;
  ruleSet: RuleSet;
  options: { includesOffensive: boolean };
}

export type Search<Result> =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; retry(): void }
  | { status: 'ready'; result: Result };

/**
 * Runs `runSearch` on the active dictionary, after the render that shows the new `input`.
 *
 * Both arguments must be referentially stable. A `null` input is the idle state.
 */
export function useSearch<Input, Result>(
  input: Input | null,
  runSearch: (context: SearchContext, input: Input) => Result,
): Search<Result> {
  const dictionary = useDictionary();
  const ruleSet = useRuleSet(dictionary.language);
  const { showsOffensiveWords } = useSettings();
  const { data: lexicon, isError, refetch } = useLexicon(dictionary);
  // Not `useDeferredValue`: FlashList changes its layout while rendering, and throws after React
  // discards a render with new data.
  const [deferredInput] = useDebounce(input, 0);

  return useMemo(() => {
    if (isError) {
      return { status: 'failed', retry: () => void refetch() };
    }
    if (deferredInput === null) {
      return { status: 'idle' };
    }
    if (lexicon === undefined) {
      return { status: 'loading' };
    }
    const options = { includesOffensive: showsOffensiveWords };
    return { status: 'ready', result: runSearch({ lexicon, ruleSet, options }, deferredInput) };
  }, [deferredInput, isError, lexicon, refetch, ruleSet, runSearch, showsOffensiveWords]);
}
