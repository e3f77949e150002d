import { ALL_SYMBOLS_MASK, lookupWord, type Lexicon } from '../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import type { LexiconEntry } from '../lexicon/wordInfo';
import type { SearchIndex } from './searchIndex';

export function isPalindrome(word: string): boolean {
  for (let index = 0; 2 * index < word.length; index++) {
    if (word[index] !== word[word.length - 1 - index]) {
      return false;
    }
  }
  return true;
}

/** Enumerates first halves only, and skips each one that its mirror image cannot follow. */
export function listPalindromes(lexicon: Lexicon, { lastLetters }: SearchIndex): LexiconEntry[] {
  const { symbols, firstEdges, edges, childMasks, suffixLengths, suffixLetters } = lexicon;
  const entries: LexiconEntry[] = [];

  function addIfWord(word: string): void {
    const info = lookupWord(lexicon, word);
    if (info !== null) {
      entries.push({ word, ...info });
    }
  }

  /** The masks hold the first letter, the last letter and all letters of `half`. */
  function visitNode(
    node: number,
    half: string,
    mirror: string,
    firstMask: number,
    lastMask: number,
    halfMask: number,
  ): void {
    const endEdge = firstEdges[node + 1];
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const child = edge >> SYMBOL_BIT_COUNT;
      if (halfMask & ~suffixLetters[child] || !(firstMask & lastLetters[child])) {
        continue;
      }
      const letter = symbols[edge & SYMBOL_MASK];
      const letterMask = 1 << (edge & SYMBOL_MASK);
      const extraLengths = suffixLengths[child] >> half.length;
      if (extraLengths & 0b01 && childMasks[child] & lastMask) {
        addIfWord(half + letter + mirror);
      }
      if (extraLengths & 0b10 && childMasks[child] & letterMask) {
        addIfWord(half + letter + letter + mirror);
      }
      if (extraLengths >> 2 && suffixLetters[child] & letterMask) {
        visitNode(
          child,
          half + letter,
          letter + mirror,
          half === '' ? letterMask : firstMask,
          letterMask,
          halfMask | letterMask,
        );
      }
    }
  }

  visitNode(lexicon.letterRoot, '', '', ALL_SYMBOLS_MASK, 0, 0);
  return entries;
}
