import { createStartSet, prependStart, type Start, type StartSet } from './anchors';
import type { TraversalContext } from './context';
import { getStartBounds } from './scoreBounds';

/**
 * Reduces the `partialStarts` of each level to those from which a play that leaves a tile on the
 * rack may exceed `collector.threshold`. The starts keep their order, which decides ties.
 */
export function prunePartialStarts({ levels, rackBounds, collector }: TraversalContext): void {
  const { threshold } = collector;
  let wordLengths = 0;

  function copyViableStarts(start: Start | null, target: StartSet): void {
    if (start === null) {
      return;
    }
    copyViableStarts(start.next, target);
    const bounds = (start.bounds ??= getStartBounds(start, rackBounds, threshold));
    if (bounds.maxPartialValue > threshold) {
      prependStart(target, start.anchor, start.square, bounds);
      wordLengths |= bounds.wordLengths;
    }
  }

  for (let length = levels.length - 1; length >= 0; length--) {
    const level = levels[length];
    const { tileStarts, hookStarts } = level.partialStarts;
    level.partialStarts = createStartSet();
    copyViableStarts(tileStarts, level.partialStarts);
    copyViableStarts(hookStarts, level.partialStarts);
    level.partialWordLengths = wordLengths;
  }
}
