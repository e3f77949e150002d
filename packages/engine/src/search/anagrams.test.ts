import { createLexicon } from '../lexicon/buildLexicon';
import { getRuleSet } from '../rules/ruleSets';
import { findAnagrams, findScrambleWords } from './anagrams';

const ENTRIES = ['IT', 'LET', 'LIST', 'LISTS', 'SILENT'];

function listWords(search, letters, entries = ENTRIES, language = 'en') {
  const { words } = search(createLexicon(entries, language), getRuleSet('classic', language), [
    ...letters,
  ]);
  return words.map(({ word }) => word);
}

test('lists the longest anagrams first', () => {
  expect(listWords(findAnagrams, 'LISTEN')).toEqual(['SILENT', 'LIST', 'LET', 'IT']);
});

test('omits two-letter words from a scramble', () => {
  expect(listWords(findScrambleWords, 'LISTEN')).toEqual(['SILENT', 'LIST', 'LET']);
});

test('finds nothing without letters', () => {
  expect(listWords(findAnagrams, '')).toEqual([]);
});

test('forms a Spanish digraph from single letters', () => {
  expect(listWords(findAnagrams, 'HECCO', ['COCHE'], 'es')).toEqual(['COCHE']);
});
