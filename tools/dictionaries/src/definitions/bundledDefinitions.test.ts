import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createDefinitions } from '@word-finder/engine/definitions';
import { listEntries } from '@word-finder/engine/lexicon';
import { readCompiledList } from '../compiledLists';
import { OUTPUT_DIRECTORY } from '../paths';

const ASSETS_DIRECTORY = path.dirname(OUTPUT_DIRECTORY);
const { lookupDefinition } = createDefinitions((assetPath) =>
  readFile(path.join(ASSETS_DIRECTORY, assetPath), 'utf8'),
);

async function measureEnglishCoverage(entries) {
  let definedCount = 0;
  for (const { word } of entries) {
    definedCount += (await lookupDefinition(word, 'en')) === null ? 0 : 1;
  }
  return definedCount / entries.length;
}

function listFileSizes() {
  const directory = path.join(ASSETS_DIRECTORY, 'definitions');
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => statSync(path.join(directory, relativePath)))
    .filter((stats) => stats.isFile())
    .map(({ size }) => size);
}

test('defines every English two-letter word', async () => {
  expect(await measureEnglishCoverage(listEntries(readCompiledList('en-tournament'), 2))).toBe(1);
});

test('defines 95% of English three-letter words', async () => {
  expect(
    await measureEnglishCoverage(listEntries(readCompiledList('en-tournament'), 3)),
  ).toBeGreaterThanOrEqual(0.95);
});

test('defines 95% of the US casual list', async () => {
  expect(
    await measureEnglishCoverage(listEntries(readCompiledList('en-us-casual'))),
  ).toBeGreaterThanOrEqual(0.95);
});

test.each([
  ['en', 'AT', 'preposition', 'position'],
  ['en', 'TUNA', 'noun', 'marine'],
  ['en', 'GIFT', 'noun', 'acquired'],
  ['de', 'GIFT', 'noun', 'Substanz'],
  ['fr', 'PAIN', 'noun', 'aliment'],
  ['sv', 'HUS', 'noun', 'byggnad'],
  ['nl', 'HUIS', 'noun', 'gebouw'],
  ['it', 'LUGLIO', 'noun', 'mese'],
])('gives the main sense of %s %s', async (language, word, partOfSpeech, glossPart) => {
  expect(await lookupDefinition(word, language)).toEqual({
    partOfSpeech,
    gloss: expect.stringContaining(glossPart),
    baseWord: null,
  });
});

test.each([
  ['en', 'QUARTS', 'quart'],
  ['en', 'HOPED', 'hope'],
  ['en', 'HOPPED', 'hop'],
  ['en', 'SINGED', 'singe'],
  ['en', 'MICE', 'mouse'],
  ['en', 'WAS', 'be'],
  ['en', 'OWNER', null],
  ['de', 'HÄUSER', 'Haus'],
  ['de', 'GING', 'gehen'],
  ['nl', 'GEWERKT', 'werken'],
  ['sv', 'HUSEN', 'hus'],
  ['fr', 'CHEVAUX', 'cheval'],
  ['it', 'ANDIAMO', 'andare'],
])('gives %s %s the base word %s', async (language, word, baseWord) => {
  expect(await lookupDefinition(word, language)).toMatchObject({ baseWord });
});

test('totals at most 10 MB', () => {
  expect(listFileSizes().reduce((sum, size) => sum + size)).toBeLessThanOrEqual(10_000_000);
});

test('has no file over 24 KB', () => {
  expect(Math.max(...listFileSizes())).toBeLessThanOrEqual(24_000);
});
