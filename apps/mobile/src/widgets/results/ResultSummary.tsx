import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../ui/feedback/Notice';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { SectionLabel } from '../../ui/layout/Section';
import { SPACING } from '../../ui/theme/tokens';

interface ResultSummaryProps {
  result: { words: readonly unknown[]; isCapped: boolean };
  /** A control at the end of the count's line. */
  children?: ReactNode;
}

/** The head of a result list: the announced word count and the cap notice. */
export function ResultSummary({
  result: { words, isCapped },
  children,
}: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const summary = isCapped
    ? t('results.topCount', { limit: words.length })
    : t('common.words', { count: words.length });
  useAnnouncement(summary);

  return (
    <View style={isCapped && styles.capped}>
      <View style={styles.line}>
        <SectionLabel>{summary}</SectionLabel>
        {children}
      </View>
      {isCapped && <Notice tone="info" message={t('results.capped', { limit: words.length })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  capped: { paddingBottom: SPACING.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: 36,
    marginTop: -SPACING.xs,
  },
});
