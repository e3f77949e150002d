import { useMutation, useQueryClient } from '@tanstack/react-query';
import { MAX_PARSE_TEXT_LENGTH } from '@word-finder/contract';
import { parseRack } from '@word-finder/engine/rules';
import { useMemo, useState } from 'react';

import type { QueryInput } from '../../database/queries';
import { ApiError, type ApiFailure } from '../../services/apiClient';
import { requestBalanceSync } from '../../state/balanceSync';
import { useDictionary } from '../../state/dictionaries';
import { useServices } from '../../state/services';
import { useRecordQuery } from '../../state/useRecordQuery';
import { useSearch, type Search } from '../../state/useSearch';
import {
  getLettersFormat,
  runFilteredSearch,
  type FilteredResult,
} from '../../widgets/filters/filteredSearch';
import { useFilterList, type FilterList } from '../../widgets/filters/useFilterList';

export type AskProblem = 'offline' | 'notWordSearch' | 'subscriptionRequired' | 'busy' | 'failed';

export interface Ask {
  text: string;
  isTooLong: boolean;
  /** The state of the latest request, while it has not produced filters. */
  requestState: 'waiting' | AskProblem | null;
  unrecognizedWords: string[];
  rack: string;
  filterList: FilterList;
  search: Search<FilteredResult>;
  /** Also dismisses a failed request. */
  setText(text: string): void;
  setRack(rack: string): void;
  submitText(text: string): void;
  cancelRequest(): void;
}

const PROBLEMS: Partial<Record<ApiFailure, AskProblem>> = {
  not_a_word_search: 'notWordSearch',
  subscription_required: 'subscriptionRequired',
  rate_limited: 'busy',
  server_busy: 'busy',
  service_unavailable: 'busy',
  store_unavailable: 'busy',
};

function getProblem(error: Error): AskProblem {
  return (error instanceof ApiError && PROBLEMS[error.code]) || 'failed';
}

export function useAsk(initialInput?: QueryInput): Ask {
  const { coachApi } = useServices();
  const queryClient = useQueryClient();
  const { language } = useDictionary();
  const [text, setText] = useState(initialInput?.text ?? '');
  const [parsedText, setParsedText] = useState(text);
  const [rack, setRack] = useState(initialInput?.options.rack ?? '');
  const filterList = useFilterList(initialInput?.options.filters);
  const { filters } = filterList;

  const request = useMutation({
    mutationFn: (requestText: string) => coachApi.parseRequest({ text: requestText, language }),
    retry: (failureCount, error) =>
      failureCount === 0 && ['busy', 'failed'].includes(getProblem(error)),
    onError(error) {
      // With the outdated cache, the Paywall would offer nothing to buy.
      if (getProblem(error) === 'subscriptionRequired') {
        requestBalanceSync(queryClient);
      }
    },
  });

  const query = useMemo(() => {
    const { tiles } = parseRack(rack, getLettersFormat(language));
    return tiles.length + filters.length === 0
      ? null
      : { rack: tiles, filters, joinsDigraphs: false };
  }, [rack, language, filters]);
  useRecordQuery('ask', query && { text: parsedText, options: { filters, rack } });

  function submitText(submittedText: string): void {
    const requestText = submittedText.trim();
    setText(submittedText);
    if (requestText === '' || requestText.length > MAX_PARSE_TEXT_LENGTH) {
      return;
    }
    request.mutate(requestText, {
      onSuccess(response) {
        setParsedText(requestText);
        setRack(response.rack ?? '');
        filterList.setFilters(response.filters);
      },
    });
  }

  function getRequestState(): Ask['requestState'] {
    if (request.isPending) {
      return request.isPaused ? 'offline' : 'waiting';
    }
    return request.error && getProblem(request.error);
  }

  return {
    text,
    isTooLong: text.trim().length > MAX_PARSE_TEXT_LENGTH,
    requestState: getRequestState(),
    unrecognizedWords: request.data?.unrecognizedWords ?? [],
    rack,
    filterList,
    search: useSearch(query, runFilteredSearch),
    setText(newText) {
      setText(newText);
      if (request.isError) {
        request.reset();
      }
    },
    setRack,
    submitText,
    cancelRequest: request.reset,
  };
}
