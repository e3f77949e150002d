import fc from 'fast-check';

import { CELL_CENTERS } from './boardGrid';
import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  projectPoint,
} from './geometry';
import { findLattice, matchPeaks } from './lattice';

function createPeaks(cellCenters, rotationDegrees) {
  const boardToImage = chainHomographies(
    createTranslation(-7.5, -7.5),
    createRotation((rotationDegrees * Math.PI) / 180),
    [1, 0, 0, 0, 0.7, 0, 0, -0.025, 1],
    createScaling(40),
  );
  return cellCenters.map((center) => ({ ...projectPoint(boardToImage, center), score: 1 }));
}

test('passes through every peak of a tilted, rotated grid with missing cells', () => {
  const visibleCells = fc.shuffledSubarray([...CELL_CENTERS], { minLength: 190 });
  fc.assert(
    fc.property(visibleCells, fc.integer({ min: 0, max: 359 }), (cellCenters, rotationDegrees) => {
      const peaks = createPeaks(cellCenters, rotationDegrees);

      expect(matchPeaks(peaks, findLattice(peaks), 0.01)).toHaveLength(peaks.length);
    }),
    { numRuns: 10 },
  );
});

test('finds no lattice without peaks', () => {
  expect(findLattice([])).toBeNull();
});

test('finds no lattice in one row of peaks', () => {
  expect(findLattice(createPeaks(CELL_CENTERS.slice(0, 15), 0))).toBeNull();
});
