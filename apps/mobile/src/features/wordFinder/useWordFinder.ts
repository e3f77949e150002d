import { formatRack, parseRack, type RackFormat } from '@word-finder/engine/rules';
import type { WordOrder } from '@word-finder/engine/search';
import { useMemo, useState } from 'react';

import type { QueryInput } from '../../database/queries';
import { useDictionary } from '../../state/dictionaries';
import { useRecordQuery } from '../../state/useRecordQuery';
import { useSearch, type Search } from '../../state/useSearch';
import {
  getRackFormat,
  runFilteredSearch,
  type FilteredResult,
} from '../../widgets/filters/filteredSearch';
import { useFilterList, type FilterList } from '../../widgets/filters/useFilterList';

interface TilesInput {
  text: string;
  format: RackFormat;
  onChangeText(text: string): void;
}

interface WordFinder {
  rack: TilesInput;
  boardLetters: TilesInput;
  filterList: FilterList;
  order: WordOrder;
  setOrder(order: WordOrder): void;
  search: Search<FilteredResult>;
}

export function useWordFinder(initialInput?: QueryInput): WordFinder {
  const { language } = useDictionary();
  const [rackText, setRackText] = useState(initialInput?.text ?? '');
  const [boardText, setBoardText] = useState(initialInput?.options.boardLetters ?? '');
  const [order, setOrder] = useState(initialInput?.options.order ?? 'score');
  const filterList = useFilterList(initialInput?.options.filters);
  const { filters } = filterList;
  const rackFormat = useMemo(() => getRackFormat(language), [language]);
  const boardFormat = useMemo(() => ({ ...rackFormat, maxBlankCount: 0 }), [rackFormat]);

  const query = useMemo(() => {
    const rack = parseRack(rackText, rackFormat).tiles;
    const boardTiles = parseRack(boardText, boardFormat).tiles;
    const isEmpty = rack.length + boardTiles.length + filters.length === 0;
    return isEmpty ? null : { rack, boardTiles, filters, order };
  }, [rackText, rackFormat, boardText, boardFormat, filters, order]);

  useRecordQuery(
    'wordFinder',
    query && {
      text: formatRack(query.rack, rackFormat),
      options: { filters, order, boardLetters: formatRack(query.boardTiles, boardFormat) },
    },
  );

  return {
    rack: { text: rackText, format: rackFormat, onChangeText: setRackText },
    boardLetters: { text: boardText, format: boardFormat, onChangeText: setBoardText },
    filterList,
    order,
    setOrder,
    search: useSearch(query, runFilteredSearch),
  };
}
