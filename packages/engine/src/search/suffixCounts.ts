import type { Lexicon } from '../lexicon/lexicon';
import { getLetterMask, SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';

/** Returns a mask per node. Bit `n` is set if a suffix has exactly `n` letters of `letterMask`. */
export function getSuffixCounts(lexicon: Lexicon, letterMask: number): Uint16Array {
  const { language, symbols, firstEdges, edges, suffixLengths } = lexicon;
  const symbolCounts = symbols.map(
    (tile) =>
      tile.split('').filter((letter) => getLetterMask(letter, language) & letterMask).length,
  );
  const nodeCount = suffixLengths.length;
  const suffixCounts = new Uint16Array(nodeCount);
  let edgeIndex = 0;

  for (let node = 0; node < nodeCount; node++) {
    let counts = suffixLengths[node] & 1;
    for (const endEdge = firstEdges[node + 1]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      counts |= suffixCounts[edge >> SYMBOL_BIT_COUNT] << symbolCounts[edge & SYMBOL_MASK];
    }
    suffixCounts[node] = counts;
  }
  return suffixCounts;
}
