import {
  findCrosswordWords,
  parsePattern,
  type CrosswordQuery,
  type SearchResult,
} from '@word-finder/engine/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { useDictionary } from '../../state/dictionaries';
import { useRecordQuery } from '../../state/useRecordQuery';
import { useSearch, type SearchContext } from '../../state/useSearch';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { LetterField } from '../../widgets/input/LetterField';
import { SearchResults } from '../../widgets/results/SearchResults';
import { ToolIntro } from '../../widgets/results/ToolIntro';
import { CrosswordMatches } from './CrosswordMatches';
import { LengthChip } from './LengthChip';

function runCrosswordSearch(
  { lexicon, ruleSet, options }: SearchContext,
  query: CrosswordQuery,
): SearchResult {
  return findCrosswordWords(lexicon, ruleSet, query, options);
}

export function CrosswordScreen({ route: { params } }: ScreenProps<'crossword'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const [text, setText] = useState(params?.text ?? '');
  const [length, setLength] = useState(params?.options.length);
  const { pattern, notices } = parsePattern(text, language);
  const query = useMemo(() => (pattern === '' ? null : { pattern, length }), [pattern, length]);
  const search = useSearch(query, runCrosswordSearch);
  useRecordQuery('crossword', query && { text: pattern, options: { length } });

  return (
    <Screen>
      <PinnedArea>
        <LetterField
          label={t('crossword.pattern')}
          placeholder={t('crossword.placeholder')}
          value={pattern}
          notices={notices}
          field="pattern"
          autoFocus={!params}
          onChangeText={setText}
        >
          <LengthChip length={length} onChange={setLength} />
        </LetterField>
      </PinnedArea>
      <SearchResults
        search={search}
        idleState={<ToolIntro tool="crossword" onSelectExample={setText} />}
      >
        {(result) => (
          <CrosswordMatches
            result={result}
            pattern={pattern}
            length={length}
            onClearLength={() => setLength(undefined)}
          />
        )}
      </SearchResults>
    </Screen>
  );
}
