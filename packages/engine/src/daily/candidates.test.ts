import fc from 'fast-check';
import {
  createRow,
  getReferenceFeedback,
  playGuess,
  wordArbitrary,
  wordListArbitrary,
} from '../../test/referenceDaily';
import { createLexicon } from '../lexicon/buildLexicon';
import { findCandidates } from './candidates';

const guessesArbitrary = fc.array(wordArbitrary, { maxLength: 3 });

test('applies green, yellow and gray cells', () => {
  const lexicon = createLexicon(['CATCH', 'COCOA', 'CHALK', 'CAROL', 'MATCH', 'CLOUD']);

  expect(findCandidates({ lexicon, rows: [createRow('CRANE', 'G-Y--')] }).sort()).toEqual([
    'CATCH',
    'COCOA',
  ]);
});

test('excludes a repeated letter from the position of its gray copy', () => {
  const lexicon = createLexicon(['ABIDE', 'CIDER', 'INDEX']);

  expect(findCandidates({ lexicon, rows: [createRow('SPEED', '--Y-Y')] })).toEqual(['ABIDE']);
});

test('reads a gray before a yellow of the same letter as the reverse', () => {
  const lexicon = createLexicon(['ABIDE', 'CIDER', 'INDEX']);

  expect(findCandidates({ lexicon, rows: [createRow('SPEED', '---YY')] })).toEqual(['ABIDE']);
});

test('returns no word for contradictory rows', () => {
  const rows = [createRow('CRANE', 'G----'), createRow('CRANE', '-----')];

  expect(findCandidates({ lexicon: createLexicon(['CLOUD', 'MOIST']), rows })).toEqual([]);
});

test('ignores a partial row', () => {
  const rows = [createRow('CRA', '-----')];

  expect(findCandidates({ lexicon: createLexicon(['CRANE', 'CAT']), rows })).toEqual(['CRANE']);
});

test('accepts a guess with a letter that the lexicon lacks', () => {
  const rows = [createRow('ÑANDU', '-YY--')];

  expect(findCandidates({ lexicon: createLexicon(['CRANE']), rows })).toEqual(['CRANE']);
});

test('counts a Spanish digraph as two letters', () => {
  const lexicon = createLexicon(['COCHE', 'COCHES'], 'es');

  expect(findCandidates({ lexicon, rows: [] })).toEqual(['COCHE']);
});

test('lists common words first, then in the order of the alphabet', () => {
  const lexicon = createLexicon(['OASIS', 'ÑANDU', { word: 'ZORRO', tier: 0 }], 'es');

  expect(findCandidates({ lexicon, rows: [] })).toEqual(['ZORRO', 'ÑANDU', 'OASIS']);
});

test('lists an English plural after a rarer uninflected word', () => {
  const lexicon = createLexicon([
    { word: 'CALLS', tier: 0 },
    { word: 'CAULK', tier: 2 },
  ]);

  expect(findCandidates({ lexicon, rows: [] })).toEqual(['CAULK', 'CALLS']);
});

test('omits an offensive word by default', () => {
  const lexicon = createLexicon([{ word: 'CRANE', isOffensive: true }]);

  expect(findCandidates({ lexicon, rows: [] })).toEqual([]);
});

test('lists an offensive word if includesOffensive is set', () => {
  const lexicon = createLexicon([{ word: 'CRANE', isOffensive: true }]);

  expect(findCandidates({ lexicon, rows: [], includesOffensive: true })).toEqual(['CRANE']);
});

test('never drops the true answer', () => {
  fc.assert(
    fc.property(wordListArbitrary, guessesArbitrary, (words, guesses) => {
      const rows = guesses.map((guess) => playGuess(guess, words[0]));

      expect(findCandidates({ lexicon: createLexicon(words), rows })).toContain(words[0]);
    }),
  );
});

test('keeps exactly the words that reproduce the reference feedback', () => {
  fc.assert(
    fc.property(wordListArbitrary, guessesArbitrary, (words, guesses) => {
      const rows = guesses.map((guess) => playGuess(guess, words[0]));
      const expectedWords = words.filter((word) =>
        rows.every(
          ({ letters, colours }) => getReferenceFeedback(letters, word).join() === colours.join(),
        ),
      );

      expect(findCandidates({ lexicon: createLexicon(words), rows }).sort()).toEqual(
        expectedWords.sort(),
      );
    }),
  );
});
