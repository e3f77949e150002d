import { LAYOUTS, RULE_SET_IDS } from '@word-finder/engine/rules';

import { PREMIUM_CLASSES } from './cellClasses';
import { readLayout } from './readLayout';

const SHUFFLED_LAYOUT = LAYOUTS.feud.map((row) => row.slice(2) + row.slice(0, 2));

function createSquares(layout) {
  return [...layout.join('')].map((symbol) =>
    PREMIUM_CLASSES.map((premium) => (premium === symbol ? 0.96 : 0.01)),
  );
}

test.each(RULE_SET_IDS)('restores the covered squares of the %s layout', (id) => {
  const squares = createSquares(LAYOUTS[id]).fill(null, 60, 160);

  expect(readLayout(squares)).toEqual(LAYOUTS[id]);
});

test('corrects one misread square of a standard layout', () => {
  const squares = createSquares(LAYOUTS.classic).with(0, [1, 0, 0, 0, 0]);

  expect(readLayout(squares)).toEqual(LAYOUTS.classic);
});

test('returns a shuffled layout as read', () => {
  expect(readLayout(createSquares(SHUFFLED_LAYOUT))).toEqual(SHUFFLED_LAYOUT);
});

test('gives the covered squares of a shuffled layout no premium', () => {
  const squares = createSquares(SHUFFLED_LAYOUT).fill(null, 0, 15);

  expect(readLayout(squares)[0]).toBe('...............');
});
