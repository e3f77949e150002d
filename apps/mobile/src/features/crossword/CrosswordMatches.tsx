import type { SearchResult, WordResult } from '@word-finder/engine/search';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/Button';
import { CardList } from '../../ui/lists/CardList';
import { ResultSummary } from '../../widgets/results/ResultSummary';
import { NoResults } from '../../widgets/results/SearchResults';
import { WordRow } from '../../widgets/results/WordRow';
import { PatternSquares } from './PatternSquares';

interface CrosswordMatchesProps {
  result: SearchResult;
  pattern: string;
  length: number | undefined;
  onClearLength(): void;
}

function renderWord({ word, score }: WordResult): ReactNode {
  return <WordRow word={word} score={score} />;
}

export function CrosswordMatches({
  result,
  pattern,
  length,
  onClearLength,
}: CrosswordMatchesProps): ReactNode {
  const { t } = useTranslation();
  const sections = useMemo(() => [{ items: result.words }], [result]);

  if (result.words.length === 0) {
    return length === undefined ? (
      <NoResults message={t('crossword.none')} />
    ) : (
      <NoResults message={t('crossword.noneWithLength', { length })}>
        <Button variant="tonal" label={t('crossword.clearLength')} onPress={onClearLength} />
      </NoResults>
    );
  }

  return (
    <CardList
      sections={sections}
      scrollResetKey={result}
      header={
        <>
          <PatternSquares pattern={pattern} />
          <ResultSummary result={result} />
        </>
      }
      renderItem={renderWord}
    />
  );
}
