import { formatShard, type ShardEntry } from '@word-finder/engine/definitions';
import { foldText, type LanguageCode } from '@word-finder/engine/rules';
import type { Sense } from './reading';

/** About 12 KB of text. */
const SENSES_PER_SHARD = 180;

interface ShardFile {
  firstWord: string;
  text: string;
}

/** `senses` maps each folded word to its sense. Words that share a sense object share a line. */
export function splitIntoShards(
  senses: ReadonlyMap<string, Sense>,
  language: LanguageCode,
): ShardFile[] {
  const shards: { firstWord: string; entries: Map<Sense, ShardEntry> }[] = [];

  for (const [word, sense] of [...senses].sort(([a], [b]) => (a < b ? -1 : 1))) {
    let entries = shards.at(-1)?.entries;
    if (entries === undefined || (entries.size === SENSES_PER_SHARD && !entries.has(sense))) {
      entries = new Map();
      shards.push({ firstWord: word, entries });
    }
    const entry: ShardEntry = entries.get(sense) ?? { ...sense, headword: null, inflections: [] };
    entries.set(sense, entry);
    if (word === foldText(sense.lemma, language)) {
      entry.headword = word;
    } else {
      entry.inflections.push(word);
    }
  }

  return shards.map(({ firstWord, entries }) => ({
    firstWord,
    text: formatShard([...entries.values()]),
  }));
}
