import type { LanguageCode } from '../rules/languages';
import type { Tile } from '../rules/tiles';
import { findLetterSymbol, SYMBOL_BIT_COUNT, SYMBOL_MASK } from './symbols';
import { decodeWordInfo, type LexiconEntry, type WordInfo } from './wordInfo';

export const NO_NODE = -1;
export const WORD_END_BIT = 1 << 30;
export const ALL_SYMBOLS_MASK = WORD_END_BIT - 1;

/**
 * A word list as a DAWG (directed acyclic word graph). Every array except `symbols` and `edges` is
 * indexed by node. The three roots spell the same words, and are equal without digraphs.
 */
export interface Lexicon {
  language: LanguageCode;
  wordCount: number;
  /** Maps a symbol to its letter or digraph. */
  symbols: readonly Tile[];
  /** One edge per letter. Edges ascend by symbol, which is alphabetical order. */
  letterRoot: number;
  /** One edge per tile, so a digraph is a single edge. Edges ascend by symbol. */
  tileRoot: number;
  /**
   * One edge per tile, in the alphabetical order of the words. It is for enumeration only, because
   * a symbol can label two edges of a node: CENA, CHAL and CINE give C, CH and C.
   */
  alphabeticalTileRoot: number;
  /** One bit for the symbol of each edge, and `WORD_END_BIT` if a word ends at the node. */
  childMasks: Int32Array;
  /** The edges of `node` are those from `firstEdges[node]` up to `firstEdges[node + 1]`. */
  firstEdges: Int32Array;
  /** `(childNode << SYMBOL_BIT_COUNT) | symbol`. A child has a lower index than its parents. */
  edges: Int32Array;
  /** The encoded `WordInfo` of the word that ends at the node. */
  wordCodes: Uint8Array;
  /** Bit `n` is set if a word ends exactly `n` edges after the node. */
  suffixLengths: Uint16Array;
  /** One bit for each symbol after the node. A digraph also sets the bits of its letters. */
  suffixLetters: Int32Array;
}

/** Returns the child of `node` for `symbol`, or `NO_NODE`. */
export function findChild({ firstEdges, edges }: Lexicon, node: number, symbol: number): number {
  const endEdge = firstEdges[node + 1];
  for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
    const edge = edges[edgeIndex];
    if ((edge & SYMBOL_MASK) === symbol) {
      return edge >> SYMBOL_BIT_COUNT;
    }
  }
  return NO_NODE;
}

/** Returns `null` if `lexicon` does not contain the folded `word`. */
export function lookupWord(lexicon: Lexicon, word: string): WordInfo | null {
  let node = lexicon.letterRoot;
  for (let index = 0; index < word.length; index++) {
    node = findChild(lexicon, node, findLetterSymbol(word[index], lexicon.language));
    if (node === NO_NODE) {
      return null;
    }
  }
  return decodeWordInfo(lexicon.wordCodes[node]);
}

/** Returns the entries of `length` letters, or all entries, in alphabetical order. */
export function listEntries(lexicon: Lexicon, length?: number): LexiconEntry[] {
  const { symbols, firstEdges, edges, wordCodes, suffixLengths } = lexicon;
  const entries: LexiconEntry[] = [];

  function visitNode(node: number, word: string, remainingLengths: number): void {
    const info = remainingLengths & 1 ? decodeWordInfo(wordCodes[node]) : null;
    if (info !== null) {
      entries.push({ word, tier: info.tier, isOffensive: info.isOffensive });
    }
    const endEdge = firstEdges[node + 1];
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const child = edge >> SYMBOL_BIT_COUNT;
      if (suffixLengths[child] & (remainingLengths >> 1)) {
        visitNode(child, word + symbols[edge & SYMBOL_MASK], remainingLengths >> 1);
      }
    }
  }

  visitNode(lexicon.letterRoot, '', length === undefined ? ~0 : 1 << length);
  return entries;
}
