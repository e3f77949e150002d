import type { Tile } from '../rules/tiles';
import { getSubsetTiles, SUBSET_COUNT } from './generator/rackIndex';
import { findBestCandidates, type Candidate, type Valuation } from './generator/ranking';
import { generatePlays } from './generator/traversal';
import type { Position } from './position';
import { describePlay, type ScoredPlay } from './scoring';

export const DEFAULT_PLAY_LIMIT = 10;

export interface Play extends ScoredPlay {
  /** The rack tiles that remain, in rack order. */
  leave: Tile[];
}

export const SCORE_VALUATION: Valuation = {
  leaveValues: new Float64Array(SUBSET_COUNT),
  getPenalty: () => 0,
};

export function describeCandidate(candidate: Candidate, { grid, rack, ruleSet }: Position): Play {
  return Object.assign(describePlay(grid, candidate.placements, ruleSet), {
    leave: getSubsetTiles(rack, candidate.leave),
  });
}

/**
 * Returns the `limit` highest-scoring plays, best first. Each set of placed letters occurs once,
 * with its best blank assignment. Ties have a fixed order that does not depend on `limit`.
 */
export function findTopPlays(position: Position, limit = DEFAULT_PLAY_LIMIT): Play[] {
  return findBestCandidates(position, SCORE_VALUATION, limit).map((candidate) =>
    describeCandidate(candidate, position),
  );
}

/** Returns the number of distinct legal plays. An empty board counts both directions. */
export function countPlays(position: Position): number {
  let playCount = 0;
  generatePlays(position, {
    leaveValues: SCORE_VALUATION.leaveValues,
    threshold: -Infinity,
    addPlay: () => playCount++,
  });
  return playCount;
}
