import { prepareSearch } from '@word-finder/engine/search';
import { useEffect, type ReactNode } from 'react';

import { useDictionary, useRuleSet } from '../../state/dictionaries';
import { useLexicon } from '../../state/lexicon';

/** Keeps the active lexicon and its search index in memory, ahead of the first keystroke. */
export function LexiconPreloader(): ReactNode {
  const dictionary = useDictionary();
  const ruleSet = useRuleSet(dictionary.language);
  const { data: lexicon } = useLexicon(dictionary);

  useEffect(() => {
    if (lexicon !== undefined) {
      prepareSearch(lexicon, ruleSet);
    }
  }, [lexicon, ruleSet]);

  return null;
}
