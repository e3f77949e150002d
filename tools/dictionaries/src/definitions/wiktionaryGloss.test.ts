import { cleanWiktionaryGloss } from './wiktionaryGloss';

test.each([
  ['it', '}}, }} grasso nel sangue', 'grasso nel sangue'],
  ['it', '(verbo) muoversi', 'muoversi'],
  ['fr', 'Unité de base du vivant|2.a', 'unité de base du vivant'],
  ['fr', '(Familier) Voiture.', '(familier) voiture'],
  ['de', 'ohne Plural: Holz der Eiche', 'Holz der Eiche'],
])('cleans the %s gloss "%s"', (language, rawGloss, expected) => {
  expect(cleanWiktionaryGloss(rawGloss, 'lemma', language)).toBe(expected);
});

test.each([
  ['it', 'storia, politica'],
  ['it', '(aggettivo)'],
  ['de', 'Frucht von [1]'],
  ['de', 'männlicher Vorname'],
  ['de', 'Lemma'],
])('rejects the %s gloss "%s"', (language, rawGloss) => {
  expect(cleanWiktionaryGloss(rawGloss, 'lemma', language)).toBeNull();
});
