import { createLexicon } from '../lexicon/buildLexicon';
import { getRuleSet } from '../rules/ruleSets';
import { findCrosswordWords } from './crossword';
import { parsePattern } from './searchInput';

function listWords(entries, query, { language = 'en', limit } = {}) {
  const lexicon = createLexicon(entries, language);
  const { words } = findCrosswordWords(lexicon, getRuleSet('classic', language), query, { limit });
  return words.map(({ word }) => word);
}

test('reads an ellipsis as three squares', () => {
  const { pattern } = parsePattern('C…T', 'en');

  expect(listWords(['CADET', 'CAT', 'COAST'], { pattern })).toEqual(['CADET', 'COAST']);
});

test('keeps a common word within the cap', () => {
  const entries = ['SABATON', 'SABAYON', { word: 'STUDENT', tier: 0 }];

  expect(listWords(entries, { pattern: 'S??????' }, { limit: 2 })).toEqual(['STUDENT', 'SABATON']);
});

test('searches by length alone if the pattern is empty', () => {
  expect(listWords(['CAT', 'COAST'], { pattern: '', length: 5 })).toEqual(['COAST']);
});

test.each([
  ['SCHOEN', ['SCHÖN']],
  ['SCH?E?', ['SCHÖN']],
  ['SCH?N', ['SCHON', 'SCHÖN']],
  ['SCHON', ['SCHON']],
])('the German pattern %s gives %j', (pattern, expected) => {
  expect(listWords(['SCHON', 'SCHÖN'], { pattern }, { language: 'de' })).toEqual(expected);
});

test('a pattern with four As needs at least four As', () => {
  const entries = ['ABRACADABRA', 'BANANA', 'MAHARAJA'];

  expect(listWords(entries, { pattern: '*A*A*A*A*' })).toEqual(['ABRACADABRA', 'MAHARAJA']);
});

test.each([
  ['*E*E*E*E*', 'ÜBERLEBEN'],
  ['*A*A*A*A*', 'ANANASSÄFTE'],
])('an umlaut supplies one of the repeated letters of %s', (pattern, word) => {
  expect(listWords([word], { pattern }, { language: 'de' })).toEqual([word]);
});
