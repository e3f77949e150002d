import { createLexicon } from '../lexicon/buildLexicon';
import { lookupWord } from '../lexicon/lexicon';
import { findHoneycombWords, findPangramWords } from './honeycomb';

const PUZZLE = { letters: [...'AELNPTY'], centerLetter: 'P' };

test('scores 1 for four letters, the length for more, and 7 extra for a pangram', () => {
  const { words } = findHoneycombWords(createLexicon(['APPLE', 'PENALTY', 'PLAN']), PUZZLE);

  expect(words.map(({ points }) => points)).toEqual([5, 14, 1]);
});

test.each([
  ['is shorter than four letters', 'PEN'],
  ['lacks the center letter', 'LATE'],
  ['has another letter', 'PLANS'],
])('omits a word that %s', (_reason, word) => {
  expect(findHoneycombWords(createLexicon([word]), PUZZLE).words).toEqual([]);
});

test('leads the pangram list with perfect pangrams, then other pangrams', () => {
  const lexicon = createLexicon([
    { word: 'APPLE', tier: 0 },
    { word: 'PATENTLY', tier: 1 },
    'PENALTY',
  ]);

  const { words } = findPangramWords(lexicon, PUZZLE);

  expect(words.map(({ word }) => word)).toEqual(['PENALTY', 'PATENTLY', 'APPLE']);
});

describe('an offensive word', () => {
  const lexicon = createLexicon(['PLAN', { word: 'PENALTY', isOffensive: true }]);

  test('is left out of the list and the totals', () => {
    expect(findHoneycombWords(lexicon, PUZZLE)).toMatchObject({
      words: [{ word: 'PLAN' }],
      totals: { wordCount: 1, points: 1, pangramCount: 0 },
    });
  });

  test('is still found by a lookup', () => {
    expect(lookupWord(lexicon, 'PENALTY')).not.toBeNull();
  });
});
