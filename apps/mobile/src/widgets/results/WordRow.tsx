import { DEFINITION_LANGUAGES } from '@word-finder/engine/definitions';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenWordDetail } from '../../navigation/useOpenWordDetail';
import { useDictionary } from '../../state/dictionaries';
import { Badge } from '../../ui/feedback/Badge';
import { Column, Row } from '../../ui/layout/Stack';
import { ListRow } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import { MarkedWord } from './MarkedWord';
import { formatGloss } from './Meaning';
import { useDefinition } from './useDefinition';

interface WordRowProps {
  word: string;
  score: number;
  /** The part of `score` that is a bingo bonus. It is shown as the badge. */
  bingoBonus?: number;
  blankPositions?: readonly number[];
  boardPositions?: readonly number[];
  badge?: string;
  badgeIcon?: LucideIcon;
}

/** Holds the line of a pending gloss, so that the word does not move when it arrives. */
const GLOSS_PLACEHOLDER = '\u00a0';

/** The result row of every search tool. It opens Word Detail. */
export const WordRow = memo(function WordRow({
  word,
  score,
  bingoBonus,
  blankPositions = [],
  boardPositions,
  badge = bingoBonus === undefined ? undefined : `+${bingoBonus}`,
  badgeIcon,
}: WordRowProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const openWordDetail = useOpenWordDetail();
  const definition = useDefinition(word, language);
  const gloss = definition ? formatGloss(definition, t) : undefined;
  const blankLetters = blankPositions.map((index) => word[index]).join(' ');
  // Voice control needs the visible text in its visible order.
  const labelParts = [
    word,
    badge,
    gloss,
    t('common.points', { count: score }),
    blankLetters && t('results.blankFor', { letters: blankLetters }),
  ];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openWordDetail({ word, bingoBonus, blankPositions })}
    >
      <Column fills>
        <Row gap="sm" wraps>
          <MarkedWord word={word} blankPositions={blankPositions} boardPositions={boardPositions} />
          {badge !== undefined && <Badge label={badge} icon={badgeIcon} />}
        </Row>
        {definition !== null && DEFINITION_LANGUAGES.includes(language) && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {gloss ?? GLOSS_PLACEHOLDER}
          </Text>
        )}
      </Column>
      <Text variant="title" color="primary">
        {score}
      </Text>
    </ListRow>
  );
});
