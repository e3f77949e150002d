import { buildLexiconFile } from '@word-finder/engine/lexicon';
import { LANGUAGE_CODES } from '@word-finder/engine/rules';
import fc from 'fast-check';
import { foldPlayableForms } from './filters';
import { collectForms, createUninflectedLexeme } from './lexeme';

function filterWords(words, language = 'en') {
  return [...collectForms(foldPlayableForms(words.map(createUninflectedLexeme), language))];
}

test('folds the lemma and the forms', () => {
  expect(foldPlayableForms([{ lemma: 'ñandú', forms: ['ñandúes'] }], 'es')).toEqual([
    { lemma: 'ÑANDU', forms: ['ÑANDUES'] },
  ]);
});

test.each([
  ['a name', 'London'],
  ['a word with a digit', 'area51'],
  ['a phrase', 'au pair'],
  ['a hyphenated word', 'x-ray'],
  ['a contraction', "don't"],
  ['an abbreviation with a dot', 'etc.'],
  ['a word without a vowel', 'mph'],
  ['a roman numeral', 'xiv'],
  ['a single letter', 'a'],
  ['a word of 16 letters', 'misunderstanding'],
])('omits %s', (_description, word) => {
  expect(filterWords([word])).toEqual([]);
});

test('keeps words that are also large roman numerals', () => {
  expect(filterWords(['mix', 'dix'])).toEqual(['MIX', 'DIX']);
});

test('measures the length after folding', () => {
  expect(filterWords(['außergewöhnlich'], 'de')).toEqual([]);
});

test('returns only words that the lexicon builder accepts', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aeinrstéñçößæøåĳșðþµ'), maxLength: 17 });

  fc.assert(
    fc.property(fc.array(text), fc.constantFrom(...LANGUAGE_CODES), (words, language) => {
      expect(() => buildLexiconFile(filterWords(words, language), language)).not.toThrow();
    }),
  );
});
