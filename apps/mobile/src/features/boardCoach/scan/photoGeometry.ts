import type { Square } from '@word-finder/engine/board';
import { BOARD_SIZE } from '@word-finder/engine/rules';

interface Point {
  x: number;
  y: number;
}

interface SquareLocation {
  center: Point;
  width: number;
  /** The clockwise angle of the board's rows in the photo, in radians. */
  angle: number;
}

/**
 * Maps `(u, v)` in the unit square to the quadrilateral `corners`, given clockwise from `(0, 0)`.
 * This is the closed form of the square-to-quadrilateral homography.
 */
function projectPoint(corners: readonly Point[], u: number, v: number): Point {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skew = { x: topLeft.x - topRight.x - bottom.x, y: topLeft.y - topRight.y - bottom.y };
  const determinant = right.x * bottom.y - right.y * bottom.x;
  const uWeight = u * (1 + (skew.x * bottom.y - skew.y * bottom.x) / determinant);
  const vWeight = v * (1 + (right.x * skew.y - right.y * skew.x) / determinant);
  const originWeight = 1 - u - v;
  const totalWeight = originWeight + uWeight + vWeight;

  return {
    x: (topLeft.x * originWeight + topRight.x * uWeight + bottomLeft.x * vWeight) / totalWeight,
    y: (topLeft.y * originWeight + topRight.y * uWeight + bottomLeft.y * vWeight) / totalWeight,
  };
}

/** Locates `square` in a photo, in the unit of `corners`, which must be the same on both axes. */
export function locateSquare(corners: readonly Point[], { row, col }: Square): SquareLocation {
  const [leftEdge, center, rightEdge] = [0, 0.5, 1].map((offset) =>
    projectPoint(corners, (col + offset) / BOARD_SIZE, (row + 0.5) / BOARD_SIZE),
  );
  const deltaX = rightEdge.x - leftEdge.x;
  const deltaY = rightEdge.y - leftEdge.y;
  return { center, width: Math.hypot(deltaX, deltaY), angle: Math.atan2(deltaY, deltaX) };
}
