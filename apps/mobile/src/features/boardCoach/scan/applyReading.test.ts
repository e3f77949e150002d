import { LAYOUTS } from '@word-finder/engine/rules';

import { createScanResponse } from '../../../../test/coachApi.fake';
import { createTestGame, getCenterRows } from '../../../../test/games';
import { applyReading } from './applyReading';

function applyToGame(savedWord, readWord, overrides = {}) {
  const scan = { id: 'scan', language: 'en', game: createTestGame(savedWord, { rack: 'OLD' }) };
  return applyReading(scan, { ...createScanResponse(getCenterRows(readWord)), ...overrides });
}

test.each([
  ['zOO', '?OOS', 'zOOS'],
  ['zOO', 'ZOOS', 'zOOS'],
  ['zOO', 'BOOS', 'BOOS'],
  ['', '?OOS', '?OOS'],
])('merges the saved word %s and the read word %s into %s', (savedWord, readWord, expectedWord) => {
  expect(applyToGame(savedWord, readWord).game.grid[7].join('')).toBe(expectedWord);
});

test('keeps the rack and the rule set for a photo', () => {
  expect(applyToGame('', 'CAT').game).toMatchObject({ rack: 'OLD', ruleSetId: 'classic' });
});

test("takes a screenshot's rack", () => {
  expect(applyToGame('', 'CAT', { rack: ['A', '#'] }).game.rack).toBe('A#');
});

test("selects the rule set that has a screenshot's layout", () => {
  expect(applyToGame('', 'CAT', { layout: [...LAYOUTS.friends] }).game).toMatchObject({
    ruleSetId: 'friends',
    layout: null,
  });
});

test('keeps a shuffled layout', () => {
  const layout = [...LAYOUTS.feud].sort();

  expect(applyToGame('', 'CAT', { layout }).game).toMatchObject({ ruleSetId: 'feud', layout });
});

test('lists the squares with a low confidence', () => {
  expect(applyToGame('', 'CAT', { cellConfidences: [[1, 0.5]] }).uncertainSquares).toEqual([
    { row: 0, col: 1 },
  ]);
});
