import fc from 'fast-check';
import { getReferenceFeedback, wordArbitrary } from '../../test/referenceDaily';
import { getFeedback } from './feedback';

test('colours only as many copies of a letter as the answer has', () => {
  expect(getFeedback('SPEED', 'ABIDE')).toEqual(['gray', 'gray', 'yellow', 'gray', 'yellow']);
});

test('matches the reference feedback', () => {
  fc.assert(
    fc.property(wordArbitrary, wordArbitrary, (guess, answer) => {
      expect(getFeedback(guess, answer)).toEqual(getReferenceFeedback(guess, answer));
    }),
    { numRuns: 1000 },
  );
});
