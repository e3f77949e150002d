import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '@word-finder/server/recognition/geometry';

import type { Random } from '../random';
import { drawText, measureTextWidth, pickFont, type Font } from './text';

const VALUE_DIRECTIONS = {
  bottomRight: { x: 1, y: 1 },
  topRight: { x: 1, y: -1 },
  topLeft: { x: -1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  none: { x: 0, y: 0 },
};

/** The typography of a tile one unit wide, centred on the origin. */
export interface TileFace {
  font: Font;
  letterCenter: Point;
  letterHeight: number;
  /** `null` if tiles show no point value. */
  valueCenter: Point | null;
  valueHeight: number;
  /** The limit of the gap between a letter and its value. Some sets print a subscript. */
  maxValueGap?: number;
}

export function createTileFace(
  random: Random,
  valueCornerWeights: Record<keyof typeof VALUE_DIRECTIONS, number>,
): TileFace {
  const corner = random.pickKey(valueCornerWeights);
  const direction = VALUE_DIRECTIONS[corner];
  const letterHeight = random.nextFloat(0.36, 0.7);
  const valueHeight = random.nextFloat(0.13, 0.25);
  const valueCenter = {
    x: direction.x * random.nextFloat(0.05 + 0.4 * letterHeight, 0.39),
    y: direction.y * (random.nextFloat(0.3, 0.46) - valueHeight / 2),
  };
  return {
    font: pickFont(random),
    letterCenter: {
      x: -direction.x * random.nextFloat(-0.02, 0.14),
      y: -direction.y * random.nextFloat(-0.02, 0.4 * (0.83 - letterHeight)),
    },
    letterHeight,
    valueCenter: corner === 'none' ? null : valueCenter,
    valueHeight,
    maxValueGap:
      corner === 'bottomRight' && random.nextBoolean(0.4)
        ? random.nextFloat(-0.03, 0.06)
        : undefined,
  };
}

export function drawLetter(
  context: SKRSContext2D,
  face: TileFace,
  letter: string,
  color: string,
): void {
  const { font, letterCenter } = face;
  const hasMarkAbove = /[ÄÅÑÖÜ]/i.test(letter);
  const capHeight = Math.min(face.letterHeight, hasMarkAbove || letter.length > 1 ? 0.58 : 1);
  const y = hasMarkAbove ? Math.max(letterCenter.y, 0.82 * capHeight - 0.45) : letterCenter.y;
  drawText(context, letter, letterCenter.x, y, { font, color, capHeight, maxWidth: 0.76 });
}

export function drawValue(
  context: SKRSContext2D,
  face: TileFace,
  letter: string,
  value: number,
  color: string,
): void {
  const { font, valueCenter, valueHeight, maxValueGap = Infinity } = face;
  if (!valueCenter) {
    return;
  }
  const text = String(value);
  const letterRight = face.letterCenter.x + measureTextWidth(letter, font, face.letterHeight) / 2;
  const maxX = letterRight + maxValueGap + measureTextWidth(text, font, valueHeight) / 2;
  const x = Math.min(maxX, text.length > 1 ? 0.85 * valueCenter.x : valueCenter.x);
  drawText(context, text, x, valueCenter.y, { font, color, capHeight: valueHeight, maxWidth: 0.3 });
}
