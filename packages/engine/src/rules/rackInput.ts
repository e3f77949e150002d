import { foldText } from './folding';
import { LANGUAGES, type LanguageCode } from './languages';
import { BLANK, splitIntoTiles, type Tile } from './tiles';

export interface RackFormat {
  language: LanguageCode;
  maxTileCount: number;
  /** With 0, a blank is treated as an invalid character. */
  maxBlankCount: number;
  /** Whether adjacent letters that form a digraph become one tile. */
  joinsDigraphs: boolean;
}

/** The reason why `parseRack` omitted part of its input. */
export type RackNotice = 'invalidCharacter' | 'tooManyBlanks' | 'tooManyTiles';

export interface ParsedRack {
  tiles: Tile[];
  notices: RackNotice[];
}

export const SEPARATORS = /[\s,]+/g;

/**
 * Converts typed or pasted `text` to tiles. `?` and `#` are blanks. Whitespace and commas
 * produce no notice and separate letters that would otherwise form a digraph.
 */
export function parseRack(text: string, format: RackFormat): ParsedRack {
  const { language, maxTileCount, maxBlankCount, joinsDigraphs } = format;
  const { letters, digraphs } = LANGUAGES[language];
  const validTiles = [...letters, ...digraphs, ...(maxBlankCount > 0 ? [BLANK] : [])];
  const candidates = foldText(text, language)
    .replace(/\?/g, BLANK)
    .split(SEPARATORS)
    .flatMap((part) => (joinsDigraphs ? splitIntoTiles(part, language) : [...part]));
  const tiles: Tile[] = [];
  const notices = new Set<RackNotice>();

  for (const tile of candidates) {
    if (!validTiles.includes(tile)) {
      notices.add('invalidCharacter');
    } else if (tile === BLANK && countBlanks(tiles) === maxBlankCount) {
      notices.add('tooManyBlanks');
    } else if (tiles.length === maxTileCount) {
      notices.add('tooManyTiles');
    } else {
      tiles.push(tile);
    }
  }

  return { tiles, notices: [...notices] };
}

/** Returns the shortest text that `parseRack` converts back to `tiles`. */
export function formatRack(
  tiles: readonly Tile[],
  { language, joinsDigraphs }: Pick<RackFormat, 'language' | 'joinsDigraphs'>,
): string {
  const digraphs = joinsDigraphs ? LANGUAGES[language].digraphs : [];
  return tiles
    .map((tile, index) =>
      index > 0 && digraphs.includes(tiles[index - 1] + tile[0]) ? ` ${tile}` : tile,
    )
    .join('');
}

export function countBlanks(tiles: readonly Tile[]): number {
  return tiles.filter((tile) => tile === BLANK).length;
}
