import { RAREST_TIER } from '@word-finder/engine/lexicon';
import { getTier, rankWords } from './commonness';

const NOUN = { lemma: 'MESA', forms: ['MESA', 'MESAS'] };
const VERB = { lemma: 'MESAR', forms: ['MESAR', 'MESA', 'MESOU'] };

function rankWord(word, lexemes, frequencyList) {
  return rankWords(lexemes, frequencyList).find((rankedWord) => rankedWord.word === word);
}

test('gives no rank to a token that is not a word', () => {
  expect(rankWord('MESA', [NOUN], ['JOHN', 'MESA']).rank).toBe(0);
});

test('gives an inflection the lexeme rank of its lemma', () => {
  expect(rankWord('MESAS', [NOUN], ['MESA'])).toMatchObject({ rank: Infinity, lexemeRank: 0 });
});

test('ranks a lexeme by its best form when its lemma has no rank', () => {
  expect(rankWord('MESAR', [VERB], ['MESOU']).lexemeRank).toBe(0);
});

test('does not rank a lexeme by a form that a ranked lemma accounts for', () => {
  expect(rankWord('MESOU', [NOUN, VERB], ['MESA']).lexemeRank).toBe(Infinity);
});

test.each([
  [3_999, 3_999, 0],
  [4_000, 0, 1],
  [12_000, 0, 2],
  [Infinity, 0, 3],
  [Infinity, 19_999, 4],
  [20_000, 20_000, 5],
  [Infinity, Infinity, RAREST_TIER],
])('rank %d with lexeme rank %d is tier %d', (rank, lexemeRank, expectedTier) => {
  expect(getTier({ word: 'MESA', rank, lexemeRank })).toBe(expectedTier);
});
