import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { useRuleSet } from '../../state/dictionaries';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { FilteredWords } from '../../widgets/filters/FilteredWords';
import { TilesChip } from '../../widgets/filters/TilesChip';
import { RackField } from '../../widgets/input/RackField';
import { SearchResults } from '../../widgets/results/SearchResults';
import { ToolIntro } from '../../widgets/results/ToolIntro';
import { FilterBar } from './FilterBar';
import { OrderButton } from './OrderButton';
import { useWordFinder } from './useWordFinder';

export function WordFinderScreen({ route }: ScreenProps<'wordFinder'>): ReactNode {
  const { t } = useTranslation();
  const { rack, boardLetters, filterList, order, setOrder, search } = useWordFinder(route.params);
  const ruleSet = useRuleSet(rack.format.language);

  return (
    <Screen>
      <PinnedArea>
        <RackField
          {...rack}
          label={t('wordFinder.rack')}
          placeholder={t('wordFinder.placeholder')}
          ruleSet={ruleSet}
          autoFocus={!route.params}
        />
        <FilterBar list={filterList}>
          <TilesChip kind="boardLetters" {...boardLetters} />
        </FilterBar>
      </PinnedArea>
      <SearchResults
        search={search}
        idleState={<ToolIntro tool="wordFinder" onSelectExample={rack.onChangeText} />}
      >
        {(result) => (
          <FilteredWords result={result} onRemoveFilter={filterList.removeFilter}>
            <OrderButton order={order} onChange={setOrder} />
          </FilteredWords>
        )}
      </SearchResults>
    </Screen>
  );
}
