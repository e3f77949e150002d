import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEFINITION_LANGUAGES, getIndexPath, getShardPath } from '@word-finder/engine/definitions';
import { lookupWord } from '@word-finder/engine/lexicon';
import { foldText, type LanguageCode } from '@word-finder/engine/rules';
import { CATALOG } from '../catalog';
import { readCompiledList } from '../compiledLists';
import { OUTPUT_DIRECTORY } from '../paths';
import { readEnglishReadings } from './englishReadings';
import { readFreeDictReadings } from './freeDictReadings';
import {
  createDutchInflector,
  createFrenchInflector,
  createGermanInflector,
  createItalianInflector,
  createSwedishInflector,
  type Inflector,
} from './inflectionTables';
import { selectSenses, type Reading, type Sense, type WordPredicate } from './reading';
import { splitIntoShards } from './splitIntoShards';

const ASSETS_DIRECTORY = path.dirname(OUTPUT_DIRECTORY);

interface FreeDictSource {
  languagePairs: string[];
  createInflector: (isWord: WordPredicate) => Inflector;
}

const FREEDICT_SOURCES: Partial<Record<LanguageCode, FreeDictSource>> = {
  de: { languagePairs: ['deu-fra', 'deu-spa', 'deu-rus'], createInflector: createGermanInflector },
  nl: { languagePairs: ['nld-spa', 'nld-rus', 'nld-ita'], createInflector: createDutchInflector },
  sv: { languagePairs: ['swe-deu', 'swe-fra', 'swe-fin'], createInflector: createSwedishInflector },
  fr: { languagePairs: ['fra-deu', 'fra-ita', 'fra-spa'], createInflector: createFrenchInflector },
  it: { languagePairs: ['ita-spa', 'ita-bul', 'ita-fin'], createInflector: createItalianInflector },
};

function createWordPredicate(language: LanguageCode): WordPredicate {
  const lexicons = CATALOG.filter((dictionary) => dictionary.language === language).map(({ id }) =>
    readCompiledList(id),
  );
  return (form) => {
    const word = foldText(form, language);
    return lexicons.some((lexicon) => lookupWord(lexicon, word) !== null);
  };
}

function readReadings(debianDirectory: string, language: LanguageCode): Reading[] {
  const isWord = createWordPredicate(language);
  const source = FREEDICT_SOURCES[language];
  const readings = source
    ? readFreeDictReadings(
        debianDirectory,
        language,
        source.languagePairs,
        source.createInflector(isWord),
      )
    : readEnglishReadings(debianDirectory, isWord);
  return readings.filter(({ form }) => isWord(form));
}

function writeShards(senses: ReadonlyMap<string, Sense>, language: LanguageCode): void {
  const shards = splitIntoShards(senses, language);
  const indexPath = path.join(ASSETS_DIRECTORY, getIndexPath(language));
  rmSync(path.dirname(indexPath), { recursive: true, force: true });
  mkdirSync(path.dirname(indexPath), { recursive: true });
  writeFileSync(indexPath, JSON.stringify(shards.map(({ firstWord }) => firstWord)));
  shards.forEach(({ text }, index) =>
    writeFileSync(path.join(ASSETS_DIRECTORY, getShardPath(language, index)), text),
  );
}

/** Writes the definitions of the words in the compiled lists, which must be built first. */
export function buildDefinitions(debianDirectory: string): void {
  for (const language of DEFINITION_LANGUAGES) {
    const senses = selectSenses(readReadings(debianDirectory, language), language);
    writeShards(senses, language);
    console.log(`definitions/${language}: ${senses.size} words`);
  }
}
