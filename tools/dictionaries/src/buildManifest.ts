import { createHash } from 'node:crypto';
import { loadLexicon } from '@word-finder/engine/lexicon';
import { CATALOG } from './catalog';
import {
  getFileName,
  MANIFEST_FILE_NAME,
  readLexiconFile,
  type ManifestEntry,
} from './compiledLists';
import { OUTPUT_DIRECTORY } from './paths';
import { writeJson } from './textFiles';

const VERSION_LENGTH = 12;

/** Describes the compiled file of each list in `CATALOG`. */
export function createManifest(): ManifestEntry[] {
  return CATALOG.map(({ id, language, locale, edition, variant, source }) => {
    const file = readLexiconFile(id);
    return {
      id,
      language,
      locale,
      edition,
      variant,
      wordCount: loadLexicon(file).wordCount,
      fileName: getFileName(id),
      version: createHash('sha256').update(file, 'latin1').digest('hex').slice(0, VERSION_LENGTH),
      source: source.name,
      license: source.license,
    };
  });
}

export function buildManifest(): void {
  writeJson(OUTPUT_DIRECTORY, MANIFEST_FILE_NAME, createManifest());
}
