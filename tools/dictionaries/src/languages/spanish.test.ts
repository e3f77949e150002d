import { hasEncliticPronoun } from './spanish';

const VERB_FORMS = new Set(['dar', 'dando']);

test.each(['darle', 'dárselo', 'dándonos', 'dímelo'])('%s has an enclitic pronoun', (word) => {
  expect(hasEncliticPronoun(word, VERB_FORMS)).toBe(true);
});

test.each(['fuerte', 'dábamos', 'rápidamente', 'oíste'])('%s has no enclitic pronoun', (word) => {
  expect(hasEncliticPronoun(word, VERB_FORMS)).toBe(false);
});
