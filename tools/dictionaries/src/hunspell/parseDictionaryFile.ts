import { splitLines } from '../textFiles';
import { parseFlags } from './parseAffixFile';

export interface DictionaryEntry {
  text: string;
  flags: string[];
  /** The `st:` field of an irregular form, otherwise `text`. */
  lemma: string;
}

const MORPHOLOGY_SEPARATOR = /\t| +(?=\w\w:)/;
const STEM_FIELD = /\sst:(\S+)/;

/** Parses the content of a Hunspell `.dic` file, whose first line is the entry count. */
export function parseDictionaryFile(
  content: string,
  flagType: string | undefined,
): DictionaryEntry[] {
  return splitLines(content)
    .slice(1)
    .map((line) => {
      const [text, flags = ''] = line.split(MORPHOLOGY_SEPARATOR)[0].trim().split('/');
      return {
        text,
        flags: parseFlags(flags, flagType),
        lemma: STEM_FIELD.exec(line)?.[1] ?? text,
      };
    });
}
