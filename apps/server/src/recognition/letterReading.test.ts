import { LANGUAGE_CODES, LANGUAGES } from '@word-finder/engine/rules';

import { LETTER_CLASSES } from './cellClasses';
import { createLetterReader } from './letterReading';

function createLogits(logitsByLetter) {
  return LETTER_CLASSES.map((letter) => logitsByLetter[letter] ?? 0);
}

test.each(LANGUAGE_CODES)('can read every tile of language %s', (language) => {
  const tiles = [...LANGUAGES[language].letters, ...LANGUAGES[language].digraphs];
  const readLetter = createLetterReader(language);

  expect(tiles.map((tile) => readLetter(createLogits({ [tile]: 10 })).value)).toEqual(tiles);
});

test('ignores a letter that the language lacks', () => {
  expect(createLetterReader('en')(createLogits({ Ö: 20, O: 10 })).value).toBe('O');
});

test('prefers the more frequent of two equally likely tiles', () => {
  expect(createLetterReader('en')(createLogits({ D: 10, O: 10 })).value).toBe('O');
});
