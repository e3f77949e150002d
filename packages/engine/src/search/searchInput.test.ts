import { foldVerifierWord, parseLetters, parsePattern, parseVerifierWords } from './searchInput';

describe('parsePattern', () => {
  test.each([
    ['c.t', 'C?T'],
    ['c _ - t', 'C??T'],
    ['C#T', 'C?T'],
    ['C…T', 'C???T'],
    ['C—T', 'C??T'],
    ['**ing', '*ING'],
  ])('reads %s as %s', (text, pattern) => {
    expect(parsePattern(text, 'en')).toEqual({ pattern, notices: [] });
  });

  test('gives a notice for a removed character', () => {
    expect(parsePattern('C4T', 'en')).toEqual({ pattern: 'CT', notices: ['invalidCharacter'] });
  });

  test('keeps 15 squares, not counting asterisks', () => {
    expect(parsePattern(`*${'?'.repeat(16)}`, 'en')).toEqual({
      pattern: `*${'?'.repeat(15)}`,
      notices: ['tooManyLetters'],
    });
  });
});

describe('parseLetters', () => {
  test('accepts lowercase NFD text with separators', () => {
    expect(parseLetters('ñ, á'.normalize('NFD'), 'es')).toEqual({ letters: 'ÑA', notices: [] });
  });

  test('gives a notice for a wildcard', () => {
    expect(parseLetters('A?', 'en')).toEqual({ letters: 'A', notices: ['invalidCharacter'] });
  });

  test('gives a notice for letters beyond maxLength', () => {
    expect(parseLetters('ABC', 'en', 2)).toEqual({ letters: 'AB', notices: ['tooManyLetters'] });
  });
});

describe('parseVerifierWords', () => {
  test('splits a challenged play into distinct words', () => {
    expect(parseVerifierWords(' qi, za\nQI ')).toEqual(['QI', 'ZA']);
  });

  test('keeps diacritics, which each language folds differently', () => {
    expect(parseVerifierWords('ñandú'.normalize('NFD'))).toEqual(['ÑANDÚ']);
  });
});

describe('foldVerifierWord', () => {
  test.each([
    ['élève'.normalize('NFC'), 'fr', 'ELEVE'],
    ['élève'.normalize('NFD'), 'fr', 'ELEVE'],
    ['Straße', 'de', 'STRASSE'],
    ['STRAẞE', 'de', 'STRASSE'],
    ['ÑANDÚ', 'es', 'ÑANDU'],
  ])('folds %s in %s to %s', (text, language, word) => {
    const [typedWord] = parseVerifierWords(text);

    expect(foldVerifierWord(typedWord, language)).toEqual({ word, problem: null });
  });

  test.each([
    ["CAN'T", 'invalidCharacter'],
    ['C4T', 'invalidCharacter'],
    ['A', 'tooShort'],
    ['A'.repeat(16), 'tooLong'],
  ])('keeps %s whole and reports %s', (word, problem) => {
    expect(foldVerifierWord(word, 'en')).toEqual({ word, problem });
  });
});
