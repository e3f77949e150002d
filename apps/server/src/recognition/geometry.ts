import { inverse, Matrix, solve } from 'ml-matrix';

export interface Point {
  x: number;
  y: number;
}

export interface PointPair {
  source: Point;
  target: Point;
}

/** A projective transform: a 3×3 matrix in row-major order. */
export type Homography = readonly number[];

export function getDistance(first: Point, second: Point): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** Returns the corners of a rectangle at the origin, clockwise from the top left. */
export function getCorners(width: number, height: number): [Point, Point, Point, Point] {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export function projectPoint(homography: Homography, { x, y }: Point): Point {
  const divisor = homography[6] * x + homography[7] * y + homography[8];
  return {
    x: (homography[0] * x + homography[1] * y + homography[2]) / divisor,
    y: (homography[3] * x + homography[4] * y + homography[5]) / divisor,
  };
}

/** Returns the factor by which `homography` scales lengths at `point`, averaged over both axes. */
export function getLocalScale(homography: Homography, point: Point): number {
  const origin = projectPoint(homography, point);
  const xScale = getDistance(origin, projectPoint(homography, { x: point.x + 1, y: point.y }));
  const yScale = getDistance(origin, projectPoint(homography, { x: point.x, y: point.y + 1 }));
  return Math.sqrt(xScale * yScale);
}

export function createTranslation(x: number, y: number): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createScaling(xScale: number, yScale = xScale): Homography {
  return [xScale, 0, 0, 0, yScale, 0, 0, 0, 1];
}

/** Returns a rotation about the origin, clockwise when the y axis points down. */
export function createRotation(radians: number): Homography {
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

function toMatrix(homography: Homography): Matrix {
  return Matrix.from1DArray(3, 3, homography);
}

/** Returns the transform that applies `homographies` in the given order. */
export function chainHomographies(...homographies: Homography[]): Homography {
  return homographies
    .map(toMatrix)
    .reduce((product, matrix) => matrix.mmul(product))
    .to1DArray();
}

export function invertHomography(homography: Homography): Homography {
  return inverse(toMatrix(homography)).to1DArray();
}

/**
 * Returns the least-squares homography from each `source` to its `target`.
 *
 * `pairs` must contain four sources of which no three are collinear.
 */
export function fitHomography(pairs: readonly PointPair[]): Homography {
  const coefficients = pairs.flatMap(({ source: { x, y }, target }) => [
    [x, y, 1, 0, 0, 0, -x * target.x, -y * target.x],
    [0, 0, 0, x, y, 1, -x * target.y, -y * target.y],
  ]);
  const constants = pairs.flatMap(({ target }) => [target.x, target.y]);
  return [...solve(coefficients, Matrix.columnVector(constants)).to1DArray(), 1];
}
