import { summarizePhotos } from './photosSummary';

function summarizeCase(expectedRows, actualRows, uncertainCells = []) {
  const output = { image: 'a.jpg', rows: actualRows, rack: null, uncertainCells, durationMs: 1 };
  return summarizePhotos([{ labels: { rows: expectedRows, language: 'en' }, output }]);
}

test('compares tiles without case', () => {
  expect(summarizeCase(['WORD'], ['WoRD'])['Exact boards']).toBe('1 of 1');
});

test('counts wrong, missed and extra tiles', () => {
  expect(summarizeCase(['WORD.'], ['.ARDS'])['Tile errors']).toBe('3 of 4 (75.00%)');
});

test('counts every tile of a refused board as missed', () => {
  expect(summarizeCase(['WORD'], null)['Tile errors']).toBe('4 of 4 (100.00%)');
});

test('does not count a refused empty board as exact', () => {
  expect(summarizeCase(['....'], null)['Exact boards']).toBe('0 of 1');
});

test('counts the errors that are uncertain cells', () => {
  expect(summarizeCase(['WORD'], ['WARM'], [[0, 1]])['Errors flagged']).toBe('1 of 2');
});
