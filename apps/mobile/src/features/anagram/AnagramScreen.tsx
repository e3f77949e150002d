import { parseRack, type Tile } from '@word-finder/engine/rules';
import { findAnagrams, findScrambleWords } from '@word-finder/engine/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { useDictionary, useRuleSet } from '../../state/dictionaries';
import { useRecordQuery } from '../../state/useRecordQuery';
import { useSearch, type SearchContext } from '../../state/useSearch';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { getLettersFormat } from '../../widgets/filters/filteredSearch';
import { RackField } from '../../widgets/input/RackField';
import { SearchResults } from '../../widgets/results/SearchResults';
import { ToolIntro } from '../../widgets/results/ToolIntro';
import { WordsByLength } from './WordsByLength';

const SEARCHES = {
  anagram: ({ lexicon, ruleSet, options }: SearchContext, letters: Tile[]) => ({
    ...findAnagrams(lexicon, ruleSet, letters, options),
    letterCount: letters.length,
  }),
  scramble: ({ lexicon, ruleSet, options }: SearchContext, letters: Tile[]) => ({
    ...findScrambleWords(lexicon, ruleSet, letters, options),
    letterCount: letters.length,
  }),
};

/** Serves Anagram and Scramble, which differ in their search and their texts. */
export function AnagramScreen({
  route: { name: tool, params },
}: ScreenProps<'anagram' | 'scramble'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const ruleSet = useRuleSet(language);
  const [text, setText] = useState(params?.text ?? '');
  const format = useMemo(() => getLettersFormat(language), [language]);
  const letters = useMemo(() => parseRack(text, format).tiles, [text, format]);
  const search = useSearch(letters.length > 0 ? letters : null, SEARCHES[tool]);
  useRecordQuery(tool, letters.length > 0 ? { text: letters.join(''), options: {} } : null);

  return (
    <Screen>
      <PinnedArea>
        <RackField
          label={t('input.letters')}
          placeholder={t('input.lettersPlaceholder')}
          text={text}
          format={format}
          ruleSet={ruleSet}
          autoFocus={!params}
          onChangeText={setText}
        />
      </PinnedArea>
      <SearchResults
        search={search}
        idleState={<ToolIntro tool={tool} onSelectExample={setText} />}
      >
        {(result) => (
          <WordsByLength result={result} fullLengthBadge={t(`anagram.fullLength.${tool}`)} />
        )}
      </SearchResults>
    </Screen>
  );
}
