import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';

interface MarkedWordProps {
  word: string;
  blankPositions?: readonly number[];
  boardPositions?: readonly number[];
}

/** A word whose blank letters are underlined and whose board letters are drawn on a tile color. */
export function MarkedWord({
  word,
  blankPositions = [],
  boardPositions = [],
}: MarkedWordProps): ReactNode {
  const styles = useStyles();

  function renderLetter(letter: string, index: number): ReactNode {
    const isBlank = blankPositions.includes(index);
    if (!isBlank && !boardPositions.includes(index)) {
      return letter;
    }
    return (
      <NativeText key={index} style={isBlank ? styles.blank : styles.board}>
        {letter}
      </NativeText>
    );
  }

  const hasMarks = blankPositions.length + boardPositions.length > 0;
  return <Text variant="word">{hasMarks ? [...word].map(renderLetter) : word}</Text>;
}

const useStyles = createStyles((colors) => ({
  blank: {
    color: colors.blank,
    textDecorationLine: 'underline',
    textDecorationColor: colors.blank,
  },
  board: { color: colors.onTile, backgroundColor: colors.tile },
}));
