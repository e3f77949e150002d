import sharp from 'sharp';

import type { ImageRefusalReason } from './recognitionResult';

export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

/** The first bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH = 12;

/**
 * Returns the reason to refuse `imageBytes`, or `null` if its format and size are accepted.
 *
 * Reads only the header, so damaged pixel data is detected later, by `recognizeBoard`.
 */
export async function validateImage(imageBytes: Uint8Array): Promise<ImageRefusalReason | null> {
  if (imageBytes.byteLength > MAX_IMAGE_BYTES) {
    return 'imageTooLarge';
  }
  // Checked before sharp sees the bytes, so that its SVG, TIFF and HEIF parsers never run.
  const signature = Buffer.from(imageBytes.subarray(0, SIGNATURE_LENGTH)).toString('hex');
  if (!SIGNATURE_PATTERN.test(signature)) {
    return 'unsupportedFormat';
  }
  try {
    const { width, height } = await sharp(imageBytes, { limitInputPixels: false }).metadata();
    return width * height > MAX_IMAGE_PIXELS ? 'imageTooLarge' : null;
  } catch {
    return 'corruptImage';
  }
}
