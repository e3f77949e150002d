import { buildLexiconFile, type LexiconInput } from '@word-finder/engine/lexicon';

import { BUNDLED_DICTIONARIES, getLexiconPath } from '../src/services/dictionaries';
import type { Assets, FileStore } from '../src/services/storage';

/** Serves real lexicon files of a few words. A dictionary without an entry has no words. */
export function createFakeAssets(
  wordsByDictionary: Record<string, readonly LexiconInput[]>,
): Assets {
  return {
    readBase64: jest.fn(async (path) => {
      const [{ id, language }] = BUNDLED_DICTIONARIES.filter(
        (dictionary) => getLexiconPath(dictionary.id) === path,
      );
      return btoa(buildLexiconFile(wordsByDictionary[id] ?? [], language));
    }),
  };
}

export function createMemoryFileStore(contents = new Map<string, string>()): FileStore {
  return {
    readBase64: async (path) =>
      contents.get(path) ?? Promise.reject(new Error(`No file exists at "${path}".`)),
    writeBase64: async (path, base64) => void contents.set(path, base64),
    deleteFile: async (path) => void contents.delete(path),
  };
}
