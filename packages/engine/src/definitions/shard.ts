/**
 * The file format of definitions. A language's words are sorted by code unit and cut into shards;
 * its index lists the first word of each shard. A shard holds one tab-separated line per sense:
 *
 *     stem  suffixes  part of speech  gloss             lemma
 *     JOK   E,ED,ING  1               tell a joke
 *     ELEV  E,ES      0               personne qui ...  élève
 *
 * The first suffix completes the folded lemma. It is `-` where the line does not define the lemma
 * itself. The lemma column is omitted where it equals that first word in lowercase.
 */
import type { LanguageCode } from '../rules/languages';
import { PARTS_OF_SPEECH, type Definition, type PartOfSpeech } from './definition';

const NO_HEADWORD = '-';

/** One sense, and the folded words of one shard that it defines. */
export interface ShardEntry {
  lemma: string;
  partOfSpeech: PartOfSpeech | null;
  gloss: string;
  /** The folded lemma, or `null` if another entry or shard defines it. */
  headword: string | null;
  inflections: string[];
}

/** The columns of each line. */
export type Shard = string[][];

export function getIndexPath(language: LanguageCode): string {
  return `definitions/${language}/index.json`;
}

export function getShardPath(language: LanguageCode, shardIndex: number): string {
  return `definitions/${language}/${shardIndex}.tsv`;
}

function findCommonPrefix(words: readonly string[]): string {
  let prefix = words[0];
  while (!words.every((word) => word.startsWith(prefix))) {
    prefix = prefix.slice(0, -1);
  }
  return prefix;
}

function formatEntry({ lemma, partOfSpeech, gloss, headword, inflections }: ShardEntry): string {
  const stem = findCommonPrefix(headword === null ? inflections : [headword, ...inflections]);
  const suffixes = [
    headword?.slice(stem.length) ?? NO_HEADWORD,
    ...inflections.map((inflection) => inflection.slice(stem.length)),
  ];
  const partOfSpeechIndex = partOfSpeech === null ? '' : PARTS_OF_SPEECH.indexOf(partOfSpeech);
  const columns = [stem, suffixes.join(','), partOfSpeechIndex, gloss];
  return (lemma === headword?.toLowerCase() ? columns : [...columns, lemma]).join('\t');
}

export function formatShard(entries: readonly ShardEntry[]): string {
  return entries.map(formatEntry).join('\n');
}

export function parseShard(text: string): Shard {
  return text.split('\n').map((line) => line.split('\t'));
}

export function findDefinition(shard: Shard, word: string): Definition | null {
  const findSuffixIndex = (columns: string[]): number =>
    word.startsWith(columns[0]) ? columns[1].split(',').indexOf(word.slice(columns[0].length)) : -1;

  const columns = shard.find((line) => findSuffixIndex(line) >= 0);
  if (columns === undefined) {
    return null;
  }
  const [stem, suffixes, partOfSpeechIndex, gloss, explicitLemma] = columns;
  const lemma = explicitLemma ?? (stem + suffixes.split(',')[0]).toLowerCase();
  return {
    partOfSpeech: partOfSpeechIndex === '' ? null : PARTS_OF_SPEECH[Number(partOfSpeechIndex)],
    gloss,
    baseWord: findSuffixIndex(columns) === 0 ? null : lemma,
  };
}
