import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '@word-finder/server/recognition/geometry';

import type { Random } from '../random';
import { formatColor, type Color } from './color';
import { strokeLine, type Rectangle } from './shapes';

interface Texture {
  color: Color;
  maxAlpha: number;
  markCount: number;
  maxMarkSize: number;
}

export function pickPoint(random: Random, { x, y, width, height }: Rectangle): Point {
  return { x: x + random.nextFloat(0, width), y: y + random.nextFloat(0, height) };
}

/** Draws near-parallel lines across `area`, like wood grain. */
export function drawGrain(
  context: SKRSContext2D,
  random: Random,
  area: Rectangle,
  texture: Texture,
): void {
  const isVertical = random.nextBoolean(0.7);
  for (let index = 0; index < texture.markCount; index++) {
    const { x, y } = pickPoint(random, area);
    const slant = random.nextGaussian(0.02 * area.width);
    strokeLine(
      context,
      isVertical ? { x, y: area.y } : { x: area.x, y },
      isVertical
        ? { x: x + slant, y: area.y + area.height }
        : { x: area.x + area.width, y: y + slant },
      formatColor(texture.color, random.nextFloat(0, texture.maxAlpha)),
      random.nextFloat(0.2, 1) * texture.maxMarkSize,
    );
  }
}

/** Draws small marks over `area`, like carpet, dust or wear. */
export function drawSpeckles(
  context: SKRSContext2D,
  random: Random,
  area: Rectangle,
  texture: Texture,
): void {
  context.fillStyle = formatColor(texture.color, random.nextFloat(0.3, 1) * texture.maxAlpha);
  for (let index = 0; index < texture.markCount; index++) {
    const { x, y } = pickPoint(random, area);
    const [width, height] = [random.nextFloat(0.2, 1), random.nextFloat(0.2, 1)];
    context.fillRect(x, y, width * texture.maxMarkSize, height * texture.maxMarkSize);
  }
}
