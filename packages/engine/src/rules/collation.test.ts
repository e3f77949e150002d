import { compareWords } from './collation';

test.each([
  ['en', ['CAT', 'CATS', 'COT']],
  ['es', ['CENA', 'CHAL', 'CINE', 'NUEZ', 'ÑU', 'OSO']],
  ['de', ['AXT', 'ÄRA', 'BAD']],
  ['da', ['ZOO', 'ÆG', 'ØL', 'ÅR']],
  ['sv', ['ZOO', 'ÅR', 'ÄGG', 'ÖL']],
])('sorts words of %s as %j', (language, expected) => {
  const words = [...expected].reverse();

  words.sort((left, right) => compareWords(left, right, language));

  expect(words).toEqual(expected);
});
