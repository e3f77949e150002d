/**
 * A path is a word as a sortable string: one character per symbol, then one for the word code.
 * Word codes are below `SYMBOL_CHAR_OFFSET`, so a word sorts before its extensions.
 */
import type { LanguageCode } from '../rules/languages';
import { MAX_WORD_LENGTH } from '../rules/tiles';
import { internNode, type NodeTable } from './nodeTable';
import { forEachIndex, type Steps } from './steps';
import { findLetterSymbol, NO_SYMBOL, SYMBOL_BIT_COUNT } from './symbols';
import { NO_WORD, OFFENSIVE_FLAG } from './wordInfo';

const SYMBOL_CHAR_OFFSET = 64;

export interface Graph {
  root: number;
  wordCount: number;
}

export function encodeSymbol(symbol: number): string {
  return String.fromCharCode(SYMBOL_CHAR_OFFSET + symbol);
}

/** Throws `RangeError` if `letters` has a character outside the alphabet of `language`. */
export function encodeLetters(letters: string, language: LanguageCode): string {
  let path = '';
  for (let index = 0; index < letters.length; index++) {
    const symbol = findLetterSymbol(letters[index], language);
    if (symbol === NO_SYMBOL) {
      throw new RangeError(`Invalid letter "${letters[index]}" for language "${language}".`);
    }
    path += encodeSymbol(symbol);
  }
  return path;
}

/**
 * Adds the minimal graph of `paths` to `table`, with edges in the order of `paths`. A repeated word
 * keeps its first tier, and is offensive if any of its paths is.
 *
 * This is the algorithm for sorted input of Daciuk et al., "Incremental Construction of Minimal
 * Acyclic Finite-State Automata" (2000): only the nodes on the previous path are still mutable.
 */
export function* addPaths(table: NodeTable, paths: readonly string[]): Steps<Graph> {
  const openNodes = Array.from({ length: MAX_WORD_LENGTH + 1 }, () => ({
    wordCode: NO_WORD,
    edges: [] as number[],
  }));
  let previousPath = '';
  let wordCount = 0;

  function closeNodesBelow(minDepth: number): void {
    for (let depth = previousPath.length - 1; depth > minDepth; depth--) {
      const openNode = openNodes[depth];
      const node = internNode(table, openNode.wordCode, openNode.edges);
      const symbol = previousPath.charCodeAt(depth - 1) - SYMBOL_CHAR_OFFSET;
      openNodes[depth - 1].edges.push((node << SYMBOL_BIT_COUNT) | symbol);
      openNode.wordCode = NO_WORD;
      openNode.edges = [];
    }
  }

  yield* forEachIndex(paths.length, (index) => {
    const path = paths[index];
    const symbolCount = path.length - 1;
    let sharedCount = 0;
    while (sharedCount < symbolCount && path[sharedCount] === previousPath[sharedCount]) {
      sharedCount++;
    }
    closeNodesBelow(sharedCount);

    const lastNode = openNodes[symbolCount];
    const wordCode = path.charCodeAt(symbolCount);
    if (lastNode.wordCode === NO_WORD) {
      lastNode.wordCode = wordCode;
      wordCount++;
    } else {
      lastNode.wordCode |= wordCode & OFFENSIVE_FLAG;
    }
    previousPath = path;
  });

  closeNodesBelow(0);
  return { root: internNode(table, NO_WORD, openNodes[0].edges), wordCount };
}
