import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDictionary } from '../../state/dictionaries';
import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { Notice } from '../../ui/feedback/Notice';
import { SectionLabel } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { useIsCompact } from '../../ui/theme/useIsCompact';
import { FilterChips } from '../../widgets/filters/FilterChips';
import { INITIAL_FILTERS, type FilterType } from '../../widgets/filters/filterDefaults';
import { getLettersFormat } from '../../widgets/filters/filteredSearch';
import { TilesChip } from '../../widgets/filters/TilesChip';
import type { Ask } from './useAsk';

const FILTER_TYPES = Object.keys(INITIAL_FILTERS) as FilterType[];
/** More chips than this scroll in one line, which leaves room for the results. */
const MAX_WRAPPED_CHIP_COUNT = 5;

export function AskFilters({
  ask: { filterList, rack, setRack, unrecognizedWords },
}: {
  ask: Ask;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const isCompact = useIsCompact();
  const [isAdding, setIsAdding] = useState(false);
  const chipCount = filterList.filters.length + (rack === '' ? 0 : 1);

  function addFilter(type: FilterType): void {
    setIsAdding(false);
    filterList.addFilter(type);
  }

  return (
    <>
      {unrecognizedWords.length > 0 && (
        <Notice
          message={t('ask.partlyUnderstood', {
            words: t('common.quoted', { text: unrecognizedWords.join(' ') }),
          })}
        />
      )}
      <Column gap="xs">
        {chipCount > 0 && <SectionLabel>{t('ask.understood')}</SectionLabel>}
        <ChipGroup layout={isCompact || chipCount > MAX_WRAPPED_CHIP_COUNT ? 'scroll' : 'wrap'}>
          <TilesChip
            kind="rack"
            text={rack}
            format={getLettersFormat(language)}
            isHiddenWhenEmpty
            onChangeText={setRack}
          />
          <FilterChips list={filterList} />
          <Chip icon={Plus} label={t('ask.addFilter')} onPress={() => setIsAdding(!isAdding)} />
        </ChipGroup>
        {isAdding && (
          <ChipGroup layout="scroll">
            {FILTER_TYPES.map((type) => (
              <Chip
                key={type}
                label={t(`filters.types.${type}.name`)}
                onPress={() => addFilter(type)}
              />
            ))}
          </ChipGroup>
        )}
      </Column>
    </>
  );
}
