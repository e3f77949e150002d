import { createI18n } from '../../i18n/createI18n';
import { describeFilter } from './describeFilter';

test.each([
  [{ type: 'length', lengths: [6] }, '6 letters'],
  [{ type: 'length', lengths: [4, 5, 6] }, '4–6 letters'],
  [{ type: 'length', lengths: [4, 6] }, '4/6 letters'],
  [{ type: 'length', lengths: [13, 14, 15] }, '13+ letters'],
  [{ type: 'length', lengths: [2, 3, 4] }, 'Up to 4 letters'],
  [{ type: 'endsWith', alternatives: ['S', 'ED'], isNegated: true }, 'Doesn’t end with S/ED'],
  [{ type: 'letterAt', index: 0, letters: 'AEIOU' }, 'Letter 1: vowel'],
  [{ type: 'letterAt', index: -2, letters: 'V' }, 'Letter 2 from the end: V'],
  [{ type: 'letterCount', letters: 'E', minCount: 2, maxCount: 15 }, '2+ × E'],
  [{ type: 'shape', shape: 'repeatedLetter', isNegated: true }, 'No repeated letter'],
])('describes %j as "%s"', (filter, expectedLabel) => {
  expect(describeFilter(filter, 'en', createI18n('en').t)).toBe(expectedLabel);
});
