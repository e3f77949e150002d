import { createLexicon } from '../lexicon/buildLexicon';
import { LANGUAGES } from '../rules/languages';
import { getRuleSet } from '../rules/ruleSets';
import { findWords } from './findWords';

function searchEntries(entries, query, language = 'en', options = {}) {
  return findWords(
    createLexicon(entries, language),
    getRuleSet('classic', language),
    query,
    options,
  );
}

function listScores(entries, query, language, options) {
  const { words } = searchEntries(entries, query, language, options);
  return words.map(({ word, score }) => `${word} ${score}`);
}

test('assigns a blank to the letter that the rack lacks, for no points', () => {
  const { words } = searchEntries(['QUIET'], { rack: [...'QU#TE'] });

  expect(words).toMatchObject([{ word: 'QUIET', score: 13, blankPositions: [2] }]);
});

test('orders by score, then alphabetically', () => {
  expect(listScores(['TA', 'AT', 'CAT', 'ACT'], { rack: [...'CAT'] })).toEqual([
    'ACT 5',
    'CAT 5',
    'AT 2',
    'TA 2',
  ]);
});

test.each([
  ['RETINAS', 'RETAINS 57'],
  ['RETINA#', 'RETAINS 56'],
  ['RETINASE', 'RETAINS 7'],
])('gives the bingo bonus only to a rack of exactly 7: %s scores %s', (rack, expected) => {
  expect(listScores(['RETAINS'], { rack: [...rack] })).toEqual([expected]);
});

test('gives no bingo bonus if a board tile replaces a rack tile', () => {
  const query = { rack: [...'RETINAS'], boardTiles: ['R'] };

  expect(listScores(['RETAINS', 'TRAINERS'], query)).toEqual(['TRAINERS 58', 'RETAINS 7']);
});

test('requires every board tile and at least one rack tile', () => {
  const { words } = searchEntries(['AT', 'CAT', 'COT'], { rack: [...'CO'], boardTiles: [...'AT'] });

  expect(words).toMatchObject([{ word: 'CAT', boardPositions: [1, 2] }]);
});

test('scores with the rule set of each search', () => {
  const lexicon = createLexicon(['RETAINS']);
  const getScore = (id) =>
    findWords(lexicon, getRuleSet(id, 'en'), { rack: [...'RETINAS'] }).words[0].score;

  expect(['classic', 'friends', 'classic'].map(getScore)).toEqual([57, 43, 57]);
});

test.each([
  ['C A RR O', ['CARRO 13']],
  ['C A R R O', []],
  ['C O CH E', ['COCHE 10']],
  ['C O C H E', []],
])('the Spanish tiles %s give %j', (rack, expected) => {
  expect(listScores(['CARRO', 'COCHE'], { rack: rack.split(' ') }, 'es')).toEqual(expected);
});

test('forms a digraph from single letters if joinsDigraphs is false', () => {
  expect(listScores(['COCHE'], { rack: [...'COCHE'], joinsDigraphs: false }, 'es')).toEqual([
    'COCHE 12',
  ]);
});

test('marks both letters of a digraph that a blank supplies', () => {
  const { words } = searchEntries(['COCHE'], { rack: [...'COE#'] }, 'es');

  expect(words).toMatchObject([{ blankPositions: [2, 3] }]);
});

test.each([
  ['SCHON', 'SCHON 10'],
  ['SCHÖN', 'SCHÖN 16'],
])('the German rack %s gives only %s', (rack, expected) => {
  expect(listScores(['SCHON', 'SCHÖN'], { rack: [...rack] }, 'de')).toEqual([expected]);
});

test('hides offensive words by default', () => {
  expect(listScores(['ACT', { word: 'CAT', isOffensive: true }], { rack: [...'CAT'] })).toEqual([
    'ACT 5',
  ]);
});

test('ranks all matches before it caps them at 2,000', () => {
  const appendLetters = (prefix) => LANGUAGES.en.letters.map((letter) => prefix + letter);
  const entries = [...'AEIZ'].flatMap(appendLetters).flatMap(appendLetters);

  const { words, isCapped } = searchEntries(entries, {
    filters: [{ type: 'pattern', pattern: '*' }],
  });

  expect([words[0].word, words.length, isCapped]).toEqual(['ZQQ', 2000, true]);
});

test('finds a bingo after words that use every real tile have filled the list', () => {
  const entries = ['RETAIN', 'RETINA', 'TRAINER'];

  expect(listScores(entries, { rack: [...'RETINA#'] }, 'en', { limit: 1 })).toEqual(['TRAINER 56']);
});

test('finds a word with a digraph tile after lower scores have filled the list', () => {
  const rack = ['A', 'E', 'O', 'O', 'CH'];

  expect(listScores(['EA', 'EO', 'OCHO'], { rack }, 'es', { limit: 1 })).toEqual(['OCHO 7']);
});

test.each([
  ['en', 'UI##', 'QUIZ', 'QZ'],
  ['es', 'COE#', 'COCHE', 'H'],
])('in %s, the blanks of %s supply the required letters of %s', (language, rack, word, letters) => {
  const query = { rack: [...rack], filters: [{ type: 'contains', letters }] };

  expect(searchEntries([word], query, language).words).toMatchObject([{ word }]);
});

test.each([
  { type: 'contains', letters: 'AÑ' },
  { type: 'pattern', pattern: '*Ñ*' },
  { type: 'pattern', pattern: '?'.repeat(35) },
  { type: 'length', lengths: [35] },
  { type: 'letterAt', index: 32, letters: 'C' },
  { type: 'letterCount', letters: 'A', minCount: 33, maxCount: 40 },
])('matches nothing for the out-of-range filter %j', (filter) => {
  expect(listScores(['CAT'], { filters: [filter] })).toEqual([]);
});

test('finds no palindrome in a lexicon without one', () => {
  expect(listScores(['CAT'], { filters: [{ type: 'shape', shape: 'palindrome' }] })).toEqual([]);
});
