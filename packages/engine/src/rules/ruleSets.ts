import type { LanguageCode } from './languages';
import { LAYOUTS, RULE_SET_IDS, type Layout, type RuleSetId } from './layouts';
import { splitIntoTiles, type Tile } from './tiles';
import { TILE_SETS } from './tileSets';

/** The tile count of a full rack in a board game. */
export const RACK_SIZE = 7;

export interface RuleSet {
  id: RuleSetId;
  language: LanguageCode;
  layout: Layout;
  bingoBonus: number;
  blankCount: number;
  /** Has no entry for a letter without a tile, such as Spanish K. Such a letter scores 0. */
  tileValues: Readonly<Record<Tile, number>>;
  tileCounts: Readonly<Record<Tile, number>>;
}

const BINGO_BONUSES: Record<RuleSetId, number> = { classic: 50, friends: 35, feud: 40, cross: 40 };

/** Returns the ids of the rule sets that have a tile set for `language`. */
export function getRuleSetIds(language: LanguageCode): RuleSetId[] {
  return RULE_SET_IDS.filter((id) => id in TILE_SETS[language]);
}

/** Returns the rule set `preferredId`, or `classic` if `preferredId` has no tile set for `language`. */
export function getRuleSet(preferredId: RuleSetId, language: LanguageCode): RuleSet {
  const tileSets = TILE_SETS[language];
  const id = preferredId in tileSets ? preferredId : 'classic';
  const { blankCount, countsByValue } = tileSets[id] ?? tileSets.classic;
  const tileValues: Record<Tile, number> = {};
  const tileCounts: Record<Tile, number> = {};

  for (const [value, counts] of Object.entries(countsByValue)) {
    for (const [tile, count] of Object.entries(counts)) {
      tileValues[tile] = Number(value);
      tileCounts[tile] = count;
    }
  }

  return {
    id,
    language,
    layout: LAYOUTS[id],
    bingoBonus: BINGO_BONUSES[id],
    blankCount,
    tileValues,
    tileCounts,
  };
}

/** Returns the sum of the tile values of the folded `word`. A digraph scores as one tile. */
export function scoreWord(word: string, { language, tileValues }: RuleSet): number {
  return splitIntoTiles(word, language).reduce((sum, tile) => sum + (tileValues[tile] ?? 0), 0);
}
