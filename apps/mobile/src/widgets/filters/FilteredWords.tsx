import type { WordFilter, WordResult } from '@word-finder/engine/search';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDictionary } from '../../state/dictionaries';
import { Button } from '../../ui/controls/Button';
import { CardList } from '../../ui/lists/CardList';
import { ResultSummary } from '../results/ResultSummary';
import { NoResults } from '../results/SearchResults';
import { WordRow } from '../results/WordRow';
import { describeFilter } from './describeFilter';
import type { FilteredResult } from './filteredSearch';

interface FilteredWordsProps {
  result: FilteredResult;
  onRemoveFilter(filter: WordFilter): void;
  /** A control beside the word count. */
  children?: ReactNode;
}

function NoFilteredWords({
  result: { query, conflict, filterToDrop },
  onRemoveFilter,
}: FilteredWordsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const removableIndex = filterToDrop?.filterIndex ?? conflict?.filterIndexes[0];

  function getQuotedLabel(filterIndex: number): string {
    return t('common.quoted', { text: describeFilter(query.filters[filterIndex], language, t) });
  }

  function getMessage(): string {
    if (conflict && conflict.filterIndexes.length > 0) {
      const filters = conflict.filterIndexes.map(getQuotedLabel).join(' + ');
      return t(`filters.conflicts.${conflict.code}`, {
        filters,
        letters: [...(conflict.letters ?? '')].join(' '),
      });
    }
    if (filterToDrop) {
      return t('filters.blockedBy', { filter: getQuotedLabel(filterToDrop.filterIndex) });
    }
    return query.filters.length > 0 ? t('filters.tooStrict') : t('results.noneFromLetters');
  }

  return (
    <NoResults message={getMessage()}>
      {removableIndex !== undefined && (
        <Button
          variant="tonal"
          label={t('common.removeItem', { item: getQuotedLabel(removableIndex) })}
          onPress={() => onRemoveFilter(query.filters[removableIndex])}
        />
      )}
    </NoResults>
  );
}

/** The results of Word Finder and Ask. */
export function FilteredWords({ result, onRemoveFilter, children }: FilteredWordsProps): ReactNode {
  const sections = useMemo(() => [{ items: result.words }], [result]);

  const renderWord = useCallback(
    ({ isBingo, ...rowProps }: WordResult) => (
      <WordRow {...rowProps} bingoBonus={isBingo ? result.bingoBonus : undefined} />
    ),
    [result.bingoBonus],
  );

  if (result.words.length === 0) {
    return <NoFilteredWords result={result} onRemoveFilter={onRemoveFilter} />;
  }

  return (
    <CardList
      sections={sections}
      scrollResetKey={result}
      header={<ResultSummary result={result}>{children}</ResultSummary>}
      renderItem={renderWord}
    />
  );
}
