import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE } from '@word-finder/engine/rules';
import { CELL_CENTERS } from '@word-finder/server/recognition/boardGrid';
import { getCorners, type Point } from '@word-finder/server/recognition/geometry';

import { BLACK, formatColor, jitterColor, mixColors, scaleColor, WHITE } from '../drawing/color';
import { drawEmblem } from '../drawing/emblem';
import {
  createSquare,
  drawAt,
  fillCircle,
  fillRectangle,
  strokeRectangle,
} from '../drawing/shapes';
import { drawGrain, drawSpeckles } from '../drawing/textures';
import { drawLetter, drawValue } from '../drawing/tileFace';
import type { PlacedTile, Position } from '../position';
import type { Random } from '../random';
import { getParallax, type Camera } from './camera';
import type { Light } from './lighting';
import type { TileColors, TileStyle } from './tileStyle';

/** The heights, as fractions of a tile's thickness, of the layers that make up a side or a shadow. */
const LAYER_HEIGHTS = [0, 0.4, 0.8];

export interface PhysicalTile extends Point, PlacedTile, TileColors {
  quarterTurns: number;
  radians: number;
}

function createPhysicalTile(
  random: Random,
  style: TileStyle,
  tile: PlacedTile,
  center: Point,
): PhysicalTile {
  const colors = style.otherColors && random.nextBoolean(0.12) ? style.otherColors : style.colors;
  const body = jitterColor(random, colors.body, 160 * style.colorVariation * random.nextFloat());
  const sampleError = (): number =>
    Math.max(-0.2, Math.min(0.2, random.nextGaussian(style.placementError)));
  return {
    ...tile,
    x: center.x + sampleError(),
    y: center.y + sampleError(),
    radians: sampleError() * (random.nextBoolean(0.05) ? 2.5 : 1),
    quarterTurns: random.nextBoolean(style.turnedTileRate) ? random.nextInteger(1, 3) : 0,
    body: scaleColor(
      mixColors(colors.body, body, 0.5),
      1 + random.nextGaussian(style.colorVariation),
    ),
    ink: mixColors(colors.ink, body, random.nextFloat(0, style.maxInkFading)),
  };
}

export function placeBoardTiles(
  random: Random,
  style: TileStyle,
  cells: Position['cells'],
): (PhysicalTile | null)[] {
  return cells.map(
    (tile, index) => tile && createPhysicalTile(random, style, tile, CELL_CENTERS[index]),
  );
}

/** Returns `tiles` lying in a row or a heap beside one edge of the grid. */
export function placeLooseTiles(
  random: Random,
  style: TileStyle,
  tiles: readonly PlacedTile[],
): PhysicalTile[] {
  const isHeap = random.nextBoolean(0.4);
  const distance = random.nextLogUniform(0.9, 4);
  const start = random.nextFloat(0, 9);
  const [isVertical, isBeforeGrid] = [random.nextBoolean(0.3), random.nextBoolean()];
  return tiles.map((tile, index) => {
    const gap = distance + (isHeap ? random.nextFloat(0, 3) : 0);
    const offset = isBeforeGrid ? -gap : BOARD_SIZE + gap;
    const center = isVertical ? { x: offset, y: start + index } : { x: start + index, y: offset };
    return {
      ...createPhysicalTile(random, style, tile, center),
      radians: isHeap ? random.nextAngle() : random.nextGaussian(0.1),
    };
  });
}

/** Returns where the top of `tile` appears on the board's plane. */
export function getFaceCenter(tile: Point, style: TileStyle, camera: Camera): Point {
  const parallax = getParallax(camera, tile, style.thickness);
  return { x: tile.x + parallax.x, y: tile.y + parallax.y };
}

/** Fills the outline of `tile` at each of `LAYER_HEIGHTS` along `offset`. */
function drawExtrusion(
  context: SKRSContext2D,
  tile: PhysicalTile,
  style: TileStyle,
  offset: Point,
  color: string,
  spread: number,
): void {
  for (const height of LAYER_HEIGHTS) {
    drawAt(
      context,
      { x: tile.x + offset.x * height, y: tile.y + offset.y * height, radians: tile.radians },
      () =>
        fillRectangle(
          context,
          createSquare(style.size + spread * (0.5 + height)),
          color,
          style.cornerRadius + spread,
        ),
    );
  }
}

