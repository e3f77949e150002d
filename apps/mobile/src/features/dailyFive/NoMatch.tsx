import { findColourFix, type DailyPuzzle } from '@word-finder/engine/daily';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/Button';
import { StateView } from '../../ui/feedback/StateView';
import { replaceColour } from './guessRows';
import type { DailySessionState } from './useDailySession';

export function NoMatch({
  puzzle,
  session,
}: {
  puzzle: DailyPuzzle;
  session: DailySessionState;
}): ReactNode {
  const { t } = useTranslation();
  const fix = useMemo(() => findColourFix(puzzle), [puzzle]);

  if (fix === null) {
    return (
      <StateView icon={SearchX} title={t('dailyFive.noMatch')} message={t('dailyFive.noFix')}>
        <Button
          variant="tonal"
          label={t('dailyFive.removeLastGuess')}
          onPress={() => session.setRows(puzzle.rows.slice(0, -1))}
        />
      </StateView>
    );
  }

  const message = t('dailyFive.fix', {
    letter: puzzle.rows[fix.rowIndex].letters[fix.letterIndex],
    guess: fix.rowIndex + 1,
    position: fix.letterIndex + 1,
    clue: t(`dailyFive.clues.${fix.colour}`),
    words: t('common.words', { count: fix.candidateCount }),
  });
  return (
    <StateView icon={SearchX} title={t('dailyFive.noMatch')} message={message}>
      <Button
        variant="tonal"
        label={t('dailyFive.applyFix')}
        onPress={() => session.setRows(replaceColour(puzzle.rows, fix, fix.colour))}
      />
    </StateView>
  );
}
