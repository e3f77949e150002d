import type { EquityTable } from '../src/board/equity/equityTable';
import { findBetterExchange } from '../src/board/equity/exchange';
import { createEquityValuation } from '../src/board/equity/valuation';
import { findBestCandidates } from '../src/board/generator/ranking';
import { describeCandidate } from '../src/board/topPlays';
import type { Player } from './selfPlay';

/** Returns a player that follows the first advice of `rankPlaysByEquity`, computed with `table`. */
export function createEquityPlayer(table: EquityTable): Player {
  return (position) => {
    const valuation = createEquityValuation(position, table);
    const candidates = findBestCandidates(position, valuation, 1);
    const exchange = findBetterExchange(position.rack, valuation, candidates);
    return exchange === null && candidates.length > 0
      ? describeCandidate(candidates[0], position)
      : { placements: [], leave: exchange?.leave ?? position.rack, score: 0 };
  };
}
