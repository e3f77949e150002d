import fc from 'fast-check';
import { foldText } from './folding';
import { LANGUAGE_CODES, LANGUAGES } from './languages';

test.each([
  ['en', 'café', 'CAFE'],
  ['es', 'ñandú', 'ÑANDU'],
  ['fr', 'cœur', 'COEUR'],
  ['fr', 'garçon', 'GARCON'],
  ['de', 'schön', 'SCHÖN'],
  ['de', 'Straße', 'STRASSE'],
  ['de', 'STRAẞE', 'STRASSE'],
  ['pt', 'coração', 'CORAÇAO'],
  ['ro', 'țări', 'TARI'],
  ['nl', 'ĳs', 'IJS'],
  ['sv', 'smør', 'SMÖR'],
  ['da', 'blåbär', 'BLÅBÆR'],
])('in %s, folds %s to %s', (language, text, expected) => {
  expect(foldText(text, language)).toBe(expected);
});

test('preserves characters that are not letters', () => {
  expect(foldText("l'été 2", 'fr')).toBe("L'ETE 2");
});

test.each(LANGUAGE_CODES)('restores the alphabet of %s from lowercase NFD', (language) => {
  const alphabet = LANGUAGES[language].letters.join('');

  expect(foldText(alphabet.toLowerCase().normalize('NFD'), language)).toBe(alphabet);
});

test('folds a text and its uppercase form alike', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aeznéñçäöüåæøœßș -') });

  fc.assert(
    fc.property(texts, fc.constantFrom(...LANGUAGE_CODES), (text, language) => {
      expect(foldText(text.toUpperCase(), language)).toBe(foldText(text, language));
    }),
  );
});
