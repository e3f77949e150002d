import type { Random } from '../random';

export type Color = readonly [red: number, green: number, blue: number];

export const BLACK: Color = [0, 0, 0];
export const WHITE: Color = [255, 255, 255];

function createColor(getChannel: (channel: number) => number): Color {
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    Math.round(Math.min(255, Math.max(0, getChannel(channel)))),
  );
  return [red, green, blue];
}

/** Parses `#rrggbb`. */
export function parseColor(hex: string): Color {
  return createColor((channel) => parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16));
}

export function formatColor(color: Color, alpha = 1): string {
  return `rgba(${color.join(',')},${alpha.toFixed(3)})`;
}

export function mixColors(first: Color, second: Color, secondWeight: number): Color {
  return createColor(
    (channel) => first[channel] + (second[channel] - first[channel]) * secondWeight,
  );
}

export function scaleColor(color: Color, factor: number): Color {
  return createColor((channel) => color[channel] * factor);
}

export function getLuminance([red, green, blue]: Color): number {
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255;
}

export function jitterColor(random: Random, color: Color, standardDeviation: number): Color {
  const brightnessOffset = random.nextGaussian(standardDeviation);
  return createColor(
    (channel) => color[channel] + brightnessOffset + random.nextGaussian(0.6 * standardDeviation),
  );
}

export function createRandomColor(random: Random): Color {
  const color = createColor(() => random.nextFloat(0, 255));
  return mixColors(color, scaleColor(WHITE, random.nextFloat()), random.nextFloat() ** 2);
}

/** Returns a color near one of the space-separated `#rrggbb` values in `palette`. */
export function pickColor(random: Random, palette: string): Color {
  return jitterColor(random, parseColor(random.pickItem(palette.split(' '))), 9);
}

/** Returns a dark or light color that is legible on `background`. */
export function pickInkColor(random: Random, background: Color): Color {
  const isDarkInk = getLuminance(background) > random.nextFloat(0.38, 0.62);
  const tintWeight = random.nextBoolean(0.85)
    ? random.nextFloat(0, 0.2)
    : random.nextFloat(0.2, 0.45);
  return mixColors(isDarkInk ? BLACK : WHITE, createRandomColor(random), tintWeight);
}
