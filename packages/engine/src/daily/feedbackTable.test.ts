import fc from 'fast-check';
import { getReferenceFeedback, wordArbitrary, wordListArbitrary } from '../../test/referenceDaily';
import { COLOURS } from './feedback';
import { createFeedbackTable } from './feedbackTable';

function createUniformTable(words) {
  return createFeedbackTable(words.map((word) => ({ word, weight: 1 })));
}

test('encodes the reference feedback of each candidate', () => {
  fc.assert(
    fc.property(wordArbitrary, wordListArbitrary, (guess, words) => {
      const expectedCodes = words.map((word) =>
        getReferenceFeedback(guess, word).reduceRight(
          (code, colour) => 3 * code + COLOURS.indexOf(colour),
          0,
        ),
      );

      expect(createUniformTable(words).getCodes(guess)).toEqual(Uint8Array.from(expectedCodes));
    }),
  );
});

test('gives one bit to a guess whose one informative letter halves the candidates', () => {
  expect(createUniformTable(['DRILL', 'GRILL']).estimateEntropy('DOUBT')).toBe(1);
});
