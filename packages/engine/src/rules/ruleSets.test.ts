import { LANGUAGE_CODES, LANGUAGES } from './languages';
import { BOARD_SIZE, LAYOUTS, RULE_SET_IDS } from './layouts';
import { getRuleSet, getRuleSetIds, scoreWord } from './ruleSets';

test('offers only the rule sets that have tiles for the language', () => {
  expect(getRuleSetIds('es')).toEqual(['classic', 'feud']);
});

test('falls back to the classic rules if the preferred ones lack the language', () => {
  expect(getRuleSet('friends', 'it')).toEqual(getRuleSet('classic', 'it'));
});

test.each([
  ['en', 100],
  ['es', 100],
  ['fr', 102],
  ['de', 102],
  ['it', 120],
  ['pt', 120],
  ['ro', 100],
  ['nl', 102],
  ['no', 100],
  ['sv', 100],
  ['da', 100],
])('the classic set of %s has %i tiles', (language, expectedCount) => {
  const { tileCounts, blankCount } = getRuleSet('classic', language);

  expect(Object.values(tileCounts).reduce((sum, count) => sum + count, blankCount)).toBe(
    expectedCount,
  );
});

test.each(LANGUAGE_CODES)('every tile of %s is one of its letters or digraphs', (language) => {
  const { letters, digraphs } = LANGUAGES[language];

  const tiles = getRuleSetIds(language).flatMap((id) =>
    Object.keys(getRuleSet(id, language).tileValues),
  );

  expect([...letters, ...digraphs]).toEqual(expect.arrayContaining(tiles));
});

test.each(RULE_SET_IDS)('the %s layout equals its quarter rotation', (id) => {
  const rotatedRows = Array.from({ length: BOARD_SIZE }, (_, column) =>
    LAYOUTS[id]
      .map((row) => row[column])
      .reverse()
      .join(''),
  );

  expect(rotatedRows).toEqual(LAYOUTS[id]);
});

test.each([
  ['QUIET', 'en', 14],
  ['CARRO', 'es', 13],
  ['KILO', 'es', 3],
])('scores %s in %s as %i', (word, language, expectedScore) => {
  expect(scoreWord(word, getRuleSet('classic', language))).toBe(expectedScore);
});
