import type { Canvas, SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '@word-finder/server/recognition/geometry';
import type { RgbImage } from '@word-finder/server/recognition/imageWarp';
import sharp from 'sharp';

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface Placement extends Point {
  radians?: number;
  size?: number;
}

/** Calls `draw` with the origin, rotation and unit length of `placement`. */
export function drawAt(
  context: SKRSContext2D,
  { x, y, radians = 0, size = 1 }: Placement,
  draw: () => void,
): void {
  context.save();
  context.translate(x, y);
  context.rotate(radians);
  context.scale(size, size);
  draw();
  context.restore();
}

export function fillRectangle(
  context: SKRSContext2D,
  { x, y, width, height }: Rectangle,
  fillStyle: SKRSContext2D['fillStyle'],
  cornerRadius: number | number[] = 0,
): void {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.roundRect(x, y, width, height, cornerRadius);
  context.fill();
}

export function strokeRectangle(
  context: SKRSContext2D,
  { x, y, width, height }: Rectangle,
  color: string,
  lineWidth: number,
  cornerRadius = 0,
): void {
  context.strokeStyle = color;
  context.lineWidth = lineWidth;
  context.beginPath();
  context.roundRect(x, y, width, height, cornerRadius);
  context.stroke();
}

/** Returns a square of side `size` centred on (`x`, `y`). */
export function createSquare(size: number, x = 0, y = 0): Rectangle {
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

export function fillCircle(
  context: SKRSContext2D,
  center: Point,
  radius: number,
  color: string,
): void {
  fillRectangle(context, createSquare(2 * radius, center.x, center.y), color, radius);
}

export function strokeLine(
  context: SKRSContext2D,
  start: Point,
  end: Point,
  color: string,
  lineWidth: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = lineWidth;
  context.beginPath();
  context.moveTo(start.x, start.y);
  context.lineTo(end.x, end.y);
  context.stroke();
}

export function fillPolygon(context: SKRSContext2D, points: readonly Point[], color: string): void {
  context.fillStyle = color;
  context.beginPath();
  for (const { x, y } of points) {
    context.lineTo(x, y);
  }
  context.fill();
}

/** Draws a star centred on the origin. */
export function fillStar(
  context: SKRSContext2D,
  radius: number,
  tipCount: number,
  color: string,
): void {
  const points = Array.from({ length: 2 * tipCount }, (_, index) => {
    const distance = index % 2 === 0 ? radius : 0.45 * radius;
    const radians = (index * Math.PI) / tipCount;
    return { x: distance * Math.sin(radians), y: -distance * Math.cos(radians) };
  });
  fillPolygon(context, points, color);
}

export async function readPixels(canvas: Canvas): Promise<RgbImage> {
  const { width, height } = canvas;
  const pixels = await sharp(canvas.data(), { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .raw()
    .toBuffer();
  return { pixels, width, height };
}
