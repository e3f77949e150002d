import { getEdgeOffset, getEdgeSize, HEADER_SIZE, NODE_SIZE, readHeader } from './fileFormat';
import { WORD_END_BIT, type Lexicon } from './lexicon';
import { getLetterMask, getSymbols, SYMBOL_BIT_COUNT, SYMBOL_MASK } from './symbols';
import { NO_WORD } from './wordInfo';

/**
 * Decodes the binary string `file`, or throws `LexiconFormatError`.
 *
 * Children precede their parents, so the same pass derives each node's suffix masks. Reading bytes
 * dominates the time under Hermes, so it bypasses `readNode` and `readEdge`.
 */
export function loadLexicon(file: string): Lexicon {
  const header = readHeader(file);
  const { nodeCount, edgeCount, ...properties } = header;
  const symbols = getSymbols(header.language);
  const symbolLetters = symbols.map(
    (tile, symbol) => (1 << symbol) | getLetterMask(tile, header.language),
  );
  const childMasks = new Int32Array(nodeCount);
  const firstEdges = new Int32Array(nodeCount + 1);
  const edges = new Int32Array(edgeCount);
  const wordCodes = new Uint8Array(nodeCount);
  const suffixLengths = new Uint16Array(nodeCount);
  const suffixLetters = new Int32Array(nodeCount);
  const readByte = file.charCodeAt.bind(file);
  const edgeSize = getEdgeSize(header);
  let edgeOffset = getEdgeOffset(header, 0);
  let edgeIndex = 0;

  for (let node = 0; node < nodeCount; node++) {
    const nodeOffset = HEADER_SIZE + node * NODE_SIZE;
    const wordCode = readByte(nodeOffset);
    const endEdge = edgeIndex + readByte(nodeOffset + 1);
    let childMask = wordCode === NO_WORD ? 0 : WORD_END_BIT;
    let childLengths = 0;
    let letters = 0;

    for (; edgeIndex < endEdge; edgeIndex++, edgeOffset += edgeSize) {
      const edge =
        readByte(edgeOffset) |
        (readByte(edgeOffset + 1) << 8) |
        (readByte(edgeOffset + 2) << 16) |
        (edgeSize === 4 ? readByte(edgeOffset + 3) << 24 : 0);
      const symbol = edge & SYMBOL_MASK;
      const child = edge >> SYMBOL_BIT_COUNT;
      edges[edgeIndex] = edge;
      childMask |= 1 << symbol;
      childLengths |= suffixLengths[child];
      letters |= suffixLetters[child] | symbolLetters[symbol];
    }

    childMasks[node] = childMask;
    firstEdges[node + 1] = endEdge;
    wordCodes[node] = wordCode;
    suffixLengths[node] = (childLengths << 1) | (wordCode === NO_WORD ? 0 : 1);
    suffixLetters[node] = letters;
  }

  return {
    ...properties,
    symbols,
    childMasks,
    firstEdges,
    edges,
    wordCodes,
    suffixLengths,
    suffixLetters,
  };
}
