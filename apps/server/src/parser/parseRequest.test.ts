import { describeSearch } from '../../test/describeSearch';
import { parseRequest } from './parseRequest';

function describeRequest(text, language = 'en') {
  return describeSearch(parseRequest(text, language));
}

test('returns the filters and their summary', () => {
  expect(parseRequest('6-letter words ending in ing with a Q', 'en')).toEqual({
    startsWith: '',
    minLen: 6,
    maxLen: 6,
    pattern: '*ing',
    mustContain: 'q',
    filters: [
      { type: 'length', lengths: [6] },
      { type: 'endsWith', alternatives: ['ING'] },
      { type: 'contains', letters: 'Q' },
    ],
    unrecognizedWords: [],
  });
});

test('omits negations and alternatives from the summary', () => {
  const response = parseRequest('words starting with b or c and not ending in s', 'en');

  expect(response).toMatchObject({ startsWith: '', pattern: '', minLen: 2, maxLen: 15 });
});

test('parses a request in a language other than that of the dictionary', () => {
  expect(describeRequest('six letter words starting with å', 'sv')).toBe('length 6, startsWith Å');
});

test('folds letters for the dictionary, not for the language of the request', () => {
  expect(describeRequest('palabras que terminen en ña', 'en')).toBe('endsWith NA');
});

test('takes the vowels from the language of the dictionary', () => {
  expect(describeRequest('words without vowels', 'da')).toBe('excludes AEIOUYÆØÅ');
});

test('accepts decomposed diacritics', () => {
  expect(describeRequest('Wörter mit Ö'.normalize('NFD'), 'de')).toBe('contains Ö');
});

test('reports a disjunction that no filter expresses', () => {
  const response = parseRequest('words starting with x or ending in z', 'en');

  expect(response.unrecognizedWords).toEqual(['or']);
});

test('reports a blank beyond the limit of a rack', () => {
  expect(describeRequest('my tiles are c a t and three blanks')).toBe(
    'rack CAT, unrecognized three blanks',
  );
});

test('reports letters outside the alphabet of the dictionary', () => {
  expect(parseRequest('5 letter words with ж', 'en').unrecognizedWords).toEqual(['ж']);
});

test('parses a detailed request of nearly 300 characters within the step limit', () => {
  const text =
    "Hi, I'm stuck on today's puzzle. I need a seven letter word that starts with an S, has a T " +
    "in the third position, and has an R in it but not at the end. It doesn't contain A, B, C, " +
    'D, F or G, it has at least two vowels, and there are no double letters. It ends in E or Y. Thanks!';

  expect(describeRequest(text)).toBe(
    'length 7, startsWith S, letterAt 2 T, contains R, not endsWith R, excludes ABCDFG, ' +
      'letterCount AEIOU 2-15, not shape doubleLetter, endsWith E|Y',
  );
});

test('refuses a text that exceeds the step limit', () => {
  expect(parseRequest(`parole con ${'a e o la '.repeat(28)}`, 'it')).toBeNull();
});
