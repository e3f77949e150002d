import fc from 'fast-check';
import { groupByEndings } from './groupByEndings';
import { collectForms } from './lexeme';

const PARADIGMS = [{ lemmaEnding: 'en', formEndings: ['e', 't', 'te'] }];

test('groups the forms of a lemma', () => {
  expect(groupByEndings(new Set(['sagt', 'sagen', 'sagte']), PARADIGMS)).toEqual([
    { lemma: 'sagen', forms: ['sagen', 'sagt', 'sagte'] },
  ]);
});

test('does not group by a stem of two letters', () => {
  expect(groupByEndings(new Set(['aren', 'art']), PARADIGMS)).toHaveLength(2);
});

test('neither adds nor removes a word', () => {
  const word = fc
    .tuple(fc.constantFrom('sag', 'sagt', 'ar'), fc.constantFrom('', 'e', 'en', 't', 'te'))
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(collectForms(groupByEndings(new Set(words), PARADIGMS))).toEqual(new Set(words));
    }),
  );
});
