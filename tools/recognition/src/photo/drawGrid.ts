import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE, type Layout } from '@word-finder/engine/rules';
import { CELL_CENTERS, CENTER_CELL_INDEX } from '@word-finder/server/recognition/boardGrid';
import type { Point } from '@word-finder/server/recognition/geometry';

import { BLACK, formatColor, scaleColor, WHITE } from '../drawing/color';
import { drawEmblem } from '../drawing/emblem';
import {
  createSquare,
  drawAt,
  fillCircle,
  fillPolygon,
  fillRectangle,
  strokeRectangle,
} from '../drawing/shapes';
import { drawLines } from '../drawing/text';
import type { Random } from '../random';
import type { BoardStyle } from './boardStyle';
import { getParallax, type Camera } from './camera';
import type { Light } from './lighting';

const TOOTH_OFFSETS = [-0.22, 0, 0.22];

/** Draws the part of a premium square that stays visible around a tile. */
function drawProtrusions(context: SKRSContext2D, style: BoardStyle, color: string): void {
  if (style.premiumDecoration === 'diamond') {
    drawAt(context, { x: 0, y: 0, radians: Math.PI / 4 }, () =>
      fillRectangle(context, createSquare(0.96), color),
    );
  }
  for (const radians of [0, Math.PI / 2]) {
    drawAt(context, { x: 0, y: 0, radians }, () => {
      for (const x of TOOTH_OFFSETS) {
        if (style.premiumDecoration === 'ticks') {
          fillRectangle(context, { x: x - 0.05, y: -0.62, width: 0.1, height: 1.24 }, color);
        } else if (style.premiumDecoration === 'teeth') {
          const tooth = [
            { x: x - 0.11, y: -0.44 },
            { x, y: -0.62 },
            { x: x + 0.11, y: -0.44 },
          ];
          fillPolygon(
            context,
            [...tooth, ...tooth.map((point) => ({ x: 2 * x - point.x, y: -point.y }))],
            color,
          );
        }
      }
    });
  }
}

function drawPremiumSquare(
  context: SKRSContext2D,
  style: BoardStyle,
  symbol: string,
  isCenter: boolean,
): void {
  const color = formatColor(style.premiumColors[symbol]);
  const labelColor = formatColor(style.labelColors[symbol], 0.9);
  const size = 1 - style.lineWidth;
  drawProtrusions(context, style, color);
  fillRectangle(
    context,
    createSquare(size),
    color,
    style.premiumDecoration === 'disc' ? size / 2 : style.squareCornerRadius,
  );
  if (style.premiumDecoration === 'outline') {
    strokeRectangle(context, createSquare(size - 0.06), labelColor, 0.03, style.squareCornerRadius);
  }
  if (isCenter) {
    drawEmblem(context, style.centerEmblem, labelColor);
  } else {
    drawLines(context, style.labels[symbol], {
      font: style.labelFont,
      color: labelColor,
      capHeight: style.labelHeight,
      maxWidth: 0.88 * size,
    });
  }
}

function drawGridLines(
  context: SKRSContext2D,
  offset: Point,
  color: string,
  lineWidth: number,
): void {
  context.fillStyle = color;
  for (let index = 0; index <= BOARD_SIZE; index++) {
    context.fillRect(offset.x + index - lineWidth / 2, offset.y, lineWidth, BOARD_SIZE);
    context.fillRect(offset.x, offset.y + index - lineWidth / 2, BOARD_SIZE, lineWidth);
  }
}

export function drawRidges(
  context: SKRSContext2D,
  style: BoardStyle,
  camera: Camera,
  light: Light,
): void {
  const { ridgeHeight, lineColor, lineWidth } = style;
  const top = getParallax(camera, CELL_CENTERS[CENTER_CELL_INDEX], ridgeHeight / 2);
  const shadow = { x: light.shadowOffset.x * ridgeHeight, y: light.shadowOffset.y * ridgeHeight };
  const highlight = { x: top.x - lineWidth / 3, y: top.y - lineWidth / 3 };
  drawGridLines(context, shadow, formatColor(BLACK, 0.7 * light.shadowAlpha), 1.3 * lineWidth);
  drawGridLines(context, { x: 0, y: 0 }, formatColor(scaleColor(lineColor, 0.7)), lineWidth);
  drawGridLines(context, top, formatColor(lineColor), lineWidth);
  drawGridLines(context, highlight, formatColor(WHITE, light.highlightAlpha), lineWidth / 3);
}

export function drawSquares(
  context: SKRSContext2D,
  random: Random,
  style: BoardStyle,
  layout: Layout,
): void {
  const lineColor = formatColor(style.lineColor);
  fillRectangle(
    context,
    createSquare(BOARD_SIZE + style.lineWidth, BOARD_SIZE / 2, BOARD_SIZE / 2),
    lineColor,
  );
  for (const { x, y } of CELL_CENTERS) {
    const color = scaleColor(style.squareColor, 1 + random.nextGaussian(style.squareVariation));
    fillRectangle(
      context,
      createSquare(1 - style.lineWidth, x, y),
      formatColor(color),
      style.squareCornerRadius,
    );
    if (style.hasCornerDots) {
      fillCircle(context, { x: x - 0.5, y: y - 0.5 }, 0.11, lineColor);
    }
  }
  for (const [index, symbol] of [...layout.join('')].entries()) {
    const isCenter = index === CENTER_CELL_INDEX;
    if (symbol !== '.' || isCenter) {
      drawAt(context, { ...CELL_CENTERS[index], radians: style.labelRadians }, () =>
        drawPremiumSquare(context, style, isCenter ? 'D' : symbol, isCenter),
      );
    }
  }
}
