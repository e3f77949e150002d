import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDictionary } from '../../state/dictionaries';
import { Chip } from '../../ui/controls/Chip';
import { describeFilter } from './describeFilter';
import { FilterSheet } from './FilterSheet';
import type { FilterList } from './useFilterList';

/** One editable, removable chip for each filter of `list`, and the open editor. */
export function FilterChips({ list }: { list: FilterList }): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();

  return (
    <>
      {list.filters.map((filter, index) => (
        <Chip
          key={index}
          isTonal
          label={describeFilter(filter, language, t)}
          onPress={() => list.openEditor(filter)}
          onRemove={() => list.removeFilter(filter)}
        />
      ))}
      {list.editedFilter && (
        <FilterSheet
          filter={list.editedFilter}
          onChange={list.updateEditedFilter}
          onClose={list.closeEditor}
        />
      )}
    </>
  );
}
