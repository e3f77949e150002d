import { BLANK, splitIntoTiles, type RuleSet, type Tile } from '@word-finder/engine/rules';

import type { TileFace } from '../ui/tiles/Tile';

export function getTileFace(tile: Tile, ruleSet: RuleSet): TileFace {
  return { letter: tile, value: ruleSet.tileValues[tile], isBlank: tile === BLANK || tile === '?' };
}

/** Returns the tiles of `word`. `blankPositions` holds indexes of letters, not of tiles. */
export function getWordFaces(
  word: string,
  ruleSet: RuleSet,
  blankPositions: readonly number[] = [],
): TileFace[] {
  const faces: TileFace[] = [];
  let letterIndex = 0;
  for (const tile of splitIntoTiles(word, ruleSet.language)) {
    faces.push(
      blankPositions.includes(letterIndex)
        ? { letter: tile, isBlank: true }
        : getTileFace(tile, ruleSet),
    );
    letterIndex += tile.length;
  }
  return faces;
}
