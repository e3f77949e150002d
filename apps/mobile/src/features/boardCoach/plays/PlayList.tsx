import { isBlankCell, type Play } from '@word-finder/engine/board';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout/Stack';
import { ListRow } from '../../../ui/lists/ListRow';
import { RowGroup } from '../../../ui/lists/RowGroup';
import { Text } from '../../../ui/Text';
import { MarkedWord } from '../../../widgets/results/MarkedWord';
import { describePlay, describePosition } from './playText';
import { ScoreBreakdown } from './ScoreBreakdown';

interface PlayListProps {
  plays: Play[];
  selectedIndex: number;
  onSelect(index: number): void;
}

function getBlankPositions({ cells }: Play): number[] {
  return [...cells.join('')].flatMap((letter, index) => (isBlankCell(letter) ? [index] : []));
}

/** A tap selects a play, and a tap on the selected play opens its score breakdown. */
export function PlayList({ plays, selectedIndex, onSelect }: PlayListProps): ReactNode {
  const { t } = useTranslation();
  const [expandedPlay, setExpandedPlay] = useState<Play | null>(null);

  function renderPlay(play: Play, index: number): ReactNode {
    const isSelected = index === selectedIndex;
    const isExpanded = play === expandedPlay;
    const position = describePosition(play, t);
    const description = describePlay(play, t);

    function handlePress(): void {
      setExpandedPlay(isSelected && !isExpanded ? play : null);
      onSelect(index);
    }

    return (
      <Fragment key={index}>
        <ListRow
          aria-label={[
            play.word,
            position,
            description,
            t('common.points', { count: play.score }),
          ].join(', ')}
          aria-expanded={isSelected ? isExpanded : undefined}
          isHighlighted={isSelected}
          onPress={handlePress}
        >
          <Column fills>
            <Row gap="sm" align="baseline" wraps>
              <MarkedWord word={play.word} blankPositions={getBlankPositions(play)} />
              <Text variant="captionStrong" color="textMuted">
                {position}
              </Text>
            </Row>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </Column>
          {isSelected && (
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" size={18} />
          )}
          <Text variant="title" color="primary">
            {play.score}
          </Text>
        </ListRow>
        {isExpanded && <ScoreBreakdown play={play} />}
      </Fragment>
    );
  }

  return <RowGroup>{plays.map(renderPlay)}</RowGroup>;
}
