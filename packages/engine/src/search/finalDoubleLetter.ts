import { findChild, type Lexicon } from '../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { NO_WORD } from '../lexicon/wordInfo';
import { getLengthMask } from './lengthMask';
import type { SearchIndex } from './searchIndex';

/** With so short a suffix, the prefix decides whether the word ends with a double letter. */
const SHORT_LENGTHS = getLengthMask([0, 1]);
const PAIR_LENGTH = getLengthMask([2]);

/**
 * Returns `index` without the lengths of suffixes that cannot end a word with a double letter.
 * No other suffix mask prunes for that filter, so its search would visit every node.
 */
export function narrowToFinalDoubleLetter(lexicon: Lexicon, index: SearchIndex): SearchIndex {
  const { firstEdges, edges, childMasks, wordCodes } = lexicon;
  const { symbolLengths } = index;
  const nodeCount = wordCodes.length;
  const letterLengths = new Uint16Array(nodeCount);
  let edgeIndex = 0;

  for (let node = 0; node < nodeCount; node++) {
    let lengths = index.letterLengths[node] & SHORT_LENGTHS;
    for (const endEdge = firstEdges[node + 1]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const child = edge >> SYMBOL_BIT_COUNT;
      const isDigraph = symbolLengths[symbol] === 2;
      lengths |= isDigraph
        ? letterLengths[child] << 2
        : (letterLengths[child] & ~SHORT_LENGTHS) << 1;
      if (
        childMasks[child] & (1 << symbol) &&
        wordCodes[findChild(lexicon, child, symbol)] !== NO_WORD
      ) {
        lengths |= PAIR_LENGTH;
      }
    }
    letterLengths[node] = lengths;
  }
  return { ...index, letterLengths };
}
