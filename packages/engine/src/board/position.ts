import type { Lexicon } from '../lexicon/lexicon';
import type { RuleSet } from '../rules/ruleSets';
import type { Tile } from '../rules/tiles';
import type { Grid } from './grid';

export interface Position {
  grid: Grid;
  /** At most `RACK_SIZE` tiles. */
  rack: readonly Tile[];
  ruleSet: RuleSet;
  lexicon: Lexicon;
  /** Whether a play may form an offensive word. The default is `false`. */
  includesOffensive?: boolean;
}
