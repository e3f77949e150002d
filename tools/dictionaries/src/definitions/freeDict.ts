/**
 * Reads FreeDict's bilingual dictionaries, which derive from Wiktionary and identify each
 * translated sense by a gloss in the headword's own language:
 *
 *     pain /pɛ̃/ <n, masc>
 *     1. Brot 2.            a translation, numbered if there are several
 *     Aliment               its first gloss
 *      3.
 *     Nourriture            a further gloss
 *     2. Laib
 */
import type { PartOfSpeech } from '@word-finder/engine/definitions';
import { readGzippedText, splitLines } from '../textFiles';
import type { Sense } from './reading';

const ENTRY_START = /\n(?=[^\n/]+ \/[^\n]*\/(?: <[^\n>]+>)?\n|[^\n]+ <[\w, ]+>\n)/;
const SINGLE_WORD_HEADER = /^(\p{L}\p{Ll}+) (?:\/.*\/ )?<(\w+)/u;
const NUMBER_PREFIX = /^\d+\. /;
const GLOSS_SEPARATOR = /^ \d+\.$/;

/** Entries with another tag are names, abbreviations and affixes. */
const PARTS_OF_SPEECH_BY_TAG: Record<string, PartOfSpeech | null> = {
  n: 'noun',
  v: 'verb',
  adj: 'adjective',
  ordinalAdjective: 'adjective',
  adv: 'adverb',
  Adverb: 'adverb',
  pronominalAdverb: 'adverb',
  pronoun: 'pronoun',
  demonstrativePronoun: 'pronoun',
  indefinitePronoun: 'pronoun',
  personalPronoun: 'pronoun',
  possessivePronoun: 'pronoun',
  preposition: 'preposition',
  conjunction: 'conjunction',
  article: 'determiner',
  interjection: 'interjection',
  numeral: 'numeral',
  cardinalNumeral: 'numeral',
  particle: null,
  postposition: null,
};

/** Dutch glosses are numbered like translations, so only their position identifies them. */
function findGlosses(lines: readonly string[], hasNumberedGlosses: boolean): string[] {
  if (!hasNumberedGlosses) {
    return lines
      .slice(1)
      .filter((line) => !NUMBER_PREFIX.test(line) && !GLOSS_SEPARATOR.test(line));
  }
  const isSecondTranslation = (line: string): boolean =>
    lines[0].startsWith('1. ') && line.startsWith('2. ');
  return lines
    .filter((line, index) =>
      index === 1 ? !isSecondTranslation(line) : index > 1 && line.startsWith('1. '),
    )
    .sort()
    .map((line) => line.replace(NUMBER_PREFIX, ''));
}

/** Returns the senses of each entry for a single common word, with their glosses as written. */
export function parseFreeDict(content: string, hasNumberedGlosses: boolean): Sense[][] {
  return content.split(ENTRY_START).flatMap((entry) => {
    const [header, ...lines] = splitLines(entry);
    const [, lemma, tag] = SINGLE_WORD_HEADER.exec(header) ?? [];
    if (!Object.hasOwn(PARTS_OF_SPEECH_BY_TAG, tag)) {
      return [];
    }
    const partOfSpeech = PARTS_OF_SPEECH_BY_TAG[tag];
    return [
      findGlosses(lines, hasNumberedGlosses).map((gloss) => ({ lemma, partOfSpeech, gloss })),
    ];
  });
}

/** `languagePair` is the end of a Debian package name, such as `fra-deu`. */
export function readFreeDict(debianDirectory: string, languagePair: string): Sense[][] {
  const content = readGzippedText(
    debianDirectory,
    `usr/share/dictd/freedict-${languagePair}.dict.dz`,
  );
  return parseFreeDict(content, languagePair.startsWith('nld'));
}
