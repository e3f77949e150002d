import fc from 'fast-check';
import { collectForms } from '../words/lexeme';
import { expandDictionary } from './expandDictionary';

const PLURAL = ['SFX S Y 2', 'SFX S y ies [^aeiou]y', 'SFX S 0 s [^y]'];

function expandLines(affixLines, entries, options) {
  return expandDictionary(affixLines.join('\n'), [entries.length, ...entries].join('\n'), options);
}

function listWords(affixLines, entries, options) {
  return [...collectForms(expandLines(affixLines, entries, options))].sort();
}

test('applies the suffix whose condition matches', () => {
  expect(expandLines(PLURAL, ['city/S'])).toEqual([{ lemma: 'city', forms: ['city', 'cities'] }]);
});

test('applies a continuation suffix', () => {
  const affixLines = ['SFX R Y 1', 'SFX R 0 er/S .', ...PLURAL];

  expect(listWords(affixLines, ['read/R'])).toEqual(['read', 'reader', 'readers']);
});

test('makes a prefixed entry a lexeme of its own', () => {
  expect(expandLines(['PFX P Y 1', 'PFX P 0 re .', ...PLURAL], ['run/PS'])).toEqual([
    { lemma: 'run', forms: ['run', 'runs'] },
    { lemma: 'rerun', forms: ['rerun', 'reruns'] },
  ]);
});

test('does not combine a suffix with a prefix that is not a cross product', () => {
  const affixLines = ['PFX P N 1', 'PFX P 0 re .', ...PLURAL];

  expect(listWords(affixLines, ['run/PS'])).toEqual(['rerun', 'run', 'runs']);
});

test('makes the forms of a derivation flag a lexeme of their own', () => {
  const affixLines = ['SFX R Y 1', 'SFX R 0 er/S .', ...PLURAL];

  expect(expandLines(affixLines, ['read/RS'], { derivationFlags: ['R'] })).toEqual([
    { lemma: 'read', forms: ['read', 'reads'] },
    { lemma: 'reader', forms: ['reader', 'readers'] },
  ]);
});

test.each([
  ['long', 'Aa', 'BbAa'],
  ['num', '12', '3,12'],
  ['UTF-8', 'ñ', 'òñ'],
])('reads flags of the type %s', (flagType, flag, entryFlags) => {
  const affixLines = [`FLAG ${flagType}`, `SFX ${flag} Y 1`, `SFX ${flag} 0 s .`];

  expect(listWords(affixLines, [`cat/${entryFlags}`])).toEqual(['cat', 'cats']);
});

test('omits a stem that needs an affix', () => {
  expect(listWords(['NEEDAFFIX N', ...PLURAL], ['scissor/NS'])).toEqual(['scissors']);
});

test.each(['KEEPCASE', 'ONLYINCOMPOUND'])('omits a %s entry with its forms', (directive) => {
  expect(listWords([`${directive} X`, ...PLURAL], ['cal/XS'])).toEqual([]);
});

test('omits a forbidden word that another entry generates', () => {
  expect(listWords(['FORBIDDENWORD F', ...PLURAL], ['sheep/S', 'sheeps/F'])).toEqual(['sheep']);
});

test('applies no affix with an apostrophe', () => {
  expect(listWords(['PFX L Y 1', "PFX L 0 l' ."], ['eau/L'])).toEqual(['eau']);
});

test('applies no excluded rule', () => {
  const options = { isExcludedRule: ({ append }) => append === 's' };

  expect(listWords(PLURAL, ['cat/S'], options)).toEqual(['cat']);
});

test('takes the lemma of an irregular form from its st: field', () => {
  expect(expandLines([], ['went st:go'])).toEqual([{ lemma: 'go', forms: ['went'] }]);
});

test('generates exactly the words that suffix stripping accepts', () => {
  const createText = (minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom('a', 'b'), minLength, maxLength });
  const rule = fc.record({
    strip: createText(0, 1),
    append: createText(0, 2),
    condition: fc.constantFrom('.', 'a', 'ab', '[^a]', '[ab]b'),
  });
  const listTexts = (maxLength) =>
    maxLength === 0
      ? ['']
      : ['', ...listTexts(maxLength - 1).flatMap((text) => [`a${text}`, `b${text}`])];

  fc.assert(
    fc.property(fc.array(rule), fc.array(createText(2, 3)), (rules, stems) => {
      const affixLines = [
        `SFX S Y ${rules.length}`,
        ...rules.map(
          ({ strip, append, condition }) => `SFX S ${strip || 0} ${append || 0} ${condition}`,
        ),
      ];
      const isAccepted = (word) =>
        stems.includes(word) ||
        rules.some(({ strip, append, condition }) => {
          const stem = word.slice(0, word.length - append.length) + strip;
          return (
            word.endsWith(append) && stems.includes(stem) && RegExp(`${condition}$`).test(stem)
          );
        });

      const words = listWords(
        affixLines,
        stems.map((stem) => `${stem}/S`),
      );

      expect(words).toEqual(listTexts(5).filter(isAccepted).sort());
    }),
  );
});
