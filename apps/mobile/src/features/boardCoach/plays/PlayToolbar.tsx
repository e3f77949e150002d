import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../../../state/settings';
import { IconButton } from '../../../ui/controls/IconButton';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Column, Row } from '../../../ui/layout/Stack';
import type { GameAnalysis } from './analyzeGame';
import { UnseenTilesSheet } from './UnseenTilesSheet';

const RANKINGS = ['score', 'equity'] as const;

export function PlayToolbar({ analysis }: { analysis: GameAnalysis }): ReactNode {
  const { t } = useTranslation();
  const { playRanking, showsOnlyPlayHints } = useSettings();
  const updateSettings = useUpdateSettings();
  const [showsUnseenTiles, setShowsUnseenTiles] = useState(false);

  return (
    <Row gap="sm">
      <Column fills>
        <SegmentedControl
          options={RANKINGS.map((value) => ({ value, label: t(`plays.rankings.${value}`) }))}
          value={playRanking}
          onChange={(ranking) => void updateSettings({ playRanking: ranking })}
        />
      </Column>
      <IconButton
        icon={Lightbulb}
        variant={showsOnlyPlayHints ? 'primary' : 'muted'}
        label={showsOnlyPlayHints ? t('common.answers') : t('common.hintsOnly')}
        onPress={() => void updateSettings({ showsOnlyPlayHints: !showsOnlyPlayHints })}
      />
      <IconButton
        icon={ShoppingBag}
        label={t('plays.unseen.title')}
        onPress={() => setShowsUnseenTiles(true)}
      />
      {showsUnseenTiles && (
        <UnseenTilesSheet analysis={analysis} onClose={() => setShowsUnseenTiles(false)} />
      )}
    </Row>
  );
}
