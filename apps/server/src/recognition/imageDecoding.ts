import sharp from 'sharp';

import type { RgbImage } from './imageWarp';

const MAX_SIDE_PIXELS = 1600;

// No image is decoded twice, and the cache would keep photos in memory after their scans.
sharp.cache(false);

/** Decodes `imageBytes` to sRGB, applies its EXIF orientation and limits its size. */
export async function decodeImage(imageBytes: Uint8Array): Promise<RgbImage> {
  // Some phones write JPEG files that decode with warnings, which the default `failOn` rejects.
  const { data, info } = await sharp(imageBytes, { autoOrient: true, failOn: 'error' })
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
