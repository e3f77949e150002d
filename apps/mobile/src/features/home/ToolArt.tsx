import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Polygon, Rect, Text } from 'react-native-svg';

import { ART_COLORS } from '../../ui/theme/colors';
import { FONTS } from '../../ui/theme/tokens';

const { ink, paper, green, yellow, pink } = ART_COLORS;

/** Drawings are centered on the origin of a square of this size. */
const SIZE = 46;
const RING_ANGLES = [0, 60, 120, 180, 240, 300];

function drawGrid(fills: string[], cellSize: number, radius: number): ReactNode {
  const pitch = 10;
  return fills.map((fill, index) => (
    <Rect
      key={index}
      x={((index % 3) - 1) * pitch - cellSize / 2}
      y={(Math.floor(index / 3) - 1) * pitch - cellSize / 2}
      width={cellSize}
      height={cellSize}
      rx={radius}
      fill={fill}
    />
  ));
}

function drawTile(letter: string, transform: string): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-7.5} y={-7.5} width={15} height={15} rx={3.5} />
      <Text
        y={3.2}
        fill={ink}
        stroke="none"
        fontFamily={FONTS.extraBold}
        fontSize={9}
        textAnchor="middle"
      >
        {letter}
      </Text>
    </G>
  );
}

function drawRing(cell: ReactNode, distance: number, centerFill: string): ReactNode {
  return (
    <>
      {RING_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle}) translate(0 ${distance})`}>
          {cell}
        </G>
      ))}
      <G fill={centerFill}>{cell}</G>
    </>
  );
}

const ILLUSTRATIONS = {
  dailyFive: {
    background: ART_COLORS.paleGreen,
    drawing: drawGrid([paper, yellow, paper, green, paper, yellow, green, green, green], 8, 2),
  },
  anagram: {
    background: ART_COLORS.paleViolet,
    drawing: (
      <>
        {drawTile('A', 'translate(-9 0)')}
        {drawTile('N', 'translate(9 0)')}
        <Path d="M-9-12Q0-19 9-12m-4 .5l4-.5-.5-4M9 12Q0 19-9 12m4-.5l-4 .5.5 4" fill="none" />
      </>
    ),
  },
  crossword: {
    background: ART_COLORS.paleBlue,
    drawing: drawGrid([paper, paper, ink, yellow, yellow, yellow, ink, paper, paper], 10, 0),
  },
  scramble: {
    background: ART_COLORS.paleOrange,
    drawing: (
      <>
        {drawTile('S', 'translate(-8 -7) rotate(-14)')}
        {drawTile('R', 'translate(8.5 -5) rotate(12)')}
        {drawTile('C', 'translate(-1 9) rotate(-4)')}
      </>
    ),
  },
  honeycomb: {
    background: ART_COLORS.paleYellow,
    drawing: drawRing(<Polygon points="6,0 3,5.2 -3,5.2 -6,0 -3,-5.2 3,-5.2" />, 11.4, yellow),
  },
  pangram: { background: ART_COLORS.palePink, drawing: drawRing(<Circle r={4.6} />, 12, pink) },
  verifier: {
    background: ART_COLORS.paleTeal,
    drawing: (
      <>
        <Circle r={14} />
        <Path d="M-6 .5l4 4 8-9" fill="none" strokeWidth={2.6} />
      </>
    ),
  },
  ask: {
    background: ART_COLORS.paleGray,
    drawing: (
      <Path d="M-11-12h22a4 4 0 014 4v12a4 4 0 01-4 4H0l-7 6V8h-4a4 4 0 01-4-4V-8a4 4 0 014-4zM-8-5H8M-8 1H2" />
    ),
  },
};

export type GridTool = keyof typeof ILLUSTRATIONS;

export function ToolArt({ tool }: { tool: GridTool }): ReactNode {
  const { background, drawing } = ILLUSTRATIONS[tool];

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={13} fill={background} />
        <G
          transform={`translate(${SIZE / 2} ${SIZE / 2})`}
          fill={paper}
          stroke={ink}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {drawing}
        </G>
      </Svg>
    </View>
  );
}
