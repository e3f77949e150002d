import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Random } from '../random';
import {
  createSquare,
  drawAt,
  fillCircle,
  fillRectangle,
  fillStar,
  strokeLine,
  strokeRectangle,
} from './shapes';
import { createRandomText, drawText, pickFont, type Font } from './text';

const SHAPE_WEIGHTS = {
  star: 8,
  dot: 1,
  diamond: 1,
  cross: 1.5,
  face: 7,
  medallion: 2,
  blocks: 1,
  logo: 1,
};

/** A mark that is not a letter, printed on a centre square or a blank. */
export interface Emblem {
  shape: keyof typeof SHAPE_WEIGHTS;
  radius: number;
  tipCount: number;
  lineWidth: number;
  isDetailed?: boolean;
  text: string;
  font: Font;
}

export function createEmblem(random: Random): Emblem {
  return {
    shape: random.pickKey(SHAPE_WEIGHTS),
    radius: random.nextFloat(0.15, 0.44),
    tipCount: random.pickItem([4, 5, 5, 5, 5, 6, 8]),
    lineWidth: random.nextFloat(0.1, 0.28),
    isDetailed: random.nextBoolean(),
    text: createRandomText(random, random.nextInteger(4, 8)),
    font: pickFont(random),
  };
}

function drawFace(context: SKRSContext2D, { lineWidth, isDetailed }: Emblem, color: string): void {
  strokeRectangle(context, createSquare(1.9), color, lineWidth, 0.95);
  context.beginPath();
  context.arc(0, 0, 0.55, 0.5, Math.PI - 0.5);
  context.stroke();
  for (const side of [-1, 1]) {
    fillCircle(context, { x: 0.35 * side, y: -0.25 }, 0.8 * lineWidth, color);
    if (isDetailed) {
      strokeLine(context, { x: 0.6 * side, y: -0.5 }, { x: 0, y: 0.1 }, color, lineWidth / 2);
    }
  }
}

function drawBlocks(context: SKRSContext2D, color: string): void {
  for (const x of [-0.45, 0.45]) {
    for (const y of [-0.45, 0.45]) {
      fillRectangle(context, createSquare(0.75, x, y), color, 0.12);
    }
  }
}

/** Draws `emblem` centred on the origin. */
export function drawEmblem(context: SKRSContext2D, emblem: Emblem, color: string): void {
  drawAt(context, { x: 0, y: 0, size: emblem.radius }, () => {
    switch (emblem.shape) {
      case 'star':
        return fillStar(context, 1, emblem.tipCount, color);
      case 'dot':
        return fillCircle(context, { x: 0, y: 0 }, 0.6, color);
      case 'diamond':
        return fillStar(context, 1, 2, color);
      case 'cross':
        fillRectangle(context, { x: -0.7, y: -0.2, width: 1.4, height: 0.4 }, color);
        return fillRectangle(context, { x: -0.2, y: -0.7, width: 0.4, height: 1.4 }, color);
      case 'face':
        return drawFace(context, emblem, color);
      case 'medallion':
        strokeRectangle(context, createSquare(1.9), color, emblem.lineWidth, 0.95);
        return fillStar(context, 0.75, emblem.tipCount, color);
      case 'blocks':
        return drawBlocks(context, color);
      case 'logo':
        return drawText(context, emblem.text, 0, 0, {
          font: emblem.font,
          color,
          capHeight: 0.45,
          maxWidth: 2,
        });
    }
  });
}
