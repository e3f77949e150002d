import { listEntries } from '@word-finder/engine/lexicon';
import { getRuleSet } from '@word-finder/engine/rules';
import { findWords } from '@word-finder/engine/search';
import { parseRequest } from '@word-finder/server/parser';
import { readJsonLines, type DatasetOptions, type Evaluation } from './dataset';
import { readBundledDictionary } from './lexicons';

interface RequestCase {
  text: string;
  language: string;
  /** Matches exactly the expected words. `null` means that the text must be refused. */
  regex: string | null;
}

interface RequestResult {
  dictionaryId: string;
  matchCount: number | null;
  isCorrect: boolean;
}

/** The languages whose tournament list is not named `LANGUAGE-tournament`. */
const DICTIONARY_IDS: Record<string, string> = { pt: 'pt-br-tournament', no: 'nb-tournament' };

function getDictionaryId({ language }: RequestCase): string {
  return DICTIONARY_IDS[language] ?? `${language}-tournament`;
}

/** Loads the dictionary `dictionaryId` and returns a function that evaluates one case on it. */
function createEvaluator(dictionaryId: string): (requestCase: RequestCase) => RequestResult {
  const lexicon = readBundledDictionary(dictionaryId);
  const { language } = lexicon;
  const allWords = listEntries(lexicon).map(({ word }) => word);

  return ({ text, regex }) => {
    const response = parseRequest(text, language);
    if (!response) {
      return { dictionaryId, matchCount: null, isCorrect: regex === null };
    }
    const { words } = findWords(
      lexicon,
      getRuleSet('classic', language),
      { filters: response.filters, rack: [...(response.rack ?? '')], joinsDigraphs: false },
      { includesOffensive: true, limit: Infinity },
    );
    const pattern = regex === null ? null : new RegExp(regex);
    const isCorrect =
      pattern !== null &&
      words.every(({ word }) => pattern.test(word)) &&
      words.length === allWords.filter((word) => pattern.test(word)).length;
    return { dictionaryId, matchCount: words.length, isCorrect };
  };
}

/** Parses each request, searches its language's tournament list, and compares the words found. */
export function evaluateRequests({ path }: DatasetOptions): Evaluation {
  const cases = readJsonLines<RequestCase>(path);
  const results: RequestResult[] = [];
  for (const dictionaryId of new Set(cases.map(getDictionaryId))) {
    const evaluateCase = createEvaluator(dictionaryId);
    for (const [index, requestCase] of cases.entries()) {
      if (getDictionaryId(requestCase) === dictionaryId) {
        results[index] = evaluateCase(requestCase);
      }
    }
  }

  const wrongLineNumbers = results.flatMap(({ isCorrect }, index) =>
    isCorrect ? [] : [index + 1],
  );
  return {
    outputs: results.map(({ dictionaryId, matchCount }) => ({ dictionaryId, matchCount })),
    summary: {
      Requests: cases.length,
      'Exactly right': cases.length - wrongLineNumbers.length,
      'Wrong lines': wrongLineNumbers.join(', ') || 'none',
    },
  };
}
