import { findCandidates, type GuessRow } from '@word-finder/engine/daily';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderItem } from '../../navigation/HeaderItem';
import { useSearch, type SearchContext } from '../../state/useSearch';
import { TextButton } from '../../ui/controls/TextButton';
import { Notice } from '../../ui/feedback/Notice';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { SkeletonRows } from '../../ui/lists/SkeletonRows';
import { useShowToast } from '../../ui/overlays/ToastProvider';
import { DictionaryChip } from '../../widgets/DictionaryChip';
import { DictionaryError } from '../../widgets/DictionaryError';
import { DailyResults, type DailyAnalysis } from './DailyResults';
import { GuessGrid } from './GuessGrid';
import { useDailySession } from './useDailySession';

function analyzeRows(
  { lexicon, options }: SearchContext,
  rows: readonly GuessRow[],
): DailyAnalysis {
  const puzzle = { lexicon, rows, ...options };
  return { puzzle, candidates: findCandidates(puzzle) };
}

export function DailySession({
  date,
  initialRows,
}: {
  date: string;
  initialRows: readonly GuessRow[];
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const session = useDailySession(date, initialRows);
  const search = useSearch(session.completeRows, analyzeRows);
  const { rows, setRows } = session;

  function resetSession(): void {
    setRows([]);
    showToast({
      message: t('dailyFive.wasReset'),
      action: { label: t('common.undo'), onPress: () => setRows(rows) },
    });
  }

  return (
    <ScrollArea>
      <HeaderItem>
        {rows.length > 0 ? (
          <TextButton label={t('dailyFive.reset')} onPress={resetSession} />
        ) : (
          <DictionaryChip isShort />
        )}
      </HeaderItem>
      <GuessGrid session={session} />
      {session.hasInvalidCharacter && <Notice message={t('input.notices.invalidCharacter')} />}
      {search.status === 'loading' && <SkeletonRows label={t('dictionary.loading')} />}
      {search.status === 'failed' && <DictionaryError onRetry={search.retry} />}
      {search.status === 'ready' && (
        <DailyResults {...search.result} session={session} onReset={resetSession} />
      )}
    </ScrollArea>
  );
}
