import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { CELL_CENTERS } from '@word-finder/server/recognition/boardGrid';
import {
  chainHomographies,
  createScaling,
  createTranslation,
} from '@word-finder/server/recognition/geometry';

import { readPixels } from '../drawing/shapes';
import type { PlacedTile, Position } from '../position';
import type { Random } from '../random';
import type { RenderedImage } from '../renderedImage';
import { drawBoardTiles, drawRack, drawSquares } from './drawGame';
import { drawInterface } from './drawInterface';
import { createScreenLayout, type ScreenLayout } from './screenLayout';
import { createSkin, type Skin } from './skin';

export interface ScreenshotSetup {
  skin: Skin;
  screenLayout: ScreenLayout;
  /** Draws everything but the board and the rack's tiles. */
  drawBackground: (context: SKRSContext2D) => void;
}

export function createScreenshotSetup(random: Random, position: Position): ScreenshotSetup {
  const skin = createSkin(random);
  const screenLayout = createScreenLayout(random, position.rack);
  return {
    skin,
    screenLayout,
    drawBackground: (context) => drawInterface(context, random, screenLayout, skin.pageColor),
  };
}

function getDisplayedValue(skin: Skin, tile: PlacedTile): number | null {
  if (tile.isBlank) {
    return skin.blankMark === 'noValue' ? null : 0;
  }
  return skin.face.valueCenter ? tile.value : null;
}

export async function renderScreenshot(
  random: Random,
  position: Position,
  setup: ScreenshotSetup,
): Promise<RenderedImage> {
  const { screen, rackSlots, pixelsPerCell } = setup.screenLayout;
  const canvas = createCanvas(
    Math.floor(screen.width * pixelsPerCell),
    Math.floor(screen.height * pixelsPerCell),
  );
  const context = canvas.getContext('2d');
  context.scale(pixelsPerCell, pixelsPerCell);
  context.translate(-screen.x, -screen.y);

  setup.drawBackground(context);
  drawSquares(context, setup.skin, position.layout);
  drawBoardTiles(context, random, setup.skin, position.cells);
  drawRack(context, random, setup.skin, rackSlots);

  return {
    image: await readPixels(canvas),
    boardToImage: chainHomographies(
      createTranslation(-screen.x, -screen.y),
      createScaling(pixelsPerCell),
    ),
    cells: position.cells.map((tile, index) => ({
      ...CELL_CENTERS[index],
      quarterTurns: 0,
      displayedValue: tile ? getDisplayedValue(setup.skin, tile) : undefined,
    })),
    rackSlots,
  };
}
