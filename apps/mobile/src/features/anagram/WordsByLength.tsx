import type { SearchResult, WordResult } from '@word-finder/engine/search';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../ui/lists/CardList';
import { groupIntoSections } from '../../ui/lists/groupIntoSections';
import { ResultSummary } from '../../widgets/results/ResultSummary';
import { NoResults } from '../../widgets/results/SearchResults';
import { WordRow } from '../../widgets/results/WordRow';

interface WordsByLengthProps {
  /** Sorted by descending length. */
  result: SearchResult & { letterCount: number };
  fullLengthBadge: string;
}

export function WordsByLength({ result, fullLengthBadge }: WordsByLengthProps): ReactNode {
  const { t } = useTranslation();
  const sections = useMemo(
    () =>
      groupIntoSections(
        result.words,
        ({ word }) => word.length,
        (count) => t('common.letters', { count }),
      ),
    [result, t],
  );

  const renderWord = useCallback(
    ({ word, score, blankPositions }: WordResult) => (
      <WordRow
        word={word}
        score={score}
        blankPositions={blankPositions}
        badge={word.length === result.letterCount ? fullLengthBadge : undefined}
        badgeIcon={Star}
      />
    ),
    [result.letterCount, fullLengthBadge],
  );

  if (result.words.length === 0) {
    return <NoResults message={t('results.noneFromLetters')} />;
  }

  return (
    <CardList
      sections={sections}
      scrollResetKey={result}
      header={<ResultSummary result={result} />}
      renderItem={renderWord}
    />
  );
}
