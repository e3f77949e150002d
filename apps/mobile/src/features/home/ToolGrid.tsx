import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Column } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useIsCompact } from '../../ui/theme/useIsCompact';
import { ToolArt, type GridTool } from './ToolArt';
import { ToolCard } from './ToolCard';

const TOOLS: GridTool[] = [
  'dailyFive',
  'anagram',
  'crossword',
  'scramble',
  'honeycomb',
  'pangram',
  'verifier',
  'ask',
];

export function ToolGrid(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();

  return (
    <View style={styles.grid}>
      {TOOLS.map((tool) => (
        <View key={tool} style={[styles.cell, isCompact && styles.fullWidthCell]}>
          <ToolCard onPress={() => navigation.navigate(tool)}>
            <ToolArt tool={tool} />
            <Column fills>
              <Text variant="bodyStrong">{t(`tools.${tool}.name`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`tools.${tool}.tagline`)}
              </Text>
            </Column>
          </ToolCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%' },
  fullWidthCell: { flexBasis: '100%' },
});
