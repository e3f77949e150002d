import type { Placement } from '../grid';
import type { Position } from '../position';
import { findStarts, type PrefixLevel } from './anchors';
import { addCrossChecks } from './crossChecks';
import { loadIntersections } from './lines';
import { createRackIndex, type RackIndex } from './rackIndex';
import { getRackBounds, type RackBounds } from './scoreBounds';

/** Receives the plays of a traversal. The value of a play is its score plus its leave value. */
export interface PlayCollector {
  /** Maps a rack subset to its value as a leave. */
  leaveValues: Float64Array;
  /** The traversal may skip a play whose value does not exceed this. `addPlay` may raise it. */
  threshold: number;
  /** Must not start another traversal, because traversals share their squares. */
  addPlay(placements: Placement[], leave: number, value: number): void;
}

export interface TraversalContext {
  position: Position;
  collector: PlayCollector;
  rackIndex: RackIndex;
  rackBounds: RackBounds;
  levels: PrefixLevel[];
}

export function createTraversalContext(
  position: Position,
  collector: PlayCollector,
): TraversalContext {
  const rackIndex = createRackIndex(position);
  const rackBounds = getRackBounds(position, rackIndex, collector.leaveValues);
  const intersections = loadIntersections(position);
  addCrossChecks(intersections, rackIndex.playableSymbols[rackIndex.fullSubset], position);
  return { position, collector, rackIndex, rackBounds, levels: findStarts(intersections) };
}
