import { isWithinOneEdit, normalizeWord } from './spelling';

test('normalizes case, diacritics and ligatures', () => {
  expect(['Wörter', 'außer', 'Længde'].map(normalizeWord)).toEqual(['worter', 'ausser', 'laengde']);
});

test.each(['leter', 'lettter', 'lettar', 'lettre'])('"%s" is one edit from "letter"', (word) => {
  expect(isWithinOneEdit(word, 'letter')).toBe(true);
});

test.each(['lett', 'lottar', 'elttre'])('"%s" is two edits from "letter"', (word) => {
  expect(isWithinOneEdit(word, 'letter')).toBe(false);
});
