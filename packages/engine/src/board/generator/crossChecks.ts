import { findChild, NO_NODE, type Lexicon } from '../../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import { NO_WORD, OFFENSIVE_FLAG } from '../../lexicon/wordInfo';
import type { Position } from '../position';
import { hasTile, type Lines, type LineSquare } from './lines';

/** Returns whether a word that a play may form ends at `node`. */
export function isPlayableWord(node: number, { lexicon, includesOffensive }: Position): boolean {
  const wordCode = lexicon.wordCodes[node];
  return wordCode !== NO_WORD && (includesOffensive === true || (wordCode & OFFENSIVE_FLAG) === 0);
}

/** Follows the run of tiles that starts at `firstSquare` from `startNode`. Can return `NO_NODE`. */
function followRun(lexicon: Lexicon, startNode: number, firstSquare: LineSquare | null): number {
  let node = startNode;
  for (let square = firstSquare; node !== NO_NODE && hasTile(square); square = square.next) {
    node = findChild(lexicon, node, square.symbol);
  }
  return node;
}

/** Returns those of `symbols` that complete a word on `gap`, where the tiles before it lead to `node`. */
function filterSymbols(symbols: number, node: number, gap: LineSquare, position: Position): number {
  const { lexicon } = position;
  let untestedSymbols = symbols & lexicon.childMasks[node];
  let validSymbols = 0;

  for (let edgeIndex = lexicon.firstEdges[node]; untestedSymbols !== 0; edgeIndex++) {
    const edge = lexicon.edges[edgeIndex];
    const symbolBit = 1 << (edge & SYMBOL_MASK);
    if (untestedSymbols & symbolBit) {
      untestedSymbols ^= symbolBit;
      const endNode = followRun(lexicon, edge >> SYMBOL_BIT_COUNT, gap.next);
      if (endNode !== NO_NODE && isPlayableWord(endNode, position)) {
        validSymbols |= symbolBit;
      }
    }
  }
  return validSymbols;
}

/** `gap` is the empty `square` in the line of the other direction. */
function addCrossCheck(
  square: LineSquare,
  gap: LineSquare,
  rackSymbols: number,
  position: Position,
): void {
  if (!hasTile(gap.previous) && !hasTile(gap.next)) {
    return;
  }

  let firstSquare = gap;
  while (hasTile(firstSquare.previous)) {
    firstSquare = firstSquare.previous;
    square.crossValue += firstSquare.value;
  }
  for (let following = gap.next; hasTile(following); following = following.next) {
    square.crossValue += following.value;
  }

  const node = followRun(position.lexicon, position.lexicon.tileRoot, firstSquare);
  square.allowedSymbols = node === NO_NODE ? 0 : filterSymbols(rackSymbols, node, gap, position);
  square.crossMultiplier = square.wordMultiplier;
}

/**
 * Sets the cross-check of each empty square in `lines`: those of `rackSymbols` that form a word with
 * the adjacent tiles of the other direction.
 */
export function addCrossChecks(lines: Lines, rackSymbols: number, position: Position): void {
  const { across, down } = lines;
  for (let index = 0; index < across.length; index++) {
    if (across[index].isEmpty) {
      addCrossCheck(across[index], down[index], rackSymbols, position);
      addCrossCheck(down[index], across[index], rackSymbols, position);
    }
  }
}
