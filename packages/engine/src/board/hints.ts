import type { Layout } from '../rules/layouts';
import { RACK_SIZE } from '../rules/ruleSets';
import type { Placement } from './grid';
import { getPremium, PREMIUMS, type Premium } from './premiums';

export type PlayHint =
  | { code: 'bingo' }
  | { code: 'premium'; premium: Premium; count: number }
  | { code: 'crossWords'; words: string[] };

/** Returns the hints of a play in descending order of importance. */
export function getPlayHints(
  placements: readonly Placement[],
  crossWords: string[],
  layout: Layout,
): PlayHint[] {
  const hints: PlayHint[] = placements.length === RACK_SIZE ? [{ code: 'bingo' }] : [];
  const counts = { tripleWord: 0, doubleWord: 0, tripleLetter: 0, doubleLetter: 0 };

  for (const placement of placements) {
    const premium = getPremium(layout, placement);
    if (premium !== null) {
      counts[premium]++;
    }
  }
  for (const premium of PREMIUMS) {
    if (counts[premium] > 0) {
      hints.push({ code: 'premium', premium, count: counts[premium] });
    }
  }
  if (crossWords.length > 0) {
    hints.push({ code: 'crossWords', words: crossWords });
  }
  return hints;
}
