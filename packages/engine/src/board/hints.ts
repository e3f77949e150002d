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
  const coveredPremiums = placements
    .map((placement) => getPremium(layout, placement))
    .filter((premium) => premium !== null);

  PREMIUMS.forEach((premium) => {
    const count = coveredPremiums.filter((covered) => covered === premium).length;
    if (count > 0) {
      hints.push({ code: 'premium', premium, count });
    }
  });
  if (crossWords.length > 0) {
    hints.push({ code: 'crossWords', words: crossWords });
  }
  return hints;
}
