import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readLines } from '../textFiles';

const SCOWL_DIRECTORY = 'usr/share/dict/scowl';

/** The other files hold names, abbreviations and contractions. */
const WORD_FILE_NAME = /^(.+)-words\.(\d+)$/;

/** SCOWL's spelling categories. A higher variant number is a less accepted spelling. */
export const SPELLINGS = {
  american: ['english', 'american', 'variant_1'],
  british: ['english', 'british', 'british_z', 'british_variant_1'],
  canadian: ['english', 'canadian', 'canadian_variant_1'],
  rareAmerican: ['variant_2', 'variant_3'],
  rareCommonwealth: ['british_variant_2', 'canadian_variant_2', 'australian'],
} as const;

export const ALL_SPELLINGS = Object.values(SPELLINGS).flat();

/**
 * Maps each unfolded word of SCOWL to its lowest level among `spellings`. Levels run from 10, the
 * most common words, to 95.
 */
export function readScowlLevels(
  debianDirectory: string,
  spellings: readonly string[] = ALL_SPELLINGS,
): Map<string, number> {
  const directory = path.join(debianDirectory, SCOWL_DIRECTORY);
  const levels = new Map<string, number>();

  for (const fileName of readdirSync(directory).sort()) {
    const [, spelling, level] = WORD_FILE_NAME.exec(fileName) ?? [];
    if (spellings.includes(spelling)) {
      for (const word of readLines(directory, fileName)) {
        levels.set(word, Math.min(Number(level), levels.get(word) ?? Infinity));
      }
    }
  }

  return levels;
}
