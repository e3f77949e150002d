import type { HoneycombResult, HoneycombWord } from '@word-finder/engine/search';
import Star from 'lucide-react-native/icons/star';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../state/settings';
import { Notice } from '../../ui/feedback/Notice';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { CardList } from '../../ui/lists/CardList';
import { SPACING } from '../../ui/theme/tokens';
import { NoResults } from '../../widgets/results/SearchResults';
import { WordRow } from '../../widgets/results/WordRow';
import { HintModeControl } from './HintModeControl';
import { LengthGrid } from './LengthGrid';
import { PuzzleTotals } from './PuzzleTotals';
import { WordStarts } from './WordStarts';

interface PuzzleResultsProps {
  result: HoneycombResult;
  offersHints: boolean;
}

export function PuzzleResults({ result, offersHints }: PuzzleResultsProps): ReactNode {
  const { t } = useTranslation();
  const showsHints = useSettings().showsOnlyHoneycombHints && offersHints;
  const sections = useMemo(() => [{ items: result.words }], [result]);

  function renderWord({ word, points, isPangram, isPerfectPangram }: HoneycombWord): ReactNode {
    const pangramLabel = isPerfectPangram ? t('honeycomb.perfectPangram') : t('honeycomb.pangram');
    return (
      <WordRow
        word={word}
        score={points}

        badge={isPangram ? pangramLabel : undefined}
        badgeIcon={Star}
      />
    );
  }

  if (result.words.length === 0) {
    return <NoResults message={t('honeycomb.none')} />;
  }

  const summary = (
    <>
      <PuzzleTotals totals={result.totals} />
      {offersHints && <HintModeControl />}
      {result.isCapped && (
        <Notice tone="info" message={t('honeycomb.capped', { limit: result.words.length })} />
      )}
    </>
  );

  if (showsHints) {
    const words = result.words.map(({ word }) => word);
    return (
      <ScrollArea>
        {summary}
        <LengthGrid words={words} />
        <WordStarts words={words} />
      </ScrollArea>
    );
  }

  return (
    <CardList
      sections={sections}
      header={<View style={styles.header}>{summary}</View>}
      renderItem={renderWord}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
