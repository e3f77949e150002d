import { BOARD_SIZE } from '@word-finder/engine/rules';
import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  getCorners,
  invertHomography,
  projectPoint,
  type Homography,
  type Point,
} from '@word-finder/server/recognition/geometry';
import type { Size } from '@word-finder/server/recognition/imageWarp';

import type { Rectangle } from '../drawing/shapes';
import type { Random } from '../random';

const BOARD_CENTER = BOARD_SIZE / 2;
const MAX_TABLE_MARGIN_CELLS = 8;

/** Lengths are in cells and angles in radians. */
export interface Viewpoint {
  /** The angle between the optical axis and the board's normal. */
  tilt: number;
  /** The direction from which the camera looks; 0 is the board's bottom edge. */
  azimuth: number;
  roll: number;
  distance: number;
  /** A cell's height divided by its width. */
  cellAspectRatio: number;
  pixelsPerCell: number;
  /** The distance from the grid to the image's edges. */
  margin: number;
}

export interface Camera {
  boardToImage: Homography;
  imageSize: Size;
  /** The point of the table directly below the camera, in board coordinates. */
  nadir: Point;
  height: number;
}

export function pickViewpoint(random: Random): Viewpoint {
  const isDistant = random.nextBoolean(0.25);
  return {
    tilt: Math.min(1.05, Math.abs(random.nextGaussian(0.5))),
    azimuth: random.nextBoolean(0.55) ? random.nextGaussian(0.2) : random.nextAngle(),
    roll: random.nextGaussian(0.06),
    distance: random.nextLogUniform(18, 50),
    cellAspectRatio: random.nextBoolean(0.6) ? 1 : random.nextFloat(1, 1.1),
    pixelsPerCell: isDistant ? random.nextFloat(17, 28) : random.nextFloat(26, 44),
    margin: isDistant ? random.nextFloat(2, 7) : random.nextFloat(-0.2, 2),
  };
}

function getBounds(points: readonly Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns a pinhole camera that is aimed at the board's centre. */
export function createCamera(viewpoint: Viewpoint): Camera {
  const { tilt, azimuth, distance, pixelsPerCell, margin } = viewpoint;
  const projection = chainHomographies(
    createTranslation(-BOARD_CENTER, -BOARD_CENTER),
    createScaling(1, viewpoint.cellAspectRatio),
    createRotation(azimuth),
    [1, 0, 0, 0, Math.cos(tilt), 0, 0, -Math.sin(tilt) / distance, 1],
    createRotation(viewpoint.roll),
  );
  const grid = getBounds(
    getCorners(BOARD_SIZE, BOARD_SIZE).map((corner) => projectPoint(projection, corner)),
  );
  return {
    boardToImage: chainHomographies(
      projection,
      createTranslation(margin - grid.x, margin - grid.y),
      createScaling(pixelsPerCell),
    ),
    imageSize: {
      width: Math.round((grid.width + 2 * margin) * pixelsPerCell),
      height: Math.round((grid.height + 2 * margin) * pixelsPerCell),
    },
    nadir: {
      x: BOARD_CENTER + distance * Math.sin(tilt) * Math.sin(azimuth),
      y: BOARD_CENTER + distance * Math.sin(tilt) * Math.cos(azimuth),
    },
    height: distance * Math.cos(tilt),
  };
}

/** Returns how far a surface at `elevation` above `point` appears shifted on the board's plane. */
export function getParallax({ nadir, height }: Camera, point: Point, elevation: number): Point {
  const ratio = elevation / (height - elevation);
  return { x: (point.x - nadir.x) * ratio, y: (point.y - nadir.y) * ratio };
}

/** Returns the part of the table that `camera` sees, in board coordinates. */
export function getVisibleArea({ boardToImage, imageSize }: Camera): Rectangle {
  const imageToBoard = invertHomography(boardToImage);
  const clampToTable = (value: number): number =>
    Math.min(BOARD_SIZE + MAX_TABLE_MARGIN_CELLS, Math.max(-MAX_TABLE_MARGIN_CELLS, value));
  const imageCorners = getCorners(imageSize.width, imageSize.height)
    .map((corner) => projectPoint(imageToBoard, corner))
    .map(({ x, y }) => ({ x: clampToTable(x), y: clampToTable(y) }));
  return getBounds([...imageCorners, ...getCorners(BOARD_SIZE, BOARD_SIZE)]);
}
