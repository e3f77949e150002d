import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE, type Layout } from '@word-finder/engine/rules';
import {
  CELL_CENTERS,
  CENTER_CELL_INDEX,
  getNeighborIndexes,
} from '@word-finder/server/recognition/boardGrid';

import { BLACK, formatColor, mixColors, scaleColor, WHITE } from '../drawing/color';
import { createEmblem, drawEmblem } from '../drawing/emblem';
import {
  createSquare,
  drawAt,
  fillCircle,
  fillRectangle,
  strokeRectangle,
} from '../drawing/shapes';
import { drawLines, drawText } from '../drawing/text';
import { drawGrain, drawSpeckles, pickPoint } from '../drawing/textures';
import { drawLetter, drawValue } from '../drawing/tileFace';
import type { TileColors } from '../photo/tileStyle';
import type { PlacedTile, Position } from '../position';
import type { Random } from '../random';
import type { RackSlot } from '../renderedImage';
import type { Skin } from './skin';

function drawSquare(context: SKRSContext2D, skin: Skin, symbol: string, isCenter: boolean): void {
  const square = createSquare(1 - skin.gapWidth);
  const isPlain = symbol === '.';
  const color = isPlain ? skin.squareColor : skin.premiumColors[symbol];
  const cornerRadius = isPlain ? skin.squareCornerRadius : skin.premiumCornerRadius;
  fillRectangle(
    context,
    square,
    formatColor(scaleColor(color, 1 - skin.squareShading)),
    cornerRadius,
  );
  if (skin.squareShading > 0) {
    fillRectangle(
      context,
      { ...square, y: square.y + 0.06, height: square.height - 0.06 },
      formatColor(color),
      cornerRadius,
    );
  }
  if (isPlain) {
    return;
  }
  const labelColor = formatColor(skin.labelColors[symbol]);
  if (isCenter) {
    drawEmblem(context, skin.centerEmblem, labelColor);
  } else {
    drawLines(context, skin.labels[symbol], {
      font: skin.labelFont,
      color: labelColor,
      capHeight: skin.labelHeight,
      maxWidth: 0.88 * square.width,
    });
  }
}

export function drawSquares(context: SKRSContext2D, skin: Skin, layout: Layout): void {
  fillRectangle(
    context,
    createSquare(BOARD_SIZE + skin.gapWidth, BOARD_SIZE / 2, BOARD_SIZE / 2),
    formatColor(skin.gapColor),
  );
  for (const [index, symbol] of [...layout.join('')].entries()) {
    const isCenter = index === CENTER_CELL_INDEX;
    drawAt(context, CELL_CENTERS[index], () =>
      drawSquare(context, skin, isCenter ? 'D' : symbol, isCenter),
    );
  }
}

function drawPattern(
  context: SKRSContext2D,
  random: Random,
  skin: Skin,
  { body, ink }: TileColors,
): void {
  const color = mixColors(skin.accentColor, random.pickItem([body, ink, WHITE]), 0.6);
  if (skin.tilePattern === 'grain') {
    drawGrain(context, random, createSquare(0.9), {
      color: scaleColor(body, 0.5),
      maxAlpha: 0.3,
      markCount: 6,
      maxMarkSize: 0.1,
    });
  } else if (skin.tilePattern === 'speckles') {
    drawSpeckles(context, random, createSquare(0.8, -0.06, -0.06), {
      color,
      maxAlpha: 0.4,
      markCount: 12,
      maxMarkSize: 0.2,
    });
  } else if (skin.tilePattern === 'emblem') {
    drawAt(context, pickPoint(random, createSquare(0.3)), () =>
      drawEmblem(context, createEmblem(random), formatColor(color, 0.25)),
    );
  }
}

/** `cornerRadii` are in clockwise order from the top left. */
function drawTileBody(
  context: SKRSContext2D,
  random: Random,
  skin: Skin,
  colors: TileColors,
  cornerRadii: number[],
): void {
  if (skin.tileEdgeHeight > 0) {
    const edge = { x: -0.5, y: 0.2, width: 1, height: 0.3 + skin.tileEdgeHeight };
    fillRectangle(context, edge, formatColor(scaleColor(colors.body, 0.7)), cornerRadii);
  }
  const gradient = context.createLinearGradient(0, -0.5, 0, 0.5);
  gradient.addColorStop(
    0,
    formatColor(mixColors(colors.body, WHITE, skin.tileGradient), skin.tileAlpha),
  );
  gradient.addColorStop(
    1,
    formatColor(scaleColor(colors.body, 1 - skin.tileGradient / 3), skin.tileAlpha),
  );
  fillRectangle(context, createSquare(1), gradient, cornerRadii);
  drawPattern(context, random, skin, colors);
  if (skin.tileOutlineAlpha > 0) {
    strokeRectangle(
      context,
      createSquare(0.97),
      formatColor(BLACK, skin.tileOutlineAlpha),
      0.03,
      skin.tileCornerRadius,
    );
  }
}

