import { createRow } from '../../test/referenceDaily';
import { isSolved } from './puzzle';

test.each([
  ['CRANE', 'GGGGG', true],
  ['CRANE', 'GGGGY', false],
  ['CRA', 'GGG', false],
  ['', '', false],
])('isSolved for "%s" with "%s" is %s', (letters, feedback, expected) => {
  expect(isSolved([createRow(letters, feedback)])).toBe(expected);
});
