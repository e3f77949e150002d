import { readEdge, readHeader, readNode, type FileHeader } from './fileFormat';
import { NO_NODE } from './lexicon';
import { findLetterSymbol, SYMBOL_BIT_COUNT, SYMBOL_MASK } from './symbols';
import { decodeWordInfo, type WordInfo } from './wordInfo';

/** Looks up the folded `word` in the binary string `file`, reading only the nodes on its path. */
export function lookupWordInFile(file: string, word: string): WordInfo | null {
  const header = readHeader(file);
  let node = header.letterRoot;
  for (const letter of word) {
    node = findChildInFile(file, header, node, findLetterSymbol(letter, header.language));
    if (node === NO_NODE) {
      return null;
    }
  }
  return decodeWordInfo(readNode(file, node).wordCode);
}

function findChildInFile(file: string, header: FileHeader, node: number, symbol: number): number {
  const { firstEdge, edgeCount } = readNode(file, node);
  for (let edgeIndex = firstEdge; edgeIndex < firstEdge + edgeCount; edgeIndex++) {
    const edge = readEdge(file, header, edgeIndex);
    if ((edge & SYMBOL_MASK) === symbol) {
      return edge >> SYMBOL_BIT_COUNT;
    }
  }
  return NO_NODE;
}
