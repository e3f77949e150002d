import { createCachedLoader } from './createCachedLoader';
import { DEFINITION_LANGUAGES, type Definitions } from './definition';
import { findDefinition, getIndexPath, getShardPath, parseShard } from './shard';

/** Several screens of result rows; about 1 MB of text. */
const MAX_CACHED_SHARD_COUNT = 96;

/** Returns the index of the last of the sorted `firstWords` that is at most `word`, or -1. */
function findShardIndex(firstWords: readonly string[], word: string): number {
  let low = 0;
  let high = firstWords.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (firstWords[middle] <= word) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

/** `readTextFile` takes a path relative to the app's assets directory. */
export function createDefinitions(readTextFile: (path: string) => Promise<string>): Definitions {
  const loadIndex = createCachedLoader<string[]>(DEFINITION_LANGUAGES.length, async (path) =>
    JSON.parse(await readTextFile(path)),
  );
  const loadShard = createCachedLoader(MAX_CACHED_SHARD_COUNT, async (path) =>
    parseShard(await readTextFile(path)),
  );

  return {
    async lookupDefinition(word, language) {
      if (!DEFINITION_LANGUAGES.includes(language)) {
        return null;
      }
      const shardIndex = findShardIndex(await loadIndex(getIndexPath(language)), word);
      if (shardIndex < 0) {
        return null;
      }
      return findDefinition(await loadShard(getShardPath(language, shardIndex)), word);
    },
  };
}
