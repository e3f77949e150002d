import { readdirSync } from 'node:fs';
import { buildLexiconFile, listEntries, lookupWordInFile } from '@word-finder/engine/lexicon';
import { LANGUAGE_CODES } from '@word-finder/engine/rules';
import { createManifest } from '../src/buildManifest';
import { readCompiledList, readLexiconFile, readManifest } from '../src/compiledLists';
import { OUTPUT_DIRECTORY } from '../src/paths';
import { readJson } from '../src/textFiles';
import { readReview } from '../src/words/review';

const manifest = readManifest();
const licenses = readJson(OUTPUT_DIRECTORY, 'licenses.json');

// The American list stops at a SCOWL level below that of the rarest reviewed words.
const fullLists = manifest.filter(
  ({ id, variant }) => variant === 'tournament' && id !== 'en-us-tournament',
);

test('the manifest describes the compiled files', () => {
  expect(manifest).toEqual(createManifest());
});

test('the manifest names every compiled file', () => {
  const fileNames = readdirSync(OUTPUT_DIRECTORY).filter((name) => name.endsWith('.dawg'));

  expect(manifest.map(({ fileName }) => fileName).sort()).toEqual(fileNames.sort());
});

test('there are 30 lists, no two with the same word count', () => {
  expect(new Set(manifest.map(({ wordCount }) => wordCount)).size).toBe(30);
});

test.each(LANGUAGE_CODES)('%s has a tournament and a casual list', (code) => {
  const variants = manifest
    .filter(({ language }) => language === code)
    .map(({ variant }) => variant);

  expect(new Set(variants)).toEqual(new Set(['tournament', 'casual']));
});

test('compiling the entries of a list reproduces its file', () => {
  const entries = listEntries(readCompiledList('sv-casual'));

  expect(buildLexiconFile(entries, 'sv')).toBe(readLexiconFile('sv-casual'));
});

test('the family list has no offensive word', () => {
  const entries = listEntries(readCompiledList('en-family-casual'));

  expect(entries.filter(({ isOffensive }) => isOffensive)).toEqual([]);
});

test('the source of every list has a licence notice', () => {
  const names = licenses.sources.filter(({ notice }) => notice !== '').map(({ name }) => name);

  expect(names).toEqual(expect.arrayContaining(manifest.map(({ source }) => source)));
});

test('the notice of SCOWL includes that of UKACD', () => {
  const { notice } = licenses.sources.find(({ name }) => name === 'SCOWL');

  expect(notice).toContain('Copyright (c) J Ross Beresford 1993-1999. All Rights Reserved.');
});

describe.each(fullLists)('$id', ({ id, language, locale }) => {
  const review = readReview(language, locale);
  const file = readLexiconFile(id);

  test('has exactly the reviewed two-letter words', () => {
    const words = listEntries(readCompiledList(id), 2).map(({ word }) => word);

    expect(new Set(words)).toEqual(new Set(review.twoLetterWords));
  });

  test('has every allowed word', () => {
    expect(review.allowedWords.filter((word) => !lookupWordInFile(file, word))).toEqual([]);
  });

  test('has no denied word', () => {
    expect([...review.deniedWords].filter((word) => lookupWordInFile(file, word))).toEqual([]);
  });
});
