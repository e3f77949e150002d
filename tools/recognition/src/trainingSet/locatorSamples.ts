import { BOARD_SIZE } from '@word-finder/engine/rules';
import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  getLocalScale,
  invertHomography,
  projectPoint,
  type Homography,
  type Point,
} from '@word-finder/server/recognition/geometry';
import {
  containsPoint,
  warpPyramid,
  type ImagePyramid,
  type RgbImage,
} from '@word-finder/server/recognition/imageWarp';

import type { Random } from '../random';
import type { Scene } from '../scene';

const VIEW_PIXELS = 224;

/** A cell or a rack tile, in the pixels of a view. */
type Target = [x: number, y: number, size: number];

export interface LocatorSample {
  image: RgbImage;
  labels: { viewToBoard: Homography | null; cells: Target[]; rackTiles: Target[] };
}

/** Returns the transform to the image from a view of it, either rectified or as photographed. */
function pickView(random: Random, scene: Scene, isRectified: boolean): Homography {
  const center = {
    x: random.nextFloat(2, BOARD_SIZE - 2),
    y: random.nextFloat(2, BOARD_SIZE - 2),
  };
  const showsRack = isRectified && scene.rackSlots.length > 0 && random.nextBoolean(0.6);
  const pixelsPerCell = isRectified ? random.nextFloat(17, 23) : random.nextLogUniform(11, 32);
  const viewToCenter = chainHomographies(
    createTranslation(-VIEW_PIXELS / 2, -VIEW_PIXELS / 2),
    createRotation(showsRack ? 0 : (random.nextInteger(0, 3) * Math.PI) / 2),
    createScaling(1 / (showsRack ? random.nextFloat(12, 16) : pixelsPerCell)),
  );
  if (isRectified) {
    const { x, y } = showsRack
      ? { x: random.nextFloat(4, 11), y: random.nextFloat(13, 20) }
      : center;
    return chainHomographies(viewToCenter, createTranslation(x, y), scene.boardToImage);
  }
  const { x, y } = projectPoint(scene.boardToImage, center);
  return chainHomographies(
    viewToCenter,
    createScaling(getLocalScale(scene.boardToImage, center)),
    createTranslation(x, y),
  );
}

export function createLocatorSample(
  random: Random,
  scene: Scene,
  pyramid: ImagePyramid,
  isRectified: boolean,
): LocatorSample {
  const viewToImage = pickView(random, scene, isRectified);
  const boardToView = chainHomographies(scene.boardToImage, invertHomography(viewToImage));
  const isVisible = (point: Point): boolean =>
    containsPoint(pyramid[0], projectPoint(scene.boardToImage, point));
  const createTarget = (point: Point, size: number): Target => {
    const { x, y } = projectPoint(boardToView, point);
    const roundValue = (value: number): number => Number(value.toFixed(2));
    return [roundValue(x), roundValue(y), roundValue(size * getLocalScale(boardToView, point))];
  };
  return {
    image: warpPyramid(pyramid, viewToImage, { width: VIEW_PIXELS, height: VIEW_PIXELS }),
    labels: {
      viewToBoard: scene.kind === 'noBoard' ? null : invertHomography(boardToView),
      cells: scene.cells.filter(isVisible).map((cell) => createTarget(cell, 1)),
      rackTiles: scene.rackSlots
        .filter((slot) => slot.tile && isVisible(slot))
        .map((slot) => createTarget(slot, slot.size)),
    },
  };
}
