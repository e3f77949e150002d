import { ALL_SYMBOLS_MASK, WORD_END_BIT, type Lexicon } from '../lexicon/lexicon';
import { getLetterMask, SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { NO_WORD, RAREST_TIER, TIER_MASK } from '../lexicon/wordInfo';
import { getRuleSet, type RuleSet } from '../rules/ruleSets';
import { getMaxLength } from './lengthMask';
import { getSuffixCounts } from './suffixCounts';

/** What a search knows about the suffixes of each node, beyond the masks in `Lexicon`. */
export interface SearchIndex {
  ruleSetId: RuleSet['id'];
  /** The tile value by symbol. */
  symbolValues: number[];
  /** The letter count by symbol. */
  symbolLengths: number[];
  /** A length mask per node. Unlike `Lexicon.suffixLengths`, it counts a digraph as two. */
  letterLengths: Uint16Array;
  /** The letters that end a suffix of the node, and `WORD_END_BIT` for the empty suffix. */
  lastLetters: Int32Array;
  maxScores: Uint8Array;
  maxLengths: Uint8Array;
  /** The highest `RAREST_TIER - tier` among the words through the node. */
  maxCommonness: Uint8Array;
  /** Scratch space that searches reuse. Its length is a power of two above the node count. */
  memoStateIds: Int32Array;
  memoBounds: Int16Array;
}

const indexCache = new WeakMap<Lexicon, SearchIndex>();

/** Does ahead of time the work that the first search with `lexicon` and `ruleSet` would do. */
export function prepareSearch(lexicon: Lexicon, ruleSet: RuleSet): void {
  getSearchIndex(lexicon, ruleSet);
}

/** Omit `ruleSet` if scores do not matter, so that the cached index serves whatever its rule set. */
export function getSearchIndex(lexicon: Lexicon, ruleSet?: RuleSet): SearchIndex {
  const cachedIndex = indexCache.get(lexicon);
  if (cachedIndex && (ruleSet === undefined || ruleSet.id === cachedIndex.ruleSetId)) {
    return cachedIndex;
  }
  const index = createSearchIndex(lexicon, ruleSet ?? getRuleSet('classic', lexicon.language));
  indexCache.set(lexicon, index);
  return index;
}

function createSearchIndex(lexicon: Lexicon, ruleSet: RuleSet): SearchIndex {
  const { language, symbols, firstEdges, edges, wordCodes } = lexicon;
  const nodeCount = wordCodes.length;
  const symbolValues = symbols.map((tile) => ruleSet.tileValues[tile] ?? 0);
  const symbolLengths = symbols.map((tile) => tile.length);
  const symbolLastLetters = symbols.map((tile) => getLetterMask(tile.slice(-1), language));
  const letterLengths =
    lexicon.letterRoot === lexicon.tileRoot
      ? lexicon.suffixLengths
      : getSuffixCounts(lexicon, ALL_SYMBOLS_MASK);
  const lastLetters = new Int32Array(nodeCount);
  const maxScores = new Uint8Array(nodeCount);
  const maxLengths = new Uint8Array(nodeCount);
  const maxCommonness = new Uint8Array(nodeCount);
  let edgeIndex = 0;

  for (let node = 0; node < nodeCount; node++) {
    const wordCode = wordCodes[node];
    const isWord = wordCode !== NO_WORD;
    let letters = 0;
    let score = 0;
    let commonness = isWord ? RAREST_TIER - (wordCode & TIER_MASK) : 0;

    for (const endEdge = firstEdges[node + 1]; edgeIndex < endEdge; edgeIndex++) {
      const edge = edges[edgeIndex];
      const symbol = edge & SYMBOL_MASK;
      const child = edge >> SYMBOL_BIT_COUNT;
      const childLetters = lastLetters[child];
      const childScore = maxScores[child] + symbolValues[symbol];
      const childCommonness = maxCommonness[child];
      letters |=
        childLetters >= WORD_END_BIT ? childLetters | symbolLastLetters[symbol] : childLetters;
      score = childScore > score ? childScore : score;
      commonness = childCommonness > commonness ? childCommonness : commonness;
    }

    lastLetters[node] = isWord ? letters | WORD_END_BIT : letters & ALL_SYMBOLS_MASK;
    maxScores[node] = score;
    maxLengths[node] = getMaxLength(letterLengths[node]);
    maxCommonness[node] = commonness;
  }

  const memoLength = 1 << (32 - Math.clz32(nodeCount));
  return {
    ruleSetId: ruleSet.id,
    symbolValues,
    symbolLengths,
    letterLengths,
    lastLetters,
    maxScores,
    maxLengths,
    maxCommonness,
    memoStateIds: new Int32Array(memoLength),
    memoBounds: new Int16Array(memoLength),
  };
}
