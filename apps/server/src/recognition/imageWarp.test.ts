import { createScaling, createTranslation } from './geometry';
import { createPyramid, warpImage, warpPyramid } from './imageWarp';

function createGrayImage(rows) {
  const pixels = Uint8Array.from(rows.flat().flatMap((value) => [value, value, value]));
  return { pixels, width: rows[0].length, height: rows.length };
}

test('the identity transform preserves every pixel', () => {
  const image = createGrayImage([
    [10, 20],
    [30, 40],
  ]);

  expect(warpImage(image, createScaling(1), image)).toEqual(image);
});

test('interpolates between pixels', () => {
  const image = createGrayImage([
    [0, 100],
    [100, 200],
  ]);

  const warped = warpImage(image, createTranslation(0.25, 0.5), { width: 1, height: 1 });

  expect(warped).toEqual(createGrayImage([[75]]));
});

test('fills the area outside the image with black', () => {
  const warped = warpImage(createGrayImage([[200]]), createTranslation(-1, 0), {
    width: 3,
    height: 1,
  });

  expect(warped).toEqual(createGrayImage([[0, 200, 0]]));
});

test('averages a thin line into a reduced image instead of skipping it', () => {
  const pyramid = createPyramid(createGrayImage(Array(4).fill([200, 0, 0, 0])));

  const warped = warpPyramid(pyramid, createScaling(4), { width: 1, height: 1 });

  expect(warped).toEqual(createGrayImage([[50]]));
});
