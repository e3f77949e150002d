import { findPeaks } from './heatmap';

function createRow(values) {
  return { values: Float32Array.from(values), width: values.length, height: 1 };
}

test('finds one peak between two equal pixels', () => {
  expect(findPeaks(createRow([0, 1, 1, 0]), 0.5)).toEqual([{ x: 2, y: 0.5, score: 1 }]);
});

test('ignores a maximum below minScore', () => {
  expect(findPeaks(createRow([0, 0.25, 0]), 0.5)).toEqual([]);
});
