import fc from 'fast-check';
import { createLexicon } from '../src/lexicon/buildLexicon';
import { compareWords } from '../src/rules/collation';
import { LANGUAGES } from '../src/rules/languages';
import { getRuleSet, getRuleSetIds } from '../src/rules/ruleSets';

/** Few letters per language, so that random queries have matches. */
const TEST_LETTERS = { en: 'AEINQSTZ', es: 'ACHILÑOR', de: 'AÄEOÖSUÜ' };

export const TEST_LANGUAGES = Object.keys(TEST_LETTERS);

export function getTestLetters(language) {
  return [...TEST_LETTERS[language]];
}

export function arbitraryText(language, minLength, maxLength) {
  const unit = fc.constantFrom(...getTestLetters(language));
  return fc.string({ unit, minLength, maxLength, size: 'max' });
}

function arbitraryWordInfo() {
  return fc.record({ tier: fc.nat(7), isOffensive: fc.nat(9).map((value) => value === 5) });
}

export function arbitraryEntries(language) {
  const entry = fc
    .tuple(
      fc.oneof(arbitraryText(language, 2, 4), arbitraryText(language, 2, 15)),
      arbitraryWordInfo(),
    )
    .map(([word, info]) => ({ word, ...info }));
  return fc.uniqueArray(entry, { selector: ({ word }) => word, maxLength: 60, size: 'max' });
}

/** Returns about 1,000 entries. Stems share their endings, as in a real list, so nodes are shared. */
function sampleEntries(language) {
  const sample = (arbitrary, numRuns) =>
    fc.sample(fc.noBias(arbitrary), { numRuns, seed: numRuns });
  const endings = sample(fc.tuple(arbitraryText(language, 0, 5), arbitraryWordInfo()), 12);
  const inflections = sample(arbitraryText(language, 2, 10), 40).flatMap((stem) =>
    endings.map(([ending, info]) => ({ word: stem + ending, ...info })),
  );
  const palindrome = fc
    .tuple(arbitraryText(language, 1, 7), arbitraryText(language, 0, 1))
    .map(([half, middle]) => half + middle + [...half].reverse().join(''));
  const isogram = fc
    .shuffledSubarray(getTestLetters(language), { minLength: 6 })
    .map((letters) => letters.join(''));
  const word = fc.oneof(
    arbitraryText(language, 2, 4),
    arbitraryText(language, 3, 8),
    palindrome,
    isogram,
  );
  const others = sample(fc.tuple(word, arbitraryWordInfo()), 600).map(([text, info]) => ({
    word: text,
    ...info,
  }));
  return [...new Map([...others, ...inflections].map((entry) => [entry.word, entry])).values()];
}

/** Generates a rule set and search options for one fixed lexicon of `language`. */
export function arbitrarySetup(language) {
  const entries = sampleEntries(language);
  const lexicon = createLexicon(entries, language);
  const sortedEntries = entries.sort((left, right) =>
    compareWords(left.word, right.word, language),
  );
  return fc
    .record({
      ruleSetId: fc.constantFrom(...getRuleSetIds(language)),
      options: fc.record({
        includesOffensive: fc.boolean(),
        limit: fc.constantFrom(1, 3, 10, 50, Infinity),
      }),
    })
    .map(({ ruleSetId, options }) => ({
      language,
      sortedEntries,
      lexicon,
      ruleSet: getRuleSet(ruleSetId, language),
      options,
      [fc.toStringMethod]: () => fc.stringify({ ruleSetId, options }),
    }));
}

export function arbitraryRack(tiles) {
  const tileCount = fc.oneof(fc.constant(7), fc.integer({ min: 2, max: 15 }));
  return fc.tuple(tileCount, fc.nat(2)).chain(([count, blankCount]) =>
    fc
      .array(fc.constantFrom(...tiles), {
        minLength: count - blankCount,
        maxLength: count - blankCount,
      })
      .map((letters) => [...letters, ...'#'.repeat(blankCount)]),
  );
}

export function arbitraryPattern(language) {
  const unit = fc.oneof(fc.constant('?'), fc.constant('*'), arbitraryText(language, 1, 1));
  return fc.string({ unit, minLength: 1, maxLength: 7 });
}

export function arbitraryFilter(language) {
  const letters = arbitraryText(language, 1, 3);
  const isNegated = fc.boolean();
  const createFilter = (types, fields) => fc.record({ type: fc.constantFrom(...types), ...fields });
  return fc.oneof(
    createFilter(['length'], { lengths: fc.array(fc.integer({ min: 2, max: 15 })) }),
    createFilter(['startsWith', 'endsWith', 'substring'], {
      alternatives: fc.array(letters, { minLength: 1, maxLength: 3 }),
      isNegated,
    }),
    createFilter(['contains', 'excludes'], { letters }),
    createFilter(['onlyLetters'], { letters: arbitraryText(language, 3, 10) }),
    createFilter(['pattern'], { pattern: arbitraryPattern(language) }),
    createFilter(['letterAt'], { index: fc.integer({ min: -16, max: 15 }), letters, isNegated }),
    createFilter(['letterCount'], {
      letters,
      minCount: fc.nat(3),
      maxCount: fc.constantFrom(0, 1, 2, 3, 5, 15),
    }),
    createFilter(['shape'], {
      shape: fc.constantFrom(
        'doubleLetter',
        'startsWithDoubleLetter',
        'endsWithDoubleLetter',
        'repeatedLetter',
        'sameFirstAndLastLetter',
        'palindrome',
      ),
      isNegated,
    }),
  );
}

export function arbitraryQuery(language) {
  return fc.oneof(
    arbitraryTileQuery(language, { joinsDigraphs: true }),
    arbitraryTileQuery(language, { joinsDigraphs: false }),
  );
}

function arbitraryTileQuery(language, { joinsDigraphs }) {
  const tiles = getTestLetters(language).concat(joinsDigraphs ? LANGUAGES[language].digraphs : []);
  return fc.record({
    joinsDigraphs: fc.constant(joinsDigraphs),
    rack: fc.oneof(fc.constant([]), arbitraryRack(tiles)),
    boardTiles: fc.oneof(fc.constant([]), fc.array(fc.constantFrom(...tiles), { maxLength: 2 })),
    filters: fc.array(arbitraryFilter(language), { maxLength: 3 }),
    order: fc.constantFrom('score', 'length', 'alphabet', 'commonness'),
  });
}
