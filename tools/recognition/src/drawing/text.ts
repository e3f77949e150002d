import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { Random } from '../random';

const VARIABLE_FAMILIES = [
  'archivo-narrow',
  'arimo',
  'cabin',
  'exo-2',
  'figtree',
  'ibm-plex-sans',
  'jost',
  'libre-franklin',
  'lora',
  'montserrat',
  'nunito',
  'overpass',
  'roboto',
  'roboto-mono',
  'roboto-slab',
  'work-sans',
];
const STATIC_FAMILIES = ['comic-neue', 'marcellus', 'news-cycle', 'questrial'];
const FAMILIES = [...VARIABLE_FAMILIES, ...STATIC_FAMILIES];

/** Text is shaped at this size and then scaled, because a cell is one unit wide. */
const SHAPING_SIZE_PIXELS = 100;

for (const family of FAMILIES) {
  const fontFile = STATIC_FAMILIES.includes(family)
    ? `@fontsource/${family}/files/${family}-latin-400-normal.woff2`
    : `@fontsource-variable/${family}/files/${family}-latin-wght-normal.woff2`;
  GlobalFonts.registerFromPath(require.resolve(fontFile), family);
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export interface Font {
  shorthand: string;
  capHeightPixels: number;
  widthScale: number;
}

export interface TextStyle {
  font: Font;
  color: string;
  capHeight: number;
  /** Wider text is condensed to this width. */
  maxWidth?: number;
}

export function createFont(family: string, weight: number, widthScale = 1): Font {
  const shorthand = `${weight} ${SHAPING_SIZE_PIXELS}px "${family}"`;
  measuringContext.font = shorthand;
  const capHeightPixels = measuringContext.measureText('H').actualBoundingBoxAscent;
  return { shorthand, capHeightPixels, widthScale };
}

export function pickFont(random: Random): Font {
  const weight = random.pickItem([400, 400, 500, 500, 600, 600, 700, 700, 800]);
  return createFont(random.pickItem(FAMILIES), weight, random.nextFloat(0.85, 1.1));
}

export function measureTextWidth(text: string, font: Font, capHeight: number): number {
  measuringContext.font = font.shorthand;
  return (
    (measuringContext.measureText(text).width * font.widthScale * capHeight) / font.capHeightPixels
  );
}

/** Draws `text` with its capitals centred on (`x`, `y`). */
export function drawText(
  context: SKRSContext2D,
  text: string,
  x: number,
  y: number,
  { font, color, capHeight, maxWidth }: TextStyle,
): void {
  const yScale = capHeight / font.capHeightPixels;
  const xScale = yScale * font.widthScale;
  context.save();
  context.font = font.shorthand;
  context.fillStyle = color;
  const { width } = context.measureText(text);
  context.translate(x, y + capHeight / 2);
  context.scale(Math.min(xScale, (maxWidth ?? Infinity) / width), yScale);
  context.fillText(text, -width / 2, 0);
  context.restore();
}

/** Draws `lines` centred on the origin. */
export function drawLines(
  context: SKRSContext2D,
  lines: readonly string[],
  style: TextStyle,
): void {
  for (const [index, line] of lines.entries()) {
    drawText(context, line, 0, (index - (lines.length - 1) / 2) * style.capHeight * 1.45, style);
  }
}

export function createRandomText(random: Random, length: number): string {
  const characters = [...'AABCDEEEFGHIJKLMNOOPQRRSSTTUVWXYZ123'];
  return Array.from({ length }, () => random.pickItem(characters)).join('');
}
