import { EMPTY_GRID, getPremium, type Grid } from '@word-finder/engine/board';
import { BOARD_SIZE, type Layout } from '@word-finder/engine/rules';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS, type ColorName } from '../../ui/theme/colors';

interface BoardThumbnailProps {
  layout: Layout;
  grid?: Grid;
  size: number;
}

const PADDED_SIZE = BOARD_SIZE + 2;

/** Returns one SVG path for each color, which is far cheaper to mount than an element for each square. */
function getPathsByColor(layout: Layout, grid: Grid): Map<ColorName, string> {
  const paths = new Map<ColorName, string>();
  grid.forEach((cells, row) =>
    cells.forEach((cell, col) => {
      const color = cell === '' ? getPremium(layout, { row, col }) : 'primary';
      if (color !== null) {
        paths.set(color, `${paths.get(color) ?? ''}M${col + 1} ${row + 1}h1v1h-1z`);
      }
    }),
  );
  return paths;
}

/** Light in both themes, because the dark premium colors are indistinct at this size. */
export function BoardThumbnail({
  layout,
  grid = EMPTY_GRID,
  size,
}: BoardThumbnailProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${PADDED_SIZE} ${PADDED_SIZE}`}>
      <Rect width={PADDED_SIZE} height={PADDED_SIZE} rx={2} fill={LIGHT_COLORS.square} />
      {[...getPathsByColor(layout, grid)].map(([color, path]) => (
        <Path key={color} d={path} fill={LIGHT_COLORS[color]} />
      ))}
    </Svg>
  );
}
