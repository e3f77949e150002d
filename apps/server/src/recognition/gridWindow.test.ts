import { createTranslation, projectPoint } from './geometry';
import { selectGridWindow } from './gridWindow';
import { containsPoint } from './imageWarp';

function createGridEvidence(size) {
  return (point) => (containsPoint({ width: size, height: size }, point) ? 1 : -1);
}

test('aligns the window with the grid', () => {
  const { boardToImage } = selectGridWindow(createTranslation(3, 11), createGridEvidence(15));

  expect(projectPoint(boardToImage, { x: 15, y: 15 })).toEqual({ x: 15, y: 15 });
});

test('replaces a diagonal axis of the lattice', () => {
  const diagonalLattice = [1, 1, 6.5, 0, 1, 7, 0, 0, 1];

  const { boardToImage } = selectGridWindow(diagonalLattice, createGridEvidence(15));

  expect(projectPoint(boardToImage, { x: 1, y: 15 })).toEqual({ x: 1, y: 15 });
});

test('has no margin on a grid larger than 15 cells', () => {
  expect(selectGridWindow(createTranslation(10, 10), createGridEvidence(21)).margin).toBe(0);
});
