import { buildLexiconFileInSteps, type LexiconInput } from './buildLexicon';
import { lookupWord, type Lexicon } from './lexicon';
import { parseWordList } from './parseWordList';
import { forEachIndex, scaleProgress, type Steps } from './steps';

export interface ImportedWordList {
  /** The lexicon file, as a binary string. */
  file: string;
  wordCount: number;
  skippedLineCount: number;
}

/**
 * Compiles `textFile`, a binary string, in the language of `reference`. A word that `reference`
 * contains takes its tier and offensive flag. To cancel, stop calling `next`.
 *
 * `next` throws `WordListError` if `textFile` cannot be imported.
 */
export function* importWordList(textFile: string, reference: Lexicon): Steps<ImportedWordList> {
  const { words, skippedLineCount } = yield* scaleProgress(
    parseWordList(textFile, reference),
    0,
    0.3,
  );
  const inputs = yield* scaleProgress(copyWordInfo(words, reference), 0.3, 0.45);
  const file = yield* scaleProgress(buildLexiconFileInSteps(inputs, reference.language), 0.45, 1);
  return { file, wordCount: words.length, skippedLineCount };
}

function* copyWordInfo(words: readonly string[], reference: Lexicon): Steps<LexiconInput[]> {
  const inputs: LexiconInput[] = [];
  yield* forEachIndex(words.length, (index) => {
    const word = words[index];
    const info = lookupWord(reference, word);
    inputs.push({ word, tier: info?.tier, isOffensive: info?.isOffensive });
  });
  return inputs;
}
