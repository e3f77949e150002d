import { lookupWord, type Lexicon } from '../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import type { LexiconEntry } from '../lexicon/wordInfo';

export function isPalindrome(word: string): boolean {
  for (let index = 0; 2 * index < word.length; index++) {
    if (word[index] !== word[word.length - 1 - index]) {
      return false;
    }
  }
  return true;
}

/** Enumerates first halves only, and skips each one whose letters do not occur again after it. */
export function listPalindromes(lexicon: Lexicon): LexiconEntry[] {
  const { symbols, firstEdges, edges, childMasks, suffixLengths, suffixLetters } = lexicon;
  const entries: LexiconEntry[] = [];

  function addIfWord(word: string): void {
    const info = lookupWord(lexicon, word);
    if (info !== null) {
      entries.push({ word, ...info });
    }
  }

  function visitNode(node: number, half: string, mirror: string, halfLetters: number): void {
    const nextLetters = half === '' ? 0 : 1 << symbols.indexOf(mirror[0]);
    const endEdge = firstEdges[node + 1];
    for (let edgeIndex = firstEdges[node]; edgeIndex < endEdge; edgeIndex++) {
      const symbol = edges[edgeIndex] & SYMBOL_MASK;
      const child = edges[edgeIndex] >> SYMBOL_BIT_COUNT;
      const letter = symbols[symbol];
      const letters = halfLetters | (1 << symbol);
      if (nextLetters & (1 << symbol)) {
        addIfWord(half + mirror);
      }
      if (nextLetters & childMasks[child] && suffixLengths[child] & (1 << half.length)) {
        addIfWord(half + letter + mirror);
      }
      if ((suffixLetters[child] & letters) === letters) {
        visitNode(child, half + letter, letter + mirror, letters);
      }
    }
  }

  visitNode(lexicon.letterRoot, '', '', 0);
  return entries;
}
