import { cleanWordNetGloss } from './wordNet';

test.each([
  ['examples', 'move fast; "she ran home"', 'move fast'],
  ['a grammar note', "(usually followed by `to') able", 'able'],
  ['further clauses', 'a hut (small; wooden); a shed', 'a hut (small; wooden)'],
  [
    'the elaboration of a long gloss',
    'a tall evergreen tree of the tropics having glossy leaves and red fruit',
    'a tall evergreen tree of the tropics',
  ],
])('drops %s', (_, definition, expected) => {
  expect(cleanWordNetGloss(definition)).toBe(expected);
});

test('cuts a gloss over 100 characters after a whole word', () => {
  expect(cleanWordNetGloss('seven '.repeat(30))).toBe(`${'seven '.repeat(16).trim()}…`);
});
