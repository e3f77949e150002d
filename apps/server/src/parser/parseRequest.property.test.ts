import { MAX_PARSE_TEXT_LENGTH, parseResponseSchema } from '@word-finder/contract';
import { LANGUAGE_CODES, LANGUAGES } from '@word-finder/engine/rules';
import fc from 'fast-check';
import { parseRequest } from './parseRequest';
import { VOCABULARIES } from './vocabulary/vocabulary';

const language = fc.constantFrom(...LANGUAGE_CODES);
const letter = fc.constantFrom(...LANGUAGES.en.letters);

/** Draws each concept equally often, so that rare rules are reached. */
function createKeywordArbitrary(languageCode) {
  const wordsByType = new Map();
  for (const [word, { senses }] of VOCABULARIES[languageCode].root.children) {
    for (const { type } of senses) {
      wordsByType.set(type, [...(wordsByType.get(type) ?? []), word]);
    }
  }
  return fc.oneof(...[...wordsByType.values()].map((words) => fc.constantFrom(...words)));
}

function expectValidResponse(text, languageCode) {
  const response = parseRequest(text, languageCode);

  expect(parseResponseSchema.nullable().parse(response)).toEqual(response);
}

test('returns a valid response or a refusal for any characters', () => {
  const text = fc
    .constantFrom('binary', 'grapheme', 'grapheme-ascii')
    .chain((unit) => fc.string({ unit, maxLength: MAX_PARSE_TEXT_LENGTH, size: 'medium' }));

  fc.assert(fc.property(text, language, expectValidResponse));
});

test.each(LANGUAGE_CODES)('returns a valid response or a refusal for any %s keywords', (code) => {
  const word = fc.oneof(
    { arbitrary: createKeywordArbitrary(code), weight: 6 },
    letter,
    fc.nat(20).map(String),
    fc.stringMatching(/^[a-zñßå?_*#.,-]{1,17}$/),
  );
  const text = fc.array(word, { minLength: 2, maxLength: 10 }).map((words) => words.join(' '));

  fc.assert(fc.property(text, language, expectValidResponse), { numRuns: 40 });
});

test('returns the filter of each clause, whatever their letters and order', () => {
  const clauses = fc
    .tuple(fc.integer({ min: 4, max: 15 }), letter, letter, letter, letter, letter)
    .map(([length, first, last, third, required, excluded]) => [
      [`with ${length} letters`, { type: 'length', lengths: [length] }],
      [`starting with ${first}`, { type: 'startsWith', alternatives: [first] }],
      [`ending in ${last}`, { type: 'endsWith', alternatives: [last] }],
      [`with ${third} in position 3`, { type: 'letterAt', index: 2, letters: third }],
      [`containing ${required}`, { type: 'contains', letters: required }],
      [`without ${excluded}`, { type: 'excludes', letters: excluded }],
    ])
    .chain((allClauses) => fc.shuffledSubarray(allClauses, { minLength: 1 }));

  fc.assert(
    fc.property(clauses, fc.constantFrom(' ', ', ', ' and '), (selectedClauses, separator) => {
      const text = `words ${selectedClauses.map(([phrase]) => phrase).join(separator)}`;

      const { filters } = parseRequest(text.toLowerCase(), 'en');

      expect(filters).toEqual(selectedClauses.map(([, filter]) => filter));
    }),
  );
});
