import fc from 'fast-check';

import { LANGUAGE_CODES, LANGUAGES } from '../rules/languages';
import { convertTranscript } from './convertTranscript';
import { getSpokenTerms } from './spokenTerms';

test.each([
  ['en', 'queue you blank tee ee', 'QU#TE'],
  ['es', 'eñe a uve doble comodín i griega', 'ÑAW#Y'],
  ['fr', 'bé a i grec joker double vé', 'BAY#W'],
  ['de', 'Zett a Umlaut ha Joker Vau', 'ZÄH#V'],
  ['it', 'acca zeta jolly doppia vu', 'HZ#W'],
  ['pt', 'cê cedilha agá curinga xis', 'ÇH#X'],
  ['ro', 'haș ics joker dublu ve', 'HX#W'],
  ['nl', 'zet lange ij blanco en', 'ZIJ#N'],
  ['no', 'kå å blank ess', 'KÅ#S'],
  ['sv', 'säta ö blank hå', 'ZÖ#H'],
  ['da', 'jåd æ joker æks', 'JÆ#X'],
])('converts %s letter names to a rack: %s', (language, transcript, expected) => {
  expect(convertTranscript(transcript, language, 'rack')).toBe(expected);
});

test('converts a spoken word to its folded letters', () => {
  expect(convertTranscript('Ñandú.', 'es', 'rack')).toBe('ÑANDU');
});

test('ignores the punctuation between letters', () => {
  expect(convertTranscript('Q-U, T. E', 'en', 'rack')).toBe('QUTE');
});

test('converts blanks and stars to wildcards in a pattern', () => {
  expect(convertTranscript('see blank tee star', 'en', 'pattern')).toBe('C?T*');
});

test('converts a dictated question mark to a blank', () => {
  expect(convertTranscript('A B?', 'en', 'rack')).toBe('AB#');
});

test('spells "blank" in a field without blanks', () => {
  expect(convertTranscript('blank', 'en', 'letters')).toBe('BLANK');
});

test('spells a lone letter name in a word field', () => {
  expect(convertTranscript('queue', 'en', 'word')).toBe('QUEUE');
});

test.each([
  ['bee double oh kay', 'BOOK'],
  ['ess two blanks', 'S##'],
  ['ess 2 blanks', 'S##'],
])('repeats the symbol after a multiplier: %s', (transcript, expected) => {
  expect(convertTranscript(transcript, 'en', 'rack')).toBe(expected);
});

test.each([
  ['en', 'Q U and a blank', 'QU#'],
  ['es', 'a y e y un comodín', 'AYE#'],
  ['sv', 'a en te och en blank', 'ANT#'],
])('omits the %s conjunction before a blank', (language, transcript, expected) => {
  expect(convertTranscript(transcript, language, 'rack')).toBe(expected);
});

test('omits the example word of a letter', () => {
  expect(convertTranscript('B as in boy, D for dog', 'en', 'rack')).toBe('BD');
});

test.each(LANGUAGE_CODES)('converts every %s letter name to its letter', (language) => {
  const names = getSpokenTerms(language).filter(({ type }) => type === 'letterName');

  const letters = names.map(({ phrase }) => convertTranscript(phrase, language, 'letters'));

  expect(letters).toEqual(names.map(({ value }) => value));
});

test('returns only letters and blanks for any transcript', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      fc.constantFrom(...LANGUAGE_CODES),
      (transcript, language) => {
        const rackPattern = new RegExp(`^[${LANGUAGES[language].letters.join('')}#]*$`);

        expect(convertTranscript(transcript, language, 'rack')).toMatch(rackPattern);
      },
    ),
  );
});
