import fc from 'fast-check';
import { createRow, playGuess, wordArbitrary, wordListArbitrary } from '../../test/referenceDaily';
import { createLexicon } from '../lexicon/buildLexicon';
import { runSteps } from '../lexicon/steps';
import { LANGUAGE_CODES } from '../rules/languages';
import { findCandidates } from './candidates';
import { rankGuessesByEntropy } from './fewestGuesses';
import { DAILY_MODELS } from './model';
import { isSolved, MAX_ROW_COUNT } from './puzzle';

const RILL_LEXICON = createLexicon(
  ['BRILL', 'DRILL', 'FRILL', 'GRILL', 'KRILL', 'TRILL', 'FUDGE', 'MOUSY'].map((word) => ({
    word,
    tier: 2,
  })),
);
const TRILL_ROW = createRow('TRILL', '-GGGG');

function rankGuesses(lexicon, rows, options = {}) {
  return runSteps(rankGuessesByEntropy({ lexicon, rows }, options));
}

test('leads with a word that splits candidates which differ in one letter', () => {
  const [best] = rankGuesses(RILL_LEXICON, [TRILL_ROW]);

  expect(best).toEqual({ word: 'FUDGE', isCandidate: false, strength: 1 });
});

test('omits a word that can neither win nor inform', () => {
  const lexicon = createLexicon(['DRILL', 'FRILL', 'GRILL', 'MOUSY']);

  expect(rankGuesses(lexicon, [TRILL_ROW]).map(({ word }) => word)).not.toContain('MOUSY');
});

test('offers only candidates for the last row', () => {
  const rows = Array(MAX_ROW_COUNT - 1).fill(TRILL_ROW);

  expect(rankGuesses(RILL_LEXICON, rows).map(({ isCandidate }) => isCandidate)).toEqual(
    Array(5).fill(true),
  );
});

test('leads with the likelier of two candidates', () => {
  const lexicon = createLexicon(['BOSTA', { word: 'COSTA', tier: 0 }], 'es');

  expect(rankGuesses(lexicon, []).map(({ word }) => word)).toEqual(['COSTA', 'BOSTA']);
});

test('offers nothing without a candidate', () => {
  expect(rankGuesses(RILL_LEXICON, [createRow('ZZZZZ', 'G----')])).toEqual([]);
});

test.each(LANGUAGE_CODES)(
  'opens with the precomputed guesses that a list in "%s" has',
  (language) => {
    const [, ...words] = DAILY_MODELS[language].openings.map(({ word }) => word);

    const suggestions = rankGuesses(createLexicon(words, language), []);

    expect(suggestions).toHaveLength(5);
    expect(suggestions.map(({ word }) => word)).toEqual(words.slice(0, 5));
  },
);

test('omits a precomputed opening that the list flags as offensive', () => {
  const [word, ...otherWords] = DAILY_MODELS.en.openings.map((opening) => opening.word);
  const lexicon = createLexicon([{ word, isOffensive: true }, ...otherWords]);

  expect(rankGuesses(lexicon, []).map((suggestion) => suggestion.word)).not.toContain(word);
});

test('marks exactly the candidates as possible answers', () => {
  fc.assert(
    fc.property(wordListArbitrary, wordArbitrary, (words, guess) => {
      const lexicon = createLexicon(words);
      const rows = [playGuess(guess, words[0])];
      const candidates = findCandidates({ lexicon, rows });

      for (const { word, isCandidate } of rankGuesses(lexicon, rows)) {
        expect(isCandidate).toBe(candidates.includes(word));
      }
    }),
  );
});

test('keeps green letters at their indexes and uses yellow ones in hard mode', () => {
  fc.assert(
    fc.property(wordListArbitrary, wordArbitrary, (words, guess) => {
      const row = playGuess(guess, words[0]);
      const greenPattern = [...guess].map((letter, index) =>
        row.colours[index] === 'green' ? letter : '.',
      );
      const foundLetters = [...guess].filter((_, index) => row.colours[index] !== 'gray');

      for (const { word } of rankGuesses(createLexicon(words), [row], { isHardMode: true })) {
        expect(word).toMatch(new RegExp(greenPattern.join('')));
        expect([...word].sort().join('')).toMatch(new RegExp(foundLetters.sort().join('.*')));
      }
    }),
  );
});

test('solves any word of a small list within the rows of a game', () => {
  fc.assert(
    fc.property(wordListArbitrary, (words) => {
      const lexicon = createLexicon(words);
      const rows = [];

      while (!isSolved(rows) && rows.length < MAX_ROW_COUNT) {
        rows.push(playGuess(rankGuesses(lexicon, rows)[0].word, words[0]));
      }

      expect(isSolved(rows)).toBe(true);
    }),
    { numRuns: 30 },
  );
});
