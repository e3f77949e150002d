import { LANGUAGES, type LanguageCode } from './languages';

/** One folded letter, a digraph such as `CH`, or `BLANK`. */
export type Tile = string;

export const BLANK: Tile = '#';
export const MIN_WORD_LENGTH = 2;
export const MAX_WORD_LENGTH = 15;

/** Splits the folded `word` into tiles, joining digraphs from the left: `CARRO` gives C, A, RR, O. */
export function splitIntoTiles(word: string, language: LanguageCode): Tile[] {
  const { digraphs } = LANGUAGES[language];
  const tiles: Tile[] = [];
  let index = 0;
  while (index < word.length) {
    const pair = word.slice(index, index + 2);
    const tile = digraphs.includes(pair) ? pair : word[index];
    tiles.push(tile);
    index += tile.length;
  }
  return tiles;
}
