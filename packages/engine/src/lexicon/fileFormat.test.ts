import { LANGUAGE_CODES } from '../rules/languages';
import { buildLexiconFile } from './buildLexicon';
import { encodeEdge, encodeHeader, encodeNode } from './fileFormat';
import { listEntries, lookupWord } from './lexicon';
import { loadLexicon } from './loadLexicon';
import { lookupWordInFile } from './lookupWordInFile';
import { getSymbols, SYMBOL_BIT_COUNT } from './symbols';
import { encodeWordInfo, NO_WORD } from './wordInfo';

const FILE = buildLexiconFile(['CAT', 'DOG'], 'en');

/** Returns a file that holds AA after `unusedCount` unreachable nodes. */
function createPaddedFile(unusedCount, info) {
  const root = unusedCount + 2;
  const roots = { letterRoot: root, tileRoot: root, alphabeticalTileRoot: root };
  const header = { language: 'en', wordCount: 1, nodeCount: root + 1, edgeCount: 2, ...roots };
  return [
    encodeHeader(header),
    encodeNode({ wordCode: NO_WORD, edgeCount: 0, firstEdge: 0 }).repeat(unusedCount),
    encodeNode({ wordCode: encodeWordInfo(info), edgeCount: 0, firstEdge: 0 }),
    encodeNode({ wordCode: NO_WORD, edgeCount: 1, firstEdge: 0 }),
    encodeNode({ wordCode: NO_WORD, edgeCount: 1, firstEdge: 1 }),
    encodeEdge(header, (root - 2) << SYMBOL_BIT_COUNT),
    encodeEdge(header, (root - 1) << SYMBOL_BIT_COUNT),
  ].join('');
}

describe.each([
  ['loadLexicon', (file, word) => lookupWord(loadLexicon(file), word)],
  ['lookupWordInFile', lookupWordInFile],
])('%s', (_name, findWordInfo) => {
  test('rejects a file that is truncated at any length', () => {
    for (let length = 0; length < FILE.length; length++) {
      expect(() => findWordInfo(FILE.slice(0, length), 'CAT')).toThrow(
        expect.objectContaining({ code: 'truncated' }),
      );
    }
  });

  test('rejects another format version', () => {
    const file = FILE.replace('WFLX\x01', 'WFLX\x03');

    expect(() => findWordInfo(file, 'CAT')).toThrow(
      'Unsupported formatVersion 3 in lexicon file: expected 1.',
    );
  });

  test('rejects a text file', () => {
    expect(() => findWordInfo('CAT\nDOG\n', 'CAT')).toThrow(
      expect.objectContaining({ code: 'notALexicon' }),
    );
  });

  test('reads a file whose node count requires 4-byte edges', () => {
    const info = { tier: 3, isOffensive: false };

    expect(findWordInfo(createPaddedFile(2 ** 19, info), 'AA')).toEqual(info);
  });
});

// Imported lists stay on devices in format version 1, so these two tests must keep passing.
test('loads a stored file of format version 1', () => {
  const file = atob(
    'V0ZMWAFlcwIAAAAIAAAACQAAAAUAAAAHAAAABgAAABIAAAAAAAEAAAAAAQEAAB8AAgAAAAECAAAAAgMAAAACBQAAAAIHAAAEAAAnAAB1AABCAACOAAA7AACOAACOAAA7AAA=',
  );

  expect(listEntries(loadLexicon(file))).toEqual([
    { word: 'CHE', tier: 2, isOffensive: false },
    { word: 'ÑU', tier: 7, isOffensive: true },
  ]);
});

test('keeps the symbol order of format version 1', () => {
  const symbolOrders = LANGUAGE_CODES.map(
    (language) => `${language} ${getSymbols(language).join('')}`,
  );

  expect(symbolOrders).toEqual(
    expect.arrayContaining([
      ...['en', 'fr', 'it', 'ro', 'nl'].map((language) => `${language} ABCDEFGHIJKLMNOPQRSTUVWXYZ`),
      'es ABCDEFGHIJKLMNÑOPQRSTUVWXYZCHLLRR',
      'de AÄBCDEFGHIJKLMNOÖPQRSTUÜVWXYZ',
      'pt ABCÇDEFGHIJKLMNOPQRSTUVWXYZ',
      'no ABCDEFGHIJKLMNOPQRSTUVWXYZÆØÅ',
      'da ABCDEFGHIJKLMNOPQRSTUVWXYZÆØÅ',
      'sv ABCDEFGHIJKLMNOPQRSTUVWXYZÅÄÖ',
    ]),
  );
});
