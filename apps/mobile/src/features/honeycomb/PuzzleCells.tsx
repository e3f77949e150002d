import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { Touchable } from '../../ui/controls/Touchable';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { FONTS, MIN_TARGET_SIZE } from '../../ui/theme/tokens';

export type CellShape = 'hexagon' | 'circle';

interface PuzzleCellsProps {
  letters: readonly string[];
  shape: CellShape;
  /** Outlines the next empty cell. */
  isFocused: boolean;
  onSelectCenter(index: number): void;
}

/** The center and then the ring, clockwise from the top, in units of the distance between cells. */
const CELL_OFFSETS = [
  { x: 0, y: 0 },
  ...[0, 1, 2, 3, 4, 5].map((step) => ({
    x: Math.sin((step * Math.PI) / 3),
    y: -Math.cos((step * Math.PI) / 3),
  })),
];
/** A cell's view box is 120 by 100 units, where 100 is the distance between cells. */
const CELL_ASPECT_RATIO = 1.2;
const HEXAGON_POINTS = '52,0 26,45 -26,45 -52,0 -26,-45 26,-45';
const MAX_CELL_PITCH = 72;
const CELL_PITCH_PER_WINDOW_HEIGHT = 0.085;

function CellOutline({
  shape,
  fill,
  stroke,
}: {
  shape: CellShape;
  fill: string;
  stroke: string;
}): ReactNode {
  const paint = { fill, stroke, strokeWidth: 4 };

  return (
    <Svg viewBox="-60 -50 120 100" style={StyleSheet.absoluteFill}>
      {shape === 'hexagon' ? (
        <Polygon points={HEXAGON_POINTS} strokeLinejoin="round" {...paint} />
      ) : (
        <Circle r={45} {...paint} />
      )}
    </Svg>
  );
}

export function PuzzleCells({
  letters,
  shape,
  isFocused,
  onSelectCenter,
}: PuzzleCellsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const pitch = Math.max(
    MIN_TARGET_SIZE,
    Math.min(MAX_CELL_PITCH, windowHeight * CELL_PITCH_PER_WINDOW_HEIGHT),
  );

  function renderCell({ x, y }: { x: number; y: number }, index: number): ReactNode {
    const letter = letters[index];
    const isCenter = index === 0;
    const fill = isCenter ? colors.accent : colors.surfaceMuted;
    const frame = {
      width: pitch * CELL_ASPECT_RATIO,
      height: pitch,
      transform: [{ translateX: x * pitch }, { translateY: y * pitch }],
    };

    return (
      <View key={index} style={[styles.cell, frame]}>
        <View aria-hidden style={styles.face}>
          <CellOutline
            shape={shape}
            fill={fill}
            stroke={isFocused && index === letters.length ? colors.primary : fill}
          />
          <Text
            allowFontScaling={false}
            style={[
              styles.letter,
              { fontSize: pitch * 0.38, color: isCenter ? colors.onAccent : colors.text },
            ]}
          >
            {letter}
          </Text>
        </View>
        {letter !== undefined && !isCenter && (
          <Touchable
            aria-label={t('honeycomb.makeCenter', { letter })}
            onPress={() => onSelectCenter(index)}
            style={styles.target}
          />
        )}
      </View>
    );
  }

  return <View style={[styles.cells, { height: 3 * pitch }]}>{CELL_OFFSETS.map(renderCell)}</View>;
}

const styles = StyleSheet.create({
  cells: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  face: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  letter: { fontFamily: FONTS.extraBold },
  target: { width: '70%', height: '85%', minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