function drawPrint(context: SKRSContext2D, tile: PhysicalTile, style: TileStyle): void {
  const ink = formatColor(tile.ink);
  if (tile.isBlank) {
    if (style.blankEmblem) {
      drawEmblem(context, style.blankEmblem, ink);
    }
    return;
  }
  if (style.isEngraved) {
    drawAt(context, { x: 0.015, y: 0.018 }, () =>
      drawLetter(context, style.face, tile.letter, formatColor(WHITE, 0.4)),
    );
  }
  drawLetter(context, style.face, tile.letter, ink);
  drawValue(context, style.face, tile.letter, tile.value, ink);
}

function drawTop(
  context: SKRSContext2D,
  random: Random,
  tile: PhysicalTile,
  style: TileStyle,
  light: Light,
): void {
  const { bevelWidth, cornerRadius } = style;
  const [shadowX, shadowY] = [light.shadowOffset.x, light.shadowOffset.y].map(
    (offset) => (Math.sign(offset) * bevelWidth) / 2,
  );
  fillRectangle(
    context,
    createSquare(1),
    formatColor(mixColors(tile.body, WHITE, light.highlightAlpha)),
    cornerRadius,
  );
  fillRectangle(
    context,
    createSquare(1 - bevelWidth, shadowX, shadowY),
    formatColor(scaleColor(tile.body, (1 + style.sideBrightness) / 2)),
    cornerRadius,
  );
  fillRectangle(context, createSquare(1 - 2 * bevelWidth), formatColor(tile.body), cornerRadius);
  if (style.grainAlpha > 0) {
    drawGrain(context, random, createSquare(0.9), {
      color: scaleColor(tile.body, 0.45),
      maxAlpha: style.grainAlpha,
      markCount: 6,
      maxMarkSize: 0.09,
    });
  }
  if (style.dimpleSpacing !== null) {
    const spacing = style.dimpleSpacing;
    for (const { x, y } of getCorners(spacing, spacing)) {
      const center = { x: x - spacing / 2, y: y - spacing / 2 };
      fillCircle(context, center, 0.06, formatColor(BLACK, 0.6 * light.shadowAlpha));
      fillCircle(
        context,
        { ...center, y: center.y + 0.025 },
        0.045,
        formatColor(scaleColor(tile.body, 1.08)),
      );
    }
  }
  if (style.hasBorder) {
    strokeRectangle(context, createSquare(0.9), formatColor(tile.ink, 0.6), 0.025, cornerRadius);
  }
  drawSpeckles(context, random, createSquare(0.8), {
    color: tile.ink,
    maxAlpha: 0.5,
    markCount: style.speckleCount,
    maxMarkSize: 0.07,
  });
  drawAt(context, { x: 0, y: 0, radians: (tile.quarterTurns * Math.PI) / 2 }, () =>
    drawPrint(context, tile, style),
  );
  if (light.maxTileGlare > 0) {
    fillRectangle(
      context,
      createSquare(1),
      formatColor(WHITE, light.maxTileGlare * random.nextFloat() ** 3),
      cornerRadius,
    );
  }
}

export function drawTiles(
  context: SKRSContext2D,
  random: Random,
  tiles: readonly PhysicalTile[],
  style: TileStyle,
  camera: Camera,
  light: Light,
): void {
  const shadowOffset = {
    x: light.shadowOffset.x * style.thickness,
    y: light.shadowOffset.y * style.thickness,
  };
  for (const tile of tiles) {
    drawExtrusion(
      context,
      tile,
      style,
      shadowOffset,
      formatColor(BLACK, light.shadowAlpha / 2),
      light.shadowSpread,
    );
  }
  for (const tile of tiles) {
    const sideColor = formatColor(scaleColor(tile.body, style.sideBrightness));
    drawExtrusion(context, tile, style, getParallax(camera, tile, style.thickness), sideColor, 0);
  }
  for (const tile of tiles) {
    drawAt(
      context,
      { ...getFaceCenter(tile, style, camera), radians: tile.radians, size: style.size },
      () => drawTop(context, random, tile, style, light),
    );
  }
}
