import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Icon } from '../ui/Icon';
import { RowLabel } from '../ui/lists/labeledRows';
import { ListRow } from '../ui/lists/ListRow';
import { RowGroup } from '../ui/lists/RowGroup';

export interface HintStep {
  title: string;
  answer: string;
}

interface HintStepsProps {
  steps: HintStep[];
  revealedCount: number;
  onReveal(): void;
}

/** Hints that the player reveals one at a time, in order. A hidden answer is not rendered. */
export function HintSteps({ steps, revealedCount, onReveal }: HintStepsProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(steps[revealedCount - 1]?.answer ?? null);

  function renderStep({ title, answer }: HintStep, index: number): ReactNode {
    if (index < revealedCount) {
      return (
        <ListRow key={title}>
          <RowLabel title={answer} subtitle={title} />
        </ListRow>
      );
    }

    const isNext = index === revealedCount;
    return (
      <ListRow key={title} isHighlighted={isNext} onPress={isNext ? onReveal : undefined}>
        <RowLabel title={title} subtitle={isNext ? t('common.tapToReveal') : undefined} />
        <Icon icon={isNext ? Eye : Lock} color={isNext ? 'primary' : 'textMuted'} size={20} />
      </ListRow>
    );
  }

  return <RowGroup>{steps.map(renderStep)}</RowGroup>;
}
