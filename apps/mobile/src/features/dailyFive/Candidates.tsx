import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenWordDetail } from '../../navigation/useOpenWordDetail';
import { useDictionary } from '../../state/dictionaries';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Touchable } from '../../ui/controls/Touchable';
import { Card } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { SPACING } from '../../ui/theme/tokens';
import { useIsCompact } from '../../ui/theme/useIsCompact';
import { Meaning } from '../../widgets/results/Meaning';
import { TileArt } from '../../widgets/TileArt';

const PAGE_SIZE = 48;

export function CandidateGrid({ candidates }: { candidates: string[] }): ReactNode {
  const { t } = useTranslation();
  const openWordDetail = useOpenWordDetail();
  const isCompact = useIsCompact();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Section title={t('dailyFive.allMatches')}>
      <View role="group" aria-label={t('dailyFive.allMatches')} style={styles.grid}>
        {candidates.slice(0, visibleCount).map((word) => (
          <View key={word} style={[styles.cell, isCompact && styles.wideCell]}>
            <Chip label={word} isDense onPress={() => openWordDetail({ word })} />
          </View>
        ))}
      </View>
      {candidates.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('dailyFive.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export function OnlyCandidate({ word }: { word: string }): ReactNode {
  const { language } = useDictionary();
  const openWordDetail = useOpenWordDetail();

  return (
    <Card>
      <Touchable onPress={() => openWordDetail({ word })} style={styles.answer}>
        <TileArt text={word} label={word} />
      </Touchable>
      <Meaning word={word} language={language} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', paddingHorizontal: SPACING.xs },
  wideCell: { width: '33.3%' },
  answer: { paddingVertical: SPACING.md },
});
