import type { Play } from '@word-finder/engine/board';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintSteps } from '../../../widgets/HintSteps';
import { describePosition } from './playText';

interface PlayHintsProps {
  play: Play;
  revealedCount: number;
  onReveal(): void;
}

/** The number of revealed hints from which the board may show each detail. */
export const PLAY_HINT_COUNTS = { position: 2, play: 4 };

export function PlayHints({ play, ...stepProps }: PlayHintsProps): ReactNode {
  const { t } = useTranslation();
  const steps = [
    { title: t('plays.steps.score'), answer: t('common.points', { count: play.score }) },
    { title: t('plays.steps.position'), answer: describePosition(play, t) },
    {
      title: t('plays.steps.start'),
      answer: `${t('common.letters', { count: play.word.length })} · ${t('filters.labels.startsWith', { letters: play.word[0] })}`,
    },
    { title: t('plays.steps.play'), answer: play.word },
  ];

  return <HintSteps steps={steps} {...stepProps} />;
}
