import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { FilterChips } from '../../widgets/filters/FilterChips';
import type { FilterType } from '../../widgets/filters/filterDefaults';
import type { FilterList } from '../../widgets/filters/useFilterList';

const OFFERED_TYPES: FilterType[] = [
  'startsWith',
  'length',
  'pattern',
  'contains',
  'endsWith',
  'excludes',
];

/** The filters that are set, then `children`, then a chip for each filter that can be added. */
export function FilterBar({
  list,
  children,
}: {
  list: FilterList;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const unusedTypes = OFFERED_TYPES.filter(
    (type) => !list.filters.some((filter) => filter.type === type),
  );

  return (
    <ChipGroup layout="scroll" scrollResetKey={list.filters.length}>
      <FilterChips list={list} />
      {children}
      {unusedTypes.map((type) => (
        <Chip
          key={type}
          label={t(`filters.types.${type}.name`)}
          trailingIcon={ChevronDown}
          onPress={() => list.addFilter(type)}
        />
      ))}
    </ChipGroup>
  );
}
