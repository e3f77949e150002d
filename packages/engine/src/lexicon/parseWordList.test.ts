import fc from 'fast-check';
import { createLexicon } from './buildLexicon';
import { MAX_WORD_LIST_BYTES, MAX_WORD_LIST_WORD_COUNT, parseWordList } from './parseWordList';
import { runSteps } from './steps';

const WORDS = ['AA', 'BIRD', 'CAT', 'DOG', 'EMU', 'FOX', 'QAT'];
const LIST = WORDS.join('\n');
const REFERENCE_WORDS = ['AA', 'CAT', 'COLLINS', 'MY', 'WORD', 'WORDS', 'ZEBRA'];

function parseFile(content, language = 'en') {
  const file = Buffer.from(content).toString('latin1');
  return runSteps(parseWordList(file, createLexicon(REFERENCE_WORDS, language)));
}

function formatLines(formatLine) {
  return WORDS.map(formatLine).join('\n');
}

test.each([
  ['lowercase words', LIST.toLowerCase()],
  ['mixed case', 'Aa\nbird\nCAT\nDog\neMu\nfox\nQAT'],
  ['CRLF line endings', `${WORDS.join('\r\n')}\r\n`],
  ['CR line endings', WORDS.join('\r')],
  ['a byte-order mark', `\ufeff${LIST}`],
  ['blank lines', `\n\n${WORDS.join('\n \n')}\n\n`],
  ['padded lines', formatLines((word) => `  ${word}\t `)],
  ['duplicates', `${LIST}\n${LIST.toLowerCase()}`],
  ['definitions after a tab', formatLines((word) => `${word}\ta thing [n -S]`)],
  ['definitions after a space', formatLines((word) => `${word} a thing`)],
  ['lowercase words with definitions', formatLines((word) => `${word.toLowerCase()} a thing`)],
  ['definitions after a colon', formatLines((word) => `${word}: a thing`)],
  ['definitions after a dash', formatLines((word) => `${word} – a thing`)],
  ['a definition on the first line only', LIST.replace('AA', 'AA rough lava')],
  ['a definition on a later line only', LIST.replace('EMU', 'EMU a large bird')],
  ['quoted CSV fields', formatLines((word) => `"${word}","a thing, or another"`)],
  ['many CSV columns', formatLines((word) => `${word};noun;m;s;12;0.5`)],
  ['origin marks', formatLines((word) => `${word}#`)],
])('reads a list with %s', (_name, text) => {
  expect(parseFile(text)).toEqual({ words: WORDS, skippedLineCount: 0 });
});

test.each([
  ['a title', `My word list\n${LIST}`],
  ['an uppercase title', `MY WORD LIST\n${LIST}`],
  ['a title with an acronym', `TWL word list\n${LIST}`],
  ['a one-word title', `SOWPODS\n${LIST}`],
  ['a one-word title that is a word', `Words\n${LIST}`],
  ['a title after blank lines', `\n\nMy word list\n\n${LIST}`],
  ['a comment', `# version 3\n${LIST}`],
  ['a CSV header', `word,definition\n${formatLines((word) => `${word},a thing`)}`],
  [
    'a title above definitions',
    `Collins Words (2019)\n\n${formatLines((word) => `${word} a thing`)}`,
  ],
  [
    'a title in the format of the definitions',
    `my word list\n${formatLines((word) => `${word.toLowerCase()} a thing`)}`,
  ],
  ['a phrase', `${LIST}\nbona fide`],
  ['a line of comma-separated words', `${LIST}\nRAM,RAT,RAY,ROE,YAK,ZHO`],
  ['a hyphenated word', `${LIST}\nWELL-KNOWN`],
  ['a word with an apostrophe', `${LIST}\nCAN'T`],
  ['a word with a digit', `${LIST}\nMP3`],
  ['a word of 1 letter', `${LIST}\nZ`],
  ['a word of 16 letters', `${LIST}\n${'Z'.repeat(16)}`],
])('skips and counts %s', (_name, text) => {
  expect(parseFile(text)).toEqual({ words: WORDS, skippedLineCount: 1 });
});

test('skips a title and the column names below it', () => {
  const text = `My word list\n\nword,definition\n${formatLines((word) => `${word},a thing`)}`;

  expect(parseFile(text)).toEqual({ words: WORDS, skippedLineCount: 2 });
});

test('keeps the first word of an unsorted list', () => {
  const words = [...WORDS].reverse();

  expect(parseFile(words.join('\n')).words).toEqual(words);
});

test('keeps a known word that was added above a sorted list', () => {
  expect(parseFile(`ZEBRA\n${LIST}`).words).toContain('ZEBRA');
});

test.each(['NFC', 'NFD'])('folds %s text for the language', (form) => {
  expect(parseFile('ñandú\nacción'.normalize(form), 'es').words).toEqual(['ÑANDU', 'ACCION']);
});

test('decodes characters and line endings at any offset from a chunk boundary', () => {
  fc.assert(
    fc.property(fc.nat(30), (paddingLength) => {
      const text = ' '.repeat(paddingLength) + 'ñu\t€😀\r\naño\t€😀\r\n'.repeat(400);

      expect(parseFile(text, 'es')).toEqual({ words: ['ÑU', 'AÑO'], skippedLineCount: 0 });
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['Latin-1 text', Buffer.from('café\nthé', 'latin1'), 'notUtf8'],
  ['UTF-16 with a byte-order mark', Buffer.from(`\ufeff${LIST}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 without a byte-order mark', Buffer.from(LIST, 'utf16le'), 'notUtf8'],
  ['a file over the size limit', Buffer.alloc(MAX_WORD_LIST_BYTES + 1, 'CAT\n'), 'fileTooLarge'],
  ['an empty file', '', 'noWords'],
  ['a list in another script', 'кот\nпёс', 'noWords'],
  ['a short list on one line', WORDS.join(', '), 'noWords'],
  ['a long list on one line', 'cat,dog,'.repeat(5000), 'noWords'],
])('rejects %s', (_name, content, code) => {
  expect(() => parseFile(content)).toThrow(expect.objectContaining({ code }));
});

test('rejects more distinct words than the limit', () => {
  const digitLetters = [...'ABCDEFGHIJ'];
  let text = '\n';
  for (let wordCount = 1; wordCount < MAX_WORD_LIST_WORD_COUNT; wordCount *= digitLetters.length) {
    text = digitLetters.map((letter) => text.replaceAll('\n', `${letter}\n`)).join('');
  }

  expect(() => parseFile(`${text}ZEBRA`)).toThrow(
    expect.objectContaining({ code: 'tooManyWords' }),
  );
});
