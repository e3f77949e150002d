import { RAREST_TIER } from '@word-finder/engine/lexicon';
import { collectForms, type Lexeme } from './lexeme';

/** A rank starts at 0 for the most frequent word, and is `Infinity` without evidence. */
export interface RankedWord {
  word: string;
  rank: number;
  /** The best rank among the lexemes that `word` is a form of. At most `rank`. */
  lexemeRank: number;
}

const CORE_WORD_COUNT = 4_000;
const FREQUENT_WORD_COUNT = 12_000;
const CASUAL_WORD_COUNT = 20_000;

/** The tiers up to this one hold the `CASUAL_WORD_COUNT` most frequent words and their forms. */
export const MAX_CASUAL_TIER = 4;

/**
 * Ranks each distinct form of `lexemes`. `frequencyList` is folded, most frequent first; its
 * tokens that are not forms take no rank.
 *
 * A lexeme has the rank of its lemma. If the lemma has none, it has the best rank among its forms
 * that no ranked lemma accounts for: Portuguese MESA is a noun, and no evidence for the verb MESAR.
 */
export function rankWords(
  lexemes: readonly Lexeme[],
  frequencyList: readonly string[],
): RankedWord[] {
  const words = collectForms(lexemes);
  const frequentWords = [...new Set(frequencyList)].filter((word) => words.has(word));
  const ranks = new Map(frequentWords.map((word, rank) => [word, rank]));
  const getRank = (word: string): number => ranks.get(word) ?? Infinity;

  const accountedForms = collectForms(lexemes.filter(({ lemma }) => ranks.has(lemma)));
  const getLexemeRank = ({ lemma, forms }: Lexeme): number =>
    ranks.get(lemma) ?? Math.min(...forms.filter((form) => !accountedForms.has(form)).map(getRank));

  const lexemeRanks = new Map(ranks);
  for (const lexeme of lexemes) {
    const lexemeRank = getLexemeRank(lexeme);
    for (const form of lexeme.forms) {
      if (lexemeRank < (lexemeRanks.get(form) ?? Infinity)) {
        lexemeRanks.set(form, lexemeRank);
      }
    }
  }

  return [...words].map((word) => ({
    word,
    rank: getRank(word),
    lexemeRank: lexemeRanks.get(word) ?? Infinity,
  }));
}

/** Returns 0 to 2 by `rank`, otherwise 3 to 5 by `lexemeRank`, otherwise `RAREST_TIER`. */
export function getTier({ rank, lexemeRank }: RankedWord): number {
  const tier = [
    rank < CORE_WORD_COUNT,
    rank < FREQUENT_WORD_COUNT,
    rank < CASUAL_WORD_COUNT,
    lexemeRank < CORE_WORD_COUNT,
    lexemeRank < CASUAL_WORD_COUNT,
    lexemeRank < Infinity,
  ].indexOf(true);
  return tier === -1 ? RAREST_TIER : tier;
}
