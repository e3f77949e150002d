import sharp from 'sharp';

import { decodeImage } from './imageDecoding';

function createImage(width, height, background = 'gray') {
  return sharp({ create: { width, height, channels: 4, background } });
}

test('applies the EXIF orientation', async () => {
  const imageBytes = await createImage(20, 10).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await decodeImage(imageBytes)).toMatchObject({ width: 10, height: 20 });
});

test('limits the longer side to 1600 pixels', async () => {
  const imageBytes = await createImage(3200, 64).jpeg().toBuffer();

  expect(await decodeImage(imageBytes)).toMatchObject({ width: 1600, height: 32 });
});

test('replaces transparency with white', async () => {
  const { pixels } = await decodeImage(await createImage(1, 1, 'transparent').png().toBuffer());

  expect([...pixels]).toEqual([255, 255, 255]);
});

test.each([
  ['b-w', 'jpeg'],
  ['cmyk', 'jpeg'],
  ['rgb16', 'png'],
])('converts color space %s to three bytes a pixel', async (colorSpace, format) => {
  const imageBytes = await createImage(2, 2).toColorspace(colorSpace).toFormat(format).toBuffer();

  expect((await decodeImage(imageBytes)).pixels).toHaveLength(12);
});
