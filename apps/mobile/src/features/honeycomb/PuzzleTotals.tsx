import type { HoneycombResult } from '@word-finder/engine/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { Card } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';

const MAX_UNIT_FONT_SCALE = 1.4;

export function PuzzleTotals({ totals }: Pick<HoneycombResult, 'totals'>): ReactNode {
  const { t } = useTranslation();
  const figures = [
    { count: totals.wordCount, unit: t('honeycomb.wordsUnit', { count: totals.wordCount }) },
    { count: totals.points, unit: t('common.pointsUnit', { count: totals.points }) },
    {
      count: totals.pangramCount,
      unit: t('honeycomb.pangramsUnit', { count: totals.pangramCount }),
    },
  ];
  useAnnouncement(t('common.words', { count: totals.wordCount }));

  return (
    <Card>
      <Row>
        {figures.map(({ count, unit }) => (
          <Column key={unit} fills align="center">
            <Text variant="title" color="primary">
              {count}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_UNIT_FONT_SCALE}>
              {unit}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
