import fc from 'fast-check';
import {
  scanAnagrams,
  scanCrosswordWords,
  scanHoneycombWords,
  scanPangramWords,
  scanWordRelations,
  scanWords,
} from '../../test/referenceSearch';
import {
  arbitraryFilter,
  arbitraryPattern,
  arbitraryQuery,
  arbitraryRack,
  arbitrarySetup,
  arbitraryText,
  getTestLetters,
  TEST_LANGUAGES,
} from '../../test/searchArbitraries';
import { findAnagrams, findScrambleWords } from './anagrams';
import { findConflict } from './conflicts';
import { findCrosswordWords } from './crossword';
import { findWords } from './findWords';
import { findHoneycombWords, findPangramWords } from './honeycomb';
import { getWordRelations } from './wordRelations';

describe.each(TEST_LANGUAGES)('in a lexicon of language %s', (language) => {
  const setups = arbitrarySetup(language);
  const letterRacks = arbitraryRack(getTestLetters(language));
  const honeycombs = fc
    .shuffledSubarray(getTestLetters(language), { minLength: 7, maxLength: 7 })
    .map((letters) => ({ letters, centerLetter: letters[0] }));

  function assertProperty(arbitrary, numRuns, assertion) {
    fc.assert(fc.property(setups, arbitrary, assertion), { numRuns });
  }

  test('findWords equals a linear scan', () => {
    assertProperty(arbitraryQuery(language), 250, (setup, query) => {
      const result = findWords(setup.lexicon, setup.ruleSet, query, setup.options);

      expect(result).toEqual(scanWords(setup, query));
    });
  });

  test('findWords with one filter and no rack equals a linear scan', () => {
    assertProperty(arbitraryFilter(language), 100, (setup, filter) => {
      const result = findWords(setup.lexicon, setup.ruleSet, { filters: [filter] }, setup.options);

      expect(result).toEqual(scanWords(setup, { filters: [filter] }));
    });
  });

  test('findAnagrams equals a linear scan', () => {
    assertProperty(letterRacks, 40, (setup, letters) => {
      const result = findAnagrams(setup.lexicon, setup.ruleSet, letters, setup.options);

      expect(result).toEqual(scanAnagrams(setup, letters, 2));
    });
  });

  test('findScrambleWords equals a linear scan', () => {
    assertProperty(letterRacks, 20, (setup, letters) => {
      const result = findScrambleWords(setup.lexicon, setup.ruleSet, letters, setup.options);

      expect(result).toEqual(scanAnagrams(setup, letters, 3));
    });
  });

  test('findCrosswordWords equals a linear scan', () => {
    const queries = fc.record({
      pattern: arbitraryPattern(language),
      length: fc.option(fc.integer({ min: 2, max: 15 }), { nil: undefined, freq: 2 }),
    });
    assertProperty(queries, 100, (setup, query) => {
      const result = findCrosswordWords(setup.lexicon, setup.ruleSet, query, setup.options);

      expect(result).toEqual(scanCrosswordWords(setup, query));
    });
  });

  test('findHoneycombWords equals a linear scan', () => {
    assertProperty(honeycombs, 20, (setup, query) => {
      const result = findHoneycombWords(setup.lexicon, query, setup.options);

      expect(result).toEqual(scanHoneycombWords(setup, query));
    });
  });

  test('findPangramWords equals a linear scan', () => {
    assertProperty(honeycombs, 20, (setup, query) => {
      const result = findPangramWords(setup.lexicon, query, setup.options);

      expect(result).toEqual(scanPangramWords(setup, query));
    });
  });

  test('getWordRelations equals a linear scan', () => {
    const ignoreHookOrder = (relations) => ({
      ...relations,
      frontHooks: new Set(relations.frontHooks),
      backHooks: new Set(relations.backHooks),
    });
    assertProperty(arbitraryText(language, 2, 3), 40, (setup, word) => {
      const options = { includesOffensive: setup.options.includesOffensive };

      const relations = getWordRelations(setup.lexicon, setup.ruleSet, word, options);

      expect(ignoreHookOrder(relations)).toEqual(
        ignoreHookOrder(scanWordRelations({ ...setup, options }, word)),
      );
    });
  });

  test('the filters that findConflict names match no word', () => {
    assertProperty(arbitraryQuery(language), 50, (setup, query) => {
      const conflict = findConflict(query, language);
      fc.pre(conflict !== null);
      const filters = conflict.filterIndexes.map((index) => query.filters[index]);

      expect(scanWords(setup, { ...query, filters }).words).toEqual([]);
    });
  });
});
