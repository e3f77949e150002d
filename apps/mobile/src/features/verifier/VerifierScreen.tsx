import { parseVerifierWords } from '@word-finder/engine/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { useDictionary } from '../../state/dictionaries';
import { useRecordQuery } from '../../state/useRecordQuery';
import { useSearch } from '../../state/useSearch';
import { Notice } from '../../ui/feedback/Notice';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { LetterField } from '../../widgets/input/LetterField';
import { Meaning } from '../../widgets/results/Meaning';
import { SearchResults } from '../../widgets/results/SearchResults';
import { ToolIntro } from '../../widgets/results/ToolIntro';
import { OtherDictionaries } from './OtherDictionaries';
import { VerdictCard } from './VerdictCard';
import { VerdictRows } from './VerdictRows';
import { MAX_VERIFIED_WORD_COUNT, verifyWords } from './verifyWords';

export function VerifierScreen({ route: { params } }: ScreenProps<'verifier'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const [text, setText] = useState(params?.text ?? '');
  const typedWords = useMemo(() => parseVerifierWords(text), [text]);
  const hasTooManyWords = typedWords.length > MAX_VERIFIED_WORD_COUNT;
  const input = typedWords.length === 0 || hasTooManyWords ? null : typedWords;
  const search = useSearch(input, verifyWords);
  useRecordQuery('verifier', input && { text: input.join(' '), options: {} });

  return (
    <Screen>
      <PinnedArea>
        <LetterField
          field="word"
          label={t('verifier.words')}
          placeholder={t('verifier.placeholder')}
          value={text}
          autoFocus={!params}
          onChangeText={setText}
        />
        {hasTooManyWords && (
          <Notice message={t('verifier.tooManyWords', { limit: MAX_VERIFIED_WORD_COUNT })} />
        )}
      </PinnedArea>
      <SearchResults
        search={search}
        idleState={<ToolIntro tool="verifier" onSelectExample={setText} />}
      >
        {(verdicts) => (
          <ScrollArea>
            <VerdictCard verdicts={verdicts} />
            {verdicts.length > 1 && <VerdictRows verdicts={verdicts} />}
            {verdicts.length === 1 && verdicts[0].isValid && (
              <Meaning word={verdicts[0].word} language={language} />
            )}
            <OtherDictionaries verdicts={verdicts} />
          </ScrollArea>
        )}
      </SearchResults>
    </Screen>
  );
}
