import {
  chainHomographies,
  createScaling,
  getLocalScale,
  type Homography,
  type Point,
} from './geometry';

export const CHANNEL_COUNT = 3;

const PYRAMID_LEVEL_COUNT = 4;
/** Bilinear sampling aliases visibly when it advances by more source pixels than this. */
const MAX_SAMPLING_STEP = 1.7;
/** Source coordinates are fixed-point numbers, so that interpolation needs only integers. */
const SUBPIXEL_BITS = 8;
const SUBPIXEL_COUNT = 1 << SUBPIXEL_BITS;

export interface Size {
  width: number;
  height: number;
}

export interface RgbImage extends Size {
  /** Interleaved red, green and blue bytes in row-major order. */
  pixels: Uint8Array;
}

/** An image followed by copies of it, each half the size of the previous one. */
export type ImagePyramid = readonly RgbImage[];

export function containsPoint({ width, height }: Size, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

function halveImage(image: RgbImage): RgbImage {
  const width = Math.floor(image.width / 2);
  const height = Math.floor(image.height / 2);
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  const source = image.pixels;
  const rowStride = image.width * CHANNEL_COUNT;
  let outputIndex = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const top = 2 * (y * rowStride + x * CHANNEL_COUNT) + channel;
        const bottom = top + rowStride;
        const topSum = source[top] + source[top + CHANNEL_COUNT];
        const bottomSum = source[bottom] + source[bottom + CHANNEL_COUNT];
        pixels[outputIndex++] = (topSum + bottomSum + 2) >> 2;
      }
    }
  }
  return { pixels, width, height };
}

export function createPyramid(image: RgbImage): ImagePyramid {
  const levels = [image];
  while (levels.length < PYRAMID_LEVEL_COUNT) {
    levels.push(halveImage(levels[levels.length - 1]));
  }
  return levels;
}

function interpolateBytes(first: number, second: number, subpixels: number): number {
  return first + ((Math.imul(second - first, subpixels) + (SUBPIXEL_COUNT >> 1)) >> SUBPIXEL_BITS);
}

/** Resamples `image` bilinearly. Output pixels that map outside `image` are black. */
export function warpImage(image: RgbImage, outputToImage: Homography, size: Size): RgbImage {
  const { pixels: source, width, height } = image;
  const [xx, xy, xOffset, yx, yy, yOffset, wx, wy, wOffset] = outputToImage;
  const pixels = new Uint8Array(size.width * size.height * CHANNEL_COUNT);
  const rowStride = width * CHANNEL_COUNT;
  let outputIndex = 0;
  // The centre of the pixel at index i has the coordinate i + 0.5.
  for (let y = 0.5; y < size.height; y++) {
    for (let x = 0.5; x < size.width; x++, outputIndex += CHANNEL_COUNT) {
      const scale = 1 / (wx * x + wy * y + wOffset);
      const sourceX = (xx * x + xy * y + xOffset) * scale;
      const sourceY = (yx * x + yy * y + yOffset) * scale;
      if (!(sourceX >= 0 && sourceY >= 0 && sourceX < width && sourceY < height)) {
        continue;
      }
      const fixedX = Math.max(0, ((sourceX - 0.5) * SUBPIXEL_COUNT) | 0);
      const fixedY = Math.max(0, ((sourceY - 0.5) * SUBPIXEL_COUNT) | 0);
      const column = fixedX >> SUBPIXEL_BITS;
      const row = fixedY >> SUBPIXEL_BITS;
      const xFraction = fixedX & (SUBPIXEL_COUNT - 1);
      const yFraction = fixedY & (SUBPIXEL_COUNT - 1);
      const rightOffset = column + 1 < width ? CHANNEL_COUNT : 0;
      let top = row * rowStride + column * CHANNEL_COUNT;
      let bottom = row + 1 < height ? top + rowStride : top;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++, top++, bottom++) {
        pixels[outputIndex + channel] = interpolateBytes(
          interpolateBytes(source[top], source[top + rightOffset], xFraction),
          interpolateBytes(source[bottom], source[bottom + rightOffset], xFraction),
          yFraction,
        );
      }
    }
  }
  return { pixels, width: size.width, height: size.height };
}

/** Warps the largest level of `pyramid` that can be sampled without aliasing. */
export function warpPyramid(
  pyramid: ImagePyramid,
  outputToImage: Homography,
  size: Size,
): RgbImage {
  const step = getLocalScale(outputToImage, { x: size.width / 2, y: size.height / 2 });
  let level = 0;
  while (level < pyramid.length - 1 && step / 2 ** level > MAX_SAMPLING_STEP) {
    level++;
  }
  const outputToLevel = chainHomographies(outputToImage, createScaling(1 / 2 ** level));
  return warpImage(pyramid[level], outputToLevel, size);
}
