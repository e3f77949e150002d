import {
  formatSquare,
  getCellLetter,
  isBlankCell,
  type Cell,
  type Premium,
  type Square,
} from '@word-finder/engine/board';
import { memo, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { createStyles } from '../../../ui/theme/createStyles';
import { FONTS, MOTION_DURATION_MS } from '../../../ui/theme/tokens';

export type SquareMark = 'selected' | 'uncertain' | 'invalid';

/** Every prop is a primitive or stable, so that only a changed square renders again. */
interface BoardSquareProps extends Square {
  cell: Cell;
  size: number;
  premium: Premium | null;
  premiumLabel: string;
  mark?: SquareMark;
  /** The index of this tile among the new tiles of the highlighted play. */
  placementIndex?: number;
  onPress?(square: Square): void;
}

/** Each dimension is a fraction of the square's size. */
const PROPORTIONS = { radius: 0.17, premiumLabel: 0.33, letter: 0.62, digraph: 0.46 };
const LANDING_INTERVAL_MS = 35;

function BoardTile({ cell, size, isNew }: { cell: Cell; size: number; isNew: boolean }): ReactNode {
  const styles = useStyles();
  const isBlank = isBlankCell(cell);
  const fontSize = size * (cell.length > 1 ? PROPORTIONS.digraph : PROPORTIONS.letter);

  return (
    <View
      style={[
        styles.face,
        isBlank ? styles.blank : styles.tile,
        isNew && styles.newTile,
        { borderRadius: size * PROPORTIONS.radius },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.letter,
          isBlank && styles.blankLetter,
          isNew && styles.newLetter,
          { fontSize },
        ]}
      >
        {getCellLetter(cell)}
      </Text>
    </View>
  );
}

export const BoardSquare = memo(function BoardSquare({
  row,
  col,
  cell,
  size,
  premium,
  premiumLabel,
  mark,
  placementIndex,
  onPress,
}: BoardSquareProps): ReactNode {
  const styles = useStyles();
  const shape = { borderRadius: size * PROPORTIONS.radius };
  const frameProps = { testID: formatSquare({ row, col }), style: { width: size, height: size } };

  const content = (
    <>
      <View style={[styles.face, styles[premium ?? 'plain'], shape]}>
        {premium && cell === '' && (
          <Text
            allowFontScaling={false}
            style={[
              premium.endsWith('Word') ? styles.wordPremiumLabel : styles.letterPremiumLabel,
              { fontSize: size * PROPORTIONS.premiumLabel },
            ]}
          >
            {premiumLabel}
          </Text>
        )}
      </View>
      {cell !== '' && placementIndex === undefined && (
        <BoardTile cell={cell} size={size} isNew={false} />
      )}
      {placementIndex !== undefined && (
        <Animated.View
          key={cell}
          entering={ZoomIn.duration(MOTION_DURATION_MS).delay(placementIndex * LANDING_INTERVAL_MS)}
          style={styles.layer}
        >
          <BoardTile cell={cell} size={size} isNew />
        </Animated.View>
      )}
      {mark && <View style={[styles.layer, styles[mark], shape]} />}
    </>
  );

  return onPress ? (
    <Pressable
      {...frameProps}
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress({ row, col })}
    >
      {content}
    </Pressable>
  ) : (
    <View {...frameProps}>{content}</View>
  );
});

const useStyles = createStyles((colors) => ({
  layer: { position: 'absolute', inset: 0 },
  face: { position: 'absolute', inset: 0.75, alignItems: 'center', justifyContent: 'center' },
  plain: { backgroundColor: colors.square },
  doubleLetter: { backgroundColor: colors.doubleLetter },
  tripleLetter: { backgroundColor: colors.tripleLetter },
  doubleWord: { backgroundColor: colors.doubleWord },
  tripleWord: { backgroundColor: colors.tripleWord },
  letterPremiumLabel: { fontFamily: FONTS.extraBold, color: colors.onLetterPremium },
  wordPremiumLabel: { fontFamily: FONTS.extraBold, color: colors.onWordPremium },
  tile: {
    borderWidth: 0.5,
    borderBottomWidth: 2,
    borderColor: colors.tileEdge,
    backgroundColor: colors.boardTile,
  },
  blank: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.blank,
    backgroundColor: colors.blankMuted,
  },
  newTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  letter: { fontFamily: FONTS.extraBold, color: colors.onTile },
  blankLetter: { color: colors.blank, textDecorationLine: 'underline' },
  newLetter: { color: colors.onPrimary },
  selected: { borderWidth: 2, borderColor: colors.primary },
  uncertain: { borderWidth: 2, borderColor: colors.danger },
  invalid: { borderBottomWidth: 3, borderColor: colors.danger },
}));
