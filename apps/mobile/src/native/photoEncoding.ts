import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import type { Image } from 'react-native-nitro-image';

import type { ExifOrientation } from '../../specs/NativeExifAndroid';
import { MAX_PHOTO_SIDE_PIXELS, type Photo } from '../services/camera';

const JPEG_QUALITY_PERCENT = 85;

/** Also redraws an image that fits: on iOS, drawing applies the orientation flag to the pixels. */
function fitImage(image: Image): Promise<Image> {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(image.width, image.height));
  return image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale));
}

async function encodeJpeg(image: Image): Promise<string> {
  // Through a file, native code does the base64 encoding, which is slow on Hermes.
  const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
}

/**
 * Encodes `source` as a `Photo`, then disposes of `source`, which can hold a 50 MB bitmap.
 * `orientation` is an EXIF orientation that the decoder has not applied.
 */
export async function encodePhoto(source: Image, orientation?: ExifOrientation): Promise<Photo> {
  try {
    let image = await fitImage(source);
    if (orientation?.isFlipped) {
      image = await image.mirrorHorizontallyAsync();
    }
    if (orientation?.rotationDegrees) {
      image = await image.rotateAsync(orientation.rotationDegrees);
    }
    return { base64: await encodeJpeg(image), width: image.width, height: image.height };
  } finally {
    source.dispose();
  }
}
