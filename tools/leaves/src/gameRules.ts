import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadLexicon } from '@word-finder/engine/lexicon';
import { getRuleSet, LANGUAGE_CODES, type LanguageCode } from '@word-finder/engine/rules';
import type { GameRules } from '@word-finder/engine/self-play';

const DICTIONARY_DIRECTORY = join(__dirname, '../../../apps/mobile/assets/dictionaries');
const DICTIONARY_PREFIXES: Partial<Record<LanguageCode, string>> = { no: 'nb', pt: 'pt-pt' };

/** Returns the Classic rule set and the bundled tournament dictionary of `language`. */
export function readGameRules(language: LanguageCode): GameRules {
  const fileName = `${DICTIONARY_PREFIXES[language] ?? language}-tournament.dawg`;
  return {
    lexicon: loadLexicon(readFileSync(join(DICTIONARY_DIRECTORY, fileName), 'latin1')),
    ruleSet: getRuleSet('classic', language),
  };
}

/** Returns the languages that `commandArguments` name, or all languages if there are none. */
export function parseLanguages(commandArguments: readonly string[]): readonly LanguageCode[] {
  const languages = commandArguments.map((argument) => {
    const language = LANGUAGE_CODES.find((code) => code === argument);
    if (language === undefined) {
      throw new Error(
        `Unknown language "${argument}": expected one of ${LANGUAGE_CODES.join(', ')}.`,
      );
    }
    return language;
  });
  return languages.length > 0 ? languages : LANGUAGE_CODES;
}
