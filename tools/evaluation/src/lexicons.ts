import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createLexicon, loadLexicon, type Lexicon } from '@word-finder/engine/lexicon';
import { foldText, type LanguageCode } from '@word-finder/engine/rules';
import { readLines } from './dataset';

const DICTIONARY_DIRECTORY = join(__dirname, '../../../apps/mobile/assets/dictionaries');

/** Compiles the file at `path`, which has one word on each line. */
export function readWordList(path: string, language: LanguageCode): Lexicon {
  return createLexicon(
    readLines(path).map((word) => foldText(word, language)),
    language,
  );
}

export function readBundledDictionary(dictionaryId: string): Lexicon {
  return loadLexicon(readFileSync(join(DICTIONARY_DIRECTORY, `${dictionaryId}.dawg`), 'latin1'));
}
