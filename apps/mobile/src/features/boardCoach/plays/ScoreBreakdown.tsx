import type { Play } from '@word-finder/engine/board';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenWordDetail } from '../../../navigation/useOpenWordDetail';
import { Icon } from '../../../ui/Icon';
import { RowLabel } from '../../../ui/lists/labeledRows';
import { ListRow } from '../../../ui/lists/ListRow';
import { Text } from '../../../ui/Text';
import { formatWordScore } from './playText';

interface BreakdownRowProps {
  title: string;
  subtitle?: string;
  score: number;
  onPress?(): void;
}

function BreakdownRow({ score, onPress, ...labelProps }: BreakdownRowProps): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <Icon icon={CornerDownRight} color="textMuted" size={16} />
      <RowLabel {...labelProps} />
      <Text variant="bodyStrong" color="textMuted">
        {score}
      </Text>
    </ListRow>
  );
}

export function ScoreBreakdown({ play }: { play: Play }): ReactNode {
  const { t } = useTranslation();
  const openWordDetail = useOpenWordDetail();

  return (
    <>
      {play.words.map((scoredWord, index) => (
        <BreakdownRow
          key={index}
          title={scoredWord.word}
          subtitle={formatWordScore(scoredWord)}
          score={scoredWord.score}
          onPress={() => openWordDetail({ word: scoredWord.word })}
        />
      ))}
      {play.bingoBonus > 0 && (
        <BreakdownRow title={t('plays.bingoBonus')} score={play.bingoBonus} />
      )}
    </>
  );
}
