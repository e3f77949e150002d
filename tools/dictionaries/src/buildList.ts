import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildLexiconFile, listEntries, type LexiconEntry } from '@word-finder/engine/lexicon';
import type { DictionaryDefinition } from './catalog';
import { getFileName, readCompiledList } from './compiledLists';
import { OUTPUT_DIRECTORY } from './paths';
import { selectEnglishEntries } from './selectEnglishEntries';
import { selectEntries } from './selectEntries';
import { MAX_CASUAL_TIER } from './words/commonness';

function applyRecipe(definition: DictionaryDefinition, debianDirectory: string): LexiconEntry[] {
  const { recipe } = definition;
  if ('parentId' in recipe) {
    return listEntries(readCompiledList(recipe.parentId)).filter(
      ({ tier }) => tier <= MAX_CASUAL_TIER,
    );
  }
  return 'readLexemes' in recipe
    ? selectEntries(recipe, definition, debianDirectory)
    : selectEnglishEntries(recipe, debianDirectory);
}

/** Compiles one list into `OUTPUT_DIRECTORY`. */
export function buildList(definition: DictionaryDefinition, debianDirectory: string): void {
  const file = buildLexiconFile(applyRecipe(definition, debianDirectory), definition.language);
  writeFileSync(path.join(OUTPUT_DIRECTORY, getFileName(definition.id)), file, 'latin1');
}
