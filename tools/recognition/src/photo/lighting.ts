import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '@word-finder/server/recognition/geometry';
import type { RgbImage } from '@word-finder/server/recognition/imageWarp';

import { formatColor, type Color } from '../drawing/color';
import { createSquare, drawAt, fillRectangle } from '../drawing/shapes';
import type { Random } from '../random';

/** A light map holds the amount of shade in its red channel and of glare in its green channel. */
const SHADE_COLOR: Color = [255, 0, 0];
const GLARE_COLOR: Color = [0, 255, 0];
const LIGHT_MAP_PIXELS = 256;

export interface Light {
  /** The offset of the shadow of an object one unit high. */
  shadowOffset: Point;
  shadowAlpha: number;
  shadowSpread: number;
  highlightAlpha: number;
  maxTileGlare: number;
  /** The opacity of each large shadow, such as the photographer's. */
  shadeAlphas: number[];
  /** The opacity of each reflection of a lamp or a window. */
  glareAlphas: number[];
  /** The gain of each color channel: exposure and white balance. */
  gains: number[];
}

export function createLight(random: Random): Light {
  const exposure = random.nextBoolean(0.8)
    ? random.nextFloat(0.8, 1.15)
    : random.nextFloat(0.4, 0.8);
  const warmth = 0.03 + random.nextGaussian(0.09);
  const glareCount = random.nextBoolean(0.45) ? random.nextInteger(1, 3) : 0;
  return {
    shadowOffset: { x: random.nextGaussian(0.55), y: random.nextGaussian(0.55) },
    shadowAlpha: random.nextFloat(0.1, 0.65),
    shadowSpread: random.nextFloat(0.015, 0.1),
    highlightAlpha: 0.7 * random.nextFloat() ** 2,
    maxTileGlare: random.nextBoolean(0.15) ? random.nextFloat(0.1, 0.45) : 0,
    shadeAlphas: Array.from({ length: random.nextInteger(0, 3) }, () =>
      random.nextFloat(0.1, 0.55),
    ),
    glareAlphas: Array.from({ length: glareCount }, () => random.nextFloat(0.15, 0.85)),
    gains: [1 + warmth, 1 + random.nextGaussian(0.03), 1 - warmth].map((gain) => gain * exposure),
  };
}

/** Draws an ellipse whose opacity falls from `alpha` to 0 outside the fraction `hardness` of its radius. */
function drawPatch(
  context: SKRSContext2D,
  random: Random,
  color: Color,
  alpha: number,
  radius: number,
  hardness: number,
): void {
  drawAt(
    context,
    { x: random.nextFloat(), y: random.nextFloat(), radians: random.nextAngle(), size: radius },
    () => {
      context.scale(1, random.nextFloat(0.3, 1));
      const gradient = context.createRadialGradient(0, 0, hardness, 0, 0, 1);
      gradient.addColorStop(0, formatColor(color, alpha));
      gradient.addColorStop(1, formatColor(color, 0));
      fillRectangle(context, createSquare(2), gradient);
    },
  );
}

/** Returns RGBA pixels, `LIGHT_MAP_PIXELS` on each side. */
function createLightMap(random: Random, light: Light): Uint8Array {
  const canvas = createCanvas(LIGHT_MAP_PIXELS, LIGHT_MAP_PIXELS);
  const context = canvas.getContext('2d');
  context.scale(LIGHT_MAP_PIXELS, LIGHT_MAP_PIXELS);
  context.fillRect(0, 0, 1, 1);
  context.globalCompositeOperation = 'screen';
  for (const alpha of light.shadeAlphas) {
    drawPatch(
      context,
      random,
      SHADE_COLOR,
      alpha,
      random.nextFloat(0.2, 0.9),
      random.pickItem([0, 0, 0.6, 0.92]),
    );
  }
  for (const alpha of light.glareAlphas) {
    drawPatch(
      context,
      random,
      GLARE_COLOR,
      alpha,
      random.nextLogUniform(0.05, 0.6),
      random.pickItem([0, 0, 0.2, 0.6]),
    );
  }
  return canvas.data();
}

/** Returns `image` with large shadows, glare, exposure and white balance applied. */
export function applyLight(image: RgbImage, random: Random, light: Light): RgbImage {
  const { pixels: source, width, height } = image;
  const [redGain, greenGain, blueGain] = light.gains;
  const lightMap = createLightMap(random, light);
  const pixels = new Uint8ClampedArray(source.length);
  let index = 0;
  for (let y = 0; y < height; y++) {
    const mapRow = Math.floor((y * LIGHT_MAP_PIXELS) / height);
    for (let x = 0; x < width; x++) {
      const mapIndex = 4 * (mapRow * LIGHT_MAP_PIXELS + Math.floor((x * LIGHT_MAP_PIXELS) / width));
      const glare = lightMap[mapIndex + 1];
      const transmission = (1 - lightMap[mapIndex] / 255) * (1 - glare / 255);
      pixels[index] = source[index++] * transmission * redGain + glare;
      pixels[index] = source[index++] * transmission * greenGain + glare;
      pixels[index] = source[index++] * transmission * blueGain + glare;
    }
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
}
