import { findChild, type Lexicon } from '../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { NO_WORD } from '../lexicon/wordInfo';
import { LANGUAGES } from '../rules/languages';
import { getLengthMask, getLengthsFrom } from './lengthMask';
import type { SearchIndex } from './searchIndex';

const EMPTY_LENGTH = getLengthMask([0]);
const SINGLE_LENGTH = getLengthMask([1]);
const PAIR_LENGTH = getLengthMask([2]);
/** With a shorter suffix, the prefix decides whether the word ends with a double letter. */
const LONG_LENGTHS = getLengthsFrom(2);

/**
 * Returns `index` without the lengths of suffixes that cannot end a word with a double letter.
 * No other suffix mask prunes for that filter, so its search would visit every node.
 *
 * A node keeps length 1 only if an edge into it is a digraph, or the same letter as such a suffix.
 */
export function narrowToFinalDoubleLetter(lexicon: Lexicon, index: SearchIndex): SearchIndex {
  const { firstEdges, edges, childMasks, wordCodes } = lexicon;
  const firstDigraphSymbol = LANGUAGES[lexicon.language].letters.length;
  const originalLengths = index.letterLengths;
  const nodeCount = wordCodes.length;
  const letterLengths = new Uint16Array(nodeCount);
  let edgeIndex = 0;

  for (let node = 0; node < nodeCount; node++) {
    let lengths = originalLengths[node] & EMPTY_LENGTH;
    for (const endEdge = firstEdges[node + 1]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const child = edge >> SYMBOL_BIT_COUNT;
      if (symbol >= firstDigraphSymbol) {
        letterLengths[child] |= originalLengths[child] & SINGLE_LENGTH;
        lengths |= letterLengths[child] << 2;
        continue;
      }
      lengths |= (letterLengths[child] & LONG_LENGTHS) << 1;
      if (
        childMasks[child] & (1 << symbol) &&
        wordCodes[findChild(lexicon, child, symbol)] !== NO_WORD
      ) {
        letterLengths[child] |= SINGLE_LENGTH;
        lengths |= PAIR_LENGTH;
      }
    }
    letterLengths[node] = lengths;
  }
  return { ...index, letterLengths };
}
