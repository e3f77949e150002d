import { PACKAGE_DIRECTORY } from '../paths';
import { readLines, readText } from '../textFiles';
import type { Lexeme } from '../words/lexeme';
import { expandDictionary, type ExpansionOptions } from './expandDictionary';

interface PackageOptions extends ExpansionOptions {
  /** Matches the lines of the `.dic` file to omit. */
  excludedEntry?: RegExp;
}

/** Returns the lexemes of the npm package `packageName`, one of the `dictionary-*` family. */
export function readHunspellPackage(
  packageName: string,
  { excludedEntry, ...options }: PackageOptions = {},
): Lexeme[] {
  const affixContent = readText(PACKAGE_DIRECTORY, `${packageName}/index.aff`);
  const dictionaryContent = readLines(PACKAGE_DIRECTORY, `${packageName}/index.dic`)
    .filter((line) => !excludedEntry?.test(line))
    .join('\n');
  return expandDictionary(affixContent, dictionaryContent, options);
}