function drawPrint(context: SKRSContext2D, skin: Skin, tile: PlacedTile, colors: TileColors): void {
  const mark = tile.isBlank ? skin.blankMark : null;
  const markColor = formatColor(mixColors(skin.accentColor, colors.ink, 0.25));
  let letterColor = formatColor(colors.ink);
  if (mark === null || mark === 'zeroValue') {
    drawValue(context, skin.face, tile.letter, tile.isBlank ? 0 : tile.value, letterColor);
  } else if (mark === 'coloredLetter') {
    letterColor = markColor;
  } else if (mark === 'badge') {
    fillCircle(context, skin.face.letterCenter, 0.43, markColor);
    letterColor = formatColor(colors.body);
  }
  if (skin.letterShadowAlpha > 0) {
    drawAt(context, { x: 0, y: 0.025 }, () =>
      drawLetter(context, skin.face, tile.letter, formatColor(BLACK, skin.letterShadowAlpha)),
    );
  }
  drawLetter(context, skin.face, tile.letter, letterColor);
}

/** Squares off each corner of the tile at `index` that touches another tile. */
function getCornerRadii(skin: Skin, cells: Position['cells'], index: number): number[] {
  const [above, right, below, left] = [-BOARD_SIZE, 1, BOARD_SIZE, -1].map(
    (offset) =>
      skin.joinsTiles &&
      getNeighborIndexes(index).includes(index + offset) &&
      cells[index + offset] !== null,
  );
  return [above || left, above || right, below || right, below || left].map((isJoined) =>
    isJoined ? 0 : skin.tileCornerRadius,
  );
}

/** Draws a play's score over a corner of the tile at the origin. */
function drawScoreBadge(context: SKRSContext2D, random: Random, skin: Skin): void {
  const [width, height] = [random.nextFloat(0.4, 0.7), random.nextFloat(0.33, 0.45)];
  const offset = random.nextFloat(0.27, 0.55);
  const [x, y] = [
    random.pickItem([offset, offset, -offset]),
    random.pickItem([offset, offset, -offset]),
  ];
  fillRectangle(
    context,
    { x: x - width / 2, y: y - height / 2, width, height },
    formatColor(skin.accentColor),
    height / 2,
  );
  drawText(context, String(random.nextInteger(4, 99)), x, y, {
    font: skin.labelFont,
    color: formatColor(WHITE),
    capHeight: height / 2,
  });
}

export function drawBoardTiles(
  context: SKRSContext2D,
  random: Random,
  skin: Skin,
  cells: Position['cells'],
): void {
  const tileCenters = CELL_CENTERS.filter((_, index) => cells[index] !== null);
  if (tileCenters.length === 0) {
    return;
  }
  const [playerColors, opponentColors, lastPlayColors] = skin.tileColors;
  const lastPlayCenter = random.pickItem(tileCenters);
  for (const [index, tile] of cells.entries()) {
    if (tile) {
      const isLastPlay =
        CELL_CENTERS[index].x === lastPlayCenter.x || CELL_CENTERS[index].y === lastPlayCenter.y;
      const colors = isLastPlay ? lastPlayColors : random.pickItem([playerColors, opponentColors]);
      drawAt(context, { ...CELL_CENTERS[index], size: skin.tileSize }, () => {
        drawTileBody(context, random, skin, colors, getCornerRadii(skin, cells, index));
        drawPrint(context, skin, tile, colors);
      });
    }
  }
  for (let count = 0; count < skin.scoreBadgeCount; count++) {
    drawAt(context, random.pickItem(tileCenters), () => drawScoreBadge(context, random, skin));
  }
}

export function drawRack(
  context: SKRSContext2D,
  random: Random,
  skin: Skin,
  slots: readonly RackSlot[],
): void {
  const [colors] = skin.tileColors;
  const tileScale = random.nextFloat(0.88, 0.97);
  const emptySlotColor = formatColor(
    random.pickItem([BLACK, WHITE]),
    random.pickItem([0, 0.08, 0.15]),
  );
  const blankPrint = random.pickKey({ none: 7, zeroValue: 2, questionMark: 1 });
  for (const { x, y, size, tile } of slots) {
    drawAt(context, { x, y, size: size * tileScale }, () => {
      if (!tile) {
        fillRectangle(context, createSquare(1), emptySlotColor, skin.tileCornerRadius);
        return;
      }
      drawTileBody(context, random, skin, colors, [skin.tileCornerRadius]);
      if (!tile.isBlank) {
        drawPrint(context, skin, tile, colors);
      } else if (blankPrint === 'zeroValue') {
        drawValue(context, skin.face, tile.letter, 0, formatColor(colors.ink));
      } else if (blankPrint === 'questionMark') {
        drawLetter(context, skin.face, '?', formatColor(colors.ink));
      }
    });
  }
}
