import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { CELL_CENTERS } from '@word-finder/server/recognition/boardGrid';
import {
  chainHomographies,
  createScaling,
  createTranslation,
  invertHomography,
} from '@word-finder/server/recognition/geometry';
import { warpImage } from '@word-finder/server/recognition/imageWarp';

import { readPixels, type Rectangle } from '../drawing/shapes';
import type { Position } from '../position';
import type { Random } from '../random';
import type { RenderedImage } from '../renderedImage';
import { createBoardStyle, type BoardStyle } from './boardStyle';
import { createCamera, getVisibleArea, pickViewpoint, type Viewpoint } from './camera';
import { drawFrame, drawWear } from './drawFrame';
import { drawRidges, drawSquares } from './drawGrid';
import { drawTable } from './drawTable';
import { drawTiles, getFaceCenter, placeBoardTiles, placeLooseTiles } from './drawTiles';
import { applyLight, createLight, type Light } from './lighting';
import { createTileStyle, type TileStyle } from './tileStyle';

/** The table is drawn at a higher resolution than the photo, because warping softens it. */
const OVERSAMPLING = 1.15;

export interface PhotoSetup {
  viewpoint: Viewpoint;
  light: Light;
  /** `null` puts the tiles on the bare table. */
  boardStyle: BoardStyle | null;
  tileStyle: TileStyle;
  /** Draws what lies under and around the grid. */
  drawBackground: (context: SKRSContext2D, area: Rectangle) => void;
}

export function createPhotoSetup(random: Random, hasBoard: boolean): PhotoSetup {
  const boardStyle = createBoardStyle(random);
  return {
    viewpoint: pickViewpoint(random),
    light: createLight(random),
    boardStyle: hasBoard ? boardStyle : null,
    tileStyle: createTileStyle(random, boardStyle.squareColor),
    drawBackground: (context, area) => {
      drawTable(context, random, area);
      if (hasBoard) {
        drawFrame(context, random, boardStyle.frameColor);
      }
    },
  };
}

/**
 * Renders a photo of a physical board.
 *
 * Raised surfaces are drawn on the board's plane where the camera would see them, so one
 * homography produces the whole perspective image.
 */
export async function renderPhoto(
  random: Random,
  position: Position,
  setup: PhotoSetup,
): Promise<RenderedImage> {
  const { viewpoint, light, boardStyle, tileStyle } = setup;
  const camera = createCamera(viewpoint);
  const area = getVisibleArea(camera);
  const scale = viewpoint.pixelsPerCell * OVERSAMPLING;
  const canvas = createCanvas(Math.ceil(area.width * scale), Math.ceil(area.height * scale));
  const context = canvas.getContext('2d');
  context.scale(scale, scale);
  context.translate(-area.x, -area.y);

  setup.drawBackground(context, area);
  if (boardStyle) {
    drawSquares(context, random, boardStyle, position.layout);
    drawWear(context, random);
    if (boardStyle.ridgeHeight > 0) {
      drawRidges(context, boardStyle, camera, light);
    }
  }
  const boardTiles = placeBoardTiles(random, tileStyle, position.cells);
  const tiles = [
    ...boardTiles.filter((tile) => tile !== null),
    ...placeLooseTiles(random, tileStyle, position.rack),
  ];
  drawTiles(context, random, tiles, tileStyle, camera, light);

  const imageToCanvas = chainHomographies(
    invertHomography(camera.boardToImage),
    createTranslation(-area.x, -area.y),
    createScaling(scale),
  );
  const image = warpImage(await readPixels(canvas), imageToCanvas, camera.imageSize);
  const cells = boardTiles.map((tile, index) => ({
    ...(tile ? getFaceCenter(tile, tileStyle, camera) : CELL_CENTERS[index]),
    quarterTurns: tile?.quarterTurns ?? 0,
  }));
  return {
    image: applyLight(image, random, light),
    boardToImage: camera.boardToImage,
    cells: boardStyle ? cells : [],
    rackSlots: [],
  };
}

/** Returns a photo of a screen that displays `screenshot`. */
export function photographScreen(random: Random, screenshot: RenderedImage): RenderedImage {
  const { boardToImage, imageSize } = createCamera({
    ...pickViewpoint(random),
    tilt: random.nextFloat(0, 0.4),
    azimuth: random.nextGaussian(0.1),
    pixelsPerCell: random.nextFloat(28, 36),
    margin: random.nextFloat(1, 5),
  });
  const photoToScreenshot = chainHomographies(
    invertHomography(boardToImage),
    screenshot.boardToImage,
  );
  const image = warpImage(screenshot.image, photoToScreenshot, imageSize);
  return { ...screenshot, boardToImage, image: applyLight(image, random, createLight(random)) };
}
