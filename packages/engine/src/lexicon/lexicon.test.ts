import fc from 'fast-check';
import { arbitraryEntries, arbitraryText, TEST_LANGUAGES } from '../../test/searchArbitraries';
import { compareWords } from '../rules/collation';
import { buildLexiconFile, createLexicon } from './buildLexicon';
import { findChild, listEntries, lookupWord, NO_NODE, WORD_END_BIT } from './lexicon';
import { loadLexicon } from './loadLexicon';
import { lookupWordInFile } from './lookupWordInFile';

describe.each(TEST_LANGUAGES)('for random entries of language %s', (language) => {
  const entryLists = arbitraryEntries(language);
  const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { numRuns: 25 });

  test('lists the entries in alphabetical order', () => {
    assertProperty(entryLists, (entries) => {
      const expected = [...entries].sort((left, right) =>
        compareWords(left.word, right.word, language),
      );

      expect(listEntries(createLexicon(entries, language))).toEqual(expected);
    });
  });

  test('lists the entries of one length', () => {
    assertProperty(entryLists, fc.integer({ min: 2, max: 15 }), (entries, length) => {
      const lexicon = createLexicon(entries, language);

      expect(listEntries(lexicon, length)).toEqual(
        listEntries(lexicon).filter(({ word }) => word.length === length),
      );
    });
  });

  test.each([
    ['lookupWord', (file, word) => lookupWord(loadLexicon(file), word)],
    ['lookupWordInFile', lookupWordInFile],
  ])('%s finds exactly the entries', (_name, findWordInfo) => {
    assertProperty(entryLists, fc.array(arbitraryText(language, 0, 3)), (entries, otherWords) => {
      const file = buildLexiconFile(entries, language);
      const infoByWord = new Map(entries.map(({ word, ...info }) => [word, info]));
      const words = [...otherWords, ...entries.slice(0, 5).map(({ word }) => word)];

      expect(words.map((word) => findWordInfo(file, word))).toEqual(
        words.map((word) => infoByWord.get(word) ?? null),
      );
    });
  });

  test('builds the same file whatever the order and repetition of the entries', () => {
    assertProperty(entryLists, (entries) => {
      const repeatedEntries = [...entries, ...entries].reverse();

      expect(buildLexiconFile(repeatedEntries, language)).toBe(buildLexiconFile(entries, language));
    });
  });
});

test('finds no word that has a character outside the alphabet', () => {
  expect(lookupWord(createLexicon(['CANT']), "CAN'T")).toBeNull();
});

test('gives a repeated word its lowest tier and any offensive flag', () => {
  const lexicon = createLexicon([
    { word: 'CAT', tier: 4, isOffensive: true },
    { word: 'CAT', tier: 1 },
  ]);

  expect(listEntries(lexicon)).toEqual([{ word: 'CAT', tier: 1, isOffensive: true }]);
});

test('counts a repeated word once', () => {
  expect(createLexicon(['CAT', 'CATS', 'CAT']).wordCount).toBe(2);
});

test('shares the edges of equal suffixes', () => {
  expect(createLexicon(['BAT', 'BATS', 'CAT', 'CATS']).edges).toHaveLength(5);
});

test.each([
  [['C', 'O', 'CH', 'E'], true],
  [['C', 'O', 'C', 'H', 'E'], false],
])('under tileRoot, whether %j spells a word is %s', (tiles, expected) => {
  const lexicon = createLexicon(['COCHE', 'COCO'], 'es');

  const node = tiles.reduce(
    (parent, tile) =>
      parent === NO_NODE ? parent : findChild(lexicon, parent, lexicon.symbols.indexOf(tile)),
    lexicon.tileRoot,
  );

  expect(node !== NO_NODE && (lexicon.childMasks[node] & WORD_END_BIT) !== 0).toBe(expected);
});

test.each([
  ['cat', 'Invalid letter "c"'],
  ['A', 'Invalid word length 1'],
  ['A'.repeat(16), 'Invalid word length 16'],
  [{ word: 'CAT', tier: 8 }, 'Invalid tier 8'],
])('rejects the input %j', (input, expectedMessage) => {
  expect(() => buildLexiconFile([input], 'en')).toThrow(expectedMessage);
});
