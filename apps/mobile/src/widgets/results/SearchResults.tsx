import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Search } from '../../state/useSearch';
import { StateView } from '../../ui/feedback/StateView';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { SkeletonRows } from '../../ui/lists/SkeletonRows';
import { DictionaryError } from '../DictionaryError';

interface SearchResultsProps<Result> {
  search: Search<Result>;
  idleState: ReactNode;
  /** Renders the scrolling body for a finished search. */
  children(result: Result): ReactNode;
}

/** The body of a search tool in each state of its search. */
export function SearchResults<Result>({
  search,
  idleState,
  children,
}: SearchResultsProps<Result>): ReactNode {
  const { t } = useTranslation();

  if (search.status === 'ready') {
    return children(search.result);
  }

  return (
    <ScrollArea>
      {search.status === 'idle' && idleState}
      {search.status === 'loading' && <SkeletonRows label={t('dictionary.loading')} />}
      {search.status === 'failed' && <DictionaryError onRetry={search.retry} />}
    </ScrollArea>
  );
}

/** The body of a search without results. `message` and `children` give the next action. */
export function NoResults({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollArea>
      <StateView icon={SearchX} title={t('results.noneTitle')} message={message}>
        {children}
      </StateView>
    </ScrollArea>
  );
}
