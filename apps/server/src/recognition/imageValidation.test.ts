import sharp from 'sharp';

import { MAX_IMAGE_BYTES, validateImage } from './imageValidation';

function createImage(width = 16, height = 16) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

test.each(['jpeg', 'png', 'webp'])('accepts %s', async (format) => {
  expect(await validateImage(await createImage().toFormat(format).toBuffer())).toBeNull();
});

test.each(['gif', 'tiff'])('refuses %s', async (format) => {
  expect(await validateImage(await createImage().toFormat(format).toBuffer())).toBe(
    'unsupportedFormat',
  );
});

test('refuses an empty file', async () => {
  expect(await validateImage(Buffer.alloc(0))).toBe('unsupportedFormat');
});

test('refuses a file above the byte limit', async () => {
  const imageBytes = Buffer.concat([await createImage().jpeg().toBuffer()], MAX_IMAGE_BYTES + 1);

  expect(await validateImage(imageBytes)).toBe('imageTooLarge');
});

test('refuses a small file above 50 megapixels', async () => {
  const imageBytes = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

  expect(await validateImage(imageBytes)).toBe('imageTooLarge');
});

test('refuses a truncated header', async () => {
  const imageBytes = await createImage().png().toBuffer();

  expect(await validateImage(imageBytes.subarray(0, 14))).toBe('corruptImage');
});
