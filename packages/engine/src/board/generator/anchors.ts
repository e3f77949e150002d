import { NO_SYMBOL } from '../../lexicon/symbols';
import { BOARD_SIZE } from '../../rules/layouts';
import { RACK_SIZE } from '../../rules/ruleSets';
import { CENTER_SQUARE } from '../grid';
import type { Intersection, LineSquare } from './lines';

const ALL_WORD_LENGTHS = ~0;

/**
 * A square on which words can start. Their anchor is the first square that connects them to the
 * board: one with a tile or a cross-word, or the center of an empty board. Their prefix is the part
 * before the anchor, where the board restricts no tile.
 */
export interface Start {
  /** The next start in the same list of a `StartSet`. */
  next: Start | null;
  anchor: LineSquare;
  /** A copy of `anchor.allowedSymbols`, which saves a read for each prefix. */
  anchorSymbols: number;
  square: LineSquare;
  /** `null` until its first use. */
  bounds: StartBounds | null;
}

/** Necessary conditions for the value of a play from one start to exceed `threshold`. */
export interface StartBounds {
  threshold: number;
  /** Bit `n` is set if the word can have `n` squares. */
  wordLengths: number;
  /** The rack letters that the play must place. */
  requiredLetters: number;
  /** The symbols of the board tiles that the shortest of those words covers. */
  boardSymbols: number;
  /** An upper bound of the value of a partial play: one that leaves a tile on the rack. */
  maxPartialValue: number;
}

/** Starts that share a prefix length, as two linked lists. */
export interface StartSet {
  /** The starts whose anchor holds a tile. */
  tileStarts: Start | null;
  /** The symbols of those tiles. */
  boardSymbols: number;
  /** The starts whose anchor is empty. */
  hookStarts: Start | null;
  /** The symbols that those anchors allow. */
  hookSymbols: number;
}

/** The state of the traversal for one prefix length. */
export interface PrefixLevel {
  starts: StartSet;
  /** The subset of `starts` from which a partial play may exceed the threshold. */
  partialStarts: StartSet;
  /** The union of the word lengths of `partialStarts`, for this prefix length and all higher ones. */
  partialWordLengths: number;
  /** The symbol that the traversal last appended to a prefix of this length. */
  placedSymbol: number;
}

export function createStartSet(): StartSet {
  return { tileStarts: null, boardSymbols: 0, hookStarts: null, hookSymbols: 0 };
}

export function prependStart(
  starts: StartSet,
  anchor: LineSquare,
  square: LineSquare,
  bounds: StartBounds | null,
): void {
  const anchorSymbols = anchor.allowedSymbols;
  if (anchor.isEmpty) {
    starts.hookStarts = { next: starts.hookStarts, anchor, anchorSymbols, square, bounds };
    starts.hookSymbols |= anchorSymbols;
  } else {
    starts.tileStarts = { next: starts.tileStarts, anchor, anchorSymbols, square, bounds };
    starts.boardSymbols |= anchorSymbols;
  }
}

function createLevel(): PrefixLevel {
  const starts = createStartSet();
  return {
    starts,
    partialStarts: starts,
    partialWordLengths: ALL_WORD_LENGTHS,
    placedSymbol: NO_SYMBOL,
  };
}

function addStarts(levels: readonly PrefixLevel[], anchor: LineSquare): void {
  let square = anchor;
  for (let length = 0; length <= RACK_SIZE; length++) {
    if (square.allowedSymbols === 0 || !square.previous.isEmpty) {
      return;
    }
    prependStart(levels[length].starts, anchor, square, null);
    square = square.previous;
    if (square.crossMultiplier > 0) {
      return;
    }
  }
}

/** Returns the starts of all plays, indexed by prefix length. Each play has exactly one start. */
export function findStarts(intersections: readonly Intersection[]): PrefixLevel[] {
  const levels = Array.from({ length: RACK_SIZE + 1 }, createLevel);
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
