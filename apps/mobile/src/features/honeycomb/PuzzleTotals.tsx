import type { HoneycombResult } from '@word-finder/engine/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Figures } from '../../ui/feedback/Figures';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';

export function PuzzleTotals({ totals }: Pick<HoneycombResult, 'totals'>): ReactNode {
  const { t } = useTranslation();
  const { wordCount, points, pangramCount } = totals;
  useAnnouncement(t('common.words', { count: wordCount }));

  return (
    <Figures
      figures={[
        { value: wordCount, label: t('honeycomb.wordsUnit', { count: wordCount }) },
        { value: points, label: t('common.pointsUnit', { count: points }) },
        { value: pangramCount, label: t('honeycomb.pangramsUnit', { count: pangramCount }) },
      ]}
    />
  );
}
