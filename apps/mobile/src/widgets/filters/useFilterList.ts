import type { WordFilter } from '@word-finder/engine/search';
import { useMemo, useState } from 'react';

import { INITIAL_FILTERS, isFilterSet, type FilterType } from './filterDefaults';

export interface FilterList {
  /** The filters that have a value. */
  filters: WordFilter[];
  /** The filter whose editor is open. It may have no value yet. */
  editedFilter: WordFilter | undefined;
  setFilters(filters: WordFilter[]): void;
  addFilter(type: FilterType): void;
  removeFilter(filter: WordFilter): void;
  openEditor(filter: WordFilter): void;
  updateEditedFilter(filter: WordFilter): void;
  closeEditor(): void;
}

export function useFilterList(initialFilters: WordFilter[] = []): FilterList {
  const [drafts, setDrafts] = useState(initialFilters);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const filters = useMemo(() => drafts.filter(isFilterSet), [drafts]);

  return {
    filters,
    editedFilter: editedIndex === null ? undefined : drafts[editedIndex],
    setFilters: setDrafts,
    addFilter(type) {
      setDrafts([...drafts, { ...INITIAL_FILTERS[type] }]);
      setEditedIndex(drafts.length);
    },
    removeFilter: (filter) => setDrafts(drafts.filter((draft) => draft !== filter)),
    openEditor: (filter) => setEditedIndex(drafts.indexOf(filter)),
    updateEditedFilter: (filter) =>
      setDrafts(drafts.map((draft, index) => (index === editedIndex ? filter : draft))),
    closeEditor() {
      setDrafts(filters);
      setEditedIndex(null);
    },
  };
}
