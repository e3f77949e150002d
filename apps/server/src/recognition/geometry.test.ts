import fc from 'fast-check';

import {
  chainHomographies,
  createScaling,
  createTranslation,
  fitHomography,
  getCorners,
  getDistance,
  invertHomography,
  projectPoint,
} from './geometry';

const numberBetween = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
const points = fc.record({ x: numberBetween(0, 15), y: numberBetween(0, 15) });
const [scales, shears, offsets, slopes] = [
  [20, 100],
  [-10, 10],
  [0, 500],
  [-0.01, 0.01],
].map(([min, max]) => numberBetween(min, max));
const homographies = fc.tuple(
  scales,
  shears,
  offsets,
  shears,
  scales,
  offsets,
  slopes,
  slopes,
  fc.constant(1),
);

test('fitHomography recovers a transform from four corners', () => {
  fc.assert(
    fc.property(homographies, points, (homography, point) => {
      const pairs = getCorners(15, 15).map((source) => ({
        source,
        target: projectPoint(homography, source),
      }));

      const actual = projectPoint(fitHomography(pairs), point);

      expect(getDistance(actual, projectPoint(homography, point))).toBeLessThan(1e-6);
    }),
  );
});

test('invertHomography maps a projected point back', () => {
  fc.assert(
    fc.property(homographies, points, (homography, point) => {
      const actual = projectPoint(invertHomography(homography), projectPoint(homography, point));

      expect(getDistance(actual, point)).toBeLessThan(1e-6);
    }),
  );
});

test('chainHomographies applies its arguments from left to right', () => {
  const homography = chainHomographies(createTranslation(1, 2), createScaling(10));

  expect(projectPoint(homography, { x: 0, y: 0 })).toEqual({ x: 10, y: 20 });
});
