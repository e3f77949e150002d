import { getUnseenTiles } from '@word-finder/engine/board';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/controls/Button';
import { Figures } from '../../../ui/feedback/Figures';
import { Row } from '../../../ui/layout/Stack';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { Tile } from '../../../ui/tiles/Tile';
import { getTileFace } from '../../../widgets/tileFaces';
import type { GameAnalysis } from './analyzeGame';

const TILE_SIZE = 37;

export function UnseenTilesSheet({
  analysis: { game, rack, ruleSet },
  onClose,
}: {
  analysis: GameAnalysis;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { tiles, bagCount, vowelCount, consonantCount } = getUnseenTiles(game.grid, rack, ruleSet);

  return (
    <Sheet title={t('plays.unseen.title')} onClose={onClose}>
      <Text color="textMuted">{t('plays.unseen.message')}</Text>
      <Figures
        figures={[
          { value: bagCount, label: t('plays.unseen.inBag') },
          { value: vowelCount, label: t('plays.unseen.vowels', { count: vowelCount }) },
          { value: consonantCount, label: t('plays.unseen.consonants', { count: consonantCount }) },
        ]}
      />
      <Row gap="sm" wraps>
        {tiles
          .filter(({ count }) => count > 0)
          .map(({ tile, count }) => (
            <View
              key={tile}
              accessible
              role="img"
              aria-label={`${tile} × ${count}`}
              style={styles.tile}
            >
              <Tile {...getTileFace(tile, ruleSet)} size={TILE_SIZE} />
              <Text variant="captionStrong" color="textMuted">{`×${count}`}</Text>
            </View>
          ))}
      </Row>
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', gap: 2 } });
