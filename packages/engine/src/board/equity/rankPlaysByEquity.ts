import { findBestCandidates } from '../generator/ranking';
import type { Position } from '../position';
import { DEFAULT_PLAY_LIMIT, describeCandidate, SCORE_VALUATION, type Play } from '../topPlays';
import { EQUITY_TABLES } from './equityTable';
import { findBetterExchange, type Exchange } from './exchange';
import { findReasons, type EquityReason } from './reasons';
import { createEquityValuation } from './valuation';

export interface EquityPlay extends Play {
  /** The score, plus the value of the leave, minus the penalty for the premiums that it opens. */
  equity: number;
  /** The difference from the highest possible score. */
  scoreDeficit: number;
  reasons: EquityReason[];
}

export interface EquityRanking {
  plays: EquityPlay[];
  /** The best exchange if its equity exceeds that of every play, otherwise `null`. */
  exchange: Exchange | null;
}

/** Returns the `limit` plays of highest equity, best first. */
export function rankPlaysByEquity(position: Position, limit = DEFAULT_PLAY_LIMIT): EquityRanking {
  const valuation = createEquityValuation(position, EQUITY_TABLES[position.ruleSet.language]);
  const candidates = findBestCandidates(position, valuation, limit);
  const [topPlay] = findBestCandidates(position, SCORE_VALUATION, 1);

  const plays = candidates.map((candidate) => {
    const play = describeCandidate(candidate, position);
    const scoreDeficit = topPlay.value - play.score;
    const reasons = findReasons(candidate, scoreDeficit, { position, valuation, topPlay });
    return Object.assign(play, { equity: candidate.value, scoreDeficit, reasons });
  });
  return { plays, exchange: findBetterExchange(position.rack, valuation, candidates) };
}
