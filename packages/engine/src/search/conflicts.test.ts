import { findConflict } from './conflicts';

const STARTS_WITH_Q = { type: 'startsWith', alternatives: ['Q'] };
const FIVE_LETTERS = { type: 'length', lengths: [5] };

test('finds no conflict between compatible filters', () => {
  expect(
    findConflict({ rack: [...'U#ITE'], filters: [STARTS_WITH_Q, FIVE_LETTERS] }, 'en'),
  ).toBeNull();
});

test('names a letter that is both required and excluded', () => {
  const filters = [STARTS_WITH_Q, FIVE_LETTERS, { type: 'excludes', letters: 'QZ' }];

  expect(findConflict({ filters }, 'en')).toEqual({
    code: 'excludedLetter',
    letters: 'Q',
    filterIndexes: [0, 2],
  });
});

test('names a board tile that is excluded', () => {
  const query = { boardTiles: ['E'], filters: [{ type: 'excludes', letters: 'E' }] };

  expect(findConflict(query, 'en')).toEqual({
    code: 'excludedLetter',
    letters: 'E',
    filterIndexes: [0],
  });
});

test('reports a pattern that does not fit the length', () => {
  const filters = [STARTS_WITH_Q, FIVE_LETTERS, { type: 'pattern', pattern: '????' }];

  expect(findConflict({ filters }, 'en')).toEqual({
    code: 'impossibleLength',
    filterIndexes: [1, 2],
  });
});

test('reports a length that the rack cannot reach', () => {
  expect(findConflict({ rack: [...'CAT'], filters: [FIVE_LETTERS] }, 'en')).toEqual({
    code: 'rackTooShort',
    filterIndexes: [0],
  });
});

test('names the required letters that the rack lacks', () => {
  const query = {
    rack: [...'CASE#'],
    filters: [STARTS_WITH_Q, { type: 'contains', letters: 'EE' }],
  };

  expect(findConflict(query, 'en')).toEqual({
    code: 'missingTiles',
    letters: 'EQ',
    filterIndexes: [0, 1],
  });
});

test('reports two different first letters', () => {
  const filters = [STARTS_WITH_Q, FIVE_LETTERS, { type: 'pattern', pattern: 'S*' }];

  expect(findConflict({ filters }, 'en')).toEqual({
    code: 'incompatibleFilters',
    filterIndexes: [0, 2],
  });
});

test('reports two different endings', () => {
  const filters = [
    { type: 'endsWith', alternatives: ['ING'] },
    { type: 'pattern', pattern: '*ONG' },
  ];

  expect(findConflict({ filters }, 'en')).toEqual({
    code: 'incompatibleFilters',
    filterIndexes: [0, 1],
  });
});
