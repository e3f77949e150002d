import { createLexicon } from '../lexicon/buildLexicon';
import { getRuleSet } from '../rules/ruleSets';
import { findFilterToDrop } from './findFilterToDrop';

const LEXICON = createLexicon(['CAT', 'COT', 'DOG']);
const RULE_SET = getRuleSet('classic', 'en');
const CONTAINS_Z = { type: 'contains', letters: 'Z' };

test('names the filter whose removal gives results', () => {
  const filters = [CONTAINS_Z, { type: 'startsWith', alternatives: ['C'] }];

  expect(findFilterToDrop(LEXICON, RULE_SET, { filters })).toEqual({
    filterIndex: 0,
    wordCount: 2,
    isCapped: false,
  });
});

test('returns null if removing one filter is not enough', () => {
  const filters = [CONTAINS_Z, { type: 'length', lengths: [9] }];

  expect(findFilterToDrop(LEXICON, RULE_SET, { filters })).toBeNull();
});
