import type { LanguageCode } from '../../rules/languages';
import type { Tile } from '../../rules/tiles';
import da from './tables/da.json';
import de from './tables/de.json';
import en from './tables/en.json';
import es from './tables/es.json';
import fr from './tables/fr.json';
import it from './tables/it.json';
import nl from './tables/nl.json';
import no from './tables/no.json';
import pt from './tables/pt.json';
import ro from './tables/ro.json';
import sv from './tables/sv.json';

export type WordPremium = 'tripleWord' | 'doubleWord';

/** The terms of equity for one language, in points. `tools/leaves` learns them by self-play. */
export interface EquityTable {
  /** Gives the indexes of `tileValues` and `pairValues`. */
  tiles: readonly Tile[];
  tileValues: readonly number[];
  /** `pairValues[i][j]`, where `j <= i`, is added for each pair of tiles `i` and `j` in a leave. */
  pairValues: readonly (readonly number[])[];
  /** Indexed by the tile count of a leave, then by its vowel count. */
  balanceValues: readonly (readonly number[])[];
  /** Indexed by the number of empty squares between a new tile and the premium square. */
  openingPenalties: Readonly<Record<WordPremium, readonly number[]>>;
}

export const EQUITY_TABLES: Record<LanguageCode, EquityTable> = {
  da,
  de,
  en,
  es,
  fr,
  it,
  nl,
  no,
  pt,
  ro,
  sv,
};
