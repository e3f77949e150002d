import fc from 'fast-check';
import { arbitraryText } from '../../test/searchArbitraries';
import { createLexicon } from './buildLexicon';
import { importWordList } from './importWordList';
import { listEntries } from './lexicon';
import { loadLexicon } from './loadLexicon';
import { runSteps } from './steps';
import { RAREST_TIER } from './wordInfo';

const MANY_WORDS = [...new Set(fc.sample(fc.noBias(arbitraryText('en', 2, 15)), 5000))];

test('copies tiers and offensive flags from the reference lexicon', () => {
  const reference = createLexicon([
    { word: 'CAT', tier: 0 },
    { word: 'CUR', tier: 3, isOffensive: true },
    { word: 'DOG', tier: 0 },
  ]);

  const { file } = runSteps(importWordList('qat\ncur\ncat', reference));

  expect(listEntries(loadLexicon(file))).toEqual([
    { word: 'CAT', tier: 0, isOffensive: false },
    { word: 'CUR', tier: 3, isOffensive: true },
    { word: 'QAT', tier: RAREST_TIER, isOffensive: false },
  ]);
});

test('uses the language of the reference lexicon', () => {
  const { file } = runSteps(importWordList('coche', createLexicon([], 'es')));

  expect(loadLexicon(file).language).toBe('es');
});

test('counts the distinct words and the skipped lines', () => {
  const result = runSteps(importWordList('cat\ndog\ncat\n42', createLexicon([])));

  expect(result).toMatchObject({ wordCount: 2, skippedLineCount: 1 });
});

test('compiles an unsorted list that takes many steps', () => {
  const { file } = runSteps(importWordList(MANY_WORDS.join('\n'), createLexicon([])));

  expect(listEntries(loadLexicon(file)).map(({ word }) => word)).toEqual([...MANY_WORDS].sort());
});

test.each(['en', 'es'])('reports progress that rises from 0 to nearly 1 in %s', (language) => {
  const progressValues = [...importWordList(MANY_WORDS.join('\n'), createLexicon([], language))];

  expect(progressValues).toEqual([...progressValues].sort((left, right) => left - right));
  expect([progressValues[0], progressValues.at(-1)]).toEqual([0, expect.closeTo(1, 1)]);
});
