import fc from 'fast-check';
import { createRow, wordListArbitrary } from '../../test/referenceDaily';
import { createLexicon } from '../lexicon/buildLexicon';
import { rankGuessesByCoverage } from './coverage';

test('suggests only candidates', () => {
  const puzzle = {
    lexicon: createLexicon(['CATCH', 'SLATE']),
    rows: [createRow('CRANE', 'G-Y--')],
  };

  expect(rankGuessesByCoverage(puzzle)).toEqual([
    { word: 'CATCH', isCandidate: true, strength: 1 },
  ]);
});

test('breaks a tie by commonness', () => {
  const lexicon = createLexicon(['ACTOS', { word: 'COSTA', tier: 0 }], 'es');

  expect(rankGuessesByCoverage({ lexicon, rows: [] }).map(({ word }) => word)).toEqual([
    'COSTA',
    'ACTOS',
  ]);
});

test('ranks by the number of candidates that hold each distinct letter', () => {
  fc.assert(
    fc.property(wordListArbitrary, (words) => {
      const getCoverage = (word) =>
        [...new Set(word)].flatMap((letter) => words.filter((other) => other.includes(letter)))
          .length;
      const expectedWords = [...words].sort().sort((a, b) => getCoverage(b) - getCoverage(a));

      const suggestions = rankGuessesByCoverage({ lexicon: createLexicon(words), rows: [] });

      expect(suggestions.map(({ word }) => word)).toEqual(expectedWords.slice(0, 5));
    }),
  );
});
