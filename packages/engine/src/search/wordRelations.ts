import { lookupWord, type Lexicon } from '../lexicon/lexicon';
import type { RuleSet } from '../rules/ruleSets';
import { splitIntoTiles, type Tile } from '../rules/tiles';
import { findAnagrams } from './anagrams';
import type { SearchOptions } from './findMatches';
import { findWords } from './findWords';

export interface WordRelations {
  /** The tiles that form another word when placed before the word. */
  frontHooks: Tile[];
  /** The tiles that form another word when placed after the word. */
  backHooks: Tile[];
  /** The words that start with the word, the most common first. */
  longerWords: string[];
  /** The other words with exactly the same letters, in alphabetical order. */
  anagrams: string[];
}

/** `word` is folded, and need not be in `lexicon`. */
export function getWordRelations(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  word: string,
  options: SearchOptions = {},
): WordRelations {
  const tiles = splitIntoTiles(word, lexicon.language);
  const longerWords = findWords(
    lexicon,
    ruleSet,
    { filters: [{ type: 'pattern', pattern: `${word}?*` }], order: 'commonness' },
    options,
  );
  const anagrams = findAnagrams(lexicon, ruleSet, [...word], {
    ...options,
    minLength: word.length,
  });
  return {
    frontHooks: lexicon.symbols.filter((hook) => spellsWord(lexicon, [hook, ...tiles], options)),
    backHooks: lexicon.symbols.filter((hook) => spellsWord(lexicon, [...tiles, hook], options)),
    longerWords: longerWords.words.map((result) => result.word),
    anagrams: anagrams.words.map((result) => result.word).filter((anagram) => anagram !== word),
  };
}

function spellsWord(lexicon: Lexicon, tiles: Tile[], options: SearchOptions): boolean {
  const word = tiles.join('');
  const info = lookupWord(lexicon, word);
  if (info === null || (info.isOffensive && !options.includesOffensive)) {
    return false;
  }
  // Two single tiles cannot stand for a digraph.
  return splitIntoTiles(word, lexicon.language).join() === tiles.join();
}
