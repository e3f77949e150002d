import type { CellRegion } from '@word-finder/server/recognition/cellCrop';
import type { Homography, Point } from '@word-finder/server/recognition/geometry';
import type { RgbImage } from '@word-finder/server/recognition/imageWarp';

import type { PlacedTile } from './position';

/** The apparent centre of a cell's tile, or of its square if it is empty, in board coordinates. */
export interface RenderedCell extends Point {
  quarterTurns: number;
  /** For a tile in a screenshot, its member of `VALUE_CLASSES`. */
  displayedValue?: number | null;
}

export interface RackSlot extends CellRegion {
  tile: PlacedTile | null;
}

/** An image with the geometry that labels it. */
export interface RenderedImage {
  image: RgbImage;
  boardToImage: Homography;
  /** Empty if the image shows no board. */
  cells: RenderedCell[];
  rackSlots: RackSlot[];
}
