import type { DailyPuzzle, Suggestion } from '@word-finder/engine/daily';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenWordDetail } from '../../navigation/useOpenWordDetail';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { TextButton } from '../../ui/controls/TextButton';
import { Touchable } from '../../ui/controls/Touchable';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { Column } from '../../ui/layout/Stack';
import { RowLabel, SwitchRow } from '../../ui/lists/labeledRows';
import { RowGroup } from '../../ui/lists/RowGroup';
import { SkeletonRows } from '../../ui/lists/SkeletonRows';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { SPACING } from '../../ui/theme/tokens';
import { useSuggestions } from './useSuggestions';

const RANKINGS = ['coverage', 'entropy'] as const;
const SUGGESTION_COUNT = 5;

export function Suggestions({
  puzzle,
  onUse,
}: {
  puzzle: DailyPuzzle;
  onUse(word: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dailyRanking, isDailyHardMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const openWordDetail = useOpenWordDetail();
  const suggestions = useSuggestions(puzzle);
  const usesEntropy = dailyRanking === 'entropy';

  function renderSuggestion({ word, isCandidate, strength }: Suggestion, index: number): ReactNode {
    const candidacy = isCandidate ? t('dailyFive.possibleAnswer') : t('dailyFive.notAnAnswer');

    return (
      <View key={word} style={styles.row}>
        <Touchable onPress={() => openWordDetail({ word })} style={styles.word}>
          <Text variant="captionStrong" color="textMuted">
            {index + 1}
          </Text>
          <RowLabel isWord title={word} subtitle={usesEntropy ? candidacy : undefined} />
        </Touchable>
        <Column fills>
          <ProgressBar label={t('dailyFive.strength', { word })} fraction={strength} />
        </Column>
        <TextButton
          isSmall
          label={t('dailyFive.use')}
          accessibilityLabel={`${t('dailyFive.use')}: ${word}`}
          onPress={() => onUse(word)}
        />
      </View>
    );
  }

  return (
    <>
      <SegmentedControl
        options={RANKINGS.map((value) => ({ value, label: t(`dailyFive.rankings.${value}`) }))}
        value={dailyRanking}
        onChange={(ranking) => void updateSettings({ dailyRanking: ranking })}
      />
      {suggestions ? (
        <RowGroup>{suggestions.map(renderSuggestion)}</RowGroup>
      ) : (
        <SkeletonRows label={t('dailyFive.ranking')} rowCount={SUGGESTION_COUNT} />
      )}
      {usesEntropy && (
        <RowGroup>
          <SwitchRow
            title={t('dailyFive.hardMode')}
            subtitle={t('dailyFive.hardModeHint')}
            isOn={isDailyHardMode}
            onChange={(isOn) => void updateSettings({ isDailyHardMode: isOn })}
          />
        </RowGroup>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    backgroundColor: colors.surface,
  },
  word: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '48%',
    minHeight: 48,
    paddingVertical: 6,
  },
}));
