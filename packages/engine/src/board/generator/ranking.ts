import type { Placement } from '../grid';
import type { Position } from '../position';
import type { PlayCollector } from './context';
import { generatePlays } from './traversal';

/** The value of a play is its score, plus the value of its leave, minus its penalty. */
export interface Valuation {
  /** Maps a rack subset to its value as a leave. */
  leaveValues: Float64Array;
  /** Must not be negative, because the score bounds ignore it. */
  getPenalty(placements: readonly Placement[]): number;
}

export interface Candidate {
  placements: Placement[];
  /** The rack subset that remains. */
  leave: number;
  value: number;
}

/** Inserts `candidate` after the `candidates` of equal or higher value. Replaces the last at `limit`. */
function insertCandidate(candidates: Candidate[], candidate: Candidate, limit: number): void {
  let index = candidates.length < limit ? candidates.length : limit - 1;
  for (; index > 0 && candidates[index - 1].value < candidate.value; index--) {
    candidates[index] = candidates[index - 1];
  }
  candidates[index] = candidate;
}

/** Returns the `limit` plays of highest value, best first. Ties keep the order of generation. */
export function findBestCandidates(
  position: Position,
  valuation: Valuation,
  limit: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  const collector: PlayCollector = {
    leaveValues: valuation.leaveValues,
    threshold: limit > 0 ? -Infinity : Infinity,
    addPlay(placements, leave, valueBeforePenalty) {
      const value = valueBeforePenalty - valuation.getPenalty(placements);
      if (value > collector.threshold) {
        insertCandidate(candidates, { placements, leave, value }, limit);
        collector.threshold = candidates.length === limit ? candidates[limit - 1].value : -Infinity;
      }
    },
  };
  generatePlays(position, collector);
  return candidates;
}
