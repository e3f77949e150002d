import {
  findBoardWords,
  formatSquare,
  getPremium,
  placeTiles,
  type Grid,
  type Placement,
  type Square,
} from '@word-finder/engine/board';
import { BOARD_SIZE, type Layout } from '@word-finder/engine/rules';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { createStyles } from '../../../ui/theme/createStyles';
import { FONTS } from '../../../ui/theme/tokens';
import { describePosition } from '../plays/playText';
import { getSquarePitch, LEADING_MARGIN } from './boardGeometry';
import { BoardSquare, type SquareMark } from './BoardSquare';

export interface BoardProps {
  grid: Grid;
  layout: Layout;
  /** The side length in points, coordinates included. */
  size: number;
  /** Tiles that are drawn over `grid` as a highlighted play. */
  placements?: readonly Placement[];
  /** If a square has several marks, the last one is drawn. */
  marks?: readonly (Square & { mark: SquareMark })[];
  /** Must be referentially stable. */
  onPressSquare?(square: Square): void;
}

const INDEXES = Array.from({ length: BOARD_SIZE }, (_, index) => index);
const COORDINATE_FONT_PROPORTION = 0.36;

function getSquareIndex({ row, col }: Square): number {
  return row * BOARD_SIZE + col;
}

function describeBoard(grid: Grid, t: TFunction): string {
  const words = findBoardWords(grid).map((word) => `${word.word}, ${describePosition(word, t)}`);
  return words.length === 0 ? t('board.empty') : t('board.withWords', { words: words.join('. ') });
}

const Coordinates = memo(function Coordinates({ pitch }: { pitch: number }): ReactNode {
  const styles = useStyles();
  const margin = pitch * LEADING_MARGIN;

  function renderLabel(
    text: string,
    frame: { left: number; top: number; width: number; height: number },
  ): ReactNode {
    return (
      <Text
        key={text}
        allowFontScaling={false}
        style={[
          styles.coordinate,
          frame,
          { fontSize: pitch * COORDINATE_FONT_PROPORTION, lineHeight: frame.height },
        ]}
      >
        {text}
      </Text>
    );
  }

  return INDEXES.flatMap((index) => {
    const name = formatSquare({ row: index, col: index });
    const offset = margin + index * pitch;
    return [
      renderLabel(name[0], { left: offset, top: 0, width: pitch, height: margin }),
      renderLabel(name.slice(1), { left: 0, top: offset, width: margin, height: pitch }),
    ];
  });
});

/** A screen reader gets the board as one list of its words. */
export function Board({
  grid,
  layout,
  size,
  placements = [],
  marks = [],
  onPressSquare,
}: BoardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pitch = getSquarePitch(size);
  const cells = placeTiles(grid, placements);
  const premiumLabels = t('board.premiumLabels', { returnObjects: true });
  const marksBySquare = new Map(marks.map((square) => [getSquareIndex(square), square.mark]));
  const placementIndexes = new Map(
    placements.map((square, index) => [getSquareIndex(square), index]),
  );

  function renderSquare(square: Square): ReactNode {
    const premium = getPremium(layout, square);
    return (
      <BoardSquare
        key={square.col}
        {...square}
        cell={cells[square.row][square.col]}
        size={pitch}
        premium={premium}
        premiumLabel={premium ? premiumLabels[premium] : ''}
        mark={marksBySquare.get(getSquareIndex(square))}
        placementIndex={placementIndexes.get(getSquareIndex(square))}
        onPress={onPressSquare}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeBoard(grid, t)}
      style={[
        styles.board,
        {
          width: size,
          height: size,
          paddingTop: pitch * LEADING_MARGIN,
          paddingLeft: pitch * LEADING_MARGIN,
        },
      ]}
    >
      <Coordinates pitch={pitch} />
      {INDEXES.map((row) => (
        <View key={row} style={styles.row}>
          {INDEXES.map((col) => renderSquare({ row, col }))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  board: { alignSelf: 'center', borderRadius: 12, backgroundColor: colors.board },
  row: { flexDirection: 'row' },
  coordinate: {
    position: 'absolute',
    fontFamily: FONTS.bold,
    color: colors.textMuted,
    textAlign: 'center',
  },
}));
