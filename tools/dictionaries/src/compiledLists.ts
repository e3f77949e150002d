import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listEntries, loadLexicon, type Lexicon } from '@word-finder/engine/lexicon';
import type { DictionaryDefinition } from './catalog';
import { OUTPUT_DIRECTORY } from './paths';
import { readJson } from './textFiles';

export interface ManifestEntry extends Omit<DictionaryDefinition, 'source' | 'recipe'> {
  wordCount: number;
  fileName: string;
  /** A hash of the file's content. */
  version: string;
  source: string;
  license: string;
}

export const MANIFEST_FILE_NAME = 'manifest.json';

export function getFileName(id: string): string {
  return `${id}.dawg`;
}

export function readManifest(): ManifestEntry[] {
  return readJson(OUTPUT_DIRECTORY, MANIFEST_FILE_NAME);
}

/** Returns the file of the list `id` as a binary string. */
export function readLexiconFile(id: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, getFileName(id)), 'latin1');
}

export function readCompiledList(id: string): Lexicon {
  return loadLexicon(readLexiconFile(id));
}

/** Returns the words of the list `id` in the alphabetical order of its language. */
export function readCompiledWords(id: string): string[] {
  return listEntries(readCompiledList(id)).map(({ word }) => word);
}
