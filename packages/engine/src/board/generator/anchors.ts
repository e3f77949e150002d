import { NO_SYMBOL } from '../../lexicon/symbols';
import { BOARD_SIZE } from '../../rules/layouts';
import { RACK_SIZE } from '../../rules/ruleSets';
import { CENTER_SQUARE } from '../grid';
import type { Intersection, LineSquare } from './lines';

/**
 * A square on which words can start. Their anchor is the first square that connects them to the
 * board: one with a tile or a cross-word, or the center of an empty board. Their prefix is the part
 * before the anchor, where the board restricts no tile.
 */
export interface Start {
  /** The next start in the same list of a `PrefixLevel`. */
  next: Start | null;
  anchor: LineSquare;
  square: LineSquare;
  /** `null` until a prefix reaches the anchor. */
  bounds: StartBounds | null;
}

/** Necessary conditions for the value of a play from one start to exceed `threshold`. */
export interface StartBounds {
  threshold: number;
  /** Bit `n` is set if the word can have `n` squares. */
  wordLengths: number;
  /** The rack letters that the play must place. */
  requiredLetters: number;
}

/** The starts that share a prefix length, as two linked lists. */
export interface PrefixLevel {
  /** The starts whose anchor holds a tile. */
  tileStarts: Start | null;
  /** The symbols of those tiles. */
  boardSymbols: number;
  /** The starts whose anchor is empty. */
  hookStarts: Start | null;
  /** The symbol that the traversal last appended to a prefix of this length. */
  placedSymbol: number;
}

function addStarts(levels: readonly PrefixLevel[], anchor: LineSquare): void {
  let square = anchor;
  for (let length = 0; length <= RACK_SIZE; length++) {
    if (square.allowedSymbols === 0 || !square.previous.isEmpty) {
      return;
    }
    const level = levels[length];
    if (anchor.isEmpty) {
      level.hookStarts = { next: level.hookStarts, anchor, square, bounds: null };
    } else {
      level.tileStarts = { next: level.tileStarts, anchor, square, bounds: null };
      level.boardSymbols |= anchor.boardSymbols;
    }
    square = square.previous;
    if (square.crossMultiplier > 0) {
      return;
    }
  }
}

/** Returns the starts of all plays, indexed by prefix length. Each play has exactly one start. */
export function findStarts(intersections: readonly Intersection[]): PrefixLevel[] {
  const levels = Array.from({ length: RACK_SIZE + 1 }, () => ({
    tileStarts: null,
    boardSymbols: 0,
    hookStarts: null,
    placedSymbol: NO_SYMBOL,
  }));
  let isBoardEmpty = true;

  // `addStarts` prepends, so the reverse order gives lists in row-major order, across first.
  for (let index = intersections.length - 1; index >= 0; index--) {
    const { across, down } = intersections[index];
    const { isEmpty } = across;
    isBoardEmpty &&= isEmpty;
    if (!isEmpty || down.crossMultiplier > 0) {
      addStarts(levels, down);
    }
    if (!isEmpty || across.crossMultiplier > 0) {
      addStarts(levels, across);
    }
  }

  if (isBoardEmpty) {
    const { across, down } = intersections[CENTER_SQUARE.row * BOARD_SIZE + CENTER_SQUARE.col];
    addStarts(levels, down);
    addStarts(levels, across);
  }
  return levels;
}
