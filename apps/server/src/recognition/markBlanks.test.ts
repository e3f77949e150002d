import { VALUE_CLASSES } from './cellClasses';
import { getBlankProbabilities } from './markBlanks';

function createTiles(values) {
  return values.map((value) => VALUE_CLASSES.map((valueClass) => Number(valueClass === value)));
}

test('a tile with the value 0 is a blank', () => {
  expect(getBlankProbabilities(createTiles([10, 0, 1]))).toEqual([0, 1, 0]);
});

test('a tile without a value is a blank if the other tiles have one', () => {
  expect(getBlankProbabilities(createTiles([3, null, 1]))).toEqual([0, 1, 0]);
});

test('no tile is a blank in a game that shows no values', () => {
  expect(getBlankProbabilities(createTiles([null, null, null]))).toEqual([0, 0, 0]);
});
