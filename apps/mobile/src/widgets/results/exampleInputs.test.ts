import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadLexicon, lookupWord } from '@word-finder/engine/lexicon';
import { foldText, getRuleSet, LANGUAGE_CODES, splitIntoTiles } from '@word-finder/engine/rules';
import {
  findAnagrams,
  findCrosswordWords,
  findHoneycombWords,
  findWords,
} from '@word-finder/engine/search';

import { getDefaultDictionary, getLexiconPath } from '../../services/dictionaries';
import { EXAMPLE_INPUTS } from './exampleInputs';

test.each(LANGUAGE_CODES)(
  'every %s example has an answer in the default dictionary',
  (language) => {
    const filePath = path.join(
      __dirname,
      '../../../assets',
      getLexiconPath(getDefaultDictionary(language).id),
    );
    const lexicon = loadLexicon(readFileSync(filePath, 'latin1'));
    const ruleSet = getRuleSet('classic', language);
    const hasAnagram = (text) =>
      findAnagrams(lexicon, ruleSet, [...text]).words.some(
        ({ word }) => word.length === text.length && word !== text,
      );
    const answerChecks = {
      wordFinder: (text) =>
        findWords(lexicon, ruleSet, { rack: splitIntoTiles(text, language) }).words.length > 0,
      anagram: hasAnagram,
      scramble: hasAnagram,
      crossword: (pattern) => findCrosswordWords(lexicon, ruleSet, { pattern }).words.length > 0,
      pangram: (text) =>
        findHoneycombWords(lexicon, { letters: [...text], centerLetter: text[0] }).totals
          .pangramCount > 0,
      verifier: (text) => lookupWord(lexicon, foldText(text, language)) !== null,
    };

    const examplesWithoutAnswer = Object.entries(answerChecks).flatMap(([tool, hasAnswer]) =>
      EXAMPLE_INPUTS[tool][language].filter((text) => !hasAnswer(text)),
    );

    expect(examplesWithoutAnswer).toEqual([]);
  },
);
