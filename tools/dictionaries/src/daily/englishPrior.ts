import { WORD_LENGTH, type AnswerPrior } from '@word-finder/engine/daily';
import {
  listEntries,
  lookupWord,
  type Lexicon,
  type LexiconEntry,
} from '@word-finder/engine/lexicon';
import { appendS, appendVowelSuffix } from '../definitions/englishInflection';
import { groupValues } from '../groupValues';
import { readScowlLevels, SPELLINGS } from '../languages/english';
import { readFrequencyList } from '../words/frequency';

/**
 * Setters choose evenly among the words that most players know. These are estimates of how likely a
 * word is to be one, by tier and by its frequency in film subtitles. They are fitted to no answers.
 */
const WEIGHTS_BY_TIER = [
  { frequent: 1, infrequent: 0.95, absent: 0.8 },
  { frequent: 0.99, infrequent: 0.95, absent: 0.8 },
  { frequent: 0.95, infrequent: 0.8, absent: 0.45 },
  { frequent: 0.6, infrequent: 0.45, absent: 0.15 },
  { frequent: 0.6, infrequent: 0.45, absent: 0.15 },
  { frequent: 0.2, infrequent: 0.15, absent: 0.04 },
  { frequent: 0.03, infrequent: 0.02, absent: 0.006 },
  { frequent: 0.005, infrequent: 0.004, absent: 0.001 },
];
const MAX_FREQUENT_RANK = 25_000;

/** Setters avoid regular inflections, and most use American spelling. */
const S_FORM_FACTOR = 0.005;
const ED_FORM_FACTOR = 0.02;
const NON_AMERICAN_FACTOR = 0.2;

/** A word is read as an inflection of a lemma in this tier, even if the word is the more common. */
const MAX_COMMON_TIER = 4;

function getInflectionFactor({ word, tier }: LexiconEntry, lexicon: Lexicon): number {
  const form = word.toLowerCase();
  const lemmas = [form.slice(0, -1), form.slice(0, -2), `${form.slice(0, -3)}y`].filter(
    (lemma) =>
      (lookupWord(lexicon, lemma.toUpperCase())?.tier ?? Infinity) <=
      Math.max(tier, MAX_COMMON_TIER),
  );
  if (lemmas.flatMap(appendS).includes(form)) {
    return S_FORM_FACTOR;
  }
  // TRIED and BREED do not look like a shorter word plus a suffix.
  const isEdForm =
    /[^ei]ed$/.test(form) && lemmas.some((lemma) => appendVowelSuffix(lemma, 'ed').includes(form));
  return isEdForm ? ED_FORM_FACTOR : 1;
}

export function createEnglishPrior(lexicon: Lexicon, debianDirectory: string): AnswerPrior {
  const ranks = new Map(readFrequencyList('en').map((form, rank) => [form, rank]));
  const levels = readScowlLevels(debianDirectory);
  const americanLevels = readScowlLevels(debianDirectory, SPELLINGS.american);

  function getWeight(entry: LexiconEntry): number {
    const form = entry.word.toLowerCase();
    const { frequent, infrequent, absent } = WEIGHTS_BY_TIER[entry.tier];
    const rankedWeight = (ranks.get(form) ?? Infinity) < MAX_FREQUENT_RANK ? frequent : infrequent;
    const spellingFactor = americanLevels.get(form) === levels.get(form) ? 1 : NON_AMERICAN_FACTOR;
    const weight =
      (ranks.has(form) ? rankedWeight : absent) *
      spellingFactor *
      getInflectionFactor(entry, lexicon);
    return Number(weight.toPrecision(2));
  }

  const tierWeights = WEIGHTS_BY_TIER.map(({ absent }) => absent);
  const wordsByWeight = groupValues(
    listEntries(lexicon, WORD_LENGTH)
      .filter((entry) => getWeight(entry) !== tierWeights[entry.tier])
      .map((entry) => [getWeight(entry), entry.word]),
  );
  const overrides = [...wordsByWeight].map(([weight, words]) => ({
    weight,
    words: words.join(' '),
  }));
  return { tierWeights, overrides: overrides.sort((a, b) => b.weight - a.weight) };
}
