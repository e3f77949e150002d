import { createLexicon } from '../lexicon/buildLexicon';
import { getRuleSet } from '../rules/ruleSets';
import { getWordRelations } from './wordRelations';

test('lists the hooks, longer words and anagrams of a word', () => {
  const lexicon = createLexicon(['ACT', 'CAT', 'CATS', 'SCAT', { word: 'CATTLE', tier: 0 }]);

  expect(getWordRelations(lexicon, getRuleSet('classic', 'en'), 'CAT')).toEqual({
    frontHooks: ['S'],
    backHooks: ['S'],
    longerWords: ['CATTLE', 'CATS'],
    anagrams: ['ACT'],
  });
});

test.each([
  ['AMA', ['L', 'LL']],
  ['LAMA', []],
])('treats a Spanish digraph as one hook: %s takes %j', (word, expected) => {
  const lexicon = createLexicon(['AMA', 'LAMA', 'LLAMA'], 'es');

  expect(getWordRelations(lexicon, getRuleSet('classic', 'es'), word).frontHooks).toEqual(expected);
});
