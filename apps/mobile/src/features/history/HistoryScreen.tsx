import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { FavoriteList } from './FavoriteList';
import { QueryList } from './QueryList';

const TABS = ['queries', 'favorites'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('queries');

  return (
    <Screen>
      <PinnedArea>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`history.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </PinnedArea>
      {tab === 'queries' ? <QueryList /> : <FavoriteList />}
    </Screen>
  );
}
