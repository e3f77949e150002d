import {
  chainHomographies,
  createScaling,
  createTranslation,
  type Homography,
  type Point,
} from './geometry';
import { warpPyramid, type ImagePyramid, type Size } from './imageWarp';
import { HEATMAP_STRIDE, LOCATOR_BLOCK_PIXELS, runLocator, type LocatorMaps } from './models';

/** A rectangle of a plane, which is either the image itself or the board. */
export interface LocatorView extends Point, Size {
  planeToImage: Homography;
  pixelsPerUnit: number;
}

/** Runs the locator on `view`, which is extended to the next size that the locator accepts. */
export async function inspectView(
  pyramid: ImagePyramid,
  { x, y, width, height, planeToImage, pixelsPerUnit }: LocatorView,
): Promise<LocatorMaps & { heatmapToPlane: Homography }> {
  const toInputPixels = (length: number): number =>
    Math.ceil((length * pixelsPerUnit) / LOCATOR_BLOCK_PIXELS) * LOCATOR_BLOCK_PIXELS;
  const inputToPlane = chainHomographies(createScaling(1 / pixelsPerUnit), createTranslation(x, y));
  const input = warpPyramid(pyramid, chainHomographies(inputToPlane, planeToImage), {
    width: toInputPixels(width),
    height: toInputPixels(height),
  });
  return {
    ...(await runLocator(input)),
    heatmapToPlane: chainHomographies(createScaling(HEATMAP_STRIDE), inputToPlane),
  };
}
