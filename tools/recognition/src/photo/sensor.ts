import { CHANNEL_COUNT, type RgbImage } from '@word-finder/server/recognition/imageWarp';
import sharp, { type Kernel, type Sharp } from 'sharp';

import type { Random } from '../random';

/** A prime, so that the repetition of the noise does not align with image rows. */
const NOISE_PERIOD = 4099;

export function openImage({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** Returns a kernel that smears each pixel along a line, like camera shake. `size` is odd. */
function createMotionKernel(size: number, radians: number): Kernel {
  const kernel = Array.from({ length: size * size }, (_, index) => {
    const x = (index % size) - (size - 1) / 2;
    const y = Math.floor(index / size) - (size - 1) / 2;
    return Math.round(
      16 * Math.max(0, 1 - Math.abs(x * Math.sin(radians) - y * Math.cos(radians))),
    );
  });
  return { width: size, height: size, kernel };
}

function addNoise(pixels: Uint8Array, random: Random, standardDeviation: number): void {
  const noise = Int16Array.from({ length: NOISE_PERIOD }, () =>
    random.nextGaussian(standardDeviation),
  );
  const clampedPixels = new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length);
  for (let index = 0; index < clampedPixels.length; index++) {
    clampedPixels[index] += noise[index % NOISE_PERIOD];
  }
}

/** Returns `image` with a camera's defects: defocus, shake or oversharpening, and noise. */
export async function applySensorDefects(
  image: RgbImage,
  random: Random,
  pixelsPerCell: number,
): Promise<RgbImage> {
  const pipeline = openImage(image);
  const defect = random.pickKey({
    none: 40,
    defocus: 27,
    severeDefocus: 2,
    shake: 10,
    sharpening: 20,
  });
  if (defect === 'defocus' || defect === 'severeDefocus') {
    const sigmaCells =
      defect === 'defocus' ? random.nextFloat(0.015, 0.045) : random.nextFloat(0.05, 0.14);
    pipeline.blur({ sigma: Math.max(0.3, sigmaCells * pixelsPerCell), minAmplitude: 0.05 });
  } else if (defect === 'shake') {
    pipeline.convolve(
      createMotionKernel(pixelsPerCell > 30 ? random.pickItem([3, 5, 7]) : 3, random.nextAngle()),
    );
  } else if (defect === 'sharpening') {
    const center = random.nextInteger(12, 24);
    pipeline.convolve({ width: 3, height: 3, kernel: [-1, -1, -1, -1, center, -1, -1, -1, -1] });
  }
  const pixels = await pipeline.raw().toBuffer();
  addNoise(pixels, random, random.nextLogUniform(1, 10));
  return { ...image, pixels };
}
