import { ALL_SYMBOLS_MASK, type Lexicon } from '../../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../../lexicon/symbols';
import { NO_SYMBOL } from './lines';
import { removeTile, type RackIndex } from './rackIndex';

/**
 * The start of a word, spelled with rack tiles alone. The prefixes of one length form a linked
 * list, which every anchor shares.
 */
export interface Prefix {
  /** The symbols that can follow in the lexicon. */
  childSymbols: number;
  /** Those of `childSymbols` that `leave` can place. */
  playableSymbols: number;
  next: Prefix | null;
  node: number;
  /** The rack subset that remains. */
  leave: number;
  /** The last symbol. `parent` holds those before it. */
  symbol: number;
  parent: Prefix | null;
}

export function createEmptyPrefix(lexicon: Lexicon, rackIndex: RackIndex): Prefix {
  const node = lexicon.tileRoot;
  const leave = rackIndex.fullSubset;
  const childSymbols = lexicon.childMasks[node];
  const playableSymbols = childSymbols & rackIndex.playableSymbols[leave];
  return {
    childSymbols,
    playableSymbols,
    next: null,
    node,
    leave,
    symbol: NO_SYMBOL,
    parent: null,
  };
}

/** Returns the list of the prefixes that are one tile longer than those in the list `prefixes`. */
export function extendPrefixes(
  prefixes: Prefix,
  lexicon: Lexicon,
  rackIndex: RackIndex,
): Prefix | null {
  const { firstEdges, edges, childMasks } = lexicon;
  const head: Pick<Prefix, 'next'> = { next: null };
  let tail = head;

  for (let parent: Prefix | null = prefixes; parent !== null; parent = parent.next) {
    let symbols = parent.playableSymbols;
    for (let edgeIndex = firstEdges[parent.node]; symbols !== 0; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      if ((symbols & (1 << symbol)) === 0) {
        continue;
      }
      symbols ^= 1 << symbol;

      const node = edge >> SYMBOL_BIT_COUNT;
      const childSymbols = childMasks[node] & ALL_SYMBOLS_MASK;
      if (childSymbols !== 0) {
        const leave = removeTile(rackIndex, parent.leave, symbol);
        const playableSymbols = childSymbols & rackIndex.playableSymbols[leave];
        tail.next = { childSymbols, playableSymbols, next: null, node, leave, symbol, parent };
        tail = tail.next;
      }
    }
  }
  return head.next;
}
