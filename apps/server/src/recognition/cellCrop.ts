import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  type Homography,
  type Point,
} from './geometry';
import { warpPyramid, type ImagePyramid, type RgbImage } from './imageWarp';

export const CROP_PIXELS = 40;
/** A crop's side as a multiple of its cell's side. The margin shows tile edges and shadows. */
const CROP_SPAN = 1.4;
/** The region size whose crop shows one tile and nothing of its neighbors' values. */
export const TILE_FACE_SIZE = 1 / CROP_SPAN;

/** A cell or a rack tile, in board coordinates: the grid spans 0 to 15 on both axes. */
export interface CellRegion extends Point {
  size: number;
}

/** Returns the classifier's input for `region`, whose content is turned clockwise by `quarterTurns`. */
export function cropCell(
  pyramid: ImagePyramid,
  boardToImage: Homography,
  region: CellRegion,
  quarterTurns = 0,
): RgbImage {
  const cropToImage = chainHomographies(
    createTranslation(-CROP_PIXELS / 2, -CROP_PIXELS / 2),
    createScaling((region.size * CROP_SPAN) / CROP_PIXELS),
    createRotation((quarterTurns * Math.PI) / 2),
    createTranslation(region.x, region.y),
    boardToImage,
  );
  return warpPyramid(pyramid, cropToImage, { width: CROP_PIXELS, height: CROP_PIXELS });
}
