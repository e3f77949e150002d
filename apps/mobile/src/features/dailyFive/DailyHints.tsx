import {
  createHint,
  maskAnswer,
  type DailyHint,
  type DailyPuzzle,
} from '@word-finder/engine/daily';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDictionary } from '../../state/dictionaries';
import { Notice } from '../../ui/feedback/Notice';
import { Text } from '../../ui/Text';
import { HintSteps } from '../../widgets/HintSteps';
import { useDefinition } from '../../widgets/results/useDefinition';

function AnswerHints({ word, letter, letterIndex, isCertain }: DailyHint): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const definition = useDefinition(word, language);
  const [revealedCount, setRevealedCount] = useState(0);
  const steps = [
    { title: t('dailyFive.hints.letter'), answer: t('dailyFive.hints.letterAnswer', { letter }) },
    {
      title: t('dailyFive.hints.position'),
      answer: t('dailyFive.hints.positionAnswer', { letter, position: letterIndex + 1 }),
    },
    ...(definition
      ? [
          {
            title: t('dailyFive.hints.meaning'),
            answer: maskAnswer(definition.gloss, word, language),
          },
        ]
      : []),
    { title: t('dailyFive.hints.word'), answer: word },
  ];

  return (
    <>
      <HintSteps
        steps={steps}
        revealedCount={revealedCount}
        onReveal={() => setRevealedCount(revealedCount + 1)}
      />
      {!isCertain && (
        <Text variant="caption" color="textMuted" align="center">
          {t('dailyFive.hints.uncertain')}
        </Text>
      )}
    </>
  );
}

export function DailyHints({ puzzle }: { puzzle: DailyPuzzle }): ReactNode {
  const { t } = useTranslation();
  const hint = useMemo(() => (puzzle.rows.length > 0 ? createHint(puzzle) : null), [puzzle]);

  return hint ? (
    <AnswerHints {...hint} />
  ) : (
    <Notice tone="info" message={t('dailyFive.hints.needsGuess')} />
  );
}
